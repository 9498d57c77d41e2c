import { useEffect, useState } from 'react';

import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import type { BiometricAvailability } from '@/services/Biometrics';

import type { PrerequisiteNotice } from './useBluetoothNotice';

// The OS sends no event when a finger is enrolled or a lockout ends.
const POLL_INTERVAL_MS = 2000;

/** Returns null while the secure store can protect a key with biometrics. */
export function useBiometricsNotice(): PrerequisiteNotice | null {
  const { biometrics } = useServices();
  const { biometricKind, biometricIcon } = useBiometricKind();
  const { t } = useLocale();
  const isScreenActive = useIsScreenActive();
  const [availability, setAvailability] = useState<BiometricAvailability>('available');

  useEffect(() => {
    if (!isScreenActive) return undefined;
    async function refreshAvailability(): Promise<void> {
      const nextAvailability = await biometrics.getAvailability();
      if (nextAvailability !== availability) setAvailability(nextAvailability);
    }
    void refreshAvailability();
    const timer = setInterval(refreshAvailability, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [biometrics, isScreenActive, availability]);

  if (availability === 'available') return null;

  return {
    icon: biometricIcon,
    title: t(`linking.biometrics.${availability}.title.${biometricKind}`),
    message: t(`linking.biometrics.${availability}.message.${biometricKind}`),
    action:
      availability === 'not_enrolled'
        ? { label: t('common.openSettings'), onPress: biometrics.openEnrollmentSettings }
        : undefined,
  };
}
