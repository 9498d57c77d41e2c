import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { createSystemLogins, type SystemLogins } from '@/scada/login/systemLogins';

import { useServices } from './ServicesContext';
import { useStore } from './StoreContext';
import { useRequiredContext } from './useRequiredContext';

const SystemLoginsContext = createContext<SystemLogins | null>(null);

export function SystemLoginsProvider({ children }: PropsWithChildren): ReactNode {
  const store = useStore();
  const { lifecycle } = useServices();
  const [logins] = useState(() => createSystemLogins(store));

  useEffect(
    () =>
      lifecycle.subscribe((state) => {
        if (state === 'background') logins.forgetAllPasswords();
      }),
    [lifecycle, logins],
  );

  return <SystemLoginsContext value={logins}>{children}</SystemLoginsContext>;
}

export function useSystemLogins(): SystemLogins {
  return useRequiredContext(SystemLoginsContext, 'SystemLoginsContext');
}
