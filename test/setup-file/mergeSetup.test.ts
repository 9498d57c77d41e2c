import { createBookmark, createCode, createGroup, createLayout, createSystem } from '../../dev/fixtures/records';
import { createDevice, createSetupText, importText } from '../utils/setupFiles';

const systems = [createSystem()];
const boiler = createBookmark({ id: 'boiler' });
const usedSystem = createSystem({
  autoLogin: false,
  requiresBiometrics: true,
  status: 'auth_failed',
  statusUpdatedAt: '2027-01-05T08:00:00.000Z',
  loginState: 'rejected',
  usesHttpAuthentication: true,
});

async function importInto(localData, fileData) {
  return importText(createDevice(localData), await createSetupText(fileData));
}

test('a new system has no login and its own profileId', async () => {
  const data = await importInto({}, { systems: [usedSystem] });

  expect(data.systems).toMatchObject([
    { username: '', secretRef: null, status: 'untested', profileId: expect.not.stringMatching(usedSystem.profileId) },
  ]);
});

test('a system with the same address takes only the name from the file', async () => {
  const data = await importInto({ systems: [usedSystem] }, { systems: [createSystem({ name: 'Brewery' })] });

  expect(data.systems).toEqual([{ ...usedSystem, name: 'Brewery' }]);
});

test.each([{ scheme: 'http' }, { host: 'other.local' }, { port: 8443 }, { virtualFolder: 'hmi' }] as const)(
  'a system loses its password and its sessions after the address change %j',
  async (addressChange) => {
    const data = await importInto({ systems: [usedSystem] }, { systems: [createSystem(addressChange)] });

    expect(data.systems[0]).toEqual({
      ...usedSystem,
      ...addressChange,
      secretRef: null,
      requiresBiometrics: false,
      status: 'untested',
      statusUpdatedAt: null,
      loginState: 'ready',
      usesHttpAuthentication: false,
      profileId: expect.not.stringMatching(usedSystem.profileId),
    });
  },
);

test('a bookmark that is not in the file stays', async () => {
  const ownBookmark = createBookmark({ title: 'My trend' });

  const data = await importInto({ systems, bookmarks: [ownBookmark] }, { systems, bookmarks: [boiler] });

  expect(data.bookmarks).toEqual([ownBookmark, boiler]);
});

test('a second import changes nothing, even without updatedAt in the file', async () => {
  const device = createDevice();
  const text = await createSetupText({
    systems,
    bookmarks: [createBookmark({ updatedAt: undefined })],
    layouts: [createLayout()],
  });
  const dataAfterFirstImport = await importText(device, text);

  expect(await importText(device, text)).toEqual(dataAfterFirstImport);
});

test('a local group is merged into the imported group of the same name', async () => {
  const importedGroup = createGroup({ id: 'team', name: 'KPIs' });
  const localData = {
    systems,
    groups: [createGroup({ id: 'own', name: 'kpis' })],
    bookmarks: [createBookmark({ groupId: 'own' })],
  };

  const data = await importInto(localData, { groups: [importedGroup] });

  expect(data).toMatchObject({ groups: [importedGroup], bookmarks: [{ groupId: 'team' }] });
});

test('a code that the user has also scanned is not assigned twice', async () => {
  const localCode = createCode({ bookmarkId: 'boiler', value: '884912129741' });
  const importedCode = createCode({ bookmarkId: 'boiler', value: '0884912129741' });

  const data = await importInto(
    { systems, bookmarks: [boiler], codes: [localCode] },
    { systems, bookmarks: [boiler], codes: [importedCode] },
  );

  expect(data.codes).toEqual([importedCode]);
});
