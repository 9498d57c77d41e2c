import { screen } from '@testing-library/react-native';
import { createECDH } from 'node:crypto';

import { pressControl } from '../utils/interactions';
import { linkBoilerHouse, renderStations } from '../utils/stationScreens';

async function linkWithValidCredentials() {
  const app = await renderStations({ linkedStations: [] });
  await pressControl('Link a station');
  await linkBoilerHouse();
  return app;
}

test('valid credentials and one fingerprint put the link in the state linked', async () => {
  const { services, getStoredData } = await linkWithValidCredentials();

  expect(screen.getByText('You’re linked')).toBeOnTheScreen();
  expect(getStoredData().deviceLinks).toMatchObject([{ state: 'linked', stationName: 'Boiler house' }]);
  expect(services.biometrics.promptCount).toBe(1);
});

test('the station receives the public key of the protected private key, and the account name', async () => {
  const { services, station, getStoredData } = await linkWithValidCredentials();
  const keyPair = createECDH('prime256v1');
  keyPair.setPrivateKey(services.secureStore.protectedEntries.getString(getStoredData().deviceLinks[0].keyRef), 'hex');

  expect(station.getRegisteredKeys()).toMatchObject([
    { accountName: 'operator1', publicKey: keyPair.getPublicKey('hex', 'compressed') },
  ]);
});
