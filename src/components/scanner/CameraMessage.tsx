import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/contexts/LocaleContext';
import type { CameraPermission } from '@/services/Camera';

const TITLE_KEYS = {
  undetermined: 'scanner.permission.requestTitle',
  denied: 'scanner.permission.deniedTitle',
  blocked: 'scanner.permission.deniedTitle',
  unavailable: 'scanner.unavailable.title',
} as const;

type CameraMessageProps = {
  status: Exclude<CameraPermission, 'granted'> | 'unavailable';
  onRequestPermission: () => void;
  onOpenSettings: () => void;
  onRetry: () => void;
  onTypeCode: () => void;
};

/** Explains why there is no camera image, and offers the next step. */
export function CameraMessage(props: CameraMessageProps): ReactNode {
  const { status, onRequestPermission, onOpenSettings, onRetry, onTypeCode } = props;
  const { t } = useLocale();
  const isFirstRequest = status === 'undetermined';
  const canPrompt = isFirstRequest || status === 'denied';

  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.container}>
      <StateMessage
        icon={isFirstRequest ? CameraIcon : CameraOff}
        tone={isFirstRequest ? 'accent' : 'warning'}
        title={t(TITLE_KEYS[status])}
        message={t(status === 'unavailable' ? 'scanner.unavailable.message' : 'scanner.permission.message')}
        actions={
          <>
            {canPrompt && <Button label={t('scanner.permission.allow')} onPress={onRequestPermission} />}
            {(status === 'denied' || status === 'blocked') && (
              <Button
                label={t('common.openSettings')}
                variant={canPrompt ? 'secondary' : 'primary'}
                onPress={onOpenSettings}
              />
            )}
            {status === 'unavailable' && <Button label={t('common.tryAgain')} onPress={onRetry} />}
            <Button label={t('scanner.typedCode.title')} icon={Keyboard} variant="secondary" onPress={onTypeCode} />
          </>
        }
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
