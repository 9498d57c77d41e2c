import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../Sharing';
import { prepareExportFile } from './temporaryFiles';

export function createNativeSharing(): Sharing {
  return {
    shareText: async (text) => {
      await Share.share({ message: text });
    },
    shareTextFile: async ({ fileName, mimeType, content }) => {
      const file = prepareExportFile(fileName);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    sharePdf: (uri) => shareAsync(uri, { mimeType: 'application/pdf' }),
  };
}
