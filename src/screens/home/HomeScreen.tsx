import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';

import { BookmarkRow } from '@/components/bookmarks/BookmarkRow';
import { FirstRunMessage } from '@/components/home/FirstRunMessage';
import { HomeViewControl } from '@/components/home/HomeViewControl';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { TabScreen } from '@/components/ui/TabScreen';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useHomeView } from '@/hooks/useHomeView';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { TabRouteProps } from '@/navigation/routes';

export function HomeScreen({ navigation }: TabRouteProps<'Home'>): ReactNode {
  const { t } = useLocale();
  const { openBookmark } = useOpenScreen();
  const hasSystems = useStoreValue((data) => data.systems.length > 0);
  const bookmarks = useStoreValue((data) => data.bookmarks);
  const [view, setView] = useHomeView();

  if (!hasSystems) {
    return (
      <TabScreen title={t('home.appName')}>
        <FirstRunMessage />
      </TabScreen>
    );
  }

  return (
    <TabScreen title={t('tabs.home')}>
      <HomeViewControl view={view} onChange={setView} />
      {view === 'list' && (
        <RecyclingList
          data={bookmarks}
          renderItem={({ item }) => <BookmarkRow bookmark={item} onPress={() => openBookmark(item)} />}
        />
      )}
      <FloatingButton icon={ScanLine} label={t('home.scan')} onPress={() => navigation.navigate('Scanner')} />
    </TabScreen>
  );
}
