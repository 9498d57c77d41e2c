import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useStoreValue } from '@/contexts/StoreContext';

/** Applies the appearance setting to the UI that the OS draws. */
export function useNativeAppearance(): void {
  const { lifecycle } = useServices();
  const appearance = useStoreValue((data) => data.settings.appearance);

  useEffect(() => lifecycle.setAppearance(appearance), [lifecycle, appearance]);
}
