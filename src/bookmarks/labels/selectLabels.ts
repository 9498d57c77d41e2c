import type { AppData } from '@/store/schemas/appData';
import { indexRecords } from '@/utils/records';

import { createDeepLink } from '../deepLinks';
import { sortBookmarks } from '../sortBookmarks';
import { MAX_LABEL_LINK_LENGTH } from './labelGeometry';

const SCOPE_FIELDS = { bookmark: 'id', group: 'groupId', system: 'systemId' } as const;

export type LabelScope = { type: keyof typeof SCOPE_FIELDS; id: string };

/** `id` is undefined while no record of the type is chosen. */
export type PartialLabelScope = Pick<LabelScope, 'type'> & Partial<LabelScope>;

export type Label = { title: string; systemName: string; link: string };

type LabelSource = Pick<AppData, 'systems' | 'groups' | 'bookmarks'>;

type LabelSelection = {
  /** In Home order. */
  labels: Label[];
  /** Labels whose link is too long for a QR code that a phone can read. */
  omittedLabels: Label[];
};

export function selectLabels({ systems, groups, bookmarks }: LabelSource, scope: PartialLabelScope): LabelSelection {
  const systemsById = indexRecords(systems);
  const bookmarksInScope = bookmarks.filter((bookmark) => bookmark[SCOPE_FIELDS[scope.type]] === scope.id);
  const labels = sortBookmarks(bookmarksInScope, groups).map(({ title, systemId, path }) => ({
    title,
    systemName: systemsById.get(systemId)?.name ?? '',
    link: createDeepLink({ systemId, path }),
  }));

  return {
    labels: labels.filter(({ link }) => link.length <= MAX_LABEL_LINK_LENGTH),
    omittedLabels: labels.filter(({ link }) => link.length > MAX_LABEL_LINK_LENGTH),
  };
}

/** The first scope of `type`, in Home order, that contains a bookmark. */
export function getDefaultLabelScope({ groups, bookmarks }: LabelSource, type: LabelScope['type']): PartialLabelScope {
  const [firstBookmark] = sortBookmarks(bookmarks, groups);
  return { type, id: firstBookmark?.[SCOPE_FIELDS[type]] ?? undefined };
}
