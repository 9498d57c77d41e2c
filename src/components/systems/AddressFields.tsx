import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import type { SystemForm } from '@/hooks/systems/useSystemForm';

const PORT_TEXT_WIDTH = 56;
/** The port moves to a second row where the host would be narrower than this. */
const MIN_HOST_WIDTH = 160;

export function AddressFields({ form }: { form: SystemForm }): ReactNode {
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();

  return (
    <>
      <SegmentedControl
        label={t('systems.editor.scheme')}
        segments={[
          { value: 'https', label: 'https', icon: Lock },
          { value: 'http', label: 'http' },
        ]}
        value={form.values.scheme}
        onChange={form.changeScheme}
      />
      {form.values.scheme === 'http' && (
        <AppText variant="caption" color="warning">
          {t('systems.httpWarning.notice')}
        </AppText>
      )}
      <View style={styles.row}>
        <FormTextField
          {...form.getFieldProps('host', 'port')}
          label={t('systems.editor.host')}
          placeholder={t('systems.editor.hostPlaceholder')}
          kind="code"
          keyboardType="url"
          onChangeText={form.changeHost}
          onBlur={form.splitHost}
          style={[styles.host, { flexBasis: MIN_HOST_WIDTH * fontScale }]}
        />
        <FormTextField
          {...form.getFieldProps('port', 'virtualFolder')}
          label={t('systems.editor.port')}
          kind="code"
          keyboardType="number-pad"
          selectTextOnFocus
          style={{ width: PORT_TEXT_WIDTH * fontScale + 2 * spacing.lg }}
        />
      </View>
      <FormTextField
        {...form.getFieldProps('virtualFolder', 'username')}
        label={t('systems.editor.virtualFolder')}
        placeholder={t('systems.editor.optional')}
        kind="code"
        keyboardType="url"
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  host: { flexGrow: 1, flexShrink: 1 },
});
