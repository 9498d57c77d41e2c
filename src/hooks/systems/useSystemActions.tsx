import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Monitor from 'lucide-react-native/icons/monitor';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';

import { DependentCounts } from '@/components/systems/DependentCounts';
import { useLocale } from '@/contexts/LocaleContext';
import { useStore } from '@/contexts/StoreContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { useTrySave } from '@/hooks/useTrySave';
import { formatSystemAddress } from '@/scada/address';
import { deleteSystem, findSystemDependents, type SystemDependents } from '@/store/deleteSystem';
import type { System } from '@/store/schemas/system';

/** Returns a function that shows the action sheet of a system. */
export function useSystemActions(onTest: (system: System) => void): (system: System) => void {
  const navigation = useNavigation();
  const store = useStore();
  const trySave = useTrySave();
  const showToast = useShowToast();
  const { showActionSheet, showConfirmation } = useDialogs();
  const { openPath } = useOpenScreen();
  const { t } = useLocale();

  async function confirmDelete({ id, name }: System, dependents: SystemDependents): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('systems.delete.title', { name }),
      message: t('systems.delete.message'),
      details: <DependentCounts dependents={dependents} />,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await trySave(() => deleteSystem(store, id)))) {
      showToast({ tone: 'success', message: t('systems.delete.done', { name }) });
    }
  }

  return (system) => {
    const systemId = system.id;
    const dependents = findSystemDependents(store.getData(), systemId);
    const printAction = {
      label: t('systems.actions.printLabels'),
      icon: Printer,
      onPress: () => navigation.navigate('Labels', { scope: { type: 'system', id: systemId } }),
    };

    showActionSheet({
      title: system.name,
      subtitle: formatSystemAddress(system),
      actions: [
        { label: t('systems.actions.open'), icon: Monitor, onPress: () => openPath(systemId, '') },
        { label: t('systems.actions.test'), icon: Activity, onPress: () => onTest(system) },
        { label: t('common.edit'), icon: Pencil, onPress: () => navigation.navigate('SystemEditor', { systemId }) },
        {
          label: t('home.addBookmark'),
          icon: BookmarkPlus,
          onPress: () => navigation.navigate('BookmarkEditor', { draft: { systemId } }),
        },
        ...(dependents.bookmarks.length > 0 ? [printAction] : []),
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmDelete(system, dependents),
        },
      ],
    });
  };
}
