import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MAX_HEADER_FONT_SCALE, sizes, spacing } from '@/constants/tokens';
import { useFormFactor } from '@/hooks/useFormFactor';

import { AppText } from './AppText';

type TabScreenProps = PropsWithChildren<{
  title: string;
  /** A control directly after the title. */
  titleAccessory?: ReactNode;
  /** Controls at the end of the header. */
  actions?: ReactNode;
}>;

/** The frame of a tab: safe areas and a large title. */
export function TabScreen({ title, titleAccessory, actions, children }: TabScreenProps): ReactNode {
  const { isWideWindow } = useFormFactor();

  return (
    <SafeAreaView edges={['top', 'right', isWideWindow ? 'bottom' : 'left']} style={styles.screen}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {titleAccessory}
        <View style={styles.actions}>{actions}</View>
      </View>
      <View style={styles.screen}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    marginBottom: spacing.xs,
  },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
});
