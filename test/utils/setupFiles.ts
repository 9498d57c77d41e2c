import { applyImport } from '@/setup-file/applyImport';
import { exportSetup } from '@/setup-file/exportSetup';
import { planImport } from '@/setup-file/planImport';
import type { AppData } from '@/store/schemas/appData';
import { createTranslator } from '@/translations/createTranslator';

import { createFakeFiles, type FakeFiles } from '../../dev/fakes/files';
import { createMemoryStorage } from '../../dev/fakes/keyValueStorage';
import { createStoreFakes, createTestStore } from './createTestStore';

export const PNG_IMAGE =
  'iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAAAAACRn/EaAAAADklEQVR4nGM4AwQMcAIAR8cJkZGR9p8AAAAASUVORK5CYII=';
/** The signature only. */
export const JPEG_IMAGE = '/9j/4AAQSkZJRgAB';

export async function ignoreProgress() {}

/** Stores `text` as a file, and returns it as a picker would. */
export function createPickedFile(files: FakeFiles, text: string) {
  const uri = 'file:///cache/team.json';
  files.textFiles.set(uri, text);
  return { uri, fileName: 'team.json', sizeBytes: Buffer.byteLength(text) };
}

/** The store and the files of one device. Each layout gets `image`, unless that is null. */
export function createDevice(data: Partial<AppData> = {}, image: string | null = PNG_IMAGE) {
  const fakes = createStoreFakes();
  const files = createFakeFiles(createMemoryStorage());
  for (const { imageUri } of data.layouts ?? []) {
    if (image !== null) files.images.setString(imageUri, image);
  }
  return { ...fakes, files, store: createTestStore(data, fakes) };
}

export async function exportText({ store, files }) {
  const result = await exportSetup(store.getData(), files, ignoreProgress);
  if (result.status !== 'exported') throw new Error(`exportSetup returned status ${result.status}`);
  return result.text;
}

export function createSetupText(data: Partial<AppData>, image?: string | null) {
  return exportText(createDevice(data, image));
}

export function planTextImport({ store, files }, text: string) {
  const options = { data: store.getData(), files, t: createTranslator('en'), reportProgress: ignoreProgress };
  return planImport(createPickedFile(files, text), options);
}

export async function importText({ store, files }, text: string) {
  const result = await planTextImport({ store, files }, text);
  if (result.status !== 'planned') throw new Error(`planImport returned ${JSON.stringify(result)}`);
  await applyImport(result.plan, { store, files, reportProgress: ignoreProgress });
  return store.getData();
}
