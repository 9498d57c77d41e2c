import { z } from 'zod';

import { bookmarkSchema } from './bookmark';
import { bookmarkCodeSchema } from './bookmarkCode';
import { deviceLinkSchema } from './deviceLink';
import { groupSchema } from './group';
import { layoutSchema } from './layout';
import { loginAttemptSchema } from './loginAttempt';
import { paneSetSchema } from './paneSet';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';
import { systemSchema } from './system';
import { DEFAULT_VIEW_STATE, viewStateSchema } from './viewState';

export const appDataSchema = z.object({
  systems: z.array(systemSchema),
  groups: z.array(groupSchema),
  bookmarks: z.array(bookmarkSchema),
  codes: z.array(bookmarkCodeSchema),
  layouts: z.array(layoutSchema),
  paneSets: z.array(paneSetSchema),
  deviceLinks: z.array(deviceLinkSchema),
  loginAttempts: z.array(loginAttemptSchema),
  settings: settingsSchema,
  viewState: viewStateSchema,
});

export type AppData = z.infer<typeof appDataSchema>;

export function createEmptyAppData(): AppData {
  return {
    systems: [],
    groups: [],
    bookmarks: [],
    codes: [],
    layouts: [],
    paneSets: [],
    deviceLinks: [],
    loginAttempts: [],
    settings: DEFAULT_SETTINGS,
    viewState: DEFAULT_VIEW_STATE,
  };
}
