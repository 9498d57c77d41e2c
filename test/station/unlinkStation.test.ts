import { unlinkStation } from '@/station/unlinkStation';

import { createLinkedStationFixture, disconnectAfterRequest } from '../utils/stationFixture';

function runUnlink(fixture, isNearby = true) {
  return unlinkStation(fixture, { link: fixture.link, isNearby, promptMessage: 'Unlink' });
}

function countKeys({ secureStore, station }) {
  return { phone: secureStore.protectedEntries.getAllKeys().length, station: station.getRegisteredKeys().length };
}

test('unlinking a nearby station deletes the key on both sides', async () => {
  const fixture = await createLinkedStationFixture();

  expect(await runUnlink(fixture)).toBe('unlinked');
  expect(countKeys(fixture)).toEqual({ phone: 0, station: 0 });
});

test('unlinking out of range deletes the key on the phone', async () => {
  const fixture = await createLinkedStationFixture();

  expect(await runUnlink(fixture, false)).toBe('unlinked_locally');
  expect(countKeys(fixture)).toEqual({ phone: 0, station: 1 });
});

test.each(['challengeRequest', 'revoke'])('a disconnect after %s still deletes the key on the phone', async (type) => {
  const fixture = await createLinkedStationFixture();
  disconnectAfterRequest(fixture.station, type);

  expect(await runUnlink(fixture)).toBe('unlinked_locally');
  expect(countKeys(fixture).phone).toBe(0);
});

test('a key that the station has already deleted counts as unlinked', async () => {
  const fixture = await createLinkedStationFixture();
  fixture.station.setRegisteredKeys([]);

  expect(await runUnlink(fixture)).toBe('unlinked');
});

test('a canceled prompt keeps the key on both sides', async () => {
  const fixture = await createLinkedStationFixture();
  fixture.biometrics.promptResult = 'canceled';

  expect(await runUnlink(fixture)).toBe('canceled');
  expect(countKeys(fixture)).toEqual({ phone: 1, station: 1 });
});
