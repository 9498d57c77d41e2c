import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Card } from './Card';
import { ListRow } from './ListRow';
import { Tile } from './Tile';

export type SheetAction = { label: string; icon: LucideIcon; isDestructive?: boolean; onPress: () => void };

export function ActionList({ actions, onClose }: { actions: SheetAction[]; onClose: () => void }): ReactNode {
  return (
    <Card>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          title={label}
          titleColor={isDestructive ? 'danger' : 'text'}
          leading={<Tile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Card>
  );
}
