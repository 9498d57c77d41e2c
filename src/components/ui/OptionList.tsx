import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export type Option<Value> = { value: Value; label: string; description?: string; leading?: ReactNode };

type OptionListProps<Value> = {
  options: Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

export function OptionList<Value>({ options, selectedValue, onSelect, onClose }: OptionListProps<Value>): ReactNode {
  return (
    <Card>
      {options.map(({ value, label, description, leading }) => (
        <ListRow
          key={String(value)}
          role="radio"
          title={label}
          subtitle={description}
          leading={leading}
          isChecked={value === selectedValue}
          trailing={value === selectedValue && <Icon icon={Check} color="accent" />}
          onPress={() => {
            onClose();
            onSelect(value);
          }}
        />
      ))}
    </Card>
  );
}
