import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Bookmark from 'lucide-react-native/icons/bookmark';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import type { SystemDependents } from '@/store/deleteSystem';

const COLLECTIONS = [
  { name: 'bookmarks', icon: Bookmark },
  { name: 'codes', icon: QrCode },
  { name: 'deviceLinks', icon: Bluetooth },
] as const;

/** States how many records are deleted together with a system. */
export function DependentCounts({ dependents }: { dependents: SystemDependents }): ReactNode {
  const palette = usePalette();
  const { t } = useLocale();
  const collections = COLLECTIONS.filter(({ name }) => dependents[name].length > 0);
  if (collections.length === 0) return null;

  return (
    <View style={[styles.box, { backgroundColor: palette.fill }]}>
      <AppText variant="label" color="textMuted">
        {t('systems.delete.dependents')}
      </AppText>
      {collections.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <Icon icon={icon} color="textMuted" size={sizes.mediumIcon} />
          <AppText variant="bodyStrong" style={styles.count}>
            {t(`systems.delete.${name}`, { count: dependents[name].length })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.input },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flex: 1 },
});
