import Monitor from 'lucide-react-native/icons/monitor';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';
import { useSystemName } from '@/hooks/systems/useSystemName';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { DeviceLink } from '@/store/schemas/deviceLink';

/** The station and the account of a link or a login that has just succeeded. */
export function LinkSummary({ link, timestamp }: { link: DeviceLink; timestamp: string | number }): ReactNode {
  const { t } = useLocale();
  const { formatTime } = useDateFormat();
  const systemName = useSystemName(link.systemId);

  return (
    <Card>
      <ListRow
        title={link.stationName}
        subtitle={systemName}
        leading={<Tile icon={Monitor} />}
        trailing={
          <AppText variant="caption" color="textMuted">
            {formatTime(timestamp)}
          </AppText>
        }
      />
      <ListRow title={link.accountName} subtitle={t('stations.usualRights')} leading={<Tile icon={UserRound} />} />
    </Card>
  );
}
