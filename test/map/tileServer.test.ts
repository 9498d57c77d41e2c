import { createTileServerSchema, setTileServer } from '@/map/tileServer';
import { DEFAULT_SETTINGS } from '@/store/schemas/settings';
import { createTranslator } from '@/translations/createTranslator';

import { createFakeFiles } from '../../dev/fakes/files';
import { createMemoryStorage } from '../../dev/fakes/keyValueStorage';
import { createTestStore } from '../utils/createTestStore';

const TEMPLATE = 'https://tiles.test/{z}/{x}/{y}.png';
const t = createTranslator('en');
const schema = createTileServerSchema(t);

test.each([
  TEMPLATE,
  ` ${TEMPLATE}\n`,
  `${TEMPLATE}#preview`,
  'tiles.test/{z}/{x}/{y}.png',
  'HTTPS://Tiles.Test:443/{Z}/{X}/{Y}.png',
  'https://tiles.test/%7Bz%7D/%7bx%7d/%7By%7D.png',
  'https://tiles.test/${z}/${x}/${y}.png',
])('%j is normalized', (text) => {
  expect(schema.parse(text)).toBe(TEMPLATE);
});

test.each(['http://10.0.0.5:8080/wmts?Level={z}&Col={x}&Row={y}', 'https://[fd00::5]/{z}/{y}/{x}'])(
  '%j is unchanged',
  (text) => {
    expect(schema.parse(text)).toBe(text);
  },
);

test.each([
  ['ftp://tiles.test/{z}/{x}/{y}', 'invalidAddress'],
  ['file:///tiles/{z}/{x}/{y}', 'invalidAddress'],
  ['/{z}/{x}/{y}.png', 'invalidAddress'],
  ['https://tile server/{z}/{x}/{y}', 'invalidAddress'],
  ['https://tiles.test:99999/{z}/{x}/{y}', 'invalidAddress'],
  ['https://user:secret@tiles.test/{z}/{x}/{y}', 'hasCredentials'],
  ['https://tiles.test/{z}/{x}.png', 'missingPlaceholder'],
  ['https://tiles.test/#{z}/{x}/{y}', 'missingPlaceholder'],
  ['https://{s}.tiles.test/{z}/{x}/{y}', 'unknownPlaceholder'],
  ['https://tiles.test/{z}/{x}/{-y}', 'unknownPlaceholder'],
])('%j is rejected with %s', (text, error) => {
  expect(schema.safeParse(text).error.issues).toMatchObject([{ message: t(`map.tileServer.errors.${error}`) }]);
});

test.each([
  ['another server deletes', 'https://other.test/{z}/{x}/{y}', false],
  ['no server deletes', null, false],
  ['the same server keeps', TEMPLATE, true],
])('setTileServer with %s the tile cache', (_name, template, expectedHasCachedTiles) => {
  const store = createTestStore({ settings: { ...DEFAULT_SETTINGS, tileUrlTemplate: TEMPLATE } });
  const files = createFakeFiles(createMemoryStorage());
  files.hasCachedTiles = true;

  setTileServer(store, files, template);

  expect(files.hasCachedTiles).toBe(expectedHasCachedTiles);
});
