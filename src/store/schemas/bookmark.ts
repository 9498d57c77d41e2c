import { z } from 'zod';

const fractionSchema = z.number().min(0).max(1);

export const bookmarkSchema = z.object({
  id: z.string().min(1),
  systemId: z.string().min(1),
  title: z.string().min(1),
  /** Relative to the virtual folder, with query and fragment. Empty for the system's start page. */
  path: z.string(),
  groupId: z.string().nullable(),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  layoutId: z.string().nullable(),
  pinX: fractionSchema.nullable(),
  pinY: fractionSchema.nullable(),
  sortIndex: z.int(),
  updatedAt: z.iso.datetime(),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;
