import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';

import { useLocale } from '@/contexts/LocaleContext';

/** An ISO 8601 string or milliseconds since the epoch. */
type Timestamp = string | number;

type DateFormat = {
  formatTime: (timestamp: Timestamp) => string;
  formatDate: (timestamp: Timestamp) => string;
  formatDateTime: (timestamp: Timestamp) => string;
};

/** Formats in the app's language, with the 12 or 24 hour clock of the device. */
export function useDateFormat(): DateFormat {
  const { languageTag } = useLocale();
  const [{ uses24hourClock }] = useCalendars();

  return useMemo(() => {
    const dateOptions = { day: 'numeric', month: 'short', year: 'numeric' } as const;
    const timeOptions =
      uses24hourClock === false
        ? ({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' } as const)
        : ({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const);

    function createFormatter(options: Intl.DateTimeFormatOptions): (timestamp: Timestamp) => string {
      return (timestamp) => new Intl.DateTimeFormat(languageTag, options).format(new Date(timestamp));
    }

    return {
      formatTime: createFormatter(timeOptions),
      formatDate: createFormatter(dateOptions),
      formatDateTime: createFormatter({ ...dateOptions, ...timeOptions }),
    };
  }, [languageTag, uses24hourClock]);
}
