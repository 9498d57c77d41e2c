import { deleteLayout, getSelectedLayout, saveLayout } from '@/store/layouts';
import { StorageWriteError } from '@/store/StorageWriteError';
import { updateViewState } from '@/store/viewState';

import { createFakeFiles } from '../../dev/fakes/files';
import { createMemoryStorage } from '../../dev/fakes/keyValueStorage';
import { createBookmark, createLayout } from '../../dev/fixtures/records';
import { createStoreFakes, createTestStore } from '../utils/createTestStore';

const LAYOUT = createLayout({ id: 'ground-floor' });
const BOOKMARKS = ['ground-floor', 'roof'].map((layoutId) => createBookmark({ layoutId, pinX: 0.2, pinY: 0.8 }));
const IMAGE = { format: 'jpg', base64: 'bmV3', width: 400, height: 300 };

function createFixture() {
  const fakes = createStoreFakes();
  const store = createTestStore({ layouts: [LAYOUT, createLayout({ id: 'roof' })], bookmarks: BOOKMARKS }, fakes);
  const files = createFakeFiles(createMemoryStorage());
  files.images.setString(LAYOUT.imageUri, 'b2xk');
  return { store, files, storage: fakes.storage };
}

test('saveLayout stores a relative file name with the extension of the format', async () => {
  const { store, files } = createFixture();

  await saveLayout(store, files, { id: 'cellar', name: 'Cellar', image: IMAGE });

  expect(store.getData().layouts[2].imageUri).toMatch(/^[\w-]+\.jpg$/);
});

test('saveLayout deletes the image that it replaces', async () => {
  const { store, files } = createFixture();

  await saveLayout(store, files, { ...LAYOUT, image: IMAGE });

  expect(files.images.getAllKeys().map(files.images.getString)).toEqual([IMAGE.base64]);
});

test('saveLayout keeps only the previous image if the record cannot be written', async () => {
  const { store, files, storage } = createFixture();
  storage.isWriteFailing = true;

  await expect(saveLayout(store, files, { ...LAYOUT, image: IMAGE })).rejects.toThrow(StorageWriteError);

  expect(files.images.getAllKeys()).toEqual([LAYOUT.imageUri]);
});

test('deleteLayout keeps the bookmarks and removes the pins of that layout only', () => {
  const { store, files } = createFixture();

  deleteLayout(store, files, LAYOUT);

  expect(store.getData().bookmarks).toEqual([
    { ...BOOKMARKS[0], layoutId: null, pinX: null, pinY: null },
    BOOKMARKS[1],
  ]);
});

test('deleteLayout deletes the image', () => {
  const { store, files } = createFixture();

  deleteLayout(store, files, LAYOUT);

  expect(files.images.getAllKeys()).toEqual([]);
});

test('getSelectedLayout returns the first layout if the selected one no longer exists', () => {
  const { store } = createFixture();

  updateViewState(store, { selectedLayoutId: 'deleted' });

  expect(getSelectedLayout(store.getData())).toEqual(LAYOUT);
});
