import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CredentialFields } from '@/components/ui/CredentialFields';
import { useLocale } from '@/contexts/LocaleContext';
import type { Credentials } from '@/scada/viewer/pageProtocol';

type HttpLoginFormProps = {
  initialUsername: string;
  onSubmit: (credentials: Credentials) => void;
  onClose: () => void;
};

/** A web view has no dialog of its own for Basic and Digest. */
export function HttpLoginForm({ initialUsername, onSubmit, onClose }: HttpLoginFormProps): ReactNode {
  const { t } = useLocale();
  const form = useForm({
    defaultValues: { username: initialUsername, password: '' },
    resolver: zodResolver(
      z.object({ username: z.string().trim(), password: z.string().min(1, t('viewer.manualLogin.passwordRequired')) }),
    ),
  });

  const submitForm = form.handleSubmit((credentials) => {
    onClose();
    onSubmit(credentials);
  });

  return (
    <>
      <CredentialFields form={form} usernameField="username" passwordField="password" onSubmit={submitForm} />
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <Button label={t('viewer.manualLogin.submit')} onPress={submitForm} />
      </ButtonRow>
    </>
  );
}
