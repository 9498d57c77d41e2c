import { File, Paths } from 'expo-file-system';

import { createNativeFiles } from '@/services/native/files';
import { prepareExportFile } from '@/services/native/temporaryFiles';

// jest-expo replaces the native module with the library's in-memory file system.
const files = createNativeFiles();
const BASE64 = 'iVBORw0KGgo=';

function createCachedFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'entry');
  file.create({ intermediates: true });
  return file;
}

beforeEach(() => files.deleteAllFiles());

test('a written image can be read', async () => {
  await files.writeImageBase64('plan.png', BASE64);

  expect(await files.readImageBase64('plan.png')).toBe(BASE64);
});

test('resolveImageUri resolves a file name against the document directory', async () => {
  await files.writeImageBase64('plan.png', BASE64);

  expect(files.resolveImageUri('plan.png')).toBe(`${Paths.document.uri}images/plan.png`);
});

test('resolveImageUri returns null for a deleted image', async () => {
  await files.writeImageBase64('plan.png', BASE64);

  files.deleteImage('plan.png');

  expect(files.resolveImageUri('plan.png')).toBeNull();
});

test('deleteImage ignores a missing file', () => {
  expect(() => files.deleteImage('missing.png')).not.toThrow();
});

test('getTileCachePath returns a path without a scheme', () => {
  expect(files.getTileCachePath()).toMatch(/^\/.+\/tiles\/?$/);
});

test('deleteAllFiles deletes the images', async () => {
  await files.writeImageBase64('plan.png', BASE64);

  files.deleteAllFiles();

  expect(Paths.document.list()).toEqual([]);
});

test('deleteAllFiles deletes an exported file', () => {
  const file = prepareExportFile('setup.json');
  file.write('{}');

  files.deleteAllFiles();

  expect(file.exists).toBe(false);
});

test.each(['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'])(
  'deleteAllFiles deletes the cache directory %s',
  (directoryName) => {
    const file = createCachedFile(directoryName);

    files.deleteAllFiles();

    expect(file.exists).toBe(false);
  },
);

test('deleteAllFiles keeps a cache directory that the OS owns', () => {
  const file = createCachedFile('Snapshots');

  files.deleteAllFiles();

  expect(file.exists).toBe(true);
});
