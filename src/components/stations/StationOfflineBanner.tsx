import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/contexts/LocaleContext';

/** Neutral, because a missing network does not affect a station login. */
export function StationOfflineBanner({ shape }: { shape: 'card' | 'bar' }): ReactNode {
  const { t } = useLocale();

  return (
    <Banner
      tone="neutral"
      icon={WifiOff}
      shape={shape}
      title={t('stations.offline.title')}
      message={t('stations.offline.message')}
    />
  );
}
