import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/contexts/LocaleContext';
import { MAX_FILE_SIZE_MB } from '@/setup-file/format';
import type { ImportFailure } from '@/setup-file/planImport';

type ImportFailureMessageProps = { failure: ImportFailure; onChooseFile: () => void };

export function ImportFailureMessage({ failure, onChooseFile }: ImportFailureMessageProps): ReactNode {
  const { t } = useLocale();
  const advice = t(`setup.failures.${failure.status}.message`, { maxSizeMb: MAX_FILE_SIZE_MB });

  return (
    <StateMessage
      icon={FileX}
      tone="danger"
      title={t(`setup.failures.${failure.status}.title`)}
      message={`${advice} ${t('setup.import.nothingChanged')}`}
      actions={<Button label={t('setup.import.chooseAnother')} onPress={onChooseFile} />}
    >
      {'issues' in failure &&
        failure.issues.map(({ recordLabel, message, location }) => (
          <Banner
            key={`${location} ${message}`}
            tone="danger"
            icon={CircleAlert}
            title={recordLabel}
            message={message}
            detail={failure.status === 'invalid_record' ? location : undefined}
          />
        ))}
    </StateMessage>
  );
}
