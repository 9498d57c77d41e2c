import { screen } from '@testing-library/react-native';

import { createBookmark, createDeviceLink, createSystem } from '../../../dev/fixtures/records';
import { pressControl } from '../../utils/interactions';
import { renderApp } from '../../utils/renderApp';
import { openSettings } from './openSettings';

const records = { systems: [createSystem()], bookmarks: [createBookmark()] };

async function openConfirmation(extraRecords = {}) {
  const app = await openSettings({ appLock: true }, { ...records, ...extraRecords });
  await pressControl('Clear all data');
  return app;
}

test('Cancel keeps the data', async () => {
  const { getStoredData } = await openConfirmation();

  await pressControl('Cancel');

  expect(getStoredData()).toMatchObject(records);
});

test('confirming leaves no key in the storage or the secure store', async () => {
  const { services } = await openConfirmation();

  await pressControl('Clear all data');

  expect(services.storage.getAllKeys()).toEqual([]);
  expect(services.secureStore.plainEntries.getAllKeys()).toEqual([]);
});

test('confirming returns to the first run of Home', async () => {
  await openConfirmation();

  await pressControl('Clear all data');

  expect(screen.getByRole('heading', { name: 'Add your first system' })).toBeVisible();
});

test('confirming discards a retained web session', async () => {
  const { services } = await renderApp({ data: records });
  await pressControl('Boiler 2');
  await pressControl('Close');
  await pressControl('Settings', 'tab');
  await pressControl('Clear all data');
  expect(services.site.pages).toHaveLength(1);

  await pressControl('Clear all data');

  expect(services.site.pages).toEqual([]);
});

test('the confirmation counts the stations that keep a link', async () => {
  const deviceLinks = [
    createDeviceLink({ stationId: 'aa', accountName: 'operator1' }),
    createDeviceLink({ stationId: 'aa', accountName: 'service' }),
    createDeviceLink({ stationId: 'bb', state: 'revoked', keyRef: null }),
  ];

  await openConfirmation({ deviceLinks });

  expect(screen.getByText('1 station will still list this device')).toBeVisible();
});

test('a file that cannot be deleted is reported', async () => {
  const { services } = await openConfirmation();
  jest.spyOn(services.files, 'deleteAllFiles').mockImplementation(() => {
    throw new Error('Unable to delete file');
  });

  await pressControl('Clear all data');

  expect(screen.getByText('Some data couldn’t be cleared. Try again.')).toBeVisible();
});
