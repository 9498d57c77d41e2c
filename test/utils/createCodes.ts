import { createCode } from '../../dev/fixtures/records';

/** Codes with the values CODE-1 to CODE-<codeCount>. */
export function createCodes(bookmarkId, codeCount) {
  return Array.from({ length: codeCount }, (_, index) => createCode({ bookmarkId, value: `CODE-${index + 1}` }));
}
