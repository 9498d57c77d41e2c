import { p256 } from '@noble/curves/nist.js';

import { pressControl } from '../../utils/interactions';
import { LOG_IN_LABEL, renderStations } from '../../utils/stationScreens';

// The table takes about 2,100 point additions and is built once for each test file. A signature takes about 65.
const MIN_TABLE_ADDITION_COUNT = 1000;

jest.useFakeTimers();

test('the curve table is built between the tap and the fingerprint', async () => {
  const { services } = await renderStations();
  services.biometrics.promptResult = 'pending';
  const addPoints = jest.spyOn(p256.Point.prototype, 'add');

  await pressControl(LOG_IN_LABEL);

  expect(services.biometrics.promptCount).toBe(1);
  expect(addPoints.mock.calls.length).toBeGreaterThan(MIN_TABLE_ADDITION_COUNT);
});
