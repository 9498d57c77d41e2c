import { ScalarMultiplier } from '@noble/curves/abstract/curve.js';
import { act } from '@testing-library/react-native';

import { pressControl } from '../../utils/interactions';
import { LOG_IN_LABEL, renderStations } from '../../utils/stationScreens';

// The library builds its table once for each module registry, so this file has one test.
test('the curve table is built neither at app start nor after the fingerprint', async () => {
  const { calls } = jest.spyOn(ScalarMultiplier.prototype, 'buildWnafTable').mock;
  const { services } = await renderStations();
  services.biometrics.promptResult = 'pending';

  const countBeforeTap = calls.length;
  await pressControl(LOG_IN_LABEL);
  const countAtPrompt = calls.length;
  await act(async () => services.biometrics.resolvePrompt('success'));

  expect([countBeforeTap, countAtPrompt, calls.length]).toEqual([0, 1, 1]);
});
