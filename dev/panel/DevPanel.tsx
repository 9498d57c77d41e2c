import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { palettes } from '@/constants/palettes';
import { radius, sizes, spacing } from '@/constants/tokens';
import { ColorSchemeContext } from '@/contexts/ColorSchemeContext';

import type { DevEnvironment } from '../DevEnvironment';
import { OPERATOR_ACCOUNT } from '../fixtures/accounts';
import type { InitialData } from '../resetInstallation';
import { DeviceSection } from './DeviceSection';
import { ScannerSection } from './ScannerSection';
import { PairingDisplays } from './StationDisplay';
import { StationSection } from './StationSection';

type DevPanelProps = { environment: DevEnvironment; onReset: (initialData: InitialData) => void };

/** Operates the fakes. It is mounted beside the app, and opens from a handle on the left edge. */
export function DevPanel({ environment: { services, fakes }, onReset }: DevPanelProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isDeviceFake = services === fakes;

  function handleReset(initialData: InitialData): void {
    setIsOpen(false);
    onReset(initialData);
  }

  return (
    <ColorSchemeContext value="dark">
      {isOpen ? (
        <View style={styles.panel}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Button label="Close dev panel" size="compact" onPress={() => setIsOpen(false)} />
            <AppText selectable variant="monoCaption" color="textMuted">
              {`Test login: ${OPERATOR_ACCOUNT.username} / ${OPERATOR_ACCOUNT.password}`}
            </AppText>
            <SectionTitle title="Reset to" />
            <ButtonRow>
              <Button label="Fresh install" variant="secondary" size="compact" onPress={() => handleReset('empty')} />
              <Button label="Sample data" variant="secondary" size="compact" onPress={() => handleReset('sample')} />
            </ButtonRow>
            {isDeviceFake && <DeviceSection fakes={fakes} />}
            <StationSection fakes={fakes} />
            {isDeviceFake && <ScannerSection fakes={fakes} />}
          </ScrollView>
        </View>
      ) : (
        <Pressable role="button" aria-label="Open dev panel" onPress={() => setIsOpen(true)} style={styles.handle}>
          <Icon icon={Wrench} size={sizes.smallIcon - 4} />
        </Pressable>
      )}
      {!isOpen && <PairingDisplays bluetooth={fakes.bluetooth} />}
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 360,
    maxWidth: '100%',
    backgroundColor: palettes.dark.background,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: sizes.button },
  handle: {
    position: 'absolute',
    top: '45%',
    width: spacing.lg,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radius.tile,
    borderBottomRightRadius: radius.tile,
    backgroundColor: palettes.dark.switchTrack,
  },
});
