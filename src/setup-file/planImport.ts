import type { Files } from '@/services/Files';
import type { PickedFile } from '@/services/Pickers';
import type { Translate } from '@/translations/createTranslator';
import { type ReportProgress, scaleProgress } from '@/utils/progress';

import { findInconsistencies } from './consistency';
import { MAX_FILE_SIZE_BYTES, type SetupData } from './format';
import { type AddressChange, type CollectionChange, listAddressChanges, listCollectionChanges } from './listChanges';
import { type ImportedRecords, mergeSetup } from './mergeSetup';
import { type ParseFailure, parseSetupFile } from './parseSetupFile';
import { describeViolations, type RecordIssue } from './recordIssue';
import { resolveLayouts } from './resolveLayouts';

export type ImportPlan = {
  fileName: string;
  records: ImportedRecords;
  newImages: { imageUri: string; base64: string }[];
  collectionChanges: CollectionChange[];
  addressChanges: AddressChange[];
};

/** `conflict`: the file is valid, but its merge with the local records is not. */
export type ImportFailure =
  ParseFailure | { status: 'too_large' | 'unreadable' } | { status: 'conflict'; issues: RecordIssue[] };

type PlanOptions = { data: SetupData; files: Files; t: Translate; reportProgress: ReportProgress };

/** Reads and validates `pickedFile`, and works out what it would change in `data`. It writes nothing. */
export async function planImport(
  pickedFile: PickedFile,
  { data, files, t, reportProgress }: PlanOptions,
): Promise<{ status: 'planned'; plan: ImportPlan } | ImportFailure> {
  if (pickedFile.sizeBytes > MAX_FILE_SIZE_BYTES) return { status: 'too_large' };

  await reportProgress(0);
  const text = await files.readTextFile(pickedFile.uri).catch(() => null);
  if (text === null) return { status: 'unreadable' };

  const result = await parseSetupFile(text, t, scaleProgress(reportProgress, 0.3, 0.8));
  if (result.status !== 'valid') return result;

  const resolvedLayouts = await resolveLayouts(
    result.file.layouts,
    data.layouts,
    files,
    scaleProgress(reportProgress, 0.8, 1),
  );
  const records = { ...result.file, layouts: resolvedLayouts.map(({ layout }) => layout) };
  const merged = mergeSetup(data, records);
  const violations = findInconsistencies(merged, t);
  if (violations.length > 0) return { status: 'conflict', issues: describeViolations(merged, violations, t) };

  return {
    status: 'planned',
    plan: {
      fileName: pickedFile.fileName,
      records,
      newImages: resolvedLayouts.flatMap(({ layout, newImage }) =>
        newImage === null ? [] : { imageUri: layout.imageUri, base64: newImage },
      ),
      collectionChanges: listCollectionChanges(data, merged),
      addressChanges: listAddressChanges(data, merged),
    },
  };
}
