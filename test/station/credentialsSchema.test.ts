import { createCredentialsSchema } from '@/station/credentialsSchema';
import { createTranslator } from '@/translations/createTranslator';

const schema = createCredentialsSchema(createTranslator('en'));

test('accountName is trimmed and normalized', () => {
  expect(schema.parse({ accountName: ' mu\u0308ller\n', password: 'x' }).accountName).toBe('müller');
});

test('password keeps its spaces', () => {
  expect(schema.parse({ accountName: 'operator1', password: ' two words ' }).password).toBe(' two words ');
});

test('a password past the limit gets a message that names the limit', () => {
  const { error } = schema.safeParse({ accountName: 'operator1', password: 'x'.repeat(129) });

  expect(error?.issues).toMatchObject([{ path: ['password'], message: 'Use at most 128 characters.' }]);
});
