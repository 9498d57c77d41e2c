import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { getBaseUrl } from '@/scada/urls';
import type { System, SystemAddress } from '@/store/schemas/system';

type AddressChangeWarningProps = { system: System; previousAddress: SystemAddress };

export function AddressChangeWarning({ system, previousAddress }: AddressChangeWarningProps): ReactNode {
  const { t } = useLocale();

  return (
    <Card>
      <Banner
        shape="bar"
        tone="warning"
        icon={ShieldAlert}
        title={t('setup.preview.addressChange.title', { name: system.name })}
        message={t('setup.preview.addressChange.message')}
      />
      <View accessible style={styles.address}>
        <AppText variant="label" color="textMuted">
          {t('setup.preview.addressChange.before')}
        </AppText>
        <AppText variant="monoCaption" color="textMuted">
          {getBaseUrl(previousAddress)}
        </AppText>
      </View>
      <View accessible style={styles.address}>
        <AppText variant="label" color="textMuted">
          {t('setup.preview.addressChange.after')}
        </AppText>
        <AppText variant="monoBody">{getBaseUrl(system)}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  address: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
