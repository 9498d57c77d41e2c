import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useStore } from '@/contexts/StoreContext';
import { useTrySave } from '@/hooks/useTrySave';
import { type ConnectionTestResult, recordTestResult, testConnection } from '@/scada/connectionTest';
import type { System } from '@/store/schemas/system';
import { readSystemPassword } from '@/store/systemPassword';
import { getConnectionKey } from '@/store/systems';

export type SystemTestState = ConnectionTestResult | { status: 'testing' };

type SystemTests = {
  /** The running test of `system`, or the one that ended since the route got the focus. */
  getTestState: (system: System) => SystemTestState | undefined;
  /** Without `canPrompt`, a password that is protected by biometrics stays unchecked. */
  testSystem: (system: System, options: { canPrompt: boolean }) => Promise<void>;
};

/** Tests stored systems and records their status. */
export function useSystemTests(): SystemTests {
  const { http } = useServices();
  const store = useStore();
  const trySave = useTrySave();
  const { t } = useLocale();
  const [testStates, setTestStates] = useState(new Map<string, SystemTestState>());
  const runningKeys = useRef(new Set<string>());

  // Another route can change a system's status, which makes an earlier result stale.
  useFocusEffect(
    useCallback(() => {
      setTestStates((states) => new Map([...states].filter(([, { status }]) => status === 'testing')));
    }, []),
  );

  return {
    getTestState: (system) => testStates.get(getConnectionKey(system)),
    testSystem: async (system, { canPrompt }) => {
      const key = getConnectionKey(system);
      if (runningKeys.current.has(key)) return;
      runningKeys.current.add(key);
      setTestStates((states) => new Map(states).set(key, { status: 'testing' }));

      const result = await testConnection(http, system, async () =>
        system.requiresBiometrics && !canPrompt
          ? { status: 'canceled' }
          : readSystemPassword(store, system, t('systems.biometrics.prompt', { name: system.name })),
      );
      runningKeys.current.delete(key);
      setTestStates((states) => new Map(states).set(key, result));
      await trySave(() => recordTestResult(store, system, result));
    },
  };
}
