import { useLocale } from '@/contexts/LocaleContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useTrySave } from '@/hooks/useTrySave';
import { deleteBookmark } from '@/store/bookmarks';
import type { Bookmark } from '@/store/schemas/bookmark';

/** Returns a function that asks for confirmation and resolves to true if it has deleted `bookmark`. */
export function useDeleteBookmark(): (bookmark: Bookmark) => Promise<boolean> {
  const { t } = useLocale();
  const { showConfirmation } = useDialogs();
  const trySave = useTrySave();

  return async ({ id, title }) => {
    const isConfirmed = await showConfirmation({
      title: t('bookmarks.delete.title', { title }),
      message: t('bookmarks.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && trySave((store) => deleteBookmark(store, id));
  };
}
