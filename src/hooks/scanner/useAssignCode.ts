import { getNewCodeError } from '@/bookmarks/codeValidation';
import { useLocale } from '@/contexts/LocaleContext';
import { useStore } from '@/contexts/StoreContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useBookmarkPicker } from '@/hooks/bookmarks/useBookmarkPicker';
import { useTrySave } from '@/hooks/useTrySave';
import { addCode } from '@/store/codes';
import type { Bookmark } from '@/store/schemas/bookmark';
import type { CodeInput } from '@/store/schemas/bookmarkCode';

/** Returns `assignCode`, which asks for a bookmark and adds the code to it. `onAssigned` is called after the save. */
export function useAssignCode(onAssigned: (code: CodeInput, bookmark: Bookmark) => void): (code: CodeInput) => void {
  const store = useStore();
  const showBookmarkPicker = useBookmarkPicker();
  const showToast = useShowToast();
  const trySave = useTrySave();
  const { t } = useLocale();

  async function saveCode(code: CodeInput, bookmark: Bookmark): Promise<void> {
    const assignedCodes = store.getData().codes.filter(({ bookmarkId }) => bookmarkId === bookmark.id);
    const error = getNewCodeError(t, assignedCodes, code.value);
    if (error) showToast({ tone: 'danger', message: error });
    else if (await trySave(() => addCode(store, bookmark.id, code))) onAssigned(code, bookmark);
  }

  return (code) =>
    showBookmarkPicker({
      title: t('scanner.unknown.assign'),
      subtitle: code.value,
      onSelect: (bookmark) => saveCode(code, bookmark),
    });
}
