import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import List from 'lucide-react-native/icons/list';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SessionView } from '@/components/viewer/SessionView';
import { MAX_HEADER_FONT_SCALE, radius, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useScreenDescription } from '@/hooks/viewer/useScreenDescription';
import { useViewerSession } from '@/hooks/viewer/useViewerSession';
import type { Bookmark } from '@/store/schemas/bookmark';
import type { System } from '@/store/schemas/system';

export type PaneSizeProps = { isMaximized: boolean; onToggleMaximized?: () => void };

type SessionPaneProps = PaneSizeProps & {
  profileId: string;
  system: System;
  bookmark: Bookmark;
  onChooseBookmark: () => void;
  onClear: () => void;
};

export function SessionPane(props: SessionPaneProps): ReactNode {
  const { profileId, system, bookmark, isMaximized, onToggleMaximized, onChooseBookmark, onClear } = props;
  const { t } = useLocale();
  const palette = usePalette();
  const { showActionSheet } = useDialogs();
  const viewer = useViewerSession(system, bookmark.path, bookmark.id);
  const screen = useScreenDescription(viewer, bookmark.id);
  const { title: name } = screen;

  function showMenu(): void {
    showActionSheet({
      title: name,
      subtitle: system.name,
      actions: [
        { label: t('multiWindow.changeScreen'), icon: List, onPress: onChooseBookmark },
        { label: t('multiWindow.clearPane'), icon: X, onPress: onClear },
      ],
    });
  }

  return (
    <View style={[styles.pane, { backgroundColor: palette.surface, borderColor: palette.border }]}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {name}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.systemName}
        >
          {screen.otherHost ?? system.name}
        </AppText>
        {viewer.state.history.length > 1 && (
          <IconButton icon={ArrowLeft} label={t('common.back')} onPress={viewer.session.goBack} />
        )}
        <IconButton icon={RotateCw} label={t('multiWindow.reload', { name })} onPress={viewer.session.reloadPage} />
        {onToggleMaximized && (
          <IconButton
            icon={isMaximized ? Minimize : Maximize}
            label={isMaximized ? t('multiWindow.restore') : t('multiWindow.maximize', { name })}
            onPress={onToggleMaximized}
          />
        )}
        <IconButton icon={Ellipsis} label={t('common.moreActions', { name })} onPress={showMenu} />
      </View>
      <SessionView viewer={viewer} screen={screen} profileId={profileId} isCompact />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md + 2 },
  title: { flexShrink: 1 },
  systemName: { flexGrow: 1, flexBasis: 56, marginLeft: spacing.sm },
});
