import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../Files';
import { listTemporaryDirectories } from './temporaryFiles';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createNativeFiles(): Files {
  const imageDirectory = new Directory(Paths.document, 'images');
  const tileDirectory = new Directory(Paths.document, 'tiles');

  return {
    resolveImageUri: (imageUri) => {
      const file = new File(imageDirectory, imageUri);
      return file.exists ? file.uri : null;
    },
    readImageBase64: (imageUri) => new File(imageDirectory, imageUri).base64(),
    writeImageBase64: async (imageUri, base64) => {
      imageDirectory.create({ idempotent: true });
      new File(imageDirectory, imageUri).write(base64, { encoding: 'base64' });
    },
    deleteImage: (imageUri) => deleteIfPresent(new File(imageDirectory, imageUri)),
    readTextFile: (uri) => new File(uri).text(),
    getTileCachePath: () => decodeURIComponent(new URL(tileDirectory.uri).pathname),
    deleteTileCache: () => deleteIfPresent(tileDirectory),
    deleteAllFiles: () => {
      for (const directory of [imageDirectory, tileDirectory, ...listTemporaryDirectories()])
        deleteIfPresent(directory);
    },
  };
}
