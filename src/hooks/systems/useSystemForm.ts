import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import { type FieldPathByValue, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { splitPastedAddress } from '@/scada/pastedAddress';
import {
  createConnectionSchema,
  createSystemFormSchema,
  getInitialFormValues,
  getStoredPasswordState,
  type StoredPasswordState,
  type SystemFormContext,
  type SystemFormValues,
} from '@/scada/systemForm';
import { DEFAULT_PORTS } from '@/scada/urls';
import type { ConnectionInput, SystemInput } from '@/store/systems';

type FieldName = keyof SystemFormValues;
type TextFieldName = FieldPathByValue<SystemFormValues, string>;
type FormMethods = UseFormReturn<SystemFormValues, unknown, SystemInput>;
type FieldProps = Pick<FormMethods, 'control'> &
  Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> & { name: TextFieldName };

export type SystemForm = Pick<FormMethods, 'control' | 'setFocus'> & {
  values: SystemFormValues;
  isDirty: boolean;
  /** Undefined while an address or login field is invalid. */
  connection: ConnectionInput | undefined;
  storedPasswordState: StoredPasswordState;
  /** Binds a FormTextField to `name`, with a return key that moves the focus to `nextName`. */
  getFieldProps: (name: TextFieldName, nextName: TextFieldName) => FieldProps;
  changeValues: (changes: Partial<SystemFormValues>) => void;
  changeScheme: (scheme: SystemFormValues['scheme']) => void;
  changeHost: (host: string) => void;
  changeRequiresBiometrics: (requiresBiometrics: boolean) => Promise<void>;
  /** Distributes a URL in the host field over the address fields. */
  splitHost: () => void;
  /** Each validation shows the errors at their fields and resolves to undefined if there is one. */
  validateConnection: () => Promise<ConnectionInput | undefined>;
  validateSystem: () => Promise<SystemInput | undefined>;
};

export function useSystemForm(formContext: SystemFormContext): SystemForm {
  const { t } = useLocale();
  const { biometrics } = useServices();
  const { biometricKind } = useBiometricKind();
  const showToast = useShowToast();
  const formSchema = useMemo(() => createSystemFormSchema(t, formContext), [t, formContext]);
  const connectionSchema = useMemo(() => createConnectionSchema(t), [t]);
  const { control, formState, getFieldState, getValues, setFocus, setValue, trigger } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getInitialFormValues(formContext.system),
  });
  const values = useWatch({ control, compute: (formValues: SystemFormValues) => ({ ...formValues }) });

  // The password's rules depend on other fields, so any change can resolve an error that is shown.
  useEffect(() => {
    const invalidNames = (Object.keys(values) as FieldName[]).filter((name) => getFieldState(name).invalid);
    if (invalidNames.length > 0) void trigger(invalidNames);
  }, [values, getFieldState, trigger]);

  function changeValues(changes: Partial<SystemFormValues>): void {
    for (const [name, value] of Object.entries(changes)) setValue(name as FieldName, value, { shouldDirty: true });
  }

  function splitHost(): void {
    changeValues(splitPastedAddress(getValues()));
  }

  // A press on a footer button does not blur the host field.
  function validateFields(names?: FieldName[]): Promise<boolean> {
    splitHost();
    return trigger(names, { shouldFocus: true });
  }

  return {
    control,
    setFocus,
    values,
    isDirty: formState.isDirty,
    connection: connectionSchema.safeParse(values).data,
    storedPasswordState: getStoredPasswordState(formContext, values),
    getFieldProps: (name, nextName) => ({
      control,
      name,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextName),
    }),
    changeValues,
    changeScheme: (scheme) => {
      const hasDefaultPort = values.port === String(DEFAULT_PORTS[values.scheme]);
      changeValues({ scheme, ...(hasDefaultPort && { port: String(DEFAULT_PORTS[scheme]) }) });
    },
    changeHost: (host) => {
      // TextInput has no paste event. A typed URL is split on blur, so that the text does not change under the caret.
      const isPaste = host.length - getValues('host').length > 1;
      changeValues({ host });
      if (isPaste) splitHost();
    },
    changeRequiresBiometrics: async (requiresBiometrics) => {
      const availability = await biometrics.getAvailability();
      if (requiresBiometrics && (availability === 'not_enrolled' || availability === 'no_hardware')) {
        showToast({ tone: 'danger', message: t(`systems.biometrics.unavailable.${biometricKind}`) });
      } else {
        changeValues({ requiresBiometrics });
      }
    },
    splitHost,
    validateConnection: async () => {
      // An anonymous test is useful before the password is entered, so an empty password is not an error here.
      const passwordNames: FieldName[] = getValues('password') === '' ? [] : ['password'];
      const isValid = await validateFields(['host', 'port', 'virtualFolder', 'username', ...passwordNames]);
      return isValid ? connectionSchema.safeParse(getValues()).data : undefined;
    },
    validateSystem: async () => ((await validateFields()) ? formSchema.safeParse(getValues()).data : undefined),
  };
}
