import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { readableColumn } from '@/components/ui/readableColumn';
import { Spinner } from '@/components/ui/Spinner';
import { StateMessage } from '@/components/ui/StateMessage';
import { Tile } from '@/components/ui/Tile';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useFreezeDuringTouch } from '@/hooks/stations/useFreezeDuringTouch';
import type { SelectedStation } from '@/station/linkingFlow';
import type { ScanState } from '@/station/stationScanner';
import type { DeviceLink } from '@/store/schemas/deviceLink';

import { SignalIndicator } from '../SignalIndicator';
import { StepHeading } from './StepHeading';

type StationStepProps = {
  scanState: ScanState;
  links: DeviceLink[];
  /** Limits the list to the station of a link that is being replaced. */
  requiredStation?: SelectedStation;
  onSelect: (station: SelectedStation) => void;
};

export function StationStep({ scanState, links, requiredStation, onSelect }: StationStepProps): ReactNode {
  const { t } = useLocale();
  const { displayedValue: stations, touchProps } = useFreezeDuringTouch(
    scanState.stations.filter(({ stationId }) => !requiredStation || stationId === requiredStation.stationId),
  );

  function describeLinks(stationId: string): string {
    const accountNames = links
      .filter((link) => link.stationId === stationId && link.state === 'linked')
      .map(({ accountName }) => accountName)
      .join(', ');
    return accountNames ? t('linking.station.linkedAs', { accountNames }) : t('linking.station.notLinked');
  }

  if (stations.length === 0) {
    const section = scanState.isSearching ? 'linking.station.searching' : 'linking.station.noneFound';
    const stationName = requiredStation?.stationName;
    return (
      <StateMessage
        icon={scanState.isSearching ? 'spinner' : BluetoothSearching}
        title={stationName ? t(`${section}.namedTitle`, { stationName }) : t(`${section}.title`)}
        message={t(`${section}.message`)}
      />
    );
  }

  return (
    <ScrollView {...touchProps} contentContainerStyle={[readableColumn, styles.content]}>
      <StepHeading title={t('linking.station.title')} message={t('linking.station.message')} />
      <Card>
        {stations.map(({ stationId, name, signalStrength }) => (
          <ListRow
            key={stationId}
            title={name}
            subtitle={describeLinks(stationId)}
            leading={<Tile icon={Monitor} />}
            trailing={<SignalIndicator signalStrength={signalStrength} />}
            hasChevron
            onPress={() => onSelect({ stationId, stationName: name })}
          />
        ))}
      </Card>
      {!requiredStation && (
        <View style={styles.searchStatus}>
          <Spinner color="textMuted" />
          <AppText variant="caption" color="textMuted" style={styles.searchText}>
            {t('linking.station.stillSearching')}
          </AppText>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  searchStatus: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  searchText: { flex: 1 },
});
