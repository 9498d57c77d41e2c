import { loadAppData } from '@/store/persistence';
import { StorageWriteError } from '@/store/StorageWriteError';
import { saveSystem } from '@/store/systems';
import { getRecord } from '@/utils/records';

import { OPERATOR_ACCOUNT } from '../../dev/fixtures/accounts';
import { installData } from '../../dev/fixtures/installData';
import { createSystem } from '../../dev/fixtures/records';
import { createStoreFakes } from '../utils/createTestStore';

const STORED_PASSWORD = OPERATOR_ACCOUNT.password;
const REJECTED_STATE = { status: 'auth_failed', loginState: 'rejected', usesHttpAuthentication: true };

function listPasswords(entries) {
  const secretRefs = entries.getAllKeys().filter((key) => key.startsWith('password.'));
  return secretRefs.map((secretRef) => entries.getString(secretRef));
}

async function setUpStore(overrides = {}) {
  const fakes = createStoreFakes();
  const system = createSystem(overrides);
  const store = await installData(fakes, { systems: [system] });
  fakes.biometrics.promptCount = 0;

  return {
    ...fakes,
    system,
    saveChanges: (changes, systemId = system.id) =>
      saveSystem(store, systemId, { ...system, password: '', ...changes }, 'Confirm'),
    getStoredSystem: (systemId = system.id) => getRecord(loadAppData(fakes.storage).data.systems, systemId),
    getPasswords: () => ({
      plain: listPasswords(fakes.secureStore.plainEntries),
      protected: listPasswords(fakes.secureStore.protectedEntries),
    }),
  };
}

describe('password', () => {
  test('a new system names its password by secretRef', async () => {
    const { saveChanges, getStoredSystem, secureStore } = await setUpStore();

    await saveChanges({ password: 'new-secret' }, 'new');

    expect(await secureStore.readSecret(String(getStoredSystem('new').secretRef))).toBe('new-secret');
  });

  test('a new system without a password has no secretRef', async () => {
    const { saveChanges, getStoredSystem } = await setUpStore();

    await saveChanges({}, 'new');

    expect(getStoredSystem('new').secretRef).toBeNull();
  });

  test('is not written to the key-value storage', async () => {
    const { saveChanges, storage } = await setUpStore();

    await saveChanges({ password: 'new-secret' });

    expect(storage.getAllKeys().map(storage.getString).join()).not.toContain('new-secret');
  });

  test('a typed password replaces the stored one', async () => {
    const { saveChanges, getPasswords } = await setUpStore();

    await saveChanges({ password: 'new-secret' });

    expect(getPasswords().plain).toEqual(['new-secret']);
  });

  test.each([{ scheme: 'http' }, { host: 'plant-b.local' }, { port: 8443 }, { username: '' }])(
    'the stored password is deleted after the change %j',
    async (changes) => {
      const { saveChanges, getStoredSystem, getPasswords } = await setUpStore();

      await saveChanges(changes);

      expect(getStoredSystem().secretRef).toBeNull();
      expect(getPasswords().plain).toEqual([]);
    },
  );

  test('a failed record write removes the new password and keeps the old one', async () => {
    const { saveChanges, getPasswords, storage } = await setUpStore();
    storage.isWriteFailing = true;

    await expect(saveChanges({ password: 'new-secret' })).rejects.toThrow(StorageWriteError);

    expect(getPasswords().plain).toEqual([STORED_PASSWORD]);
  });

  test('a failed secret write leaves the record unchanged', async () => {
    const { saveChanges, getStoredSystem, secureStore, system } = await setUpStore();
    secureStore.plainEntries.isWriteFailing = true;

    await expect(saveChanges({ name: 'Renamed', password: 'new-secret' })).rejects.toThrow(StorageWriteError);

    expect(getStoredSystem()).toEqual(system);
  });

  test('a failed delete of the old password does not fail the save', async () => {
    const { saveChanges, secureStore } = await setUpStore();
    jest.spyOn(secureStore, 'deleteSecret').mockRejectedValue(new Error('Keystore error'));

    expect(await saveChanges({ password: 'new-secret' })).toMatchObject({ status: 'success' });
  });
});

describe('sessions and status', () => {
  const LOGIN_CHANGES = [
    { scheme: 'http' },
    { host: 'plant-b.local' },
    { port: 8443 },
    { username: 'service' },
    { password: STORED_PASSWORD },
  ];

  test.each([...LOGIN_CHANGES, { requiresBiometrics: true }])('%j sets a new profileId', async (changes) => {
    const { saveChanges, getStoredSystem, system } = await setUpStore();

    await saveChanges(changes);

    expect(getStoredSystem().profileId).not.toBe(system.profileId);
  });

  test.each([...LOGIN_CHANGES, { virtualFolder: 'hmi' }])(
    '%j resets the status and the login state',
    async (changes) => {
      const { saveChanges, getStoredSystem } = await setUpStore(REJECTED_STATE);

      await saveChanges(changes);

      expect(getStoredSystem()).toMatchObject({
        status: 'untested',
        loginState: 'ready',
        usesHttpAuthentication: false,
      });
    },
  );

  test.each([{ name: 'Renamed' }, { autoLogin: false }])('%j changes no other field', async (changes) => {
    const { saveChanges, getStoredSystem, system } = await setUpStore(REJECTED_STATE);

    await saveChanges(changes);

    expect(getStoredSystem()).toEqual({ ...system, ...changes });
  });

  test('switching requiresBiometrics keeps a rejection', async () => {
    const { saveChanges, getStoredSystem } = await setUpStore(REJECTED_STATE);

    await saveChanges({ requiresBiometrics: true });

    expect(getStoredSystem()).toMatchObject(REJECTED_STATE);
  });
});

describe.each([
  { requiresBiometrics: true, password: '', expected: { plain: [], protected: [STORED_PASSWORD] } },
  { requiresBiometrics: true, password: 'typed', expected: { plain: [], protected: ['typed'] } },
  { requiresBiometrics: false, password: '', expected: { plain: [STORED_PASSWORD], protected: [] } },
  { requiresBiometrics: false, password: 'typed', expected: { plain: ['typed'], protected: [] } },
])('switching requiresBiometrics to $requiresBiometrics with the password "$password"', ({ expected, ...changes }) => {
  const initialState = { requiresBiometrics: !changes.requiresBiometrics };

  test('leaves one entry of the new kind', async () => {
    const { saveChanges, getPasswords } = await setUpStore(initialState);

    await saveChanges(changes);

    expect(getPasswords()).toEqual(expected);
  });

  test('prompts once', async () => {
    const { saveChanges, biometrics } = await setUpStore(initialState);

    await saveChanges(changes);

    expect(biometrics.promptCount).toBe(1);
  });

  test('changes nothing if the prompt is canceled', async () => {
    const { saveChanges, getStoredSystem, getPasswords, biometrics, system } = await setUpStore(initialState);
    const initialPasswords = getPasswords();
    biometrics.promptResult = 'canceled';

    await saveChanges({ ...changes, name: 'Renamed' });

    expect(getStoredSystem()).toEqual(system);
    expect(getPasswords()).toEqual(initialPasswords);
  });
});

describe('protected password', () => {
  test('a rename does not prompt', async () => {
    const { saveChanges, biometrics } = await setUpStore({ requiresBiometrics: true });

    await saveChanges({ name: 'Renamed' });

    expect(biometrics.promptCount).toBe(0);
  });

  test('an invalidated entry cannot be unprotected', async () => {
    const { saveChanges, secureStore } = await setUpStore({ requiresBiometrics: true });
    secureStore.invalidateProtectedEntries();

    expect(await saveChanges({ requiresBiometrics: false })).toEqual({ status: 'missing' });
  });

  test('an entry that cannot be decrypted counts as missing', async () => {
    const { saveChanges, secureStore } = await setUpStore({ requiresBiometrics: true });
    jest.spyOn(secureStore, 'readProtectedSecret').mockRejectedValue(new Error('ERR_DECRYPT'));

    expect(await saveChanges({ requiresBiometrics: false })).toEqual({ status: 'missing' });
  });

  test('a typed password replaces an invalidated entry', async () => {
    const { saveChanges, getPasswords, secureStore } = await setUpStore({ requiresBiometrics: true });
    secureStore.invalidateProtectedEntries();

    await saveChanges({ requiresBiometrics: false, password: 'typed' });

    expect(getPasswords().plain).toEqual(['typed']);
  });
});
