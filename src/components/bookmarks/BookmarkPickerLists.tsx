import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card, CardSegment } from '@/components/ui/Card';
import { useLocale } from '@/contexts/LocaleContext';
import { useBookmarkSearch } from '@/hooks/bookmarks/useBookmarkSearch';
import type { Bookmark } from '@/store/schemas/bookmark';

import { BookmarkRow } from './BookmarkRow';
import { SearchableList } from './SearchableList';

type PickerListProps = { bookmarks: Bookmark[]; onSelect: (bookmark: Bookmark) => void };

export function ShortPickerList({ bookmarks, onSelect }: PickerListProps): ReactNode {
  const { t } = useLocale();
  if (bookmarks.length === 0) return <AppText color="textMuted">{t('bookmarks.pickerEmpty')}</AppText>;

  return (
    <Card>
      {bookmarks.map((bookmark) => (
        <BookmarkRow key={bookmark.id} bookmark={bookmark} hasChevron onPress={() => onSelect(bookmark)} />
      ))}
    </Card>
  );
}

export function SearchablePickerList({ bookmarks, onSelect }: PickerListProps): ReactNode {
  const [query, setQuery] = useState('');
  const matches = useBookmarkSearch(bookmarks, query);

  return (
    <SearchableList
      query={query}
      onQueryChange={setQuery}
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
          <BookmarkRow bookmark={item} hasChevron onPress={() => onSelect(item)} />
        </CardSegment>
      )}
    />
  );
}
