import type { ReactNode } from 'react';

import { RecoveryBoundary } from '@/components/app/RecoveryBoundary';
import { IncomingLinkHandler } from '@/components/links/IncomingLinkHandler';
import { AppLockBoundary } from '@/components/lock/AppLockBoundary';
import { OverlayProvider } from '@/contexts/OverlayContext';
import { StationsProvider } from '@/contexts/StationsContext';
import { SystemLoginsProvider } from '@/contexts/SystemLoginsContext';
import { ToastHost } from '@/contexts/ToastContext';
import { useAppStartup } from '@/hooks/app/useAppStartup';
import { useNativeAppearance } from '@/hooks/app/useNativeAppearance';
import type { AppExitMonitor } from '@/lock/createAppExitMonitor';
import { NavigationProvider } from '@/navigation/NavigationProvider';
import { RootNavigator } from '@/navigation/RootNavigator';

export function AppContent({ exitMonitor }: { exitMonitor: AppExitMonitor }): ReactNode {
  useNativeAppearance();
  useAppStartup();

  return (
    <AppLockBoundary exitMonitor={exitMonitor}>
      <ToastHost>
        <RecoveryBoundary>
          <SystemLoginsProvider>
            <StationsProvider>
              <NavigationProvider>
                <OverlayProvider>
                  <RootNavigator />
                  <IncomingLinkHandler />
                </OverlayProvider>
              </NavigationProvider>
            </StationsProvider>
          </SystemLoginsProvider>
        </RecoveryBoundary>
      </ToastHost>
    </AppLockBoundary>
  );
}
