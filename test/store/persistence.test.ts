import { createStore } from '@/store/createStore';
import { DATA_KEY, loadAppData } from '@/store/persistence';
import { StorageWriteError } from '@/store/StorageWriteError';

// What version 1.0.0 stores. Never edit this file: a change of the schemas needs a migration.
import storageFormat1 from '../fixtures/formats/storage-format-1.json';
import { createStoreFakes } from '../utils/createTestStore';

const TRUNCATED_TEXT = '{"formatVersion":1,"data":{"syst';

function createFakesWithValue(storedText) {
  const fakes = createStoreFakes();
  fakes.storage.setString(DATA_KEY, storedText);
  return fakes;
}

function loadValue(storedText) {
  return loadAppData(createFakesWithValue(storedText).storage);
}

test('storage format 1 loads without the loss of a record or a field', () => {
  expect(loadValue(JSON.stringify(storageFormat1))).toMatchObject({ loadStatus: 'loaded', data: storageFormat1.data });
});

test('an unreadable value without settings turns the app lock on and diagnostics off', () => {
  expect(loadValue(TRUNCATED_TEXT).data.settings).toMatchObject({ appLock: true, diagnosticsEnabled: false });
});

test.each([
  { appLock: false, diagnosticsEnabled: true },
  { appLock: true, diagnosticsEnabled: false },
])('an unreadable value keeps the settings %j', (settings) => {
  expect(loadValue(JSON.stringify({ formatVersion: 2, data: { settings } })).data.settings).toMatchObject(settings);
});

test('a name that looks like a setting does not turn off the app lock', () => {
  const storedText = JSON.stringify({ formatVersion: 2, data: { groups: [{ name: '"appLock":false' }] } });

  expect(loadValue(storedText).data.settings.appLock).toBe(true);
});

test('an unreadable value is not overwritten when its copy cannot be written', () => {
  const fakes = createFakesWithValue(TRUNCATED_TEXT);
  const store = createStore(fakes);
  jest.spyOn(fakes.storage, 'setString').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  expect(() => store.updateData(() => ({}))).toThrow(StorageWriteError);
  expect(fakes.storage.getString(DATA_KEY)).toBe(TRUNCATED_TEXT);
});
