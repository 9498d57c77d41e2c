import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  useAnnouncement(title);

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
