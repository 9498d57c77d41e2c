import { expect } from '@playwright/test';

import { createDocument, LOGIN_FORM, SCREEN_PATH } from './support/fixtureSite';
import { expectLoginState, expectNotice, expectScreen, test } from './support/viewerTest';

const SUCCESSFUL_LOGINS = {
  'a form that hides while a slow server answers': {
    loginHtml: LOGIN_FORM.replace('<form', '<form onsubmit="this.hidden = true"'),
    submissionDelayMs: 4000,
  },
  'a login page whose polling gets status 401': {
    loginHtml: `${LOGIN_FORM}<script>setInterval(() => fetch('/api/values'), 600)</script>`,
    submissionDelayMs: 4000,
  },
  'a screen that reloads itself every second': { screenHtml: '<meta http-equiv="refresh" content="1">' },
  'a screen with a transparent login dialog': { screenHtml: `<div style="opacity: 0">${LOGIN_FORM}</div>` },
};

for (const [kind, siteOptions] of Object.entries(SUCCESSFUL_LOGINS)) {
  test(`the password is accepted with ${kind}`, async ({ site, viewer, installation }) => {
    Object.assign(site, siteOptions);
    site.router.get('/api/values', (_request, response) => response.sendStatus(401));

    viewer.openPath(SCREEN_PATH);

    await expectScreen(viewer);
    await expectLoginState(installation, 'ready');
  });
}

test('a script that reads the form data itself is not a pending POST', async ({ site, viewer, installation }) => {
  const screenHtml = LOGIN_FORM.replace('<form', '<form onsubmit="new FormData(this); this.remove(); return false"');
  Object.assign(site, { screenHtml, loginMode: 'none' });

  viewer.openPath(SCREEN_PATH);

  await expect.poll(viewer.getSubmissionCount).toBe(1);
  await expectLoginState(installation, 'ready');
});

test('a bookmark of the login page ends on the page after the login', async ({ site, viewer, installation }) => {
  site.keepsDeepLink = false;
  site.router.get('/scada/login.htm', (_request, response) => response.send(createDocument(LOGIN_FORM)));

  viewer.openPath('login.htm');

  await expectScreen(viewer, 'overview');
  await expectLoginState(installation, 'ready');
});

test('a start page that always shows the login form is no rejection', async ({ site, viewer, installation }) => {
  site.keepsDeepLink = false;
  site.router.get('/scada/index.htm', (_request, response) => response.send(createDocument(LOGIN_FORM)));

  viewer.openPath('index.htm');

  await expectNotice(viewer, 'confirmation_required');
  expect(installation.getSystem().status).toBe('reachable');
});

test('canceling the one-time code step is no rejection', async ({ site, viewer, installation }) => {
  site.router.post('/session', (_request, response) =>
    response.send(createDocument('<input autocomplete="one-time-code"><a href="/entry">Cancel</a>')),
  );
  viewer.openPath(SCREEN_PATH);

  await viewer.page.getByText('Cancel').tap();

  await expectNotice(viewer, 'confirmation_required');
  expect(installation.getSystem().status).toBe('reachable');
});
