import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ComponentProps, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecyclingList } from '@/components/ui/RecyclingList';
import { SearchField } from '@/components/ui/SearchField';
import { StateMessage } from '@/components/ui/StateMessage';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';

type SearchableListProps<Item> = ComponentProps<typeof RecyclingList<Item>> & {
  query: string;
  onQueryChange: (query: string) => void;
};

/** The bookmark search field above the list of its results. */
export function SearchableList<Item>({ query, onQueryChange, ...listProps }: SearchableListProps<Item>): ReactNode {
  const { t } = useLocale();
  const listRef = useRef<FlashListRef<Item>>(null);

  function handleChangeText(text: string): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    onQueryChange(text);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('bookmarks.search.label')} value={query} onChangeText={handleChangeText} />
      </View>
      <RecyclingList
        {...listProps}
        ref={listRef}
        ListEmptyComponent={
          <StateMessage
            size="compact"
            tone="neutral"
            icon={SearchX}
            title={t('bookmarks.search.noResultsTitle')}
            message={t('bookmarks.search.noResultsMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
