import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

function dismissKeyboard(): void {
  // The first call blurs a TextInput, also with a hardware keyboard. The second closes the keyboard of a web view.
  Keyboard.dismiss();
  void KeyboardController.dismiss();
}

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
