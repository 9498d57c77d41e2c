import Pointer from 'lucide-react-native/icons/pointer';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { toneColors } from '@/constants/palettes';
import { sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Bookmark } from '@/store/schemas/bookmark';

type InstructionBarProps = { selectedBookmark: Bookmark | null; onCancel: () => void };

/** Says what the next tap in the Layout Editor does. */
export function InstructionBar({ selectedBookmark, onCancel }: InstructionBarProps): ReactNode {
  const palette = usePalette();
  const { t } = useLocale();
  const { foreground, background } = toneColors[selectedBookmark ? 'accent' : 'neutral'];
  const instruction = selectedBookmark
    ? t('layouts.editor.positionInstruction', { title: selectedBookmark.title })
    : t('layouts.editor.instruction');
  useAnnouncement(instruction);

  return (
    <View style={[styles.bar, { backgroundColor: palette[background] }]}>
      <Icon icon={Pointer} color={foreground} size={sizes.mediumIcon} />
      <AppText variant="label" color={foreground} numberOfLines={2} style={styles.instruction}>
        {instruction}
      </AppText>
      {selectedBookmark && <IconButton icon={X} label={t('common.cancel')} variant="accent" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg + 2,
    paddingRight: spacing.xs,
  },
  instruction: { flex: 1 },
});
