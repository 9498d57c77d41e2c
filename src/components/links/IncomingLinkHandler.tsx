import type { ReactNode } from 'react';

import { resolveDeepLink } from '@/bookmarks/resolveDeepLink';
import { useOverlays } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { useIncomingLinks } from '@/hooks/links/useIncomingLinks';
import { useOpenLink } from '@/hooks/links/useOpenLink';

export function IncomingLinkHandler(): ReactNode {
  const store = useStore();
  const { closeAllOverlays } = useOverlays();
  const openLink = useOpenLink();

  useIncomingLinks((url) => {
    closeAllOverlays();
    openLink(resolveDeepLink(store.getData(), url));
  });

  return null;
}
