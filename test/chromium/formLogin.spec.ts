import { expect } from '@playwright/test';

import { ACCOUNT, createDocument, CREDENTIAL_FIELDS, LOGIN_FORM, SCREEN_PATH } from './support/fixtureSite';
import { createForm, LOGIN_PAGES } from './support/loginPages';
import { PRODUCT_LOGIN_PAGES } from './support/productPages';
import { expectError, expectLoginState, expectNotice, expectScreen, test, waitForIdlePage } from './support/viewerTest';

for (const [kind, loginHtml] of Object.entries({ ...LOGIN_PAGES, ...PRODUCT_LOGIN_PAGES })) {
  test(`auto-login submits only the unchanged credentials to ${kind}`, async ({ site, viewer, installation }) => {
    site.loginHtml = loginHtml;

    viewer.openPath(SCREEN_PATH);

    await expectScreen(viewer);
    await expectLoginState(installation, 'ready');
    expect(site.posts).toEqual([ACCOUNT]);
  });
}

test('a username page is followed by a password page', async ({ site, viewer }) => {
  site.loginHtml = createForm('<label>Username <input name="username"></label>', 'Login', 'action="/step"');
  site.router.post('/step', (_request, response) =>
    response.send(createDocument(createForm('<input name="password" type="password">', 'Login'))),
  );

  viewer.openPath(SCREEN_PATH);

  await expectScreen(viewer);
  expect(site.posts).toEqual([{ username: ACCOUNT.username }, { password: ACCOUNT.password }]);
});

test('a login address is evidence for a form without wording', async ({ site, viewer }) => {
  site.router.get('/entry', (_request, response) => response.redirect('/Login.aspx'));
  site.router.get('/Login.aspx', (_request, response) =>
    response.send(createDocument(createForm(CREDENTIAL_FIELDS, 'OK'))),
  );

  viewer.openPath(SCREEN_PATH);

  await expectScreen(viewer);
});

test('a product name does not stop auto-login on a page with a login address', async ({ site, viewer }) => {
  site.router.get('/entry', (_request, response) => response.redirect('/web/login'));
  site.router.get('/web/login', (_request, response) =>
    response.send(createDocument(`<h1>Edge Gateway Command Center</h1>${LOGIN_FORM}`)),
  );

  viewer.openPath(SCREEN_PATH);

  await expectScreen(viewer);
});

for (const httpStatus of [401, 403]) {
  test(`a login form that is served with status ${httpStatus} is filled`, async ({ site, viewer }) => {
    site.router.get('/entry', (_request, response) => response.status(httpStatus).send(createDocument(LOGIN_FORM)));

    viewer.openPath(SCREEN_PATH);

    await expectScreen(viewer);
  });
}

test('the bookmark is opened again if the server loses the deep link', async ({ site, viewer }) => {
  site.keepsDeepLink = false;

  viewer.openPath(SCREEN_PATH);

  await expectScreen(viewer);
});

test('the fragment of the bookmark survives a server login', async ({ site, viewer }) => {
  viewer.openPath(`${SCREEN_PATH}?unit=1#!/2`);

  await expect(viewer.page).toHaveURL(`${site.origin}/scada/${SCREEN_PATH}?unit=1#!/2`);
});

test('the next screen needs no new login', async ({ site, viewer, installation }) => {
  viewer.openPath(SCREEN_PATH);
  await expectScreen(viewer);

  viewer.openPath('screens/filler');

  await expectScreen(viewer, 'screens/filler');
  await expectLoginState(installation, 'ready');
  expect(site.posts).toHaveLength(1);
});

test('an expired session logs in again', async ({ site, viewer, installation }) => {
  viewer.openPath(SCREEN_PATH);
  await expectScreen(viewer);
  await expectLoginState(installation, 'ready');
  site.expireSessions();

  viewer.openPath('screens/filler');

  await expectScreen(viewer, 'screens/filler');
  expect(site.posts).toEqual([ACCOUNT, ACCOUNT]);
});

test('a 403 on the screen is no access, and not a wrong password', async ({ site, viewer, installation }) => {
  site.router.get(`/scada/${SCREEN_PATH}`, (request, response, next) =>
    request.headers.cookie ? response.sendStatus(403) : next(),
  );
  viewer.openPath(SCREEN_PATH);
  await expectError(viewer, 'no_access');

  viewer.openPath('screens/filler');

  await expectLoginState(installation, 'ready');
});

test('a one-time code page after the password is left to the user', async ({ site, viewer }) => {
  site.router.post('/session', (_request, response) =>
    response.send(createDocument(createForm('<input autocomplete="one-time-code">', 'Log in'))),
  );

  viewer.openPath(SCREEN_PATH);
  await viewer.page.locator('[autocomplete]').waitFor();
  await waitForIdlePage(viewer);

  await expect(viewer.page.locator('[autocomplete]')).toBeEmpty();
  expect(site.posts).toEqual([ACCOUNT]);
});

test('a user select without the stored user receives no password', async ({ site, viewer }) => {
  site.loginHtml = createForm('<select name="username"><option>admin</select><input type="password">', 'Login');

  viewer.openPath(SCREEN_PATH);

  await expectNotice(viewer, 'username_unavailable');
  await expect(viewer.page.locator('input')).toBeEmpty();
});
