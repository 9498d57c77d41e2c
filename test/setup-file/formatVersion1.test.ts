import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadAppData } from '@/store/persistence';

import { createDevice, importText, PNG_IMAGE } from '../utils/setupFiles';

// Teams keep files in this format. Every later version must import the sample unchanged.
const sampleText = readFileSync(path.join(__dirname, '../fixtures/formats/setup-file-1.json'), 'utf8');

test('the frozen sample of format 1 imports with all of its values', async () => {
  const { systems, groups, bookmarks, codes, paneSets } = JSON.parse(sampleText);
  const device = createDevice();

  await importText(device, sampleText);

  expect(loadAppData(device.storage).data).toMatchObject({
    systems,
    groups,
    bookmarks,
    codes,
    paneSets,
    layouts: [
      { id: 'ground-floor', name: 'Ground floor', width: 4, height: 3 },
      { id: 'roof', name: 'Roof', width: 1200, height: 800 },
    ],
  });
});

test('the frozen sample of format 1 imports with its image', async () => {
  const device = createDevice();

  const { layouts } = await importText(device, sampleText);

  expect(layouts.map(({ imageUri }) => device.files.images.getString(imageUri))).toEqual([PNG_IMAGE, undefined]);
});
