import { createSystemFormSchema, getInitialFormValues } from '@/scada/systemForm';
import { createTranslator } from '@/translations/createTranslator';

import { createSystem } from '../../dev/fixtures/records';

function parseForm(changes, { system = createSystem(), isPasswordRequired = false } = {}) {
  const schema = createSystemFormSchema(createTranslator('en'), { system, isPasswordRequired });
  return schema.safeParse({ ...getInitialFormValues(system), ...changes });
}

function getErrors(result) {
  return Object.fromEntries((result.error?.issues ?? []).map(({ path, message }) => [path[0], message]));
}

test('trims the host and the username, and never the password', () => {
  expect(parseForm({ host: ' plant-a.local ', username: ' service ', password: ' secret ' }).data).toMatchObject({
    host: 'plant-a.local',
    username: 'service',
    password: ' secret ',
  });
});

test.each([{ scheme: 'http' }, { host: 'plant-b.local' }, { port: '8443' }])(
  '%j requires the password again',
  (changes) => {
    expect(getErrors(parseForm(changes))).toEqual({ password: 'Enter the password.' });
  },
);

test.each([{ host: 'PLANT-A.local ' }, { virtualFolder: 'hmi' }, { username: 'service' }, { username: '' }])(
  '%j does not require the password again',
  (changes) => {
    expect(getErrors(parseForm(changes))).toEqual({});
  },
);

test('a system without a stored password can change its host without one', () => {
  expect(getErrors(parseForm({ host: 'plant-b.local' }, { system: createSystem({ secretRef: null }) }))).toEqual({});
});

test('isPasswordRequired does not accept the stored password', () => {
  expect(getErrors(parseForm({}, { isPasswordRequired: true }))).toEqual({ password: 'Enter the password.' });
});

test('a password requires a username', () => {
  expect(getErrors(parseForm({ username: ' ', password: 'secret' }))).toEqual({
    username: 'Enter the username for this password.',
  });
});

test('requiresBiometrics requires a password', () => {
  const result = parseForm({ requiresBiometrics: true }, { system: createSystem({ secretRef: null }) });

  expect(getErrors(result)).toEqual({ password: 'Enter a password, or turn off the confirmation below.' });
});

test('a password of more than 256 characters is an error', () => {
  expect(getErrors(parseForm({ password: 'p'.repeat(257) }))).toEqual({ password: 'Use at most 256 characters.' });
});
