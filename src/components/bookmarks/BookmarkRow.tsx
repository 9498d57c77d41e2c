import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';
import { useSystemName } from '@/hooks/systems/useSystemName';
import { formatBookmarkPath } from '@/scada/urls';
import type { Bookmark } from '@/store/schemas/bookmark';
import { joinDetails } from '@/utils/text';

type BookmarkRowProps = Partial<ListRowProps> & { bookmark: Bookmark };

export function BookmarkRow({ bookmark, ...rowProps }: BookmarkRowProps): ReactNode {
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const systemName = useSystemName(bookmark.systemId);

  return (
    <ListRow
      title={bookmark.title}
      subtitle={joinDetails(systemName, formatBookmarkPath(bookmark.path) || t('bookmarks.startPage'))}
      subtitleLineCount={Math.ceil(fontScale)}
      leading={<Tile name={systemName} />}
      {...rowProps}
    />
  );
}
