import { suggestLayoutName } from '@/layouts/suggestLayoutName';

test.each([
  ['Ground_floor.png', 'Ground floor'],
  ['Hall 2.1.JPEG', 'Hall 2.1'],
  ['IMG_0042.HEIC', ''],
  ['1000004711.jpg', ''],
  ['0B1C6F0E-8A52-4C1B-9D0A-3F6E2C7A9B11.png', ''],
])('%j suggests %j', (fileName, expectedName) => {
  expect(suggestLayoutName(fileName)).toBe(expectedName);
});
