import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import List from 'lucide-react-native/icons/list';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import type { SheetAction } from '@/components/ui/ActionList';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useBookmarkPicker } from '@/hooks/bookmarks/useBookmarkPicker';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { ScreenDescription } from '@/scada/viewer/describeScreen';

import type { ViewerModel } from './useViewerSession';

/** The buttons of the Viewer's toolbar. Android's back button does the same as Back. */
export function useViewerActions({ system, session, state }: ViewerModel, screen: ScreenDescription): SheetAction[] {
  const navigation = useNavigation();
  const showBookmarkPicker = useBookmarkPicker();
  const { openBookmark } = useOpenScreen();
  const { hasOpenOverlay } = useOverlays();
  const showToast = useShowToast();
  const { t } = useLocale();
  const isActive = useIsScreenActive();
  const canGoBack = state.history.length > 1;

  useEffect(() => {
    if (!isActive || !canGoBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (hasOpenOverlay()) return false;
      session.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, canGoBack, session, hasOpenOverlay]);

  function openBookmarkEditor(): void {
    const { bookmark, path, title } = screen;
    if (bookmark) return navigation.navigate('BookmarkEditor', { bookmarkId: bookmark.id });
    if (path === null)
      return showToast({ tone: 'danger', message: t('viewer.cannotBookmark', { system: system.name }) });
    navigation.navigate('BookmarkEditor', {
      draft: { systemId: system.id, path, title: title.slice(0, MAX_NAME_LENGTH) },
    });
  }

  return [
    { label: t('common.back'), icon: ArrowLeft, onPress: canGoBack ? session.goBack : () => navigation.goBack() },
    { label: t('viewer.reload'), icon: RotateCw, onPress: session.reloadPage },
    { label: t('viewer.scan'), icon: ScanLine, onPress: () => navigation.navigate('Scanner') },
    {
      label: t('viewer.screens'),
      icon: List,
      onPress: () => showBookmarkPicker({ title: t('viewer.switchScreen'), onSelect: openBookmark }),
    },
    { label: t('viewer.bookmark'), icon: screen.bookmark ? BookmarkCheck : BookmarkPlus, onPress: openBookmarkEditor },
  ];
}
