import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

export type FieldProps = {
  label: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

type FieldFrameProps = PropsWithChildren<FieldProps & { isFocused?: boolean }>;

/** The label, box and message that every form field has. The control inside carries the accessibility label. */
export function FieldFrame({ label, hint, error, style, isFocused, children }: FieldFrameProps): ReactNode {
  const palette = usePalette();
  const validBorderColor = isFocused ? palette.accent : palette.border;
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="label" color="textMuted" style={styles.inset}>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          { backgroundColor: palette.surface, borderColor: error ? palette.danger : validBorderColor },
        ]}
      >
        {children}
      </View>
      {Boolean(error) && (
        <View style={[styles.error, styles.inset]}>
          <View style={styles.errorIcon}>
            <Icon icon={CircleAlert} color="danger" size={sizes.smallIcon} />
          </View>
          <AppText role="alert" variant="caption" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="textMuted" style={styles.inset}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  inset: { paddingHorizontal: 2 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.input, overflow: 'hidden' },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { paddingTop: 2 },
  errorText: { flex: 1 },
});
