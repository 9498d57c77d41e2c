import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useResultHaptics } from '@/hooks/stations/useResultHaptics';
import type { DeviceLink } from '@/store/schemas/deviceLink';

import { LinkSummary } from '../LinkSummary';

export function LinkingSuccess({ link, onDone }: { link: DeviceLink; onDone: () => void }): ReactNode {
  const { biometricKind } = useBiometricKind();
  const { t } = useLocale();
  useResultHaptics('success');

  return (
    <StateMessage
      icon={Check}
      tone="success"
      title={t('linking.linked.title')}
      message={t(`linking.linked.message.${biometricKind}`, { stationName: link.stationName })}
      actions={<Button label={t('common.done')} onPress={onDone} />}
    >
      <LinkSummary link={link} timestamp={link.linkedAt} />
    </StateMessage>
  );
}
