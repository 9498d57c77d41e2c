import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, CardSegment } from '@/components/ui/Card';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useBookmarkSearch } from '@/hooks/useBookmarkSearch';
import type { Bookmark } from '@/store/schemas/bookmark';

import { BookmarkRow } from './BookmarkRow';
import { NoSearchResults } from './NoSearchResults';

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
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const matches = useBookmarkSearch(bookmarks, query);

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('bookmarks.search.label')} value={query} onChangeText={setQuery} />
      </View>
      <RecyclingList
        data={matches}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={NoSearchResults}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            <BookmarkRow bookmark={item} hasChevron onPress={() => onSelect(item)} />
          </CardSegment>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
