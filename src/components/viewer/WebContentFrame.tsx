import { useKeepAwake } from 'expo-keep-awake';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useStoreValue } from '@/contexts/StoreContext';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';

function DisplayWakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The root of a route that shows web views. It keeps the display on, and the page's fields above the keyboard. */
export function WebContentFrame({ children }: PropsWithChildren): ReactNode {
  const keepDisplayOn = useStoreValue((data) => data.settings.keepDisplayOn);
  const isActive = useIsScreenActive();

  return (
    // On iOS, the web view scrolls the focused field into view by itself.
    <KeyboardAvoidingView behavior="padding" enabled={isActive && Platform.OS === 'android'} style={styles.frame}>
      {children}
      {keepDisplayOn && isActive && <DisplayWakeLock />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
