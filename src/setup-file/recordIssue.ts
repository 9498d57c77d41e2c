import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { Translate } from '@/translations/createTranslator';

import { COLLECTION_NAMES } from './format';

const MAX_ISSUE_COUNT = 5;

/** A failed check. `path` starts with a collection name and a record index, unless it concerns the file itself. */
export type Violation = { path: PropertyKey[]; message: string };

/** A violation as the user reads it: "Bookmark “Boiler 2”", "bookmarks[3].groupId" and the cause. */
export type RecordIssue = { recordLabel: string; location: string; message: string };

function getProperty(value: unknown, key: PropertyKey): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

/** The name of a system, group, layout or pane set, the title of a bookmark, or the value of a code. */
export function getRecordName(record: unknown): string {
  const name = getProperty(record, 'name') ?? getProperty(record, 'title') ?? getProperty(record, 'value');
  return typeof name === 'string' ? name.trim() : '';
}

function getRecordLabel(collections: unknown, [collectionKey, index]: PropertyKey[], t: Translate): string {
  const collectionName = COLLECTION_NAMES.find((candidate) => candidate === collectionKey);
  if (!collectionName || typeof index !== 'number') return t('setup.file');

  const kind = t(`setup.recordKinds.${collectionName}`);
  const name = getRecordName(getProperty(getProperty(collections, collectionName), index)).slice(0, MAX_NAME_LENGTH);
  return name === '' ? t('setup.numberedRecord', { kind, number: index + 1 }) : t('setup.namedRecord', { kind, name });
}

/** Describes the first violations. `collections` is the value that was checked, and need not be valid. */
export function describeViolations(collections: unknown, violations: Violation[], t: Translate): RecordIssue[] {
  return violations.slice(0, MAX_ISSUE_COUNT).map(({ path, message }) => ({
    recordLabel: getRecordLabel(collections, path, t),
    location: z.core.toDotPath(path),
    message,
  }));
}

/** The message for a failed zod check that has none of its own. */
export function getIssueMessage(issue: z.core.$ZodRawIssue, t: Translate): string {
  if (issue.input === undefined) return t('setup.issues.missing');
  if (issue.origin === 'array') return t('setup.issues.paneCount');

  switch (issue.code) {
    case 'invalid_type':
      return t('setup.issues.wrongType', { type: issue.expected });
    case 'invalid_value':
      return t('setup.issues.invalidOption', { options: issue.values.join(', ') });
    case 'invalid_format':
      return t(issue.format === 'datetime' ? 'setup.issues.invalidTimestamp' : 'setup.issues.invalidId');
    case 'too_small':
      return t('setup.issues.tooSmall', { minimum: String(issue.minimum) });
    case 'too_big':
      return t('setup.issues.tooLarge', { maximum: String(issue.maximum) });
    case 'unrecognized_keys':
      return t('setup.issues.unknownField', { fieldNames: issue.keys.join(', ') });
    default:
      return t('setup.issues.invalid');
  }
}
