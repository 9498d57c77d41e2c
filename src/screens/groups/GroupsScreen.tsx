import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { GroupRow } from '@/components/groups/GroupRow';
import { NoGroupsMessage } from '@/components/groups/NoGroupsMessage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SortableList } from '@/components/ui/SortableList';
import { StackScreen } from '@/components/ui/StackScreen';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useGroupDialogs } from '@/hooks/bookmarks/useGroupDialogs';
import { useMoveRecord } from '@/hooks/bookmarks/useMoveRecord';
import { reorderGroups } from '@/store/groups';
import { sortRecords } from '@/store/sortOrder';

export function GroupsScreen(): ReactNode {
  const { t } = useLocale();
  const { showNewGroupDialog } = useGroupDialogs();
  const groups = sortRecords(useStoreValue((data) => data.groups));
  const moveGroup = useMoveRecord(groups, reorderGroups);

  if (groups.length === 0) {
    return (
      <StackScreen title={t('groups.title')} dismissal="back">
        <NoGroupsMessage />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('groups.title')}
      dismissal="back"
      footer={<Button icon={Plus} label={t('groups.add')} onPress={showNewGroupDialog} />}
    >
      <SortableList
        items={groups}
        onMove={moveGroup}
        renderRow={(group, index) => (
          <GroupRow
            group={group}
            isFirst={index === 0}
            isLast={index === groups.length - 1}
            onMove={(offset) => moveGroup(index, index + offset)}
          />
        )}
      >
        <AppText variant="caption" color="textMuted">
          {t('groups.hint')}
        </AppText>
      </SortableList>
    </StackScreen>
  );
}
