import type { Sharing } from '@/services/Sharing';

export type FakeSharing = Sharing & {
  sharedTexts: string[];
  sharedFiles: Parameters<Sharing['shareTextFile']>[0][];
};

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedTexts: [],
    sharedFiles: [],
    shareText: async (text) => {
      sharing.sharedTexts.push(text);
    },
    shareTextFile: async (file) => {
      sharing.sharedFiles.push(file);
    },
  };
  return sharing;
}
