import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { HomeListItem } from '@/bookmarks/homeListItems';
import { SearchableList } from '@/components/bookmarks/SearchableList';
import { Banner } from '@/components/ui/Banner';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useBookmarkActions } from '@/hooks/bookmarks/useBookmarkActions';
import { useHomeListItems } from '@/hooks/bookmarks/useHomeListItems';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { useTrySave } from '@/hooks/useTrySave';
import { toggleGroupCollapsed } from '@/store/viewState';

import { BookmarkColumns } from './BookmarkColumns';
import { GroupHeader } from './GroupHeader';
import { PaneSetSection } from './PaneSetSection';
import { RecentBookmarks } from './RecentBookmarks';

function ListHeader(): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && (
        <View style={styles.banner}>
          <Banner tone="warning" icon={WifiOff} title={t('home.offline.title')} message={t('home.offline.message')} />
        </View>
      )}
      <RecentBookmarks />
    </>
  );
}

export function HomeListView(): ReactNode {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { columnCount } = useFormFactor();
  const { items, isSearching } = useHomeListItems(query, columnCount);
  const { openBookmark } = useOpenScreen();
  const showBookmarkActions = useBookmarkActions();
  const trySave = useTrySave();

  // Home stays mounted below the Viewer, so the search field would keep the keyboard open.
  useEffect(() => navigation.addListener('blur', () => Keyboard.dismiss()), [navigation]);

  function handleToggle(groupId: string | null): void {
    void trySave((store) => toggleGroupCollapsed(store, groupId));
  }

  function renderItem({ item }: { item: HomeListItem }): ReactElement {
    return item.type === 'header' ? (
      <GroupHeader item={item} onToggle={isSearching ? undefined : handleToggle} />
    ) : (
      <BookmarkColumns
        item={item}
        columnCount={columnCount}
        onOpen={openBookmark}
        onShowActions={showBookmarkActions}
      />
    );
  }

  return (
    <SearchableList
      query={query}
      onQueryChange={setQuery}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={isSearching ? null : ListHeader}
      ListFooterComponent={isSearching ? null : PaneSetSection}
      paddingBottom={FLOATING_BUTTON_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
