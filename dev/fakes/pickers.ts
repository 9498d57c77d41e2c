import type { PickedFile, Pickers } from '@/services/Pickers';

export type FakePickers = Pickers & {
  /** The result of every picker. null means that the user cancels. */
  pickedFile: PickedFile | null;
};

export function createFakePickers(): FakePickers {
  const pickers: FakePickers = {
    pickedFile: null,
    pickPhoto: async () => pickers.pickedFile,
    pickDocument: async () => pickers.pickedFile,
  };
  return pickers;
}
