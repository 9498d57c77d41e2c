import { createBookmarkFormSchema, createBookmarkFormValues } from '@/bookmarks/bookmarkForm';
import { createTranslator } from '@/translations/createTranslator';

import { createSystem } from '../../dev/fixtures/records';

const systems = [createSystem()];
const schema = createBookmarkFormSchema(createTranslator('en'), 'en', systems);
const validValues = createBookmarkFormValues({ title: 'Boiler 2' }, systems);

test('the values of a draft are saved unchanged', () => {
  const draft = { systemId: 'plant-a', title: 'Boiler 2', path: 'boiler?x=1#t', codes: [{ value: 'X', format: 'qr' }] };

  expect(schema.parse(createBookmarkFormValues(draft, systems))).toMatchObject(draft);
});

test('a draft of a deleted system is not assigned to the remaining system', () => {
  const { address } = createBookmarkFormValues({ systemId: 'deleted', path: 'boiler' }, systems);

  expect(address).toEqual({ systemId: '', path: 'boiler' });
});

test('a blank title is rejected', () => {
  expect(schema.safeParse({ ...validValues, title: ' ' }).error.issues).toMatchObject([{ message: 'Enter a title.' }]);
});

test('a coordinate pair that is still in one field is saved as both values', () => {
  const position = { lat: '48.137, 11.575', lng: '' };

  expect(schema.parse({ ...validValues, position })).toMatchObject({ lat: 48.137, lng: 11.575 });
});
