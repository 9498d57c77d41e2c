import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import type { SheetAction } from '@/components/ui/ActionList';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useGroupDialogs } from '@/hooks/bookmarks/useGroupDialogs';
import { useDialogs } from '@/hooks/useDialogs';
import type { Group } from '@/store/schemas/group';

type GroupRowProps = { group: Group; isFirst: boolean; isLast: boolean; onMove: (offset: number) => void };

export function GroupRow({ group, isFirst, isLast, onMove }: GroupRowProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { showActionSheet } = useDialogs();
  const { showRenameDialog, showDeleteDialog } = useGroupDialogs();
  const bookmarkCount = useStoreValue((data) => data.bookmarks.filter(({ groupId }) => groupId === group.id).length);
  const subtitle = t('bookmarks.count', { count: bookmarkCount });

  function openLabels(): void {
    navigation.navigate('Labels', { scope: { type: 'group', id: group.id } });
  }

  function showActions(): void {
    const actions: (SheetAction | false)[] = [
      { icon: Pencil, label: t('common.rename'), onPress: () => showRenameDialog(group) },
      !isFirst && { icon: ArrowUp, label: t('groups.moveUp'), onPress: () => onMove(-1) },
      !isLast && { icon: ArrowDown, label: t('groups.moveDown'), onPress: () => onMove(1) },
      bookmarkCount > 0 && { icon: Printer, label: t('groups.printLabels'), onPress: openLabels },
      {
        icon: Trash,
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => showDeleteDialog(group, bookmarkCount),
      },
    ];
    showActionSheet({ title: group.name, subtitle, actions: actions.filter((action) => action !== false) });
  }

  return (
    <ListRow
      title={group.name}
      subtitle={subtitle}
      trailing={<Icon icon={Ellipsis} color="textMuted" />}
      onPress={showActions}
    />
  );
}
