import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactNode } from 'react';

import { StandaloneScreen } from '@/components/app/StandaloneScreen';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useInputBlocking } from '@/hooks/app/useInputBlocking';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { LockState } from '@/lock/createAppLock';

export function LockScreen({ lockState, onUnlock }: { lockState: LockState; onUnlock: () => void }): ReactNode {
  const { t } = useLocale();
  const { biometricKind, biometricIcon } = useBiometricKind();
  const errorMessage = lockState === 'failed' || lockState === 'lockout' ? t(`lock.errors.${lockState}`) : undefined;
  useAnnouncement(errorMessage);
  useInputBlocking();

  return (
    <StandaloneScreen>
      {lockState === 'no_screen_lock' ? (
        <StateMessage
          icon={LockKeyholeOpen}
          tone="warning"
          title={t('lock.screenLockRemoved.title')}
          message={t('lock.screenLockRemoved.message')}
          actions={<Button label={t('lock.screenLockRemoved.continue')} onPress={onUnlock} />}
        />
      ) : (
        <StateMessage
          icon={LockKeyhole}
          tone={errorMessage ? 'warning' : 'accent'}
          title={t('lock.title')}
          message={errorMessage ?? t(`lock.instruction.${biometricKind}`)}
          actions={
            <Button
              label={t('lock.unlock')}
              icon={biometricIcon}
              isBusy={lockState === 'authenticating'}
              onPress={onUnlock}
            />
          }
        />
      )}
    </StandaloneScreen>
  );
}
