import FolderCog from 'lucide-react-native/icons/folder-cog';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FirstRunMessage } from '@/components/home/FirstRunMessage';
import { HomeListView } from '@/components/home/HomeListView';
import { HomeViewControl } from '@/components/home/HomeViewControl';
import { NoBookmarksMessage } from '@/components/home/NoBookmarksMessage';
import { HomeLayoutView } from '@/components/layouts/HomeLayoutView';
import { LayoutHeaderActions } from '@/components/layouts/LayoutHeaderActions';
import { HomeMapView } from '@/components/map/HomeMapView';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useHomeView } from '@/hooks/bookmarks/useHomeView';
import { useFormFactor } from '@/hooks/useFormFactor';
import type { TabRouteProps } from '@/navigation/routes';

const VIEW_COMPONENTS = { list: HomeListView, map: HomeMapView, layout: HomeLayoutView };
const MAX_INLINE_CONTROL_WIDTH = 380;

export function HomeScreen({ navigation }: TabRouteProps<'Home'>): ReactNode {
  const { t } = useLocale();
  const { isWideWindow } = useFormFactor();
  const hasSystems = useStoreValue((data) => data.systems.length > 0);
  const hasBookmarks = useStoreValue((data) => data.bookmarks.length > 0);
  const [view, setView] = useHomeView();

  if (!hasSystems) {
    return (
      <TabScreen title={t('app.name')}>
        <FirstRunMessage />
      </TabScreen>
    );
  }

  // A floating button would cover the buttons of the empty list, so Scan moves to the header.
  const isEmptyList = view === 'list' && !hasBookmarks;
  const Content = isEmptyList ? NoBookmarksMessage : VIEW_COMPONENTS[view];
  const scanAction = { icon: ScanLine, label: t('home.scan'), onPress: () => navigation.navigate('Scanner') };
  const addAction = {
    icon: Plus,
    label: t('home.addBookmark'),
    onPress: () => navigation.navigate('BookmarkEditor', {}),
  };

  const viewControl = (
    <View style={isWideWindow ? styles.inlineControl : styles.stackedControl}>
      <HomeViewControl view={view} onChange={setView} />
    </View>
  );
  const bookmarkActions = (
    <>
      <IconButton icon={FolderCog} label={t('home.manageGroups')} onPress={() => navigation.navigate('Groups')} />
      <IconButton variant="accent" {...(isEmptyList ? scanAction : addAction)} />
    </>
  );

  return (
    <TabScreen
      title={t('tabs.home')}
      titleAccessory={isWideWindow && viewControl}
      actions={view === 'layout' ? <LayoutHeaderActions /> : bookmarkActions}
    >
      {!isWideWindow && viewControl}
      <Content />
      {!isEmptyList && <FloatingButton {...scanAction} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  stackedControl: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  inlineControl: { flex: 1, maxWidth: MAX_INLINE_CONTROL_WIDTH, marginHorizontal: spacing.lg },
});
