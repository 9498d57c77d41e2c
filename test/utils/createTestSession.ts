import { createSystemLogins } from '@/scada/login/systemLogins';
import { resolveBookmarkUrl } from '@/scada/urls';
import { getViewerDisplay } from '@/scada/viewer/viewerDisplay';
import { createViewerSession } from '@/scada/viewer/viewerSession';
import { createStore } from '@/store/createStore';
import { createId } from '@/utils/createId';

import { createFakeHttpClient } from '../../dev/fakes/httpClient';
import { createFakeNetworkMonitor } from '../../dev/fakes/networkMonitor';
import { createScriptedDriver } from '../../dev/fakes/scriptedDriver';
import { createScriptedSite } from '../../dev/fakes/scriptedSite';
import { createStoreFakes } from '../../dev/fakes/storeFakes';
import { installData } from '../../dev/fixtures/installData';
import { createBookmark, createSystem } from '../../dev/fixtures/records';

export const PAGE_DISPLAY = { type: 'page', loginNotice: null };

/** A device with one system, and a bookmark of screens/boiler. Requires fake timers. */
export async function createTestDevice({ password, ...systemFields } = {}) {
  const network = createFakeNetworkMonitor();
  const device = {
    ...createStoreFakes(),
    network,
    http: createFakeHttpClient(network),
    site: createScriptedSite(network),
  };
  await installData(device, { systems: [createSystem(systemFields)], bookmarks: [createBookmark()] }, password);
  return device;
}

/** Starts the app on `device`, with one session on a scripted web view. */
export function createTestSession(device) {
  const store = createStore(device);
  const [system] = store.getData().systems;
  const session = createViewerSession({ ...device, store, login: createSystemLogins(store).acquireLogin(system, '') });
  const driver = createScriptedDriver(device.site, {
    profileId: '',
    pageScript: session.pageScript,
    delegate: session,
  });
  session.attachDriver(driver);

  return {
    ...session,
    driver,
    getSystem: () => store.getData().systems[0],
    getDisplay: () => getViewerDisplay(session.state$.peek()),
    /** Resolves after the outcome of a login has settled. */
    openPath: async (path = 'screens/boiler') => {
      session.openUrl(resolveBookmarkUrl(system, path), createId());
      await jest.advanceTimersByTimeAsync(2000);
    },
  };
}

export async function openTestSession(options = {}, path?) {
  const device = await createTestDevice(options);
  const session = createTestSession(device);
  await session.openPath(path);
  return { ...device, session };
}
