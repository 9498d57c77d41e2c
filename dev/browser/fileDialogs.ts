import type { PickedFile } from '@/services/Pickers';

import type { FakeServices } from '../fakes/createFakeServices';

function openFileInput(mimeTypes: string[]): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeTypes.join() });
  return new Promise((resolve) => {
    for (const eventType of ['change', 'cancel']) input.addEventListener(eventType, () => resolve(input.files?.[0]));
    input.click();
  });
}

function readDataUri(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(reader.result as string));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(file);
  });
}

/** Makes the fake pickers open the browser's file dialog while `pickers.pickedFile` is null. */
export function connectFileInput({ pickers, files }: FakeServices): void {
  async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
    if (pickers.pickedFile) return pickers.pickedFile;

    const file = await openFileInput(mimeTypes);
    if (!file) return null;

    const metadata = { fileName: file.name, sizeBytes: file.size };
    if (file.type.startsWith('image/')) return { ...metadata, uri: await readDataUri(file) };

    const uri = `file:///picked/${encodeURIComponent(file.name)}`;
    files.textFiles.set(uri, await file.text());
    return { ...metadata, uri };
  }

  pickers.pickPhoto = () => pickFile(['image/*']);
  pickers.pickDocument = pickFile;
}

/** Makes the fake share sheet also download each shared file. */
export function connectDownloads({ sharing }: FakeServices): void {
  const recordSharedFile = sharing.shareTextFile;

  sharing.shareTextFile = async (file) => {
    await recordSharedFile(file);
    const href = URL.createObjectURL(new Blob([file.content], { type: file.mimeType }));
    Object.assign(document.createElement('a'), { href, download: file.fileName }).click();
    URL.revokeObjectURL(href);
  };
}
