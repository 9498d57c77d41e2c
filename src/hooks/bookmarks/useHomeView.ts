import { useState } from 'react';

import { useStoreValue } from '@/contexts/StoreContext';
import type { Settings } from '@/store/schemas/settings';

export type HomeView = Settings['defaultHome'];

/** The selected view of Home. It starts as `settings.defaultHome` and follows each change of that setting. */
export function useHomeView(): [HomeView, (view: HomeView) => void] {
  const defaultView = useStoreValue((data) => data.settings.defaultHome);
  const [appliedDefaultView, setAppliedDefaultView] = useState(defaultView);
  const [view, setView] = useState(defaultView);

  if (defaultView !== appliedDefaultView) {
    setAppliedDefaultView(defaultView);
    setView(defaultView);
  }
  return [view, setView];
}
