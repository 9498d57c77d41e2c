import type { LucideIcon } from 'lucide-react-native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { createContext, type PropsWithChildren, type ReactNode, use, useEffect, useState } from 'react';

import type { BiometricKind } from '@/services/Biometrics';

import { useServices } from './ServicesContext';

const BiometricKindContext = createContext<BiometricKind>('fingerprint');

export function BiometricKindProvider({ children }: PropsWithChildren): ReactNode {
  const { biometrics } = useServices();
  const [biometricKind, setBiometricKind] = useState<BiometricKind>('fingerprint');

  useEffect(() => {
    void biometrics.getKind().then(setBiometricKind);
  }, [biometrics]);

  return <BiometricKindContext value={biometricKind}>{children}</BiometricKindContext>;
}

/** Selects the wording and the icon: "Face ID" on a device that has it, otherwise "fingerprint". */
export function useBiometricKind(): { biometricKind: BiometricKind; biometricIcon: LucideIcon } {
  const biometricKind = use(BiometricKindContext);
  return { biometricKind, biometricIcon: biometricKind === 'face' ? ScanFace : Fingerprint };
}
