import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/contexts/LocaleContext';
import type { PrerequisiteNotice } from '@/hooks/stations/useBluetoothNotice';

type PrerequisiteMessageProps = { notice: PrerequisiteNotice; onCancel: () => void };

export function PrerequisiteMessage({ notice: { action, ...content }, onCancel }: PrerequisiteMessageProps): ReactNode {
  const { t } = useLocale();

  return (
    <StateMessage
      {...content}
      tone="warning"
      actions={
        <>
          {action && <Button {...action} />}
          <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
        </>
      }
    />
  );
}
