import { z } from 'zod';

import { MAX_PATH_LENGTH } from '@/constants/limits';
import type { BookmarkInput } from '@/store/bookmarks';
import { bookmarkCodeSchema, type CodeInput } from '@/store/schemas/bookmarkCode';
import type { System } from '@/store/schemas/system';
import type { Language, Translate } from '@/translations/createTranslator';
import { createNameSchema } from '@/utils/createNameSchema';
import { findRecord } from '@/utils/records';

import {
  type CoordinateTexts,
  formatCoordinate,
  MAX_DEGREES,
  parseCoordinate,
  splitCoordinatePair,
} from './coordinates';
import { formatPathInput, parsePathInput } from './pathInput';

type Address = Pick<BookmarkInput, 'systemId' | 'path'>;
type Position = Pick<BookmarkInput, 'lat' | 'lng'>;

/** Fields that are validated together share an object. */
export type BookmarkFormValues = {
  title: string;
  address: Address;
  groupId: string | null;
  codes: CodeInput[];
  position: CoordinateTexts;
  pin: { layoutId: string; pinX: number; pinY: number } | null;
};

function createAddressSchema(t: Translate, systems: System[]): z.ZodType<Address, Address> {
  return z.object({ systemId: z.string(), path: z.string() }).transform(({ systemId, path }, context) => {
    const result = parsePathInput(path, systems, systemId);
    if (result.status === 'valid') return { systemId: result.system.id, path: result.path };

    if (result.status === 'system_required') {
      context.addIssue({ code: 'custom', path: ['systemId'], message: t('bookmarks.editor.systemRequired') });
    } else {
      const virtualFolder = 'system' in result ? result.system.virtualFolder : '';
      const message = t(`bookmarks.pathErrors.${result.status}`, { virtualFolder, maxLength: MAX_PATH_LENGTH });
      context.addIssue({ code: 'custom', path: ['path'], message });
    }
    return z.NEVER;
  });
}

function createPositionSchema(t: Translate, language: Language): z.ZodType<Position, CoordinateTexts> {
  return z.object({ lat: z.string().trim(), lng: z.string().trim() }).transform((input, context) => {
    const position: Position = { lat: null, lng: null };
    if (input.lat === '' && input.lng === '') return position;

    const texts = splitCoordinatePair(input);
    for (const axis of ['lat', 'lng'] as const) {
      const result = parseCoordinate(texts[axis], axis, language);
      if (result.status === 'valid') {
        position[axis] = result.degrees;
      } else {
        const message = t(`bookmarks.coordinateErrors.${result.status}`, { maxDegrees: MAX_DEGREES[axis] });
        context.addIssue({ code: 'custom', path: [axis], message });
      }
    }
    return position;
  });
}

export function createBookmarkFormSchema(
  t: Translate,
  language: Language,
  systems: System[],
): z.ZodType<BookmarkInput, BookmarkFormValues> {
  return z
    .object({
      title: createNameSchema(t, t('bookmarks.editor.titleRequired')),
      address: createAddressSchema(t, systems),
      groupId: z.string().nullable(),
      codes: z.array(bookmarkCodeSchema.pick({ value: true, format: true })),
      position: createPositionSchema(t, language),
      pin: z.object({ layoutId: z.string(), pinX: z.number(), pinY: z.number() }).nullable(),
    })
    .transform(({ address, position, pin, ...fields }) => ({
      ...fields,
      ...address,
      ...position,
      ...(pin ?? { layoutId: null, pinX: null, pinY: null }),
    }));
}

/** With several systems, none is preselected: a path saved under the wrong one would open another plant's screen. */
export function createBookmarkFormValues(input: Partial<BookmarkInput>, systems: System[]): BookmarkFormValues {
  const { title = '', path = '', groupId = null, codes = [] } = input;
  const { lat = null, lng = null, layoutId = null, pinX = null, pinY = null } = input;
  const defaultSystemId = systems.length === 1 ? systems[0]?.id : undefined;
  const system = findRecord(systems, input.systemId ?? defaultSystemId);

  return {
    title,
    address: system ? { systemId: system.id, path: formatPathInput(path, systems, system) } : { systemId: '', path },
    groupId,
    codes: codes.map(({ value, format }) => ({ value, format })),
    position: { lat: formatCoordinate(lat), lng: formatCoordinate(lng) },
    pin: layoutId !== null && pinX !== null && pinY !== null ? { layoutId, pinX, pinY } : null,
  };
}
