import { useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';

import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useStore } from '@/contexts/StoreContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { clearAllData } from '@/store/clearAllData';

/** Asks for confirmation, clears all data and returns to Home. */
export function useClearAllData(): () => Promise<void> {
  const navigation = useNavigation();
  const services = useServices();
  const store = useStore();
  const { t } = useLocale();
  const { showConfirmation } = useDialogs();
  const showToast = useShowToast();

  function confirmClearing(): Promise<boolean> {
    const activeLinks = store.getData().deviceLinks.filter(({ state }) => state === 'linked');
    const stationCount = new Set(activeLinks.map(({ stationId }) => stationId)).size;

    return showConfirmation({
      title: t('settings.clearData.title'),
      message: t('settings.clearData.message'),
      details: stationCount > 0 && (
        <Banner
          tone="warning"
          icon={Unlink}
          title={t('settings.clearData.linkedStations', { count: stationCount })}
          message={t('settings.clearData.linkedStationsHint')}
        />
      ),
      confirmLabel: t('settings.clearData.action'),
      isDestructive: true,
    });
  }

  return useSingleFlight(async () => {
    if (!(await confirmClearing())) return;
    try {
      await clearAllData(store, services);
      // A new route unmounts every tab, and with them every web view.
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    } catch {
      showToast({ tone: 'danger', message: t('settings.clearData.failure') });
    }
  });
}
