import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Monitor from 'lucide-react-native/icons/monitor';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Tile } from '@/components/ui/Tile';
import { spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useSystemName } from '@/hooks/systems/useSystemName';
import type { SignalStrength } from '@/station/nearbyStations';
import type { DeviceLink } from '@/store/schemas/deviceLink';
import { joinDetails } from '@/utils/text';

import { SignalIndicator } from './SignalIndicator';

type LinkRowProps = { link: DeviceLink; signalStrength?: SignalStrength; isOutOfRange?: boolean; onPress: () => void };

/** Unlike in a ListRow, the badge moves below the texts if the row is too narrow for both. */
export function LinkRow({ link, signalStrength, isOutOfRange, onPress }: LinkRowProps): ReactNode {
  const palette = usePalette();
  const { t } = useLocale();
  const systemName = useSystemName(link.systemId);
  const linkedIcon = isOutOfRange ? MonitorOff : Monitor;

  return (
    <Pressable
      role="button"
      accessibilityHint={t('common.moreActions', { name: link.stationName })}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: palette.fill }]}
    >
      <Tile icon={link.state === 'linked' ? linkedIcon : MonitorX} />
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant="rowTitle">{link.stationName}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(systemName, link.accountName)}
          </AppText>
        </View>
        {link.state === 'revoked' && <Badge tone="danger" icon={Unlink} label={t('stations.states.revoked')} />}
        {link.state === 'failed' && <Badge tone="warning" icon={TriangleAlert} label={t('stations.states.failed')} />}
      </View>
      {signalStrength && <SignalIndicator signalStrength={signalStrength} />}
      <Icon icon={Ellipsis} color="textMuted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md + 2 },
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
});
