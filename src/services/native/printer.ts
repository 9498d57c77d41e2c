import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../Printer';
import { prepareExportFile } from './temporaryFiles';

// iOS rejects with this code when the user closes the print dialog.
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export function createNativePrinter(): Printer {
  return {
    createPdf: async ({ fileName, html, pageWidthPt, pageHeightPt }) => {
      // Without textZoom, Android scales the text by the device's font size setting.
      const { uri } = await printToFileAsync({ html, width: pageWidthPt, height: pageHeightPt, textZoom: 100 });
      const namedFile = prepareExportFile(fileName);
      await new File(uri).move(namedFile, { overwrite: true });
      return namedFile.uri;
    },
    printPdf: async (uri) => {
      try {
        await printAsync({ uri });
      } catch (error) {
        if (!isCancellation(error)) throw error;
      }
    },
  };
}
