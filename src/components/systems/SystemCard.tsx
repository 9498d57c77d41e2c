import Ellipsis from 'lucide-react-native/icons/ellipsis';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Tile } from '@/components/ui/Tile';
import { radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import type { SystemTestState } from '@/hooks/systems/useSystemTests';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatSystemAddress } from '@/scada/address';
import type { System } from '@/store/schemas/system';

import { describeTestResult } from './describeTestResult';
import { STATUS_APPEARANCES } from './statusAppearances';

type SystemCardProps = {
  system: System;
  testState: SystemTestState | undefined;
  /** The formatted age of `system.status`. */
  statusAge: string | null;
  onPress: () => void;
  onShowActions: () => void;
};

export function SystemCard({ system, testState, statusAge, onPress, onShowActions }: SystemCardProps): ReactNode {
  const palette = usePalette();
  const { t } = useLocale();
  const isTesting = testState?.status === 'testing';
  const status = isTesting ? 'testing' : system.status;
  const testDescription =
    testState && !isTesting ? describeTestResult(t, testState, system.loginState === 'rejected') : undefined;
  useAnnouncement(testDescription?.title);

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        accessibilityHint={t('systems.editor.editTitle')}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.card,
          { backgroundColor: pressed ? palette.fill : palette.surface, borderColor: palette.border },
        ]}
      >
        <Tile name={system.name} />
        <View style={styles.details}>
          <View style={styles.heading}>
            <AppText variant="rowTitle" numberOfLines={3}>
              {system.name}
            </AppText>
            <AppText variant="monoCaption" color="textMuted" numberOfLines={3}>
              {formatSystemAddress(system)}
            </AppText>
          </View>
          <View style={styles.status}>
            <Badge {...STATUS_APPEARANCES[status]} label={t(`systems.status.${status}`)} />
            {statusAge !== null && !isTesting && (
              <AppText variant="caption" color="textMuted">
                {statusAge}
              </AppText>
            )}
            {system.autoLogin && system.secretRef === null && (
              <Badge tone="warning" icon={KeyRound} label={t('systems.noStoredLogin')} />
            )}
          </View>
          {testDescription && (
            <AppText variant="caption" color="textMuted">
              {testDescription.message}
            </AppText>
          )}
        </View>
      </Pressable>
      <View style={styles.actionsButton}>
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions', { name: system.name })}
          variant="muted"
          onPress={onShowActions}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md + 2,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  details: { flex: 1, gap: spacing.sm + 2 },
  heading: { paddingRight: sizes.touchTarget - spacing.md },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  actionsButton: { position: 'absolute', top: spacing.sm + 2, right: 2 },
});
