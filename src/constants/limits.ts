/** Maximum length of a bookmark title and of the name of a system, group, layout or pane set. */
export const MAX_NAME_LENGTH = 80;
export const MAX_PATH_LENGTH = 2000;
export const MAX_CODE_LENGTH = 512;
export const MAX_CODES_PER_BOOKMARK = 20;
