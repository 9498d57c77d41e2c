import { Tile } from '@/components/ui/Tile';
import { useStore } from '@/contexts/StoreContext';
import { useDialogs } from '@/hooks/useDialogs';
import { formatSystemAddress } from '@/scada/address';

type SystemPickerOptions = { title: string; selectedSystemId?: string; onSelect: (systemId: string) => void };

/** Returns `showSystemPicker`, which opens a sheet for choosing one system. */
export function useSystemPicker(): (options: SystemPickerOptions) => void {
  const { getData } = useStore();
  const { showOptionSheet } = useDialogs();

  return ({ title, selectedSystemId, onSelect }) =>
    showOptionSheet({
      title,
      options: getData().systems.map((system) => ({
        value: system.id,
        label: system.name,
        description: formatSystemAddress(system),
        leading: <Tile name={system.name} />,
      })),
      selectedValue: selectedSystemId,
      onSelect,
    });
}
