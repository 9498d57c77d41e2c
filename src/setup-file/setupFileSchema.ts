import { z } from 'zod';

import { createNewCodeValueSchema } from '@/bookmarks/codeValidation';
import { MAX_IMAGE_DIMENSION } from '@/layouts/imageLimits';
import { parseHost, parseVirtualFolder } from '@/scada/address';
import { type Bookmark, bookmarkSchema } from '@/store/schemas/bookmark';
import { type BookmarkCode, bookmarkCodeSchema } from '@/store/schemas/bookmarkCode';
import { groupSchema } from '@/store/schemas/group';
import type { Layout } from '@/store/schemas/layout';
import { paneSetSchema } from '@/store/schemas/paneSet';
import { type System, type SystemAddress, systemSchema } from '@/store/schemas/system';
import type { Translate } from '@/translations/createTranslator';
import { createNameSchema } from '@/utils/createNameSchema';

import { ABSOLUTE_PATH_PATTERN, FORMAT_NAME, FORMAT_VERSION, type SetupData } from './format';
import { getImageExtension } from './images';

export type SystemEntry = SystemAddress & Pick<System, 'id' | 'name' | 'autoLogin'>;
export type BookmarkEntry = Omit<Bookmark, 'updatedAt'> & { updatedAt?: string };
/** `image` is base64, or null if the exporting device had lost the file. */
export type LayoutEntry = Omit<Layout, 'imageUri'> & { image: string | null };

export type SetupFile = Pick<SetupData, 'groups' | 'codes' | 'paneSets'> & {
  format: typeof FORMAT_NAME;
  formatVersion: typeof FORMAT_VERSION;
  systems: SystemEntry[];
  bookmarks: BookmarkEntry[];
  layouts: LayoutEntry[];
};

// An id becomes part of deep links and storage keys.
const idSchema = z.string().regex(/^[a-z\d][\w-]{0,63}$/i);
const sortIndexSchema = z.int32().default(0);
// Tools that rewrite JSON often convert a timestamp to local time. The store accepts only UTC.
const timestampSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString())
  .pipe(bookmarkSchema.shape.updatedAt);

function createSystemSchema(t: Translate): z.ZodType<SystemEntry> {
  const { scheme, port, autoLogin } = systemSchema.shape;
  return z.strictObject({
    id: idSchema,
    name: createNameSchema(t),
    scheme,
    host: z.string().transform((text, context) => {
      const result = parseHost(text);
      if (result.status === 'valid') return result.host;
      context.addIssue(t(`systems.errors.host.${result.status}`));
      return z.NEVER;
    }),
    port,
    virtualFolder: z
      .string()
      .default('')
      .transform(parseVirtualFolder)
      .pipe(z.string(t('systems.errors.virtualFolder'))),
    autoLogin: autoLogin.default(true),
  });
}

function createBookmarkSchema(t: Translate): z.ZodType<BookmarkEntry> {
  const { groupId, lat, lng, layoutId, pinX, pinY } = bookmarkSchema.shape;
  return z
    .strictObject({
      id: idSchema,
      systemId: idSchema,
      title: createNameSchema(t, t('bookmarks.editor.titleRequired')),
      path: z
        .string()
        .trim()
        .refine((path) => !ABSOLUTE_PATH_PATTERN.test(path), t('setup.issues.absolutePath')),
      groupId: groupId.default(null),
      lat: lat.default(null),
      lng: lng.default(null),
      layoutId: layoutId.default(null),
      pinX: pinX.default(null),
      pinY: pinY.default(null),
      sortIndex: sortIndexSchema,
      updatedAt: timestampSchema.optional(),
    })
    .refine((entry) => areAllOrNoneNull(entry.lat, entry.lng), t('setup.issues.incompletePosition'))
    .refine((entry) => areAllOrNoneNull(entry.layoutId, entry.pinX, entry.pinY), t('setup.issues.incompletePin'));
}

function areAllOrNoneNull(...values: unknown[]): boolean {
  return !values.includes(null) || values.every((value) => value === null);
}

function createCodeSchema(t: Translate): z.ZodType<BookmarkCode> {
  return z.strictObject({
    id: idSchema,
    bookmarkId: idSchema,
    value: createNewCodeValueSchema(t, []),
    format: bookmarkCodeSchema.shape.format.default('other'),
  });
}

function createLayoutSchema(t: Translate): z.ZodType<LayoutEntry> {
  const dimensionSchema = z.int().min(1).max(MAX_IMAGE_DIMENSION);
  const imageMessage = t('setup.issues.invalidImage');
  return z.strictObject({
    id: idSchema,
    name: createNameSchema(t),
    width: dimensionSchema,
    height: dimensionSchema,
    image: z
      .base64(imageMessage)
      .refine((base64) => getImageExtension(base64) !== null, imageMessage)
      .nullable(),
  });
}

/** Applies the editors' rules to each record. An unknown key is an error, because it can be a misspelled field. */
export function createSetupFileSchema(t: Translate): z.ZodType<SetupFile> {
  const namedRecordShape = { id: idSchema, name: createNameSchema(t) };
  return z.strictObject({
    format: z.literal(FORMAT_NAME),
    formatVersion: z.literal(FORMAT_VERSION),
    systems: z.array(createSystemSchema(t)).default([]),
    groups: z.array(groupSchema.extend({ ...namedRecordShape, sortIndex: sortIndexSchema }).strict()).default([]),
    bookmarks: z.array(createBookmarkSchema(t)).default([]),
    codes: z.array(createCodeSchema(t)).default([]),
    paneSets: z.array(paneSetSchema.extend(namedRecordShape).strict()).default([]),
    layouts: z.array(createLayoutSchema(t)).default([]),
  });
}
