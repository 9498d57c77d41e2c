import { useEffect, useState, useSyncExternalStore } from 'react';

import { useStations } from '@/contexts/StationsContext';
import { createLinkingFlow, type LinkingFlow, type LinkingState } from '@/station/linkingFlow';

/** The flow is canceled on unmount. It survives the background, where the user may look up the password. */
export function useLinkingFlow(): { flow: LinkingFlow; state: LinkingState } {
  const { dependencies } = useStations();
  const [flow] = useState(() => createLinkingFlow(dependencies));
  useEffect(() => flow.cancelLinking, [flow]);

  return { flow, state: useSyncExternalStore(flow.subscribe, flow.getState) };
}
