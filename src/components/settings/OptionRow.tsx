import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { Option } from '@/components/ui/OptionList';
import { Tile } from '@/components/ui/Tile';
import { useDialogs } from '@/hooks/useDialogs';

type OptionRowProps<Value> = {
  title: string;
  icon: LucideIcon;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Shows the selected option, and opens a sheet with all of them. */
export function OptionRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactNode {
  const { showOptionSheet } = useDialogs();

  return (
    <ListRow
      title={title}
      subtitle={options.find((option) => option.value === value)?.label}
      leading={<Tile icon={icon} />}
      hasChevron
      onPress={() => showOptionSheet({ title, options, selectedValue: value, onSelect: onChange })}
    />
  );
}
