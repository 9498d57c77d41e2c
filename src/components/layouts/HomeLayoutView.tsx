import Factory from 'lucide-react-native/icons/factory';
import List from 'lucide-react-native/icons/list';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FloatingToolbar } from '@/components/ui/FloatingToolbar';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useBookmarkPicker } from '@/hooks/bookmarks/useBookmarkPicker';
import { useSortedBookmarks } from '@/hooks/bookmarks/useSortedBookmarks';
import { useLayoutPicker } from '@/hooks/layouts/useLayoutPicker';
import { usePinChooser } from '@/hooks/layouts/usePinChooser';
import { useSelectedLayout } from '@/hooks/layouts/useSelectedLayout';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { getPinnedBookmarks } from '@/layouts/pins';
import type { Layout } from '@/store/schemas/layout';

import { EmptyViewMessage } from './EmptyViewMessage';
import { LayoutCanvas } from './LayoutCanvas';
import { LayoutSwitcher } from './LayoutSwitcher';

export function HomeLayoutView(): ReactNode {
  const { layout, selectLayout, editLayout } = useSelectedLayout();
  const { t } = useLocale();
  const showLayoutPicker = useLayoutPicker();

  function chooseLayout(): void {
    showLayoutPicker({ selectedLayoutId: layout?.id, onSelect: selectLayout, onImport: editLayout });
  }

  if (layout) return <SelectedLayout layout={layout} onSwitch={chooseLayout} onEdit={() => editLayout(layout.id)} />;

  return (
    <EmptyViewMessage
      icon={Factory}
      title={t('layouts.empty.title')}
      message={t('layouts.empty.message')}
      action={{ label: t('layouts.add'), onPress: chooseLayout }}
    />
  );
}

type SelectedLayoutProps = { layout: Layout; onSwitch: () => void; onEdit: () => void };

function SelectedLayout({ layout, onSwitch, onEdit }: SelectedLayoutProps): ReactNode {
  const { openBookmark } = useOpenScreen();
  const { files } = useServices();
  const { t } = useLocale();
  const showBookmarkPicker = useBookmarkPicker();
  const handleClusterPress = usePinChooser(openBookmark);
  const allBookmarks = useSortedBookmarks();
  const bookmarks = useMemo(() => getPinnedBookmarks(allBookmarks, layout.id), [allBookmarks, layout.id]);
  const isPinHintVisible = bookmarks.length === 0 && files.resolveImageUri(layout.imageUri) !== null;

  return (
    <>
      {isPinHintVisible && (
        <Banner tone="accent" shape="bar" icon={MapPin} title={t('layouts.noPins.title')}>
          <Button label={t('layouts.noPins.action')} size="compact" onPress={onEdit} />
        </Banner>
      )}
      <View style={styles.fill}>
        <LayoutCanvas layout={layout} pins={bookmarks} onClusterPress={handleClusterPress} />
        <LayoutSwitcher name={layout.name} onPress={onSwitch} />
        {bookmarks.length > 0 && (
          <FloatingToolbar corner="topRight">
            <IconButton
              icon={List}
              label={t('layouts.listPins')}
              onPress={() => showBookmarkPicker({ title: layout.name, bookmarks, onSelect: openBookmark })}
            />
          </FloatingToolbar>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
