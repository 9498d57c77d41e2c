import { screen } from '@testing-library/react-native';

import { pressControl } from '../utils/interactions';
import { LOG_IN_LABEL, renderStations } from '../utils/stationScreens';

test('three failed fingerprints show the keyboard fallback and record biometric_failed', async () => {
  const { services, getStoredData } = await renderStations();
  services.biometrics.promptResult = 'failed';

  await pressControl(LOG_IN_LABEL);
  await pressControl('Try again');
  await pressControl('Try again');

  expect(screen.getByText('Use the station keyboard')).toBeOnTheScreen();
  expect(getStoredData().loginAttempts).toMatchObject([{ result: 'biometric_failed' }]);
});
