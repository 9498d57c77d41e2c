import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useTrySave } from '@/hooks/useTrySave';
import { suggestLayoutName } from '@/layouts/suggestLayoutName';
import { deleteLayout, renameLayout, saveLayout } from '@/store/layouts';
import type { Layout } from '@/store/schemas/layout';
import { createId } from '@/utils/createId';
import { createNameSchema } from '@/utils/createNameSchema';

import { useImageImport } from './useImageImport';

type LayoutActions = {
  importLayout: (onImport: (layoutId: string) => void) => void;
  replaceImage: (layout: Layout) => void;
  promptForName: (layout: Layout) => void;
  confirmDeletion: (layout: Layout) => Promise<void>;
};

export function useLayoutActions(): LayoutActions {
  const { files } = useServices();
  const { showTextPrompt, showConfirmation } = useDialogs();
  const { t } = useLocale();
  const importImage = useImageImport();
  const trySave = useTrySave();

  function showNamePrompt(title: string, initialValue: string, onSubmit: (name: string) => Promise<boolean>): void {
    const field = { label: t('common.name'), placeholder: t('layouts.import.namePlaceholder') };
    showTextPrompt({
      title,
      field,
      initialValue,
      schema: createNameSchema(t),
      submitLabel: t('common.save'),
      onSubmit,
    });
  }

  return {
    importLayout: (onImport) =>
      importImage({
        title: t('layouts.add'),
        onImport: (image, fileName) => {
          const id = createId();
          showNamePrompt(t('layouts.import.nameTitle'), suggestLayoutName(fileName), async (name) => {
            const isSaved = await trySave((store) => saveLayout(store, files, { id, name, image }));
            if (isSaved) onImport(id);
            return isSaved;
          });
        },
      }),
    replaceImage: ({ id, name }) =>
      importImage({
        title: t('layouts.editor.replaceImage'),
        onImport: (image) => trySave((store) => saveLayout(store, files, { id, name, image })),
      }),
    promptForName: (layout) =>
      showNamePrompt(t('layouts.editor.renameTitle'), layout.name, (name) =>
        trySave((store) => renameLayout(store, layout.id, name)),
      ),
    confirmDeletion: async (layout) => {
      const isConfirmed = await showConfirmation({
        title: t('layouts.editor.deleteTitle', { name: layout.name }),
        message: t('layouts.editor.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) await trySave((store) => deleteLayout(store, files, layout));
    },
  };
}
