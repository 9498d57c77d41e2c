import { Platform } from 'react-native';

import { APP_VERSION } from '@/constants/appVersion';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useStore } from '@/contexts/StoreContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';

type SupportFiles = { shareDiagnosticsLog: () => Promise<void>; shareUnreadableData: () => Promise<void> };

/** Opens the share sheet with a file that helps to diagnose a fault. */
export function useSupportFiles(): SupportFiles {
  const { diagnostics, sharing } = useServices();
  const store = useStore();
  const showToast = useShowToast();
  const { t } = useLocale();

  const shareFile = useSingleFlight(async (fileName: string, content: string) => {
    try {
      await sharing.shareTextFile({ fileName, mimeType: 'text/plain', content });
    } catch {
      showToast({ tone: 'danger', message: t('app.shareFailed') });
    }
  });

  return {
    shareDiagnosticsLog: () => {
      const report = {
        appVersion: APP_VERSION,
        platform: Platform.OS,
        platformVersion: Platform.Version,
        entries: diagnostics.readLog(),
      };
      return shareFile('walkdown-diagnostics.txt', JSON.stringify(report, null, 2));
    },
    shareUnreadableData: () => shareFile('walkdown-unreadable-data.txt', store.getUnreadableText() ?? ''),
  };
}
