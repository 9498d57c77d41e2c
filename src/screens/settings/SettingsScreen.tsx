import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppSection } from '@/components/settings/AppSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { SetupSection } from '@/components/settings/SetupSection';
import { TabScreen } from '@/components/ui/TabScreen';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';

/** At the default font size. A narrower column leaves too little room for the text beside a switch. */
const TWO_COLUMN_MIN_WIDTH = 740;

export function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width >= TWO_COLUMN_MIN_WIDTH * fontScale;
  const columnStyle = [styles.column, hasTwoColumns && styles.halfWidth];

  return (
    <TabScreen title={t('tabs.settings')}>
      <ScrollView contentContainerStyle={[styles.content, hasTwoColumns && styles.twoColumns]}>
        <View style={columnStyle}>
          <DisplaySection />
          <PrivacySection />
        </View>
        <View style={columnStyle}>
          <SetupSection />
          <AppSection />
        </View>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  twoColumns: { flexDirection: 'row' },
  column: { gap: spacing.lg },
  halfWidth: { flex: 1 },
});
