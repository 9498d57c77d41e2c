import { z } from 'zod';

import { MAX_CODE_LENGTH, MAX_CODES_PER_BOOKMARK } from '@/constants/limits';
import type { CodeInput } from '@/store/schemas/bookmarkCode';
import type { Translate } from '@/translations/createTranslator';

import { getCodeKey, normalizeCodeValue } from './codes';

/** The input rule for a scanned or typed code. */
export function createCodeValueSchema(t: Translate): z.ZodString {
  return z.string().overwrite(normalizeCodeValue).min(1, t('scanner.errors.required'));
}

/** The input rule for a code that is added to a bookmark that has `assignedCodes`. */
export function createNewCodeValueSchema(t: Translate, assignedCodes: readonly CodeInput[]): z.ZodString {
  const assignedKeys = new Set(assignedCodes.map(({ value }) => getCodeKey(value)));

  return createCodeValueSchema(t)
    .max(MAX_CODE_LENGTH, t('scanner.errors.tooLong', { maxLength: MAX_CODE_LENGTH }))
    .refine((value) => !assignedKeys.has(getCodeKey(value)), t('scanner.errors.duplicate'))
    .refine(
      () => assignedCodes.length < MAX_CODES_PER_BOOKMARK,
      t('scanner.errors.limit', { maxCount: MAX_CODES_PER_BOOKMARK }),
    );
}

/** Returns why `value` cannot be added to a bookmark that has `assignedCodes`, or undefined if it can. */
export function getNewCodeError(t: Translate, assignedCodes: readonly CodeInput[], value: string): string | undefined {
  return createNewCodeValueSchema(t, assignedCodes).safeParse(value).error?.issues[0]?.message;
}
