import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';

type SelectFieldProps = FieldProps & { valueLabel: string; onPress: () => void };

/** A field whose value is chosen in a sheet that `onPress` opens. */
export function SelectField({ valueLabel, onPress, ...fieldProps }: SelectFieldProps): ReactNode {
  const palette = usePalette();

  return (
    <FieldFrame {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}, ${valueLabel}`}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.control, pressed && { backgroundColor: palette.fill }]}
      >
        <AppText numberOfLines={1} style={styles.value}>
          {valueLabel}
        </AppText>
        <Icon icon={ChevronDown} color="textMuted" size={sizes.mediumIcon} />
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  value: { flex: 1 },
});
