import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Tone } from '@/constants/palettes';
import { useLocale } from '@/contexts/LocaleContext';
import { useResultHaptics } from '@/hooks/stations/useResultHaptics';
import type { LinkingFailureReason } from '@/station/linkingFlow';

const PRESENTATIONS: Record<LinkingFailureReason, { icon: LucideIcon; tone: Tone }> = {
  invalid_credentials: { icon: KeyRound, tone: 'danger' },
  denied: { icon: Ban, tone: 'danger' },
  code_mismatch: { icon: ShieldAlert, tone: 'danger' },
  invalid_message: { icon: ShieldAlert, tone: 'danger' },
  timeout: { icon: ClockAlert, tone: 'warning' },
  busy: { icon: ClockAlert, tone: 'warning' },
  rate_limited: { icon: ClockAlert, tone: 'warning' },
  unreachable: { icon: MonitorOff, tone: 'warning' },
  disconnected: { icon: MonitorOff, tone: 'warning' },
  unsupported_version: { icon: TriangleAlert, tone: 'warning' },
  storage_failed: { icon: TriangleAlert, tone: 'danger' },
};

type LinkingFailureProps = {
  reason: LinkingFailureReason;
  stationName: string;
  onRetry: () => void;
  onChooseStation?: () => void;
};

export function LinkingFailure({ reason, stationName, onRetry, onChooseStation }: LinkingFailureProps): ReactNode {
  const { t } = useLocale();
  const { icon, tone } = PRESENTATIONS[reason];
  useResultHaptics(tone);

  return (
    <StateMessage
      icon={icon}
      tone={tone}
      title={t(`linking.failures.${reason}.title`)}
      message={t(`linking.failures.${reason}.message`, { stationName })}
      actions={
        <>
          <Button label={t('common.tryAgain')} onPress={onRetry} />
          {onChooseStation && (
            <Button label={t('linking.chooseAnotherStation')} variant="plain" onPress={onChooseStation} />
          )}
        </>
      }
    />
  );
}
