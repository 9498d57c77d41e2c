import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';

import { ActionList } from '@/components/ui/ActionList';
import { OptionList } from '@/components/ui/OptionList';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useTrySave } from '@/hooks/useTrySave';
import type { Store } from '@/store/createStore';
import { addPaneSet, deletePaneSet, updatePaneSet } from '@/store/paneSets';
import type { PaneSet } from '@/store/schemas/paneSet';
import { updateViewState } from '@/store/viewState';
import { createNameSchema } from '@/utils/createNameSchema';

type PaneSetMenu = { promptNewSet: () => void; showSetMenu: (selectedSet: PaneSet) => void };

export function usePaneSetMenu(paneSets: PaneSet[]): PaneSetMenu {
  const { openOverlay } = useOverlays();
  const { showTextPrompt, showConfirmation } = useDialogs();
  const trySave = useTrySave();
  const { t } = useLocale();

  function promptName(title: string, initialValue: string, saveName: (store: Store, name: string) => void): void {
    showTextPrompt({
      title,
      initialValue,
      field: { label: t('common.name') },
      schema: createNameSchema(t),
      submitLabel: t('common.save'),
      onSubmit: (name) => trySave((store) => saveName(store, name)),
    });
  }

  function promptNewSet(): void {
    promptName(t('multiWindow.newSet'), t('multiWindow.defaultName', { number: paneSets.length + 1 }), addPaneSet);
  }

  function promptRename({ id, name: currentName }: PaneSet): void {
    promptName(t('multiWindow.renameSet'), currentName, (store, name) => updatePaneSet(store, id, { name }));
  }

  async function confirmDelete({ id, name }: PaneSet): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('multiWindow.delete.title', { name }),
      message: t('multiWindow.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await trySave((store) => deletePaneSet(store, id));
  }

  function showSetMenu(selectedSet: PaneSet): void {
    const options = paneSets.map(({ id, name, mode }) => ({
      value: id,
      label: name,
      description: t('multiWindow.paneCount', { count: mode }),
    }));
    const actions = [
      { label: t('multiWindow.newSet'), icon: Plus, onPress: promptNewSet },
      { label: t('multiWindow.renameSet'), icon: Pencil, onPress: () => promptRename(selectedSet) },
      {
        label: t('multiWindow.delete.action'),
        icon: Trash,
        isDestructive: true,
        onPress: () => confirmDelete(selectedSet),
      },
    ];

    openOverlay({
      presentation: 'sheet',
      title: t('multiWindow.sets'),
      renderContent: (closeOverlay) => (
        <>
          <OptionList
            options={options}
            selectedValue={selectedSet.id}
            onSelect={(selectedPaneSetId) => trySave((store) => updateViewState(store, { selectedPaneSetId }))}
            onClose={closeOverlay}
          />
          <ActionList actions={actions} onClose={closeOverlay} />
        </>
      ),
    });
  }

  return { promptNewSet, showSetMenu };
}
