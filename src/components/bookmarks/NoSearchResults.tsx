import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/contexts/LocaleContext';

export function NoSearchResults(): ReactNode {
  const { t } = useLocale();

  return (
    <StateMessage
      size="compact"
      tone="neutral"
      icon={SearchX}
      title={t('bookmarks.search.noResultsTitle')}
      message={t('bookmarks.search.noResultsMessage')}
    />
  );
}
