import type { ReactNode } from 'react';
import type { FieldPathByValue, FieldValues, UseFormReturn } from 'react-hook-form';

import { useLocale } from '@/contexts/LocaleContext';

import { FormTextField } from './FormTextField';

type CredentialFieldsProps<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  usernameField: FieldPathByValue<Values, string>;
  passwordField: FieldPathByValue<Values, string>;
  focusesPassword?: boolean;
  onSubmit: () => void;
};

/** The return key moves from the username to the password, and then calls `onSubmit`. */
export function CredentialFields<Values extends FieldValues, Output>({
  form,
  usernameField,
  passwordField,
  focusesPassword = false,
  onSubmit,
}: CredentialFieldsProps<Values, Output>): ReactNode {
  const { t } = useLocale();

  return (
    <>
      <FormTextField
        control={form.control}
        name={usernameField}
        label={t('common.username')}
        kind="identifier"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(passwordField)}
      />
      <FormTextField
        control={form.control}
        name={passwordField}
        label={t('common.password')}
        kind="password"
        autoComplete="current-password"
        autoFocus={focusesPassword}
        returnKeyType="go"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
