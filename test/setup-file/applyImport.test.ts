import { loadAppData } from '@/store/persistence';
import { StorageWriteError } from '@/store/StorageWriteError';

import { createLayout, createSystem } from '../../dev/fixtures/records';
import { createDevice, createSetupText, importText, JPEG_IMAGE, PNG_IMAGE } from '../utils/setupFiles';

const layouts = [createLayout({ id: 'floor' })];

async function createConfiguredDevice() {
  const device = createDevice({ systems: [createSystem({ id: 'plant-a' }), createSystem({ id: 'plant-b' })], layouts });
  await device.store.secrets.writeSecret('password.plant-a', 'first');
  await device.store.secrets.writeSecret('password.plant-b', 'second');
  return device;
}

/** Changes the address of plant-a and the image of the layout. */
function createUpdateText() {
  return createSetupText(
    { systems: [createSystem({ host: 'other.local' }), createSystem({ id: 'plant-b' })], layouts },
    JPEG_IMAGE,
  );
}

function getImages({ files }) {
  return Object.fromEntries(files.images.getAllKeys().map((imageUri) => [imageUri, files.images.getString(imageUri)]));
}

function getDeviceState(device) {
  return {
    data: device.store.getData(),
    storedData: loadAppData(device.storage),
    images: getImages(device),
    secretRefs: device.secureStore.plainEntries.getAllKeys(),
  };
}

test('only the password of the system with a new address is deleted', async () => {
  const device = await createConfiguredDevice();

  await importText(device, await createUpdateText());

  expect(await device.secureStore.readSecret('password.plant-a')).toBeNull();
  expect(await device.secureStore.readSecret('password.plant-b')).toBe('second');
});

test('a password that cannot be deleted is no longer referenced', async () => {
  const device = await createConfiguredDevice();
  jest.spyOn(device.secureStore, 'deleteSecret').mockRejectedValue(new Error('Keystore unavailable'));

  const { systems } = await importText(device, await createUpdateText());

  expect(systems[0]).toMatchObject({ host: 'other.local', secretRef: null });
});

test('a changed image replaces the previous file', async () => {
  const device = await createConfiguredDevice();

  const data = await importText(device, await createUpdateText());

  expect(getImages(device)).toEqual({ [data.layouts[0].imageUri]: JPEG_IMAGE });
});

test.each([
  ['png', PNG_IMAGE],
  ['jpg', JPEG_IMAGE],
])('a %s image gets a generated file name', async (extension, image) => {
  const data = await importText(createDevice(), await createSetupText({ layouts }, image));

  expect(data.layouts[0].imageUri).toMatch(new RegExp(`^[\\da-f-]{36}\\.${extension}$`));
});

test('a layout without an image in the file keeps the local image and its size', async () => {
  const device = createDevice({ layouts });

  const data = await importText(
    device,
    await createSetupText({ layouts: [createLayout({ id: 'floor', width: 9 })] }, null),
  );

  expect(data.layouts).toEqual(layouts);
  expect(getImages(device)).toEqual({ 'floor.png': PNG_IMAGE });
});

test('an import restores an image that is missing on the device', async () => {
  const device = createDevice({ layouts }, null);

  const data = await importText(device, await createSetupText({ layouts }));

  expect(getImages(device)).toEqual({ [data.layouts[0].imageUri]: PNG_IMAGE });
});

test.each([
  ['store', (device) => device.storage],
  ['image', (device) => device.files.images],
])('a failed %s write is reported and changes nothing', async (_description, getStorage) => {
  const device = await createConfiguredDevice();
  const expectedState = getDeviceState(device);
  getStorage(device).isWriteFailing = true;

  await expect(importText(device, await createUpdateText())).rejects.toThrow(StorageWriteError);

  expect(getDeviceState(device)).toEqual(expectedState);
});
