import type { Files } from '@/services/Files';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './keyValueStorage';

export type FakeFiles = Files & {
  /** Base64 content by imageUri. */
  images: FakeKeyValueStorage;
  /** Text of picked files by URI. */
  textFiles: Map<string, string>;
  hasCachedTiles: boolean;
};

export function createFakeFiles(disk: KeyValueStorage): FakeFiles {
  const images = createFakeKeyValueStorage(disk, 'files.');

  const files: FakeFiles = {
    images,
    textFiles: new Map(),
    hasCachedTiles: false,
    resolveImageUri: (imageUri) => {
      const base64 = images.getString(imageUri);
      // Browsers detect the format of a raster image from its content, so one media type serves all.
      return base64 === undefined ? null : `data:image/png;base64,${base64}`;
    },
    readImageBase64: async (imageUri) => {
      const base64 = images.getString(imageUri);
      if (base64 === undefined) throw new Error(`No file exists for imageUri ${imageUri}`);
      return base64;
    },
    writeImageBase64: async (imageUri, base64) => images.setString(imageUri, base64),
    deleteImage: images.removeKey,
    readTextFile: async (uri) => {
      const text = files.textFiles.get(uri);
      if (text === undefined) throw new Error(`No file exists at uri ${uri}`);
      return text;
    },
    getTileCachePath: () => '/tiles',
    deleteTileCache: () => {
      files.hasCachedTiles = false;
    },
    deleteAllFiles: () => {
      for (const imageUri of images.getAllKeys()) images.removeKey(imageUri);
      files.textFiles.clear();
      files.deleteTileCache();
    },
  };
  return files;
}
