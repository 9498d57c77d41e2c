export const POINTS_PER_MM = 72 / 25.4;

export const PAPER_SIZES_MM = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
} as const;

export type PaperFormat = keyof typeof PAPER_SIZES_MM;

export const LABEL_SIZES_MM = { width: 92, height: 48, qrCode: 46, textPadding: 3, systemNameFont: 3.4 } as const;
export const LABEL_LINE_HEIGHT = 1.2;
export const MAX_SYSTEM_NAME_LINE_COUNT = 3;

export const LABELS_PER_ROW = 2;
/** Five rows fit both paper formats. */
export const LABELS_PER_PAGE = 5 * LABELS_PER_ROW;

/** The capacity of QR version 22 at level M, the last version whose modules measure 0.4 mm on a label. */
export const MAX_LABEL_LINK_LENGTH = 779;

const LETTER_REGION_CODES = new Set(['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PA', 'PH', 'PR', 'VE']);

/** A title of the maximum length fits at this size, even if each character is one em wide. */
const MIN_TITLE_FONT_SIZE_MM = 3.4;
const LARGER_TITLE_FONTS = [
  { sizeMm: 5.6, maxTitleLength: 26, maxWordLength: 12 },
  { sizeMm: 4.2, maxTitleLength: 40, maxWordLength: 17 },
];

export function getDefaultPaperFormat(regionCode: string | null): PaperFormat {
  return regionCode !== null && LETTER_REGION_CODES.has(regionCode) ? 'letter' : 'a4';
}

/** A title is never truncated, because its end often tells two machines apart. A long one gets a smaller font. */
export function getTitleFontSizeMm(title: string): number {
  const wordLength = Math.max(...title.split(' ').map((word) => word.length));
  const font = LARGER_TITLE_FONTS.find(
    ({ maxTitleLength, maxWordLength }) => title.length <= maxTitleLength && wordLength <= maxWordLength,
  );
  return font?.sizeMm ?? MIN_TITLE_FONT_SIZE_MM;
}
