import type { ReactNode } from 'react';

import { StateMessage } from '@/components/ui/StateMessage';
import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import type { ProgressStep } from '@/scada/viewer/viewerDisplay';
import type { System } from '@/store/schemas/system';

type SessionProgressProps = { system: System; step: ProgressStep; isCompact: boolean };

export function SessionProgress({ system, step, isCompact }: SessionProgressProps): ReactNode {
  const { t } = useLocale();
  const { biometricKind, biometricIcon } = useBiometricKind();
  const isPrompt = step === 'awaiting_biometrics';

  return (
    <StateMessage
      size={isCompact ? 'compact' : 'regular'}
      icon={isPrompt ? biometricIcon : 'spinner'}
      title={t(isPrompt ? `viewer.confirmWith.${biometricKind}` : `viewer.progress.${step}`)}
      message={system.name}
    />
  );
}
