import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FormTextField } from '@/components/ui/FormTextField';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import type { SystemForm } from '@/hooks/systems/useSystemForm';

/** The fields wrap into two rows where each would be narrower than this. */
const MIN_FIELD_WIDTH = 165;
const STORED_PASSWORD_PLACEHOLDER = '••••••••';

export function LoginFields({ form, focusesPassword }: { form: SystemForm; focusesPassword: boolean }): ReactNode {
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const fieldStyle = [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  const state = form.storedPasswordState;
  const hasHint = form.values.password === '' && state !== 'none' && state !== 'unusable';

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <FormTextField
          {...form.getFieldProps('username', 'password')}
          label={t('common.username')}
          kind="identifier"
          autoComplete="off"
          style={fieldStyle}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('common.password')}
          placeholder={state === 'kept' ? STORED_PASSWORD_PLACEHOLDER : undefined}
          kind="password"
          autoComplete="off"
          autoFocus={focusesPassword}
          returnKeyType="done"
          style={fieldStyle}
        />
      </View>
      {hasHint && (
        <AppText variant="caption" color={state === 'kept' ? 'textMuted' : 'warning'} style={styles.hint}>
          {t(`systems.editor.passwordHint.${state}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs + 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
  hint: { paddingHorizontal: 2 },
});
