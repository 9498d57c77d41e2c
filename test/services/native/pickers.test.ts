import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createNativePickers } from '@/services/native/pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const pickers = createNativePickers();

function writeCachedCopy() {
  const file = new File(Paths.cache, 'copy.heic');
  file.write('12345');
  return file.uri;
}

test('a photo without a reported name or size gets those of its cached copy', async () => {
  const uri = writeCachedCopy();
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [{ uri, fileName: null }] });

  expect(await pickers.pickPhoto()).toEqual({ uri, fileName: 'copy.heic', sizeBytes: 5 });
});

test('a document keeps its original name', async () => {
  const uri = writeCachedCopy();
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Roof.heic' }] });

  expect(await pickers.pickDocument(['image/*'])).toEqual({ uri, fileName: 'Roof.heic', sizeBytes: 5 });
});

test.each([
  ['pickPhoto', launchImageLibraryAsync],
  ['pickDocument', getDocumentAsync],
])('%s resolves to null when the user cancels', async (pickerName, libraryFunction) => {
  jest.mocked(libraryFunction).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers[pickerName](['image/*'])).toBeNull();
});
