import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { Translate } from '@/translations/createTranslator';

/** The input rule for every title and name that a user types. */
export function createNameSchema(t: Translate, requiredMessage = t('common.nameRequired')): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .min(1, requiredMessage)
    .max(MAX_NAME_LENGTH, t('common.tooLong', { maxLength: MAX_NAME_LENGTH }));
}
