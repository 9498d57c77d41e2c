import { z } from 'zod';

import { type System, systemSchema } from '@/store/schemas/system';
import { canUseStoredPassword, type ConnectionInput, type SystemInput } from '@/store/systems';
import type { Translate, TranslationKey } from '@/translations/createTranslator';
import { createNameSchema } from '@/utils/createNameSchema';

import { parseHost, parsePort, parseVirtualFolder } from './address';
import { DEFAULT_PORTS } from './urls';

// Some iOS releases refuse a keychain value of more than about 2048 bytes.
const MAX_CREDENTIAL_LENGTH = 256;

export type SystemFormValues = Omit<SystemInput, 'port'> & { port: string };

export type SystemFormContext = {
  /** Undefined for a new system. */
  system: System | undefined;
  /** Set if the stored password was rejected or cannot be read. */
  isPasswordRequired: boolean;
};

/** What becomes of the stored password if the password field stays empty. */
export type StoredPasswordState = 'none' | 'kept' | 'removed' | 'origin_changed' | 'unusable';

export function getInitialFormValues(system: System | undefined): SystemFormValues {
  return {
    name: system?.name ?? '',
    scheme: system?.scheme ?? 'https',
    host: system?.host ?? '',
    port: String(system?.port ?? DEFAULT_PORTS.https),
    virtualFolder: system?.virtualFolder ?? '',
    username: system?.username ?? '',
    password: '',
    autoLogin: system?.autoLogin ?? true,
    requiresBiometrics: system?.requiresBiometrics ?? false,
  };
}

export function getStoredPasswordState(
  { system, isPasswordRequired }: SystemFormContext,
  values: SystemFormValues,
): StoredPasswordState {
  const username = values.username.trim();
  if (!system?.secretRef) return 'none';
  if (username === '') return 'removed';
  if (isPasswordRequired) return 'unusable';

  const hostResult = parseHost(values.host);
  const port = parsePort(values.port);
  if (hostResult.status !== 'valid' || port === null) return 'origin_changed';
  const isKept = canUseStoredPassword(system, { scheme: values.scheme, host: hostResult.host, port, username });
  return isKept ? 'kept' : 'origin_changed';
}

function createConnectionShape(t: Translate): {
  [Name in keyof ConnectionInput]: z.ZodType<ConnectionInput[Name], SystemFormValues[Name]>;
} {
  const tooLongMessage = t('common.tooLong', { maxLength: MAX_CREDENTIAL_LENGTH });
  return {
    scheme: systemSchema.shape.scheme,
    host: z.string().transform((text, context) => {
      const result = parseHost(text);
      if (result.status === 'valid') return result.host;
      context.addIssue(t(`systems.errors.host.${result.status}`));
      return z.NEVER;
    }),
    port: z
      .string()
      .transform(parsePort)
      .pipe(z.number(t('systems.errors.port'))),
    virtualFolder: z
      .string()
      .transform(parseVirtualFolder)
      .pipe(z.string(t('systems.errors.virtualFolder'))),
    username: z.string().trim().max(MAX_CREDENTIAL_LENGTH, tooLongMessage),
    password: z.string().max(MAX_CREDENTIAL_LENGTH, tooLongMessage),
  };
}

/** The rules for Test, which needs neither a name nor a complete login. */
export function createConnectionSchema(t: Translate): z.ZodType<ConnectionInput> {
  return z.object(createConnectionShape(t));
}

/** The rules for Save. */
export function createSystemFormSchema(
  t: Translate,
  formContext: SystemFormContext,
): z.ZodType<SystemInput, SystemFormValues> {
  return z
    .object({
      name: createNameSchema(t),
      ...createConnectionShape(t),
      autoLogin: z.boolean(),
      requiresBiometrics: z.boolean(),
    })
    .superRefine((input, context) => {
      function addError(fieldName: keyof SystemInput, key: TranslationKey): void {
        context.addIssue({ code: 'custom', path: [fieldName], message: t(key) });
      }

      const state = getStoredPasswordState(formContext, { ...input, port: String(input.port) });
      if (input.password !== '') {
        if (input.username === '') addError('username', 'systems.errors.usernameRequired');
      } else if (state === 'origin_changed' || state === 'unusable') {
        addError('password', 'systems.errors.passwordRequired');
      } else if (state !== 'kept' && input.requiresBiometrics) {
        addError('password', 'systems.errors.biometricsWithoutPassword');
      }
    });
}
