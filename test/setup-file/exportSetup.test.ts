import fc from 'fast-check';

import { normalizeBookmarkPath } from '@/scada/urls';
import { exportSetup } from '@/setup-file/exportSetup';
import { MAX_FILE_SIZE_BYTES } from '@/setup-file/format';

import {
  createBookmark,
  createCode,
  createDeviceLink,
  createGroup,
  createLayout,
  createPaneSet,
  createSystem,
} from '../../dev/fixtures/records';
import { pathArbitrary, PROPERTY_OPTIONS } from '../utils/pathArbitraries';
import { createDevice, createSetupText, ignoreProgress, importText } from '../utils/setupFiles';

const systems = [createSystem()];

test('an import into an empty app reproduces the exported records', async () => {
  const records = {
    groups: [createGroup({ id: 'service', sortIndex: 3 })],
    bookmarks: [
      createBookmark({ id: 'boiler', groupId: 'service', lat: 48.1, lng: 11.5, layoutId: 'floor', pinX: 0, pinY: 1 }),
    ],
    codes: [createCode({ bookmarkId: 'boiler', value: '4006381333931', format: 'ean13' })],
    paneSets: [createPaneSet({ bookmarkIds: [null, 'boiler', null, null] })],
  };
  const layout = createLayout({ id: 'floor' });

  const data = await importText(createDevice(), await createSetupText({ ...records, systems, layouts: [layout] }));

  expect(data).toMatchObject({
    ...records,
    systems: [
      { id: 'plant-a', name: 'Plant A', scheme: 'https', host: 'plant-a.local', port: 443, virtualFolder: 'scada' },
    ],
    layouts: [{ ...layout, imageUri: expect.any(String) }],
  });
});

test('any stored path is unchanged after an export and an import', async () => {
  const storedPaths = pathArbitrary
    .map((text) => normalizeBookmarkPath(createSystem(), text))
    .filter((path) => path !== null);

  await fc.assert(
    fc.asyncProperty(storedPaths, async (path) => {
      const data = await importText(
        createDevice(),
        await createSetupText({ systems, bookmarks: [createBookmark({ path })] }),
      );

      expect(data.bookmarks[0].path).toBe(path);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 300 },
  );
});

test('a scanned code with a replacement character is unchanged after an export and an import', async () => {
  const codes = [createCode({ bookmarkId: 'boiler', value: 'P\uFFFD101' })];
  const text = await createSetupText({ systems, bookmarks: [createBookmark({ id: 'boiler' })], codes });

  expect((await importText(createDevice(), text)).codes).toEqual(codes);
});

test('the file contains no login, key, station link, history or setting', async () => {
  const text = await createSetupText({
    systems,
    deviceLinks: [createDeviceLink({ id: 'link' })],
    loginAttempts: [{ id: 'attempt', linkId: 'link', at: '2027-01-04T08:00:00.000Z', result: 'success' }],
  });

  expect(JSON.parse(text)).toEqual({
    format: 'walkdown-setup',
    formatVersion: 1,
    systems: [
      {
        id: 'plant-a',
        name: 'Plant A',
        scheme: 'https',
        host: 'plant-a.local',
        port: 443,
        virtualFolder: 'scada',
        autoLogin: true,
      },
    ],
    groups: [],
    bookmarks: [],
    codes: [],
    paneSets: [],
    layouts: [],
  });
});

test('a layout whose image is missing is exported without it', async () => {
  const text = await createSetupText({ layouts: [createLayout({ name: 'Roof' })] }, null);

  expect(JSON.parse(text).layouts).toMatchObject([{ name: 'Roof', image: null }]);
});

test('a file that would exceed the size limit is not created', async () => {
  const { store, files } = createDevice(
    { layouts: [createLayout(), createLayout()] },
    'A'.repeat(MAX_FILE_SIZE_BYTES * 0.6),
  );

  expect(await exportSetup(store.getData(), files, ignoreProgress)).toEqual({ status: 'too_large' });
});

test('progress advances with each image', async () => {
  const { store, files } = createDevice({ layouts: [createLayout(), createLayout(), createLayout()] });
  const reportProgress = jest.fn();

  await exportSetup(store.getData(), files, reportProgress);

  expect(reportProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75]);
});
