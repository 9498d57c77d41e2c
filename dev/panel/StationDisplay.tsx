import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { sizes, spacing } from '@/constants/tokens';
import { formatVerificationCode } from '@/station/protocol/pairing';
import { joinDetails } from '@/utils/text';

import type { FakeBluetooth } from '../fakes/bluetooth';
import type { StationState } from '../station-simulator/stationState';

function useVerificationCode(station: StationState): string | null {
  const verificationCode = useSyncExternalStore(station.subscribe, () => station.display.verificationCode);
  return verificationCode && formatVerificationCode(verificationCode);
}

export function StationDisplayRow({ station }: { station: StationState }): ReactNode {
  const verificationCode = useVerificationCode(station);
  const accountName = useSyncExternalStore(station.subscribe, () => station.display.loggedInAccountName);
  const keyCount = useSyncExternalStore(station.subscribe, () => station.getRegisteredKeys().length);

  return (
    <ListRow
      title={station.name}
      subtitle={joinDetails(`Logged in: ${accountName ?? 'nobody'}`, `Keys: ${keyCount}`)}
      trailing={<AppText variant="monoBody">{verificationCode}</AppText>}
    />
  );
}

function PairingDisplay({ station }: { station: StationState }): ReactNode {
  const verificationCode = useVerificationCode(station);
  if (verificationCode === null) return null;

  return (
    <Card style={styles.display}>
      <AppText variant="monoBody">{`${station.name} shows ${verificationCode}`}</AppText>
    </Card>
  );
}

/** Floats above the app while a station shows a verification code, so that both codes are visible together. */
export function PairingDisplays({ bluetooth }: { bluetooth: FakeBluetooth }): ReactNode {
  return (
    <View aria-label="Station displays" style={styles.overlay}>
      {Object.entries(bluetooth.stations).map(([key, station]) => (
        <PairingDisplay key={key} station={station} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 2 * sizes.button, alignSelf: 'center', pointerEvents: 'none' },
  display: { padding: spacing.md },
});
