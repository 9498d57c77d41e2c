import { getDefaultPaperFormat, LABEL_SIZES_MM, MAX_LABEL_LINK_LENGTH } from '@/bookmarks/labels/labelGeometry';
import { createQrCode } from '@/bookmarks/labels/qrCode';

function getModuleSizeMm(linkLength) {
  return LABEL_SIZES_MM.qrCode / createQrCode('x'.repeat(linkLength)).moduleCount;
}

test('MAX_LABEL_LINK_LENGTH is the longest link with modules of at least 0.4 mm', () => {
  expect(getModuleSizeMm(MAX_LABEL_LINK_LENGTH)).toBeGreaterThanOrEqual(0.4);
  expect(getModuleSizeMm(MAX_LABEL_LINK_LENGTH + 1)).toBeLessThan(0.4);
});

test.each([
  ['US', 'letter'],
  ['DE', 'a4'],
  [null, 'a4'],
])('the default paper format for the region %s is %s', (regionCode, expectedFormat) => {
  expect(getDefaultPaperFormat(regionCode)).toBe(expectedFormat);
});
