import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import { useSettings } from './useSettings';

/** Turning the app lock on and turning it off both require authentication. */
export function useSetAppLockEnabled(): (isEnabled: boolean) => Promise<void> {
  const { biometrics } = useServices();
  const { t } = useLocale();
  const { showConfirmation } = useDialogs();
  const { saveSettings } = useSettings();
  const showToast = useShowToast();

  return useSingleFlight(async (isEnabled: boolean) => {
    const result = await biometrics.authenticateUser({
      promptMessage: t(isEnabled ? 'lock.prompt.enable' : 'lock.prompt.disable'),
      cancelLabel: t('common.cancel'),
    });

    if (result === 'success' || (result === 'no_screen_lock' && !isEnabled)) {
      await saveSettings({ appLock: isEnabled });
    } else if (result === 'no_screen_lock') {
      await showConfirmation({
        title: t('lock.screenLockRequired.title'),
        message: t('lock.screenLockRequired.message'),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      });
    } else if (result !== 'canceled') {
      showToast({ tone: 'danger', message: t(`lock.errors.${result}`) });
    }
  });
}
