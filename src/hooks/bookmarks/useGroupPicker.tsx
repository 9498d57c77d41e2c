import Plus from 'lucide-react-native/icons/plus';

import { createSuggestedGroups } from '@/bookmarks/suggestedGroups';
import { Button } from '@/components/ui/Button';
import { OptionList } from '@/components/ui/OptionList';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { useTrySave } from '@/hooks/useTrySave';
import { addGroups } from '@/store/groups';
import { sortRecords } from '@/store/sortOrder';
import { findRecord } from '@/utils/records';

import { useGroupDialogs } from './useGroupDialogs';

type GroupPickerOptions = {
  title: string;
  subtitle?: string;
  selectedGroupId: string | null;
  /** Receives the id of a saved group, or null for "Ungrouped". */
  onSelect: (groupId: string | null) => void;
};

/** Returns `showGroupPicker`, which opens a sheet for choosing or creating a group. */
export function useGroupPicker(): (options: GroupPickerOptions) => void {
  const { t } = useLocale();
  const { getData } = useStore();
  const { openOverlay } = useOverlays();
  const { showNewGroupDialog } = useGroupDialogs();
  const trySave = useTrySave();

  return ({ title, subtitle, selectedGroupId, onSelect }) => {
    const groups = sortRecords(getData().groups);
    const suggestedGroups = groups.length === 0 ? createSuggestedGroups(t) : [];
    const options = [
      ...groups.map(({ id, name }) => ({ value: id, label: name })),
      ...suggestedGroups.map(({ id, name }) => ({ value: id, label: name, description: t('groups.suggested') })),
      { value: null, label: t('groups.ungrouped') },
    ];

    async function handleSelect(groupId: string | null): Promise<void> {
      const suggestedGroup = findRecord(suggestedGroups, groupId);
      if (!suggestedGroup || (await trySave((store) => addGroups(store, [suggestedGroup])))) onSelect(groupId);
    }

    openOverlay({
      presentation: 'sheet',
      title,
      subtitle,
      renderContent: (closeOverlay) => (
        <>
          <OptionList
            options={options}
            selectedValue={selectedGroupId}
            onSelect={handleSelect}
            onClose={closeOverlay}
          />
          <Button
            variant="secondary"
            icon={Plus}
            label={t('groups.new')}
            onPress={() => {
              closeOverlay();
              showNewGroupDialog(onSelect);
            }}
          />
        </>
      ),
    });
  };
}
