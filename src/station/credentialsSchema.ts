import { z } from 'zod';

import type { Translate } from '@/translations/createTranslator';

import type { Credentials } from './linkAccount';
import { MAX_ACCOUNT_NAME_BYTES, MAX_PASSWORD_BYTES } from './protocol/constants';

const MAX_UTF8_BYTES_PER_CHARACTER = 4;
const MAX_ACCOUNT_NAME_LENGTH = MAX_ACCOUNT_NAME_BYTES / MAX_UTF8_BYTES_PER_CHARACTER;
const MAX_PASSWORD_LENGTH = MAX_PASSWORD_BYTES / MAX_UTF8_BYTES_PER_CHARACTER;

/** The password is sent exactly as typed, because spaces can be part of it. */
export function createCredentialsSchema(t: Translate): z.ZodType<Credentials, Credentials> {
  return z.object({
    accountName: z
      .string()
      .trim()
      .normalize()
      .min(1, t('linking.credentials.usernameRequired'))
      .max(MAX_ACCOUNT_NAME_LENGTH, t('common.tooLong', { maxLength: MAX_ACCOUNT_NAME_LENGTH })),
    password: z
      .string()
      .min(1, t('linking.credentials.passwordRequired'))
      .max(MAX_PASSWORD_LENGTH, t('common.tooLong', { maxLength: MAX_PASSWORD_LENGTH })),
  });
}
