import { z } from 'zod';

/** Interface state that persists across restarts. Readers ignore an id whose record no longer exists. */
export const viewStateSchema = z.object({
  /** null stands for "Ungrouped". */
  collapsedGroupIds: z.array(z.string().nullable()),
  /** Most recent first. */
  recentBookmarkIds: z.array(z.string()),
  selectedLayoutId: z.string().nullable(),
  selectedPaneSetId: z.string().nullable(),
});

export type ViewState = z.infer<typeof viewStateSchema>;

export const DEFAULT_VIEW_STATE: ViewState = {
  collapsedGroupIds: [],
  recentBookmarkIds: [],
  selectedLayoutId: null,
  selectedPaneSetId: null,
};
