import { z } from 'zod';

export const settingsSchema = z.object({
  diagnosticsEnabled: z.boolean(),
  appLock: z.boolean(),
  defaultHome: z.enum(['list', 'map', 'layout']),
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'en', 'de']),
  keepDisplayOn: z.boolean(),
  /** A URL template with {z}, {x} and {y}, or null for the device's default map. */
  tileUrlTemplate: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  diagnosticsEnabled: true,
  appLock: false,
  defaultHome: 'list',
  appearance: 'system',
  language: 'system',
  keepDisplayOn: false,
  tileUrlTemplate: null,
};
