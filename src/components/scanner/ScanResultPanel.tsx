import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { readableColumn } from '@/components/ui/readableColumn';
import { ANIMATION_DURATION_MS, radius, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type ScanResultPanelProps = PropsWithChildren<{ title: string; codeValue: string }>;

export function ScanResultPanel({ title, codeValue, children }: ScanResultPanelProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <Animated.View
      entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
      style={[readableColumn, styles.panel, { backgroundColor: palette.background, paddingBottom: insets.bottom }]}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="monoCaption" color="textMuted" numberOfLines={3}>
            {codeValue}
          </AppText>
        </View>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, overflow: 'hidden' },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xl },
});
