import type { z } from 'zod';

import { useLocale } from '@/contexts/LocaleContext';
import { useStore } from '@/contexts/StoreContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useTrySave } from '@/hooks/useTrySave';
import { addGroups, deleteGroup, renameGroup } from '@/store/groups';
import type { Group } from '@/store/schemas/group';
import { createId } from '@/utils/createId';
import { createNameSchema } from '@/utils/createNameSchema';

type GroupDialogs = {
  showNewGroupDialog: (onCreate?: (groupId: string) => void) => void;
  showRenameDialog: (group: Group) => void;
  showDeleteDialog: (group: Group, bookmarkCount: number) => Promise<void>;
};

/** Each dialog saves its result. */
export function useGroupDialogs(): GroupDialogs {
  const { t } = useLocale();
  const { getData } = useStore();
  const { showTextPrompt, showConfirmation } = useDialogs();
  const trySave = useTrySave();

  function createGroupNameSchema(groupId: string): z.ZodString {
    const otherNames = getData().groups.flatMap(({ id, name }) => (id === groupId ? [] : name.toLowerCase()));
    return createNameSchema(t).refine((name) => !otherNames.includes(name.toLowerCase()), t('groups.nameTaken'));
  }

  function showNewGroupDialog(onCreate?: (groupId: string) => void): void {
    const id = createId();
    showTextPrompt({
      title: t('groups.new'),
      field: { label: t('common.name') },
      schema: createGroupNameSchema(id),
      submitLabel: t('groups.create'),
      onSubmit: async (name) => {
        const isSaved = await trySave((store) => addGroups(store, [{ id, name }]));
        if (isSaved) onCreate?.(id);
        return isSaved;
      },
    });
  }

  function showRenameDialog(group: Group): void {
    showTextPrompt({
      title: t('groups.rename'),
      field: { label: t('common.name') },
      initialValue: group.name,
      schema: createGroupNameSchema(group.id),
      submitLabel: t('common.save'),
      onSubmit: (name) => trySave((store) => renameGroup(store, group.id, name)),
    });
  }

  async function showDeleteDialog({ id, name }: Group, bookmarkCount: number): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('groups.delete.title', { name }),
      message: t(bookmarkCount > 0 ? 'groups.delete.message' : 'groups.delete.emptyMessage', { count: bookmarkCount }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await trySave((store) => deleteGroup(store, id));
  }

  return { showNewGroupDialog, showRenameDialog, showDeleteDialog };
}
