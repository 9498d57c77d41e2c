import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

export function dismissKeyboard(): void {
  // Blurs a TextInput, also with a hardware keyboard.
  Keyboard.dismiss();
  // Closes the keyboard of a web view on iOS.
  void KeyboardController.dismiss();
}
