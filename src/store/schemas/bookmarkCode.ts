import { z } from 'zod';

export const bookmarkCodeSchema = z.object({
  id: z.string().min(1),
  bookmarkId: z.string().min(1),
  value: z.string().min(1),
  format: z.enum(['qr', 'code128', 'ean13', 'datamatrix', 'other']),
});

export type BookmarkCode = z.infer<typeof bookmarkCodeSchema>;

/** A scanned or typed code that is not assigned to a bookmark yet. */
export type CodeInput = Pick<BookmarkCode, 'value' | 'format'>;
