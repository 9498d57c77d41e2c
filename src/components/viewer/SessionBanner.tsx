import Globe from 'lucide-react-native/icons/globe';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/contexts/LocaleContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { ViewerModel } from '@/hooks/viewer/useViewerSession';

import { LoginBanner } from './LoginBanner';

function isToday(timestamp: number): boolean {
  return new Date(timestamp).toDateString() === new Date().toDateString();
}

type OfflineBannerProps = { title: string; lastContactAt: number | null; onRetry: () => void };

function OfflineBanner({ title, lastContactAt, onRetry }: OfflineBannerProps): ReactNode {
  const { t } = useLocale();
  const { formatTime, formatDateTime } = useDateFormat();
  const time = lastContactAt && (isToday(lastContactAt) ? formatTime(lastContactAt) : formatDateTime(lastContactAt));

  return (
    <Banner
      shape="bar"
      tone="warning"
      icon={WifiOff}
      title={title}
      message={time ? t('viewer.lastContact', { time }) : undefined}
    >
      <Button label={t('common.retry')} variant="warning" size="compact" onPress={onRetry} />
    </Banner>
  );
}

/** The bar above the page: lost contact first, then a login notice, then the mark of another origin. */
export function SessionBanner({ viewer, otherHost }: { viewer: ViewerModel; otherHost: string | null }): ReactNode {
  const { display, session, system } = viewer;
  const { t } = useLocale();

  if (display.type === 'stale') {
    return (
      <OfflineBanner title={t('viewer.stale')} lastContactAt={display.lastContactAt} onRetry={session.reloadPage} />
    );
  }
  if (display.type === 'error' && (display.error === 'offline' || display.error === 'unreachable')) {
    return <OfflineBanner title={t('viewer.offline')} lastContactAt={null} onRetry={session.reloadPage} />;
  }
  if (display.type !== 'page') return null;
  if (display.loginNotice) return <LoginBanner viewer={viewer} notice={display.loginNotice} />;
  if (!otherHost) return null;
  return (
    <Banner
      shape="bar"
      tone="warning"
      icon={Globe}
      title={t('viewer.otherOrigin', { system: system.name })}
      detail={otherHost}
    />
  );
}
