import { createHash } from 'node:crypto';

import { expect } from '@playwright/test';

import { ACCOUNT, SCREEN_PATH } from './support/fixtureSite';
import { expectError, expectScreen, test } from './support/viewerTest';

function hashMd5(...parts) {
  return createHash('md5').update(parts.join(':')).digest('hex');
}

const SCHEMES = {
  Basic: {
    challenge: 'Basic realm="plant"',
    isValid: (header) =>
      header === `Basic ${Buffer.from(`${ACCOUNT.username}:${ACCOUNT.password}`).toString('base64')}`,
  },
  Digest: {
    challenge: 'Digest realm="plant", nonce="abc", qop="auth"',
    isValid: (header) => {
      const fields = Object.fromEntries([...header.matchAll(/(\w+)="?([^",]*)/g)].map((match) => match.slice(1)));
      const secret = hashMd5(ACCOUNT.username, 'plant', ACCOUNT.password);
      return fields.response === hashMd5(secret, 'abc', fields.nc, fields.cnonce, 'auth', hashMd5('GET', fields.uri));
    },
  },
};

function requireAuthentication(site, { challenge, isValid } = SCHEMES.Basic) {
  site.loginMode = 'none';
  site.router.use((request, response, next) => {
    if (isValid(request.headers.authorization ?? '')) next();
    else response.status(401).set('WWW-Authenticate', challenge).end();
  });
}

function countAuthorizations(site) {
  return site.requests.filter(({ authorization }) => authorization).length;
}

for (const [name, scheme] of Object.entries(SCHEMES)) {
  test(`${name} authentication opens the screen`, async ({ site, viewer }) => {
    requireAuthentication(site, scheme);

    viewer.openPath(SCREEN_PATH);

    await expectScreen(viewer);
  });
}

test.describe('with a wrong password', () => {
  test.use({ storedPassword: 'wrong' });

  for (const [name, scheme] of Object.entries(SCHEMES)) {
    test(`${name} credentials are sent once, also across a reload`, async ({ site, viewer }) => {
      requireAuthentication(site, scheme);
      viewer.openPath(SCREEN_PATH);
      await expectError(viewer, 'http_login_rejected');

      viewer.session.reloadPage();

      await expectError(viewer, 'http_login_rejected');
      expect(countAuthorizations(site)).toBe(1);
    });
  }

  test('typed credentials open the screen and leave the stored password rejected', async ({
    site,
    viewer,
    installation,
  }) => {
    requireAuthentication(site);
    viewer.openPath(SCREEN_PATH);
    await expectError(viewer, 'http_login_rejected');

    viewer.session.logInWith(ACCOUNT);

    await expectScreen(viewer);
    expect(installation.getSystem().loginState).toBe('rejected');
  });
});

test('the query of the screen reaches the server with credentials only once', async ({ site, viewer }) => {
  requireAuthentication(site);

  viewer.openPath(`${SCREEN_PATH}?toggle=pump`);

  await expectScreen(viewer);
  expect(site.requests.filter(({ url, authorization }) => authorization && url.includes('toggle'))).toHaveLength(1);
});

test('a later session authenticates before its first load', async ({ site, viewer, installation }) => {
  requireAuthentication(site);
  viewer.openPath(SCREEN_PATH);
  await expectScreen(viewer);
  const laterViewer = await installation.openViewer();

  laterViewer.openPath(`${SCREEN_PATH}?later`);

  await expectScreen(laterViewer);
  expect(site.requests.filter(({ url }) => url.endsWith('?later'))).toHaveLength(1);
});

test('the challenge of an embedded origin receives no credentials', async ({ site, otherSite, viewer }) => {
  requireAuthentication(site);
  requireAuthentication(otherSite);
  site.screenHtml = `<iframe src="${otherSite.origin}/scada/camera"></iframe>`;

  viewer.openPath(SCREEN_PATH);
  await expectScreen(viewer);
  await viewer.page.waitForLoadState();

  expect(otherSite.requests.length).toBeGreaterThan(0);
  expect(countAuthorizations(otherSite)).toBe(0);
});

test('the challenge of a redirect target receives no credentials', async ({ site, otherSite, viewer }) => {
  requireAuthentication(site);
  requireAuthentication(otherSite);
  site.router.get(`/scada/${SCREEN_PATH}`, (_request, response) =>
    response.redirect(`${otherSite.origin}/scada/camera`),
  );

  viewer.openPath(SCREEN_PATH);

  await expectError(viewer, 'http_login_other_origin');
  expect(countAuthorizations(otherSite)).toBe(0);
});
