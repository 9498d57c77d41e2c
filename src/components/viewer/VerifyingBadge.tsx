import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { useLocale } from '@/contexts/LocaleContext';

export function VerifyingBadge(): ReactNode {
  const { t } = useLocale();

  return (
    <View style={styles.center}>
      <Badge tone="neutral" icon={RefreshCw} label={t('viewer.verifying')} />
    </View>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
