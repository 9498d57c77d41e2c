import { KeyboardController } from 'react-native-keyboard-controller';

import { pressControl } from '../utils/interactions';
import { renderViewer } from '../utils/viewerInteractions';

test('opening a sheet dismisses the keyboard of a web page', async () => {
  await renderViewer();

  await pressControl('Screens');

  expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
});
