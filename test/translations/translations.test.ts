import { createTranslator } from '@/translations/createTranslator';
import { de } from '@/translations/de';
import { en } from '@/translations/en';

function getPlaceholders(node) {
  if (typeof node === 'string') return [...new Set(node.match(/\{\{\w+\}\}/g))].sort();
  return Object.fromEntries(Object.entries(node).map(([key, child]) => [key, getPlaceholders(child)]));
}

test('German has the same keys and placeholders as English', () => {
  expect(getPlaceholders(de)).toEqual(getPlaceholders(en));
});

test('an interpolated value is inserted as text', () => {
  const name = '$& {{name}} _#$#_';

  expect(createTranslator('en')('common.moreActions', { name })).toBe(`More actions for ${name}`);
});
