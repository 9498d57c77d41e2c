import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { InstructionBar } from '@/components/layouts/InstructionBar';
import { LayoutCanvas } from '@/components/layouts/LayoutCanvas';
import { LayoutMenuButton } from '@/components/layouts/LayoutMenuButton';
import { UnpinnedBookmarkPanel } from '@/components/layouts/UnpinnedBookmarkPanel';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { usePinChooser } from '@/hooks/layouts/usePinChooser';
import { usePinEditor } from '@/hooks/layouts/usePinEditor';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useTrySave } from '@/hooks/useTrySave';
import type { StackRouteProps } from '@/navigation/routes';
import { savePinChanges } from '@/store/layouts';
import { findRecord } from '@/utils/records';

export function LayoutEditorScreen({ navigation, route }: StackRouteProps<'LayoutEditor'>): ReactNode {
  const { layoutId } = route.params;
  const { isTablet, isLandscape } = useFormFactor();
  const { t } = useLocale();
  const trySave = useTrySave();
  const layout = useStoreValue((data) => findRecord(data.layouts, layoutId));
  const editor = usePinEditor(layoutId);
  const { selectedBookmark, unpinnedBookmarks } = editor;
  const handleClusterPress = usePinChooser(editor.showPinActions);
  const isDeleted = layout === undefined;
  const { disableGuard } = useDiscardGuard(!isDeleted && editor.changes.size > 0);

  useEffect(() => {
    if (isDeleted) navigation.popTo('Tabs');
  }, [isDeleted, navigation]);

  async function handleSave(): Promise<void> {
    if (!(await trySave((store) => savePinChanges(store, editor.changes)))) return;
    disableGuard();
    navigation.popTo('Tabs');
  }

  if (isDeleted) return null;

  const hasSidePanel = isTablet || isLandscape;
  const saveButton = <Button label={t('common.save')} onPress={handleSave} />;

  return (
    <StackScreen
      title={layout.name}
      dismissal="close"
      actions={<LayoutMenuButton layout={layout} />}
      footer={
        !hasSidePanel && (
          <ButtonRow>
            <Button
              label={t('layouts.editor.unpinned', { count: unpinnedBookmarks.length })}
              variant="secondary"
              onPress={editor.showUnpinnedBookmarks}
            />
            {saveButton}
          </ButtonRow>
        )
      }
    >
      <View style={styles.columns}>
        <View style={styles.canvasColumn}>
          <InstructionBar selectedBookmark={selectedBookmark} onCancel={() => editor.selectBookmark(null)} />
          <LayoutCanvas
            layout={layout}
            pins={editor.pinnedBookmarks}
            selectedPinId={selectedBookmark?.id}
            onClusterPress={selectedBookmark ? undefined : handleClusterPress}
            onImageTap={editor.handleImageTap}
          />
        </View>
        {hasSidePanel && (
          <UnpinnedBookmarkPanel
            bookmarks={unpinnedBookmarks}
            selectedBookmarkId={selectedBookmark?.id}
            onSelect={editor.selectBookmark}
            footer={saveButton}
          />
        )}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  canvasColumn: { flex: 1 },
});
