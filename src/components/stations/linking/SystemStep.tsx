import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StateMessage } from '@/components/ui/StateMessage';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';
import { formatSystemAddress } from '@/scada/address';
import type { System } from '@/store/schemas/system';

import { StepHeading } from './StepHeading';

type SystemStepProps = { systems: System[]; onSelect: (systemId: string) => void; onAddSystem: () => void };

export function SystemStep({ systems, onSelect, onAddSystem }: SystemStepProps): ReactNode {
  const { t } = useLocale();

  if (systems.length === 0) {
    return (
      <StateMessage
        icon={Server}
        title={t('linking.noSystem.title')}
        message={t('linking.noSystem.message')}
        actions={<Button label={t('systems.add')} icon={Plus} onPress={onAddSystem} />}
      />
    );
  }

  return (
    <ScrollContent>
      <StepHeading title={t('linking.system.title')} message={t('linking.system.message')} />
      <Card>
        {systems.map((system) => (
          <ListRow
            key={system.id}
            title={system.name}
            subtitle={formatSystemAddress(system)}
            subtitleVariant="monoCaption"
            subtitleLineCount={1}
            leading={<Tile name={system.name} />}
            hasChevron
            onPress={() => onSelect(system.id)}
          />
        ))}
      </Card>
    </ScrollContent>
  );
}
