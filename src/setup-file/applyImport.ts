import type { Files } from '@/services/Files';
import type { Store } from '@/store/createStore';
import { StorageWriteError } from '@/store/StorageWriteError';
import type { ReportProgress } from '@/utils/progress';

import type { SetupData } from './format';
import { mergeSetup } from './mergeSetup';
import type { ImportPlan } from './planImport';

type ApplyOptions = { store: Store; files: Files; reportProgress: ReportProgress };

async function writeImages({ newImages }: ImportPlan, { files, reportProgress }: ApplyOptions): Promise<void> {
  const stepCount = newImages.length + 1;
  await reportProgress(0);
  for (const [index, { imageUri, base64 }] of newImages.entries()) {
    await files.writeImageBase64(imageUri, base64).catch((error: unknown) => {
      throw new StorageWriteError(imageUri, error);
    });
    await reportProgress((index + 1) / stepCount);
  }
}

/** No record refers to these passwords and images any more, so a failed deletion does not fail the import. */
async function deleteReplacedContent(previousData: SetupData, { store, files }: ApplyOptions): Promise<void> {
  const { systems, layouts } = store.getData();
  await Promise.allSettled([
    ...previousData.systems.map(async ({ secretRef }) => {
      const isReplaced = systems.every((system) => system.secretRef !== secretRef);
      if (secretRef !== null && isReplaced) await store.secrets.deleteSecret(secretRef);
    }),
    ...previousData.layouts.map(async ({ imageUri }) => {
      if (layouts.every((layout) => layout.imageUri !== imageUri)) files.deleteImage(imageUri);
    }),
  ]);
}

/**
 * The one store write commits the import: images are added before it, and nothing is deleted until after it.
 * Rejects with StorageWriteError and changes nothing if a write fails.
 */
export async function applyImport(plan: ImportPlan, options: ApplyOptions): Promise<void> {
  const { store, files } = options;
  const previousData = store.getData();
  try {
    await writeImages(plan, options);
    // Merged again, because an open web view can update its system while the preview is shown.
    store.updateData((data) => mergeSetup(data, plan.records));
  } catch (error) {
    for (const { imageUri } of plan.newImages) files.deleteImage(imageUri);
    throw error;
  }
  await deleteReplacedContent(previousData, options);
}
