import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import { createDeepLink } from '@/bookmarks/deepLinks';
import { BookmarkOrderSheet } from '@/components/bookmarks/BookmarkOrderSheet';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useStore } from '@/contexts/StoreContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useTrySave } from '@/hooks/useTrySave';
import { moveBookmarkToGroup } from '@/store/bookmarks';
import type { Bookmark } from '@/store/schemas/bookmark';
import { findRecord } from '@/utils/records';
import { joinDetails } from '@/utils/text';

import { useDeleteBookmark } from './useDeleteBookmark';
import { useGroupPicker } from './useGroupPicker';

/** Returns a function that opens the action sheet of `bookmark`. */
export function useBookmarkActions(): (bookmark: Bookmark) => void {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { getData } = useStore();
  const { sharing } = useServices();
  const { openOverlay } = useOverlays();
  const { showActionSheet } = useDialogs();
  const showGroupPicker = useGroupPicker();
  const showToast = useShowToast();
  const requestDeletion = useDeleteBookmark();
  const trySave = useTrySave();

  function getGroupName(groupId: string | null): string {
    return findRecord(getData().groups, groupId)?.name ?? t('groups.ungrouped');
  }

  function showMoveSheet(bookmark: Bookmark): void {
    showGroupPicker({
      title: t('bookmarks.actions.moveToGroup'),
      subtitle: bookmark.title,
      selectedGroupId: bookmark.groupId,
      onSelect: async (groupId) => {
        if (groupId === bookmark.groupId) return;
        const isSaved = await trySave((store) => moveBookmarkToGroup(store, bookmark.id, groupId));
        if (isSaved)
          showToast({ tone: 'success', message: t('bookmarks.moved', { groupName: getGroupName(groupId) }) });
      },
    });
  }

  function showOrderSheet({ id, groupId }: Bookmark): void {
    openOverlay({
      presentation: 'fullSheet',
      title: t('bookmarks.actions.reorder'),
      subtitle: getGroupName(groupId),
      renderContent: (closeOverlay) => <BookmarkOrderSheet bookmarkId={id} groupId={groupId} onClose={closeOverlay} />,
    });
  }

  async function shareLink(bookmark: Bookmark): Promise<void> {
    try {
      await sharing.shareText(createDeepLink(bookmark));
    } catch {
      showToast({ tone: 'danger', message: t('bookmarks.shareFailed') });
    }
  }

  function openEditor({ id }: Bookmark): void {
    navigation.navigate('BookmarkEditor', { bookmarkId: id });
  }

  function openLabels({ id }: Bookmark): void {
    navigation.navigate('Labels', { scope: { type: 'bookmark', id } });
  }

  return (bookmark) => {
    const { systems, bookmarks } = getData();
    const hasSiblings = bookmarks.some(({ id, groupId }) => id !== bookmark.id && groupId === bookmark.groupId);
    const reorderAction = {
      icon: ArrowUpDown,
      label: t('bookmarks.actions.reorder'),
      onPress: () => showOrderSheet(bookmark),
    };

    showActionSheet({
      title: bookmark.title,
      subtitle: joinDetails(findRecord(systems, bookmark.systemId)?.name, getGroupName(bookmark.groupId)),
      actions: [
        { icon: Pencil, label: t('common.edit'), onPress: () => openEditor(bookmark) },
        { icon: FolderInput, label: t('bookmarks.actions.moveToGroup'), onPress: () => showMoveSheet(bookmark) },
        ...(hasSiblings ? [reorderAction] : []),
        { icon: Share, label: t('bookmarks.actions.shareLink'), onPress: () => shareLink(bookmark) },
        { icon: Printer, label: t('bookmarks.actions.printLabel'), onPress: () => openLabels(bookmark) },
        { icon: Trash, label: t('common.delete'), isDestructive: true, onPress: () => requestDeletion(bookmark) },
      ],
    });
  };
}
