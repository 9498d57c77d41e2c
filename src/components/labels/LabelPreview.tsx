import { type ReactNode, useMemo } from 'react';
import { StyleSheet, type TextStyle, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  getTitleFontSizeMm,
  LABEL_LINE_HEIGHT,
  LABEL_SIZES_MM,
  MAX_SYSTEM_NAME_LINE_COUNT,
} from '@/bookmarks/labels/labelGeometry';
import { createQrCode } from '@/bookmarks/labels/qrCode';
import type { Label } from '@/bookmarks/labels/selectLabels';
import { AppText } from '@/components/ui/AppText';
import { palettes } from '@/constants/palettes';
import { radius, spacing } from '@/constants/tokens';
import { ColorSchemeContext, usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';

const MAX_LABEL_WIDTH = 400;

/** One label in its printed proportions, and on white in both color schemes. */
export function LabelPreview({ label, caption }: { label: Label; caption: string }): ReactNode {
  const { title, systemName, link } = label;
  const palette = usePalette();
  const { t } = useLocale();
  const { moduleCount, pathData } = useMemo(() => createQrCode(link), [link]);
  const width = Math.min(useWindowDimensions().width - 4 * spacing.lg, MAX_LABEL_WIDTH);
  const dpPerMm = width / LABEL_SIZES_MM.width;
  const qrCodeSize = LABEL_SIZES_MM.qrCode * dpPerMm;

  function getFontStyle(fontSizeMm: number): TextStyle {
    return { fontSize: fontSizeMm * dpPerMm, lineHeight: fontSizeMm * dpPerMm * LABEL_LINE_HEIGHT };
  }

  return (
    <View style={[styles.frame, { backgroundColor: palette.fill }]}>
      <ColorSchemeContext value="light">
        <View
          accessible
          role="img"
          aria-label={t('labels.preview', { title, systemName })}
          style={[styles.label, { width }]}
        >
          <Svg width={qrCodeSize} height={qrCodeSize} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
            <Path d={pathData} fill={palettes.light.text} />
          </Svg>
          <View style={[styles.texts, { paddingRight: LABEL_SIZES_MM.textPadding * dpPerMm }]}>
            <AppText variant="heading" allowFontScaling={false} style={getFontStyle(getTitleFontSizeMm(title))}>
              {title}
            </AppText>
            <AppText
              allowFontScaling={false}
              numberOfLines={MAX_SYSTEM_NAME_LINE_COUNT}
              style={getFontStyle(LABEL_SIZES_MM.systemNameFont)}
            >
              {systemName}
            </AppText>
          </View>
        </View>
      </ColorSchemeContext>
      <AppText variant="label" color="textMuted">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: palettes.light.surface,
  },
  texts: { flex: 1, gap: spacing.xs },
});
