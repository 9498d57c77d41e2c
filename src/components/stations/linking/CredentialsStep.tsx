import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CredentialFields } from '@/components/ui/CredentialFields';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { PromptFailure } from '@/services/SecureStore';
import { createCredentialsSchema } from '@/station/credentialsSchema';
import type { Credentials } from '@/station/linkAccount';

import { LinkingFrame, type LinkingProgress } from './LinkingFrame';
import { StepHeading } from './StepHeading';

const PROMPT_FAILURE_SECTIONS = {
  canceled: 'not_confirmed',
  failed: 'not_confirmed',
  lockout: 'lockout',
  unavailable: 'not_enrolled',
} as const;

type CredentialsStepProps = {
  progress: LinkingProgress;
  stationName: string;
  initialAccountName: string;
  isPrompting: boolean;
  promptFailure?: PromptFailure['status'];
  onSubmit: (credentials: Credentials) => void;
};

export function CredentialsStep(props: CredentialsStepProps): ReactNode {
  const { progress, stationName, initialAccountName, isPrompting, promptFailure, onSubmit } = props;
  const { biometricKind, biometricIcon } = useBiometricKind();
  const { t } = useLocale();
  const form = useForm({
    resolver: zodResolver(createCredentialsSchema(t)),
    defaultValues: { accountName: initialAccountName, password: '' },
  });
  const failureSection = promptFailure && PROMPT_FAILURE_SECTIONS[promptFailure];
  useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit((credentials) => {
    Keyboard.dismiss();
    onSubmit(credentials);
  });

  const submitButton = (
    <Button
      label={t(`linking.credentials.submit.${biometricKind}`)}
      icon={biometricIcon}
      isBusy={isPrompting}
      onPress={submitForm}
    />
  );

  return (
    <LinkingFrame progress={progress} footer={submitButton}>
      <ScrollContent>
        <StepHeading
          title={t('linking.credentials.title')}
          message={t('linking.credentials.message', { stationName })}
        />
        {failureSection && (
          <Banner
            tone="warning"
            icon={biometricIcon}
            title={t(`linking.biometrics.${failureSection}.title.${biometricKind}`)}
            message={t(`linking.biometrics.${failureSection}.message.${biometricKind}`)}
          />
        )}
        <CredentialFields
          form={form}
          usernameField="accountName"
          passwordField="password"
          focusesPassword={initialAccountName !== ''}
          onSubmit={submitForm}
        />
      </ScrollContent>
    </LinkingFrame>
  );
}
