import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PickedFile, Pickers } from '../Pickers';

// Both pickers copy the file into the cache directory, and neither always reports its size.
function toPickedFile(uri: string, fileName: string | null | undefined): PickedFile {
  const file = new File(uri);
  return { uri, fileName: fileName ?? file.name, sizeBytes: file.size };
}

export function createNativePickers(): Pickers {
  return {
    pickPhoto: async () => {
      const asset = (await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 })).assets?.[0];
      return asset ? toPickedFile(asset.uri, asset.fileName) : null;
    },
    pickDocument: async (mimeTypes) => {
      const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
      return asset ? toPickedFile(asset.uri, asset.name) : null;
    },
  };
}
