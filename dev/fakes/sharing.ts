import type { Sharing } from '@/services/Sharing';

export type FakeSharing = Sharing & {
  sharedTexts: string[];
  sharedFiles: Parameters<Sharing['shareTextFile']>[0][];
  sharedPdfUris: string[];
  /** While true, `shareTextFile` rejects, as on a full disk. */
  isWriteFailing: boolean;
};

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedTexts: [],
    sharedFiles: [],
    sharedPdfUris: [],
    isWriteFailing: false,
    shareText: async (text) => {
      sharing.sharedTexts.push(text);
    },
    shareTextFile: async (file) => {
      if (sharing.isWriteFailing) throw new Error(`Failed to write fileName ${file.fileName}`);
      sharing.sharedFiles.push(file);
    },
    sharePdf: async (uri) => {
      sharing.sharedPdfUris.push(uri);
    },
  };
  return sharing;
}
