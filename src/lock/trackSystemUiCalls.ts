import type { Services } from '@/services/Services';

import type { AppExitMonitor } from './createAppExitMonitor';

/**
 * Returns a copy of `services` that reports each call that opens system UI, so that it does not trigger the app lock.
 * The browser and the device settings are other apps, so the calls that open them are not tracked.
 */
export function trackSystemUiCalls(services: Services, exitMonitor: AppExitMonitor): Services {
  const { biometrics, secureStore, pickers, sharing, printer, camera, bluetooth } = services;
  const { trackSystemUi, trackSystemUiLaunch } = exitMonitor;

  return {
    ...services,
    biometrics: {
      ...biometrics,
      authenticateUser: (prompt) => trackSystemUi(() => biometrics.authenticateUser(prompt)),
    },
    secureStore: {
      ...secureStore,
      readProtectedSecret: (...args) => trackSystemUi(() => secureStore.readProtectedSecret(...args)),
      writeProtectedSecret: (...args) => trackSystemUi(() => secureStore.writeProtectedSecret(...args)),
    },
    pickers: {
      pickPhoto: () => trackSystemUi(() => pickers.pickPhoto()),
      pickDocument: (mimeTypes) => trackSystemUi(() => pickers.pickDocument(mimeTypes)),
    },
    sharing: {
      shareText: (text) => trackSystemUiLaunch(() => sharing.shareText(text)),
      shareTextFile: (file) => trackSystemUi(() => sharing.shareTextFile(file)),
      sharePdf: (uri) => trackSystemUi(() => sharing.sharePdf(uri)),
    },
    printer: { ...printer, printPdf: (uri) => trackSystemUiLaunch(() => printer.printPdf(uri)) },
    camera: { ...camera, requestPermission: () => trackSystemUi(() => camera.requestPermission()) },
    bluetooth: { ...bluetooth, requestPermission: () => trackSystemUi(() => bluetooth.requestPermission()) },
  };
}
