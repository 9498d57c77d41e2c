import { expect } from '@playwright/test';

import { ACCOUNT, CREDENTIAL_FIELDS, LOGIN_FORM, SCREEN_PATH } from './support/fixtureSite';
import { CONFIRMATION_PAGES, createForm, NEVER_FILL_PAGES } from './support/loginPages';
import { AMBIGUOUS_PAGES, PRODUCT_NEVER_FILL_PAGES } from './support/productPages';
import { expectLoginState, expectNotice, expectScreen, test, waitForIdlePage } from './support/viewerTest';

async function readInputValues(page) {
  const values = await Promise.all(
    page
      .frames()
      .map((frame) => frame.$$eval('input:not([type="submit"])', (inputs) => inputs.map(({ value }) => value))),
  );
  return values.flat().filter(Boolean);
}

for (const [kind, screenHtml] of Object.entries({ ...NEVER_FILL_PAGES, ...PRODUCT_NEVER_FILL_PAGES })) {
  test(`${kind} is neither filled nor offered as a login`, async ({ site, viewer }) => {
    Object.assign(site, { screenHtml, loginMode: 'none' });

    viewer.openPath(SCREEN_PATH);
    await waitForIdlePage(viewer);

    expect(site.posts).toEqual([]);
    expect(await readInputValues(viewer.page)).toEqual([]);
    await expectScreen(viewer);
  });
}

for (const [kind, loginHtml] of Object.entries({ ...CONFIRMATION_PAGES, ...AMBIGUOUS_PAGES })) {
  test(`${kind} is filled only after confirmLogin`, async ({ site, viewer }) => {
    site.loginHtml = loginHtml;
    viewer.openPath(SCREEN_PATH);
    await expectNotice(viewer, 'confirmation_required');
    expect(await readInputValues(viewer.page)).toEqual([]);

    viewer.session.confirmLogin();

    await expectScreen(viewer);
    expect(site.posts).toEqual([ACCOUNT]);
  });
}

test('a form on the screen after the login is not filled and is no rejection', async ({
  site,
  viewer,
  installation,
}) => {
  site.screenHtml = createForm(CREDENTIAL_FIELDS, 'Submit');

  viewer.openPath(SCREEN_PATH);
  await viewer.page.locator('output').waitFor();

  await expectLoginState(installation, 'ready');
  expect(await readInputValues(viewer.page)).toEqual([]);
});

test('a form with an empty CAPTCHA field is filled on request but not submitted', async ({ site, viewer }) => {
  site.loginHtml = createForm(`${CREDENTIAL_FIELDS}<input name="captcha">`, 'Log in');
  viewer.openPath(SCREEN_PATH);
  await expectNotice(viewer, 'confirmation_required');

  viewer.session.confirmLogin();

  await expectNotice(viewer, 'input_required');
  expect(await readInputValues(viewer.page)).toEqual([ACCOUNT.username, ACCOUNT.password]);
  expect(site.posts).toEqual([]);
});

test('a login form that appears after a touch is not filled', async ({ site, viewer }) => {
  site.loginHtml = `<button onclick="dialog.show()">Account</button><dialog id="dialog">${LOGIN_FORM}</dialog>`;
  viewer.openPath(SCREEN_PATH);

  await viewer.page.getByText('Account').tap();

  await expectNotice(viewer, 'confirmation_required');
  expect(await readInputValues(viewer.page)).toEqual([]);
});

test('a login form in a window that the user opened is not filled', async ({ site, viewer }) => {
  Object.assign(site, { screenHtml: '<a href="/entry" target="_blank">Start pump</a>', loginMode: 'none' });
  viewer.openPath(SCREEN_PATH);

  await viewer.page.getByText('Start pump').tap();

  await expectNotice(viewer, 'confirmation_required');
  expect(site.posts).toEqual([]);
});

test('the login page of a device on the same origin is not filled', async ({ site, viewer }) => {
  Object.assign(site, { screenHtml: `<h1>Camera 3</h1>${LOGIN_FORM}`, loginMode: 'none' });

  viewer.openPath('cameras/3/login');

  await expectNotice(viewer, 'confirmation_required');
  expect(site.posts).toEqual([]);
});

test.describe('with autoLogin off', () => {
  test.use({ autoLogin: false });

  test('a recognized login form is not filled', async ({ viewer }) => {
    viewer.openPath(SCREEN_PATH);

    await expectNotice(viewer, 'confirmation_required');
    expect(await readInputValues(viewer.page)).toEqual([]);
  });
});

test('a login on another port of the same host is not filled', async ({ site, otherSite, viewer }) => {
  site.router.get('/entry', (_request, response) => response.redirect(`${otherSite.origin}/entry`));
  viewer.openPath(SCREEN_PATH);
  await expectNotice(viewer, 'other_origin');

  viewer.session.confirmLogin();
  await waitForIdlePage(viewer);

  expect(await readInputValues(viewer.page)).toEqual([]);
  expect(otherSite.posts).toEqual([]);
});

test('a login in a frame of another origin is not filled', async ({ site, otherSite, viewer }) => {
  site.loginHtml = `<iframe src="${otherSite.origin}/entry"></iframe>`;

  viewer.openPath(SCREEN_PATH);
  await waitForIdlePage(viewer);

  expect(await readInputValues(viewer.page)).toEqual([]);
  expect(otherSite.posts).toEqual([]);
});

test('a form that posts to another origin is not filled', async ({ site, otherSite, viewer }) => {
  site.loginHtml = createForm(CREDENTIAL_FIELDS, 'Log in', `action="${otherSite.origin}/session"`);

  viewer.openPath(SCREEN_PATH);
  await waitForIdlePage(viewer);

  expect(await readInputValues(viewer.page)).toEqual([]);
  expect(otherSite.posts).toEqual([]);
});
