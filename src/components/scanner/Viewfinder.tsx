import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { radius, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import type { CameraViewProps } from '@/services/Camera';

import { ScanFrame } from './ScanFrame';

type ViewfinderProps = Pick<CameraViewProps, 'onCodeDetected' | 'onUnavailable'> & {
  hasControls: boolean;
  onTypeCode: () => void;
};

/** The camera image, which fills the parent, and the controls over it. */
export function Viewfinder({ hasControls, onTypeCode, ...cameraProps }: ViewfinderProps): ReactNode {
  const { CameraView } = useServices().camera;
  const isScreenActive = useIsScreenActive();
  const palette = usePalette();
  const { t } = useLocale();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <>
      {isScreenActive && <CameraView {...cameraProps} isTorchOn={isTorchOn} />}
      <ScanFrame />
      {hasControls && (
        <SafeAreaView edges={['bottom', 'left', 'right']}>
          <Footer>
            <View style={[styles.hint, { backgroundColor: palette.scrim }]}>
              <AppText variant="label" style={styles.hintText}>
                {t('scanner.hint')}
              </AppText>
            </View>
            <View style={styles.buttons}>
              <Button
                label={t('scanner.typedCode.title')}
                icon={Keyboard}
                variant="secondary"
                onPress={onTypeCode}
                style={styles.button}
              />
              <Button
                label={t('scanner.torch')}
                accessibilityLabel={t(isTorchOn ? 'scanner.turnTorchOff' : 'scanner.turnTorchOn')}
                icon={Flashlight}
                variant={isTorchOn ? 'primary' : 'secondary'}
                onPress={() => setIsTorchOn(!isTorchOn)}
                style={styles.button}
              />
            </View>
          </Footer>
        </SafeAreaView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  hintText: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
