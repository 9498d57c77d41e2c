import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Tone } from '@/constants/palettes';
import { spacing } from '@/constants/tokens';

const MIN_REGULAR_WINDOW_HEIGHT = 700;

type EmptyViewMessageProps = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action: Pick<ButtonProps, 'label' | 'onPress'>;
};

/** Replaces a layout or a map. Its button scrolls with the text, clear of Home's floating button. */
export function EmptyViewMessage({ action, ...messageProps }: EmptyViewMessageProps): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <StateMessage {...messageProps} size={height < MIN_REGULAR_WINDOW_HEIGHT ? 'compact' : 'regular'}>
      <Button {...action} variant="secondary" style={styles.button} />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', paddingHorizontal: spacing.xl, marginBottom: FLOATING_BUTTON_CLEARANCE - spacing.lg },
});
