import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import Link from 'lucide-react-native/icons/link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';
import { useUnlink } from '@/hooks/stations/useUnlink';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { DeviceLink } from '@/store/schemas/deviceLink';

type LinkDetailsProps = { link: DeviceLink; onRelink: (link: DeviceLink) => void; onClose: () => void };

export function LinkDetails({ link, onRelink, onClose }: LinkDetailsProps): ReactNode {
  const { state } = link;
  const { t } = useLocale();
  const { formatDateTime } = useDateFormat();
  const { isUnlinking, confirmUnlink } = useUnlink(link, onClose);
  const needsRelink = state === 'revoked' || state === 'failed';

  function handleRelink(): void {
    onClose();
    onRelink(link);
  }

  return (
    <>
      {needsRelink && (
        <Banner
          tone={state === 'revoked' ? 'danger' : 'warning'}
          icon={state === 'revoked' ? Unlink : TriangleAlert}
          title={t(`stations.details.${state}.title`)}
          message={t(`stations.details.${state}.message`)}
        />
      )}
      <Card>
        <ListRow
          title={t('stations.details.account')}
          subtitle={link.accountName}
          leading={<Tile icon={UserRound} />}
        />
        <ListRow
          title={t(state === 'failed' ? 'stations.details.attemptedAt' : 'stations.details.linkedAt')}
          subtitle={formatDateTime(link.linkedAt)}
          leading={<Tile icon={Calendar} />}
        />
        <ListRow
          title={t('stations.details.stationId')}
          subtitle={link.stationId}
          subtitleVariant="monoCaption"
          leading={<Tile icon={Hash} />}
        />
      </Card>
      {needsRelink && <Button label={t('stations.linkAgain')} icon={Link} onPress={handleRelink} />}
      <Button
        label={t('stations.unlink.action')}
        icon={Unlink}
        variant="dangerSecondary"
        isBusy={isUnlinking}
        onPress={confirmUnlink}
      />
    </>
  );
}
