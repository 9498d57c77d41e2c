import { useLocale } from '@/contexts/LocaleContext';
import { useDialogs } from '@/hooks/useDialogs';

/** Returns a function that warns about plain http for `hostLabel` and resolves to true if the user accepts. */
export function useConfirmHttp(): (hostLabel: string) => Promise<boolean> {
  const { showConfirmation } = useDialogs();
  const { t } = useLocale();

  return (hostLabel) =>
    showConfirmation({
      title: t('systems.httpWarning.title'),
      message: t('systems.httpWarning.message', { host: hostLabel }),
      confirmLabel: t('systems.httpWarning.confirm'),
      isDestructive: true,
    });
}
