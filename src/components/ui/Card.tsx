import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

/** A bordered surface with a divider between its direct children. */
export function Card({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  const palette = usePalette();

  return (
    <View style={[styles.card, { backgroundColor: palette.surface, borderColor: palette.border }, style]}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && [styles.divider, { borderColor: palette.border }]}>{child}</View>
      ))}
    </View>
  );
}

type CardSegmentProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One row of a card in a RecyclingList, where rows cannot share a parent view. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  return <Card style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  divider: { borderTopWidth: 1 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
