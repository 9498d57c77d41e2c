import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { dismissKeyboard } from '@/components/ui/dismissKeyboard';

/** Keeps the keyboard and Android's back button from reaching the screens below the calling component. */
export function useInputBlocking(): void {
  useEffect(() => {
    dismissKeyboard();
    // The OS restores the keyboard when the app returns, and a field below can take the focus at any time.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', dismissKeyboard);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
