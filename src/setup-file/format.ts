import type { AppData } from '@/store/schemas/appData';

export const FORMAT_NAME = 'walkdown-setup';
export const FORMAT_VERSION = 1;

export const MAX_FILE_SIZE_MB = 100;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1_000_000;

/** What a UTF-8 decoder substitutes for the bytes of another encoding. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

/** A path that starts with a slash or a scheme would be appended to the virtual folder and open a wrong page. */
export const ABSOLUTE_PATH_PATTERN = /^([/\\]|\w+:\/\/)/;

export const COLLECTION_NAMES = ['systems', 'groups', 'bookmarks', 'codes', 'layouts', 'paneSets'] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** The stored collections that a setup file transfers. */
export type SetupData = Pick<AppData, CollectionName>;
