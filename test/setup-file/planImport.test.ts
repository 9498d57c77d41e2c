import { MAX_FILE_SIZE_BYTES } from '@/setup-file/format';
import { planImport } from '@/setup-file/planImport';
import { createTranslator } from '@/translations/createTranslator';

import { createBookmark, createCode, createLayout, createSystem } from '../../dev/fixtures/records';
import { createCodes } from '../utils/createCodes';
import {
  createDevice,
  createPickedFile,
  createSetupText,
  exportText,
  ignoreProgress,
  planTextImport,
} from '../utils/setupFiles';

const systems = [createSystem()];
const boiler = createBookmark({ id: 'boiler' });

function createOptions(reportProgress = ignoreProgress) {
  const { store, files } = createDevice();
  return { data: store.getData(), files, t: createTranslator('en'), reportProgress };
}

test('an oversized file is refused without being read', async () => {
  const options = createOptions();
  const readTextFile = jest.spyOn(options.files, 'readTextFile');

  const result = await planImport(
    { uri: 'file:///video', fileName: 'video', sizeBytes: MAX_FILE_SIZE_BYTES + 1 },
    options,
  );

  expect(result).toEqual({ status: 'too_large' });
  expect(readTextFile).not.toHaveBeenCalled();
});

test('a file that cannot be read is reported', async () => {
  const result = await planImport({ uri: 'file:///missing', fileName: 'missing', sizeBytes: 1 }, createOptions());

  expect(result).toEqual({ status: 'unreadable' });
});

test('the plan lists added and changed records, and no unchanged ones', async () => {
  const pump = createBookmark({ id: 'pump', title: 'Pump' });
  const device = createDevice({ systems, bookmarks: [boiler, pump] });
  const bookmarks = [boiler, { ...pump, title: 'Pump 1' }, createBookmark({ id: 'tank', title: 'Tank' })];

  const result = await planTextImport(device, await createSetupText({ systems, bookmarks }));

  expect(result).toHaveProperty('plan.collectionChanges', [
    {
      collectionName: 'bookmarks',
      recordChanges: [
        { id: 'pump', name: 'Pump 1', type: 'changed' },
        { id: 'tank', name: 'Tank', type: 'added' },
      ],
    },
  ]);
});

test('the plan for the export of the same device is empty', async () => {
  const device = createDevice({
    systems,
    bookmarks: [boiler],
    codes: createCodes('boiler', 2),
    layouts: [createLayout()],
  });

  const result = await planTextImport(device, await exportText(device));

  expect(result).toMatchObject({ plan: { collectionChanges: [], addressChanges: [], newImages: [] } });
});

test('a merge that would exceed the code limit of a bookmark is a conflict', async () => {
  const device = createDevice({
    systems,
    bookmarks: [boiler],
    codes: [createCode({ bookmarkId: 'boiler', value: 'LOCAL' })],
  });
  const text = await createSetupText({ systems, bookmarks: [boiler], codes: createCodes('boiler', 20) });

  expect(await planTextImport(device, text)).toMatchObject({
    status: 'conflict',
    issues: [{ recordLabel: 'Bookmark “Boiler 2”', message: 'A bookmark can have at most 20 codes.' }],
  });
});

test('progress advances through the bookmarks and the layouts', async () => {
  const reportProgress = jest.fn();
  const options = createOptions(reportProgress);
  const bookmarks = Array.from({ length: 500 }, () => createBookmark());
  const text = await createSetupText({ systems, bookmarks, layouts: [createLayout(), createLayout()] });

  await planImport(createPickedFile(options.files, text), options);

  expect(reportProgress.mock.calls.flat()).toEqual([0, 0.3, 0.55, 0.8, 0.9]);
});
