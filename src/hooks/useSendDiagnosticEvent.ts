import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useStore } from '@/contexts/StoreContext';
import type { DiagnosticEvent } from '@/services/Diagnostics';

/** The only caller of `Diagnostics.send`, so that the opt-out applies to every event. */
export function useSendDiagnosticEvent(): (event: DiagnosticEvent) => void {
  const { diagnostics } = useServices();
  const store = useStore();

  return useCallback(
    (event) => {
      if (store.getData().settings.diagnosticsEnabled) diagnostics.send(event);
    },
    [diagnostics, store],
  );
}
