import type { ReactNode } from 'react';

import { getDefaultLabelScope, type PartialLabelScope } from '@/bookmarks/labels/selectLabels';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useBookmarkPicker } from '@/hooks/bookmarks/useBookmarkPicker';
import { useDialogs } from '@/hooks/useDialogs';
import { sortRecords } from '@/store/sortOrder';
import { findRecord } from '@/utils/records';

const SCOPE_TYPES = ['system', 'group', 'bookmark'] as const;

type LabelScopeFieldsProps = { scope: PartialLabelScope; onChange: (scope: PartialLabelScope) => void };

export function LabelScopeFields({ scope, onChange }: LabelScopeFieldsProps): ReactNode {
  const { t } = useLocale();
  const data = useStoreValue((appData) => appData);
  const { showOptionSheet } = useDialogs();
  const showBookmarkPicker = useBookmarkPicker();
  const namedRecords: { id: string; name: string }[] =
    scope.type === 'system' ? data.systems : sortRecords(data.groups);
  const selectedName =
    scope.type === 'bookmark' ? findRecord(data.bookmarks, scope.id)?.title : findRecord(namedRecords, scope.id)?.name;
  const pickerTitle = t(`labels.choose.${scope.type}`);

  function showPicker(): void {
    if (scope.type === 'bookmark') {
      showBookmarkPicker({ title: pickerTitle, onSelect: ({ id }) => onChange({ ...scope, id }) });
      return;
    }
    showOptionSheet({
      title: pickerTitle,
      options: namedRecords.map(({ id, name }) => ({ value: id, label: name })),
      selectedValue: scope.id,
      onSelect: (id) => onChange({ ...scope, id }),
    });
  }

  return (
    <>
      <SegmentedControl
        label={t('labels.scopeTitle')}
        segments={SCOPE_TYPES.filter((type) => type !== 'group' || data.groups.length > 0).map((type) => ({
          value: type,
          label: t(`labels.scope.${type}`),
        }))}
        value={scope.type}
        onChange={(type) => type !== scope.type && onChange(getDefaultLabelScope(data, type))}
      />
      <SelectField
        label={t(`labels.scope.${scope.type}`)}
        valueLabel={selectedName ?? pickerTitle}
        onPress={showPicker}
      />
    </>
  );
}
