import { z } from 'zod';

import { MAX_PATH_LENGTH } from '@/constants/limits';
import { normalizeBookmarkPath } from '@/scada/urls';
import type { Translate } from '@/translations/createTranslator';
import { parseJson } from '@/utils/parseJson';
import type { ReportProgress } from '@/utils/progress';
import { getRecord } from '@/utils/records';

import { findInconsistencies } from './consistency';
import { FORMAT_NAME, FORMAT_VERSION, REPLACEMENT_CHARACTER } from './format';
import { describeViolations, getIssueMessage, type RecordIssue, type Violation } from './recordIssue';
import { type BookmarkEntry, createSetupFileSchema, type SetupFile } from './setupFileSchema';

const BOOKMARKS_PER_PROGRESS_REPORT = 250;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME) });
const newerHeaderSchema = headerSchema.extend({ formatVersion: z.number().gt(FORMAT_VERSION) });

export type ParseFailure =
  | { status: 'unrelated' | 'wrong_encoding' | 'truncated' | 'invalid_syntax' | 'newer_version' }
  | { status: 'invalid_record'; issues: RecordIssue[] };

type ParseResult = { status: 'valid'; file: SetupFile } | ParseFailure;

function classifyInvalidJson(text: string): ParseFailure {
  // Decoded as UTF-8, UTF-16 has a NUL beside each ASCII character.
  if (text.includes(FORMAT_NAME.split('').join('\0'))) return { status: 'wrong_encoding' };
  if (text !== '' && !text.includes(`"${FORMAT_NAME}"`)) return { status: 'unrelated' };
  // The brace that closes the whole document is not indented, unlike that of a record.
  const hasClosingBrace = text.includes('\n}') || text.endsWith(']}');
  return { status: hasClosingBrace ? 'invalid_syntax' : 'truncated' };
}

function createRecordFailure(collections: unknown, violations: Violation[], t: Translate): ParseFailure {
  return { status: 'invalid_record', issues: describeViolations(collections, violations, t) };
}

// React Native parses URLs in JavaScript, which makes this the slowest step for a file with many bookmarks.
async function normalizePaths(file: SetupFile, t: Translate, reportProgress: ReportProgress): Promise<ParseResult> {
  const bookmarks: BookmarkEntry[] = [];
  for (const [index, bookmark] of file.bookmarks.entries()) {
    if (index % BOOKMARKS_PER_PROGRESS_REPORT === 0) await reportProgress(index / file.bookmarks.length);
    const system = getRecord(file.systems, bookmark.systemId);
    const path = normalizeBookmarkPath(system, bookmark.path);
    if (path === null || path.length > MAX_PATH_LENGTH) {
      const message = t(`bookmarks.pathErrors.${path === null ? 'outside_virtual_folder' : 'too_long'}`, {
        virtualFolder: system.virtualFolder,
        maxLength: MAX_PATH_LENGTH,
      });
      return createRecordFailure(file, [{ path: ['bookmarks', index, 'path'], message }], t);
    }
    bookmarks.push({ ...bookmark, path });
  }
  return { status: 'valid', file: { ...file, bookmarks } };
}

/** Validates the whole file and normalizes its values as the editors do. */
export async function parseSetupFile(text: string, t: Translate, reportProgress: ReportProgress): Promise<ParseResult> {
  // trim also removes a byte order mark.
  const trimmedText = text.trim();
  const json = parseJson(trimmedText, z.unknown());
  if (json === undefined) return classifyInvalidJson(trimmedText);
  if (!headerSchema.safeParse(json).success) return { status: 'unrelated' };
  if (newerHeaderSchema.safeParse(json).success) return { status: 'newer_version' };
  if (text.includes(REPLACEMENT_CHARACTER)) return { status: 'wrong_encoding' };

  const result = createSetupFileSchema(t).safeParse(json, { error: (issue) => getIssueMessage(issue, t) });
  if (!result.success) return createRecordFailure(json, result.error.issues, t);

  const violations = findInconsistencies(result.data, t);
  if (violations.length > 0) return createRecordFailure(json, violations, t);
  return normalizePaths(result.data, t, reportProgress);
}
