import { z } from 'zod';

export const MAX_PANE_COUNT = 4;

export const paneSetSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  mode: z.literal([1, 2, 4]),
  /** One entry for each possible pane, so that a lower `mode` does not discard assignments. */
  bookmarkIds: z.array(z.string().nullable()).length(MAX_PANE_COUNT),
});

export type PaneSet = z.infer<typeof paneSetSchema>;
