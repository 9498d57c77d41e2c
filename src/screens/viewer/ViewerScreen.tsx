import { useNavigationState } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { Viewer } from '@/components/viewer/Viewer';
import { useStore, useStoreValue } from '@/contexts/StoreContext';
import type { TabRouteProps } from '@/navigation/routes';
import { tryWrite } from '@/store/tryWrite';
import { recordRecentBookmark } from '@/store/viewState';
import { findRecord } from '@/utils/records';

/** SCADA servers license by session, so the next screen reuses this one for a while. */
const SESSION_RETENTION_MS = 5 * 60_000;

export function ViewerScreen({ route: { params }, navigation }: TabRouteProps<'Viewer'>): ReactNode {
  const store = useStore();
  // The Viewer follows an edit of its bookmark.
  const { systemId, path } = useStoreValue((data) => findRecord(data.bookmarks, params.bookmarkId)) ?? params;
  const system = useStoreValue((data) => findRecord(data.systems, systemId));
  // Unlike focus, this stays true below an editor or the Scanner.
  const isOpen = useNavigationState(({ routes, index }) => routes[index]?.name === 'Viewer');
  const [expiredRequestId, setExpiredRequestId] = useState<string | null>(null);

  useEffect(() => {
    const { bookmarkId } = params;
    if (bookmarkId) tryWrite(() => recordRecentBookmark(store, bookmarkId));
  }, [store, params]);

  useEffect(() => {
    if (isOpen) return undefined;
    const timer = setTimeout(() => setExpiredRequestId(params.requestId), SESSION_RETENTION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, params.requestId]);

  useEffect(() => {
    if (isOpen && !system) navigation.goBack();
  }, [isOpen, system, navigation]);

  if (!system || (!isOpen && expiredRequestId === params.requestId)) return null;
  return <Viewer key={system.profileId} system={system} request={{ ...params, path }} isOpen={isOpen} />;
}
