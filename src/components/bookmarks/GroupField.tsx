import type { ReactNode } from 'react';

import { SelectField } from '@/components/ui/SelectField';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useGroupPicker } from '@/hooks/bookmarks/useGroupPicker';
import { findRecord } from '@/utils/records';

type GroupFieldProps = { groupId: string | null; onChange: (groupId: string | null) => void };

export function GroupField({ groupId, onChange }: GroupFieldProps): ReactNode {
  const { t } = useLocale();
  const showGroupPicker = useGroupPicker();
  const groups = useStoreValue((data) => data.groups);
  const label = t('bookmarks.editor.group');

  return (
    <SelectField
      label={label}
      valueLabel={findRecord(groups, groupId)?.name ?? t('groups.ungrouped')}
      onPress={() => showGroupPicker({ title: label, selectedGroupId: groupId, onSelect: onChange })}
    />
  );
}
