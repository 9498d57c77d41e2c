import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useBookmarkPicker } from '@/hooks/bookmarks/useBookmarkPicker';
import { useTrySave } from '@/hooks/useTrySave';
import { assignPane } from '@/store/paneSets';
import { findRecord } from '@/utils/records';

import { type PaneSizeProps, SessionPane } from './SessionPane';

type PaneProps = PaneSizeProps & { paneSetId: string; paneIndex: number; bookmarkId: string | null };

export function Pane({ paneSetId, paneIndex, bookmarkId, ...sizeProps }: PaneProps): ReactNode {
  const { t } = useLocale();
  const palette = usePalette();
  const trySave = useTrySave();
  const showBookmarkPicker = useBookmarkPicker();
  const bookmark = useStoreValue((data) => findRecord(data.bookmarks, bookmarkId));
  const system = useStoreValue((data) => findRecord(data.systems, bookmark?.systemId));
  const pickerTitle = t('multiWindow.chooseScreenFor', { number: paneIndex + 1 });

  function setBookmarkId(newBookmarkId: string | null): void {
    void trySave((store) => assignPane(store, paneSetId, paneIndex, newBookmarkId));
  }

  function chooseBookmark(): void {
    showBookmarkPicker({ title: pickerTitle, onSelect: ({ id }) => setBookmarkId(id) });
  }

  if (bookmark && system) {
    return (
      <SessionPane
        {...sizeProps}
        key={system.profileId}
        profileId={`${system.profileId}-pane-${paneIndex}`}
        system={system}
        bookmark={bookmark}
        onChooseBookmark={chooseBookmark}
        onClear={() => setBookmarkId(null)}
      />
    );
  }

  return (
    <View style={[styles.emptyPane, { borderColor: palette.switchTrack }]}>
      <Icon icon={LayoutGrid} color="textMuted" size={sizes.tile} />
      <AppText color="textMuted">{t('multiWindow.emptyPane')}</AppText>
      <Button
        label={t('multiWindow.chooseScreen')}
        accessibilityLabel={pickerTitle}
        variant="secondary"
        onPress={chooseBookmark}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  emptyPane: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
});
