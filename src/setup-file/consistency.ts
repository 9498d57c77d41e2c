import { getCodeKey } from '@/bookmarks/codes';
import { MAX_CODES_PER_BOOKMARK } from '@/constants/limits';
import type { BookmarkCode } from '@/store/schemas/bookmarkCode';
import type { Group } from '@/store/schemas/group';
import type { Translate } from '@/translations/createTranslator';

import { COLLECTION_NAMES, type CollectionName, type SetupData } from './format';
import type { Violation } from './recordIssue';
import type { SetupFile } from './setupFileSchema';

type Collections = SetupFile | SetupData;

/** `index` is that of the first record that fails the check, or -1. */
type CheckResult = { path: [collectionName: CollectionName, index: number, ...fieldNames: string[]]; message: string };

/** No two groups have the same key. */
export function getUniqueGroupKey({ name }: Group): string {
  return name.toLowerCase();
}

/** No two codes have the same key. */
export function getUniqueCodeKey({ bookmarkId, value }: BookmarkCode): string {
  return `${bookmarkId} ${getCodeKey(value)}`;
}

/** The index at which a key occurs more than `maxCount` times, or -1. */
function findRepetitionIndex(keys: string[], maxCount = 1): number {
  const counts = new Map<string, number>();
  for (const [index, key] of keys.entries()) {
    const count = (counts.get(key) ?? 0) + 1;
    if (count > maxCount) return index;
    counts.set(key, count);
  }
  return -1;
}

function checkRepetitions(collections: Collections, t: Translate): CheckResult[] {
  const { groups, codes } = collections;
  return [
    ...COLLECTION_NAMES.map<CheckResult>((name) => ({
      path: [name, findRepetitionIndex(collections[name].map(({ id }) => id)), 'id'],
      message: t('setup.issues.duplicateId'),
    })),
    { path: ['groups', findRepetitionIndex(groups.map(getUniqueGroupKey)), 'name'], message: t('groups.nameTaken') },
    {
      path: ['codes', findRepetitionIndex(codes.map(getUniqueCodeKey)), 'value'],
      message: t('setup.issues.duplicateCode'),
    },
  ];
}

function checkCodeCount({ bookmarks, codes }: Collections, t: Translate): CheckResult {
  const bookmarkIds = codes.map((code) => code.bookmarkId);
  const bookmarkId = bookmarkIds[findRepetitionIndex(bookmarkIds, MAX_CODES_PER_BOOKMARK)];
  return {
    path: ['bookmarks', bookmarks.findIndex(({ id }) => id === bookmarkId)],
    message: t('setup.issues.tooManyCodes', { maxCount: MAX_CODES_PER_BOOKMARK }),
  };
}

function createUnknownIdTest(records: { id: string }[]): (id: string | null) => boolean {
  const ids = new Set(records.map(({ id }) => id));
  return (id) => id !== null && !ids.has(id);
}

function checkReferences(
  { systems, groups, bookmarks, codes, layouts, paneSets }: Collections,
  t: Translate,
): CheckResult[] {
  const isUnknownSystem = createUnknownIdTest(systems);
  const isUnknownGroup = createUnknownIdTest(groups);
  const isUnknownLayout = createUnknownIdTest(layouts);
  const isUnknownBookmark = createUnknownIdTest(bookmarks);
  const paths: CheckResult['path'][] = [
    ['bookmarks', bookmarks.findIndex(({ systemId }) => isUnknownSystem(systemId)), 'systemId'],
    ['bookmarks', bookmarks.findIndex(({ groupId }) => isUnknownGroup(groupId)), 'groupId'],
    ['bookmarks', bookmarks.findIndex(({ layoutId }) => isUnknownLayout(layoutId)), 'layoutId'],
    ['codes', codes.findIndex(({ bookmarkId }) => isUnknownBookmark(bookmarkId)), 'bookmarkId'],
    ['paneSets', paneSets.findIndex(({ bookmarkIds }) => bookmarkIds.some(isUnknownBookmark)), 'bookmarkIds'],
  ];
  return paths.map((path) => ({ path, message: t('setup.issues.unknownReference') }));
}

/** Checks the rules that span several records, in a file or in the result of a merge. */
export function findInconsistencies(collections: Collections, t: Translate): Violation[] {
  const results = [
    ...checkRepetitions(collections, t),
    ...checkReferences(collections, t),
    checkCodeCount(collections, t),
  ];
  return results.filter(({ path: [, index] }) => index !== -1);
}
