import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_SHEET_LINE_COUNT = 3;
// At a font scale of 2, the title is still larger than the body text.
const MAX_FONT_SCALE = 1.6;

type OverlayHeaderProps = { title: string; subtitle?: string; isDialog: boolean; onClose: () => void };

/** A sheet's header is fixed and has a close button. A dialog's header scrolls, so it is never truncated. */
export function OverlayHeader({ title, subtitle, isDialog, onClose }: OverlayHeaderProps): ReactNode {
  const { t } = useLocale();
  const textProps = {
    numberOfLines: isDialog ? undefined : MAX_SHEET_LINE_COUNT,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText {...textProps} role="heading" variant="heading">
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText {...textProps} variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {!isDialog && <IconButton icon={X} label={t('common.close')} variant="muted" onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: spacing.md, paddingRight: spacing.sm },
  texts: { flex: 1, paddingLeft: spacing.lg, paddingTop: spacing.sm + 2, paddingBottom: spacing.md },
});
