import { OPERATOR_ACCOUNT } from '../../../dev/fixtures/accounts';
import { createSystem } from '../../../dev/fixtures/records';
import { pressControl } from '../../utils/interactions';
import { linkBoilerHouse, LOG_IN_LABEL, renderStations } from '../../utils/stationScreens';

function readAllValues(storage) {
  return storage.getAllKeys().map(storage.getString);
}

test('Bluetooth traffic, storage and logs contain neither the password nor the private key', async () => {
  const consoleSpies = ['log', 'info', 'debug', 'warn', 'error'].map((method) => jest.spyOn(console, method));
  const systems = [createSystem({ secretRef: null, autoLogin: false })];
  const { services, station } = await renderStations({ linkedStations: [], systems });

  await pressControl('Link a station');
  await linkBoilerHouse();
  await pressControl('Done');
  await pressControl(LOG_IN_LABEL);

  const recordedText = [
    Buffer.concat(station.recordedChunks).toString('latin1'),
    ...readAllValues(services.storage),
    ...readAllValues(services.secureStore.plainEntries),
    JSON.stringify([services.diagnostics.sentEvents, consoleSpies.map(({ mock }) => mock.calls)]),
  ].join('\n');
  const [privateKey] = readAllValues(services.secureStore.protectedEntries);
  const encodedSecrets = [Buffer.from(OPERATOR_ACCOUNT.password), Buffer.from(privateKey, 'hex')].flatMap((secret) =>
    ['latin1', 'hex', 'base64'].map((encoding) => secret.toString(encoding)),
  );
  expect(station.display.loggedInAccountName).toBe(OPERATOR_ACCOUNT.username);
  expect(encodedSecrets.filter((secret) => recordedText.includes(secret))).toEqual([]);
});
