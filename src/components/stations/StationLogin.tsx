import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useBluetoothNotice } from '@/hooks/stations/useBluetoothNotice';
import { useResultHaptics } from '@/hooks/stations/useResultHaptics';
import { useStationLogin } from '@/hooks/stations/useStationLogin';
import { useStationScan } from '@/hooks/stations/useStationScan';
import type { DeviceLink } from '@/store/schemas/deviceLink';

import { LinkSummary } from './LinkSummary';
import { getLoginTexts, LOGIN_PRESENTATIONS } from './loginPresentation';
import { PrerequisiteMessage } from './PrerequisiteMessage';

type StationLoginProps = { link: DeviceLink; onRelink: () => void; onClose: () => void };

export function StationLogin({ link, onRelink, onClose }: StationLoginProps): ReactNode {
  const { biometricKind, biometricIcon } = useBiometricKind();
  const { t } = useLocale();
  const bluetoothNotice = useBluetoothNotice(useStationScan().problem);
  const { state, retryLogin } = useStationLogin(link, bluetoothNotice === null);
  const { icon, tone, primaryAction, secondaryAction } = LOGIN_PRESENTATIONS[state.status];
  useResultHaptics(tone);

  if (bluetoothNotice && state.status === 'unreachable') {
    return <PrerequisiteMessage notice={bluetoothNotice} onCancel={onClose} />;
  }

  const primaryButtons = {
    done: { label: t('common.done'), onPress: onClose },
    retry: { label: t('common.tryAgain'), onPress: retryLogin },
    relink: { label: t('stations.linkAgain'), onPress: onRelink },
  };

  return (
    <StateMessage
      {...getLoginTexts(state, { t, link, biometricKind })}
      icon={icon === 'biometrics' ? biometricIcon : icon}
      tone={tone}
      actions={
        <>
          {primaryAction && <Button {...primaryButtons[primaryAction]} />}
          {secondaryAction && <Button label={t(`common.${secondaryAction}`)} variant="plain" onPress={onClose} />}
        </>
      }
    >
      {state.status === 'success' && <LinkSummary link={link} timestamp={state.loggedInAt} />}
    </StateMessage>
  );
}
