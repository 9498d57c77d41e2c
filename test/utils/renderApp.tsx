import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/App';
import { loadAppData } from '@/store/persistence';
import type { AppData } from '@/store/schemas/appData';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { installData } from '../../dev/fixtures/installData';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

export function setWindowSize(size) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Runs pending promises and the renders that they cause. */
export async function flushUpdates() {
  await act(async () => {});
}

type RenderOptions = {
  /** Without `data`, the app starts as a fresh install. */
  data?: Partial<AppData>;
  password?: string;
  services?: FakeServices;
  windowSize?: typeof PHONE_SIZE;
};

/** Renders the whole app with fakes. */
export async function renderApp(options: RenderOptions = {}) {
  const { data, password, services = createFakeServices(), windowSize = PHONE_SIZE } = options;
  if (data) await installData(services, data, password);
  services.biometrics.promptCount = 0;
  setWindowSize(windowSize);
  render(<App services={services} />);
  await flushUpdates();

  return {
    services,
    getStoredData: () => loadAppData(services.storage).data,
    restartApp: async () => {
      screen.unmount();
      render(<App services={services} />);
      await flushUpdates();
    },
  };
}
