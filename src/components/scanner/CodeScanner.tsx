import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { normalizeCodeValue } from '@/bookmarks/codes';
import { palettes } from '@/constants/palettes';
import { ColorSchemeContext } from '@/contexts/ColorSchemeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCameraPermission } from '@/hooks/scanner/useCameraPermission';
import type { CodeInput } from '@/store/schemas/bookmarkCode';

import { CameraMessage } from './CameraMessage';
import { Viewfinder } from './Viewfinder';

type CodeScannerProps = {
  header?: ReactNode;
  resultPanel?: ReactNode;
  /** Called for every frame, with a normalized value that is not empty. */
  onCodeDetected: (code: CodeInput) => void;
  onTypeCode: () => void;
};

/** The camera with its permission states, always in the dark palette. */
export function CodeScanner({ header, resultPanel, onCodeDetected, onTypeCode }: CodeScannerProps): ReactNode {
  const { links } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const status = permission === 'granted' && isUnavailable ? 'unavailable' : permission;

  function handleCodeDetected(code: CodeInput): void {
    const value = normalizeCodeValue(code.value);
    if (value !== '') onCodeDetected({ ...code, value });
  }

  function renderBody(): ReactNode {
    if (status === 'granted') {
      return (
        <Viewfinder
          hasControls={!resultPanel}
          onCodeDetected={handleCodeDetected}
          onUnavailable={() => setIsUnavailable(true)}
          onTypeCode={onTypeCode}
        />
      );
    }
    if (status === null || resultPanel) return null;
    return (
      <CameraMessage
        status={status}
        onRequestPermission={requestPermission}
        onOpenSettings={links.openAppSettings}
        onRetry={() => setIsUnavailable(false)}
        onTypeCode={onTypeCode}
      />
    );
  }

  return (
    <ColorSchemeContext value="dark">
      <View style={styles.scanner}>
        <View style={styles.header}>{header}</View>
        {renderBody()}
        {resultPanel}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, justifyContent: 'space-between', backgroundColor: palettes.dark.background },
  header: { zIndex: 1 },
});
