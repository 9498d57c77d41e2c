import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { Bookmark } from '@/store/schemas/bookmark';
import { createId } from '@/utils/createId';

type ScreenOpener = {
  openBookmark: (bookmark: Bookmark) => void;
  /** Opens a path that has no bookmark. The caller obtains the user's confirmation first. */
  openPath: (systemId: string, path: string) => void;
};

/** Opens a SCADA screen in the Viewer from any route. Routes above the tabs are closed. */
export function useOpenScreen(): ScreenOpener {
  const navigation = useNavigation();

  return useMemo(() => {
    function openViewer(systemId: string, path: string, bookmarkId: string | null): void {
      const params = { requestId: createId(), systemId, path, bookmarkId };
      navigation.navigate('Tabs', { screen: 'Viewer', params }, { pop: true });
    }

    return {
      openBookmark: (bookmark) => openViewer(bookmark.systemId, bookmark.path, bookmark.id),
      openPath: (systemId, path) => openViewer(systemId, path, null),
    };
  }, [navigation]);
}
