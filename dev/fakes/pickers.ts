import type { PickedFile, Pickers } from '@/services/Pickers';

export type FakePickers = Pickers & {
  /** The result of every picker. null means that the user cancels. */
  pickedFile: PickedFile | null;
  /** While true, every picker rejects, as for a cloud file that cannot be downloaded. */
  isFailing: boolean;
};

export function createFakePickers(): FakePickers {
  async function pickFile(): Promise<PickedFile | null> {
    if (pickers.isFailing) throw new Error('Failed to read the selected file');
    return pickers.pickedFile;
  }

  const pickers: FakePickers = { pickedFile: null, isFailing: false, pickPhoto: pickFile, pickDocument: pickFile };
  return pickers;
}
