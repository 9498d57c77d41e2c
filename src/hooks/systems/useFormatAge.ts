import { useCallback, useSyncExternalStore } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';

const MS_PER_MINUTE = 60_000;
const REFRESH_INTERVAL_MS = 15_000;

// useSyncExternalStore needs a snapshot that is stable between two consecutive reads.
function getRoundedTime(): number {
  return Math.floor(Date.now() / REFRESH_INTERVAL_MS) * REFRESH_INTERVAL_MS;
}

/** Formats an ISO 8601 timestamp as "5 min ago", or as a date after a day. It re-renders while the route is visible. */
export function useFormatAge(): (timestamp: string) => string {
  const { t } = useLocale();
  const { formatDate } = useDateFormat();
  const isScreenActive = useIsScreenActive();
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const timer = isScreenActive ? setInterval(listener, REFRESH_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isScreenActive],
  );
  const currentTime = useSyncExternalStore(subscribeToClock, getRoundedTime);

  return (timestamp) => {
    const minuteCount = Math.floor((currentTime - Date.parse(timestamp)) / MS_PER_MINUTE);
    const hourCount = Math.floor(minuteCount / 60);
    if (minuteCount < 1) return t('systems.age.now');
    if (hourCount < 1) return t('systems.age.minutes', { minuteCount });
    return hourCount < 24 ? t('systems.age.hours', { hourCount }) : formatDate(timestamp);
  };
}
