import fc from 'fast-check';

import { createDeepLink } from '@/bookmarks/deepLinks';
import { resolveDeepLink } from '@/bookmarks/resolveDeepLink';
import { normalizeBookmarkPath, resolveBookmarkUrl } from '@/scada/urls';
import { createEmptyAppData } from '@/store/schemas/appData';

import { createBookmark, createSystem } from '../../dev/fixtures/records';
import { pathArbitrary, PROPERTY_OPTIONS } from '../utils/pathArbitraries';

const system = createSystem();
const bookmark = createBookmark({ path: 'screens/K%C3%BChler%201' });
const data = { ...createEmptyAppData(), systems: [system, createSystem({ id: 'plant-b' })], bookmarks: [bookmark] };

function resolvePath(path, systemId = system.id) {
  return resolveDeepLink(data, createDeepLink({ systemId, path }));
}

test.each(['screens/Kühler 1', '/screens/K%C3%BChler%201', 'screens\\Kühler 1', 'kpi/../screens/Kühler 1'])(
  'the path %j matches the bookmark with its normalized form',
  (path) => {
    expect(resolvePath(path)).toEqual({ type: 'bookmarked', bookmark });
  },
);

test.each(['?command=stop', '#stop', '/stop'])('a bookmarked path with the suffix %j is not bookmarked', (suffix) => {
  const path = `${bookmark.path}${suffix}`;

  expect(resolvePath(path)).toEqual({ type: 'not_bookmarked', target: { system, path } });
});

test('a path that is bookmarked on another system is not bookmarked', () => {
  expect(resolvePath(bookmark.path, 'plant-b').type).toBe('not_bookmarked');
});

test.each(['../admin', '%2e%2e/admin', 'screens/../../scada2'])('the path %j is outside the system', (path) => {
  expect(resolvePath(path)).toEqual({ type: 'invalid_link', error: 'outside_system' });
});

test('the link of any bookmark resolves to that bookmark', () => {
  fc.assert(
    fc.property(pathArbitrary, (typedPath) => {
      const path = normalizeBookmarkPath(system, typedPath);
      fc.pre(path !== null);
      const storedBookmark = { ...bookmark, path };

      const resolution = resolveDeepLink({ ...data, bookmarks: [storedBookmark] }, createDeepLink(storedBookmark));

      expect(resolution).toEqual({ type: 'bookmarked', bookmark: storedBookmark });
    }),
    PROPERTY_OPTIONS,
  );
});

describe.each([
  ['scada', 'https://plant-a.local/scada/'],
  ['', 'https://plant-a.local/'],
])('with virtualFolder %j', (virtualFolder, expectedPrefix) => {
  test.each([
    ['an escaped', (path) => createDeepLink({ systemId: 'plant-a', path })],
    ['an unescaped', (path) => `walkdown://open?system=plant-a&path=${path}`],
  ])('no link with %s path resolves outside the system', (_description, createLink) => {
    const systems = [createSystem({ virtualFolder })];

    fc.assert(
      fc.property(pathArbitrary, (path) => {
        const resolution = resolveDeepLink({ ...data, systems }, createLink(path));
        fc.pre(resolution.type === 'not_bookmarked');

        const { href } = new URL(resolveBookmarkUrl(resolution.target.system, resolution.target.path));

        expect(href.slice(0, expectedPrefix.length)).toBe(expectedPrefix);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
