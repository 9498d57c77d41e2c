import type { ReactNode } from 'react';

import { IncomingLinkHandler } from '@/components/links/IncomingLinkHandler';
import { OverlayProvider } from '@/contexts/OverlayContext';
import { SystemLoginsProvider } from '@/contexts/SystemLoginsContext';
import { ToastHost } from '@/contexts/ToastContext';
import { NavigationProvider } from '@/navigation/NavigationProvider';
import { RootNavigator } from '@/navigation/RootNavigator';

export function AppContent(): ReactNode {
  return (
    <SystemLoginsProvider>
      <NavigationProvider>
        <ToastHost>
          <OverlayProvider>
            <RootNavigator />
            <IncomingLinkHandler />
          </OverlayProvider>
        </ToastHost>
      </NavigationProvider>
    </SystemLoginsProvider>
  );
}
