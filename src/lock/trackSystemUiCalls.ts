import type { Services } from '@/services/Services';

import type { AppExitMonitor } from './createAppExitMonitor';

/**
 * Returns a copy of `services` that reports each call that opens system UI, so that it does not trigger the app lock.
 * `links` is not tracked: the browser and the device settings are other apps.
 */
export function trackSystemUiCalls(services: Services, exitMonitor: AppExitMonitor): Services {
  const { biometrics, secureStore, pickers, sharing, printer, camera } = services;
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
  };
}
