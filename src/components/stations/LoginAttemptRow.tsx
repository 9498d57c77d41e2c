import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { LoginAttempt } from '@/store/schemas/loginAttempt';
import { findRecord } from '@/utils/records';
import { joinDetails } from '@/utils/text';

export function LoginAttemptRow({ attempt }: { attempt: LoginAttempt }): ReactNode {
  const { biometricIcon } = useBiometricKind();
  const { formatTime } = useDateFormat();
  const { t } = useLocale();
  const link = useStoreValue(({ deviceLinks }) => findRecord(deviceLinks, attempt.linkId));
  if (!link) return null;

  const tiles = {
    success: { icon: Check, tone: 'neutral' },
    denied: { icon: Ban, tone: 'danger' },
    timeout: { icon: ClockAlert, tone: 'warning' },
    biometric_failed: { icon: biometricIcon, tone: 'warning' },
  } as const;

  return (
    <ListRow
      title={link.stationName}
      subtitle={joinDetails(t(`stations.history.results.${attempt.result}`), link.accountName)}
      leading={<Tile {...tiles[attempt.result]} />}
      trailing={
        <AppText variant="caption" color="textMuted">
          {formatTime(attempt.at)}
        </AppText>
      }
    />
  );
}
