import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/tokens';

import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="section" color="textMuted" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
