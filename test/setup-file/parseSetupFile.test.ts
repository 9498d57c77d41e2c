import { parseSetupFile } from '@/setup-file/parseSetupFile';
import { createTranslator } from '@/translations/createTranslator';

import { ignoreProgress, PNG_IMAGE } from '../utils/setupFiles';

const validFile = {
  format: 'walkdown-setup',
  formatVersion: 1,
  systems: [{ id: 'plant-a', name: 'Süd', scheme: 'https', host: 'plant-a.local', port: 443, virtualFolder: 'scada' }],
  groups: [{ id: 'service', name: 'Service' }],
  bookmarks: [{ id: 'boiler', systemId: 'plant-a', title: 'Boiler 2', path: 'screens/boiler' }],
  codes: [{ id: 'upc', bookmarkId: 'boiler', value: '884912129741' }],
  paneSets: [{ id: 'round', name: 'Round', mode: 2, bookmarkIds: ['boiler', null, null, null] }],
  layouts: [{ id: 'floor', name: 'Floor', width: 4, height: 3, image: PNG_IMAGE }],
};
const validText = JSON.stringify(validFile, null, 2);

function parseText(text) {
  return parseSetupFile(text, createTranslator('en'), ignoreProgress);
}

function parseWithChanges(changes) {
  return parseText(JSON.stringify({ ...validFile, ...changes }));
}

function parseWithRecordChanges(collectionName, changes) {
  return parseWithChanges({ [collectionName]: [{ ...validFile[collectionName][0], ...changes }] });
}

describe('the file as a whole', () => {
  test.each([
    ['a byte order mark', `\uFEFF${validText}`],
    ['CRLF line endings', `${validText.replaceAll('\n', '\r\n')}\r\n`],
    ['another key order', JSON.stringify(Object.fromEntries(Object.entries(validFile).reverse()))],
    ['escaped characters', validText.replace('ü', '\\u00fc').replaceAll('/', '\\/')],
    ['decomposed accents', validText.normalize('NFD')],
  ])('gives the same result with %s', async (_description, text) => {
    expect(await parseText(text)).toEqual({ ...(await parseText(validText)), status: 'valid' });
  });

  test.each([
    ['a PDF', 'unrelated', '%PDF-1.7'],
    ['other JSON', 'unrelated', '{"name":"walkdown"}'],
    ['JSON null', 'unrelated', 'null'],
    ['an empty file', 'truncated', ''],
    ['a trailing comma', 'invalid_syntax', validText.replace('"Service"', '"Service",')],
    ['text after the document', 'invalid_syntax', `${validText}\nSent from my phone`],
    ['a later format', 'newer_version', JSON.stringify({ ...validFile, formatVersion: 2, systems: {} })],
    ['UTF-16LE', 'wrong_encoding', Buffer.from(`\uFEFF${validText}`, 'utf16le').toString()],
    ['UTF-16BE', 'wrong_encoding', Buffer.from(validText, 'utf16le').swap16().toString()],
    ['Windows-1252', 'wrong_encoding', Buffer.from(validText, 'latin1').toString()],
  ])('reports %s as %s', async (_description, status, text) => {
    expect(await parseText(text)).toEqual({ status });
  });

  test('is reported as truncated wherever it ends after its format name', async () => {
    for (let length = validText.indexOf(','); length < validText.length; length += 1) {
      expect(await parseText(validText.slice(0, length))).toEqual({ status: 'truncated' });
    }
  });
});

describe('a record', () => {
  test.each([
    [
      'systems',
      { host: ' Plant-A.LOCAL ', virtualFolder: '/scada/' },
      { host: 'plant-a.local', virtualFolder: 'scada' },
    ],
    ['bookmarks', { title: ' Tank ', path: 'bilder\\kälte 1 ' }, { title: 'Tank', path: 'bilder/k%C3%A4lte%201' }],
    ['bookmarks', { updatedAt: '2027-01-04 13:30:00.0000000+05:30' }, { updatedAt: '2027-01-04T08:00:00.000Z' }],
    ['codes', { value: ']C1P-101\r\n' }, { value: 'P-101' }],
  ])('of %s is normalized as in its editor', async (collectionName, changes, expectedFields) => {
    expect(await parseWithRecordChanges(collectionName, changes)).toMatchObject({
      file: { [collectionName]: [expectedFields] },
    });
  });

  test.each([
    ['systems', 'id', '../secrets', 'An id starts with a letter or digit'],
    ['systems', 'scheme', 'file', 'Allowed values: https, http'],
    ['systems', 'host', 'plant-a.local@other.example', 'without spaces or special characters'],
    ['systems', 'host', '010.0.0.1', 'isn’t a valid IP address'],
    ['systems', 'host', undefined, 'is missing'],
    ['systems', 'port', 0, 'at least 1'],
    ['systems', 'port', '443', 'of the type “number”'],
    ['systems', 'virtualFolder', '../admin', 'Enter only the folder'],
    ['bookmarks', 'title', 'x'.repeat(81), 'at most 80 characters'],
    ['bookmarks', 'path', '../admin', 'outside the system’s virtual folder “scada”'],
    ['bookmarks', 'path', 'https://plant-a.local/scada/boiler', 'only the part after the virtual folder'],
    ['bookmarks', 'path', '/scada/boiler', 'only the part after the virtual folder'],
    ['bookmarks', 'path', 'ä'.repeat(400), 'too long'],
    ['bookmarks', 'updatedAt', '04.01.2027', 'Write the time like'],
    ['bookmarks', 'systemId', 'plant-b', 'isn’t in the file'],
    ['bookmarks', 'groupId', 'kpis', 'isn’t in the file'],
    ['codes', 'value', ' ', 'Enter'],
    ['codes', 'value', 'x'.repeat(513), '512 characters'],
    ['codes', 'bookmarkId', 'pump', 'isn’t in the file'],
    ['paneSets', 'mode', 3, 'Allowed values: 1, 2, 4'],
    ['paneSets', 'bookmarkIds', ['boiler'], 'List four panes'],
    ['paneSets', 'bookmarkIds', [null, null, null, 'pump'], 'isn’t in the file'],
    ['layouts', 'width', 4097, 'at most 4096'],
    ['layouts', 'image', btoa('<svg></svg>'), 'PNG or JPEG'],
    ['layouts', 'image', PNG_IMAGE.slice(0, 21), 'PNG or JPEG'],
  ])('of %s is refused for an invalid %s (case %#)', async (collectionName, fieldName, value, message) => {
    expect(await parseWithRecordChanges(collectionName, { [fieldName]: value })).toMatchObject({
      status: 'invalid_record',
      issues: [{ location: `${collectionName}[0].${fieldName}`, message: expect.stringContaining(message) }],
    });
  });

  test.each([
    ['systems', { password: 'secret' }, 'no such field: password'],
    ['layouts', { imageUri: '../../data' }, 'no such field: imageUri'],
    ['bookmarks', { lat: 48.1 }, 'needs both lat and lng'],
    ['bookmarks', { layoutId: 'floor', pinX: 0.5 }, 'needs layoutId, pinX and pinY'],
    ['bookmarks', { layoutId: 'roof', pinX: 0.5, pinY: 0.5 }, 'isn’t in the file'],
  ])('of %s is refused with the fields %j', async (collectionName, changes, message) => {
    expect(await parseWithRecordChanges(collectionName, changes)).toMatchObject({
      issues: [{ message: expect.stringContaining(message) }],
    });
  });

  test.each([
    ['bookmarks', 'id', { title: 'Copy' }],
    ['groups', 'name', { id: 'other', name: 'SERVICE' }],
    ['codes', 'value', { id: 'other', value: '0884912129741' }],
  ])('of %s is refused if it repeats an earlier %s', async (collectionName, fieldName, changes) => {
    const [record] = validFile[collectionName];

    const result = await parseWithChanges({ [collectionName]: [record, { ...record, ...changes }] });

    expect(result).toMatchObject({ issues: [{ location: `${collectionName}[1].${fieldName}` }] });
  });

  test.each([
    [20, 'valid'],
    [21, 'invalid_record'],
  ])('of a bookmark with %i codes gives the status %s', async (length, status) => {
    const codes = Array.from({ length }, (_, index) => ({
      id: `code-${index}`,
      bookmarkId: 'boiler',
      value: `${index}`,
    }));

    expect(await parseWithChanges({ codes })).toMatchObject({ status });
  });

  test('is named by its title in an error', async () => {
    expect(await parseWithRecordChanges('bookmarks', { path: 7 })).toMatchObject({
      issues: [{ recordLabel: 'Bookmark “Boiler 2”' }],
    });
  });

  test('is named by its number in an error if it has no title', async () => {
    expect(await parseWithChanges({ bookmarks: [null] })).toMatchObject({
      issues: [{ recordLabel: 'Bookmark no. 1' }],
    });
  });
});
