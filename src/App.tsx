import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContent } from '@/AppContent';
import { BiometricKindProvider } from '@/contexts/BiometricKindContext';
import { ColorSchemeProvider } from '@/contexts/ColorSchemeContext';
import { LocaleProvider } from '@/contexts/LocaleContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { StoreContext } from '@/contexts/StoreContext';
import { useAppFonts } from '@/hooks/app/useAppFonts';
import { createAppExitMonitor } from '@/lock/createAppExitMonitor';
import { trackSystemUiCalls } from '@/lock/trackSystemUiCalls';
import type { Services } from '@/services/Services';
import { createStore } from '@/store/createStore';
import { deliverInitialUrlOnce } from '@/utils/deliverInitialUrlOnce';

// The splash screen stays until the fonts have loaded. useAppStartup hides it.
void SplashScreen.preventAutoHideAsync();

export function App({ services: deviceServices }: { services: Services }): ReactNode {
  const [exitMonitor] = useState(() => createAppExitMonitor(deviceServices.lifecycle));
  const [services] = useState<Services>(() => ({
    ...trackSystemUiCalls(deviceServices, exitMonitor),
    links: deliverInitialUrlOnce(deviceServices.links),
  }));
  const [store] = useState(() => createStore(services));
  const areFontsReady = useAppFonts();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreContext value={store}>
              <ColorSchemeProvider>
                <LocaleProvider>
                  <BiometricKindProvider>
                    {areFontsReady && <AppContent exitMonitor={exitMonitor} />}
                  </BiometricKindProvider>
                </LocaleProvider>
              </ColorSchemeProvider>
            </StoreContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
