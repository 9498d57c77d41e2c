import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useMemo } from 'react';

import { EmptyViewMessage } from '@/components/layouts/EmptyViewMessage';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useBookmarkPicker } from '@/hooks/bookmarks/useBookmarkPicker';
import { useSortedBookmarks } from '@/hooks/bookmarks/useSortedBookmarks';
import { isLocated } from '@/map/positions';

import { BookmarkMap } from './BookmarkMap';
import { MapUnavailableList } from './MapUnavailableList';

export function HomeMapView(): ReactNode {
  const navigation = useNavigation();
  const { maps } = useServices();
  const { t } = useLocale();
  const showBookmarkPicker = useBookmarkPicker();
  const bookmarks = useSortedBookmarks();
  const locatedBookmarks = useMemo(() => bookmarks.filter(isLocated), [bookmarks]);

  if (!maps.isAvailable) return <MapUnavailableList bookmarks={locatedBookmarks} />;
  if (locatedBookmarks.length > 0) return <BookmarkMap bookmarks={locatedBookmarks} />;

  function chooseBookmark(): void {
    showBookmarkPicker({
      title: t('map.empty.chooseBookmark'),
      onSelect: ({ id }) => navigation.navigate('BookmarkEditor', { bookmarkId: id }),
    });
  }

  const action =
    bookmarks.length > 0
      ? { label: t('map.empty.chooseBookmark'), onPress: chooseBookmark }
      : { label: t('bookmarks.editor.newTitle'), onPress: () => navigation.navigate('BookmarkEditor', {}) };

  return (
    <EmptyViewMessage icon={MapIcon} title={t('map.empty.title')} message={t('map.empty.message')} action={action} />
  );
}
