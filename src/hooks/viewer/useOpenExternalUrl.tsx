import { CodeBlock } from '@/components/ui/CodeBlock';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useDialogs } from '@/hooks/useDialogs';

/** Opens a URL from a web page in another app, after a confirmation. */
export function useOpenExternalUrl(): (url: string) => Promise<void> {
  const { links } = useServices();
  const { hasOpenOverlay } = useOverlays();
  const { showConfirmation } = useDialogs();
  const showToast = useShowToast();
  const { t } = useLocale();

  return async (url) => {
    // A page can request any number of URLs.
    if (hasOpenOverlay()) return;

    const isConfirmed = await showConfirmation({
      title: t('viewer.externalLink.title'),
      message: t('viewer.externalLink.message'),
      details: <CodeBlock text={url} />,
      confirmLabel: t('viewer.externalLink.confirm'),
    });
    if (!isConfirmed) return;
    await links.openUrl(url).catch(() => showToast({ tone: 'danger', message: t('viewer.externalLink.failed') }));
  };
}
