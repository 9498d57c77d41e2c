import { expect } from '@playwright/test';

import { createDocument, LOGIN_FORM, SCREEN_PATH } from './support/fixtureSite';
import { DIALOG_LOGIN } from './support/loginPages';
import { expectError, expectLoginState, expectNotice, expectScreen, test } from './support/viewerTest';

const REJECTIONS = {
  'a redirect to the form': {},
  'the form with status 401': { sendRejection: (response) => response.status(401).send(createDocument(LOGIN_FORM)) },
  'a page without a form': { sendRejection: (response) => response.send(createDocument('Sorry.')) },
  'the form with a request to re-enter the password': {
    sendRejection: (response) => response.send(createDocument(`<p>Please re-enter your password.</p>${LOGIN_FORM}`)),
  },
  'a count of attempts in a frame without a form': {
    loginMode: 'inline',
    loginHtml: `<iframe srcdoc='${LOGIN_FORM}'></iframe>`,
    sendRejection: (response) => response.send(createDocument('2 attempts left.')),
  },
  'an XHR status in a dialog': { loginHtml: DIALOG_LOGIN, loginMode: 'inline' },
  'the form in a frame': {
    loginHtml: `<iframe srcdoc='${LOGIN_FORM}'></iframe>`,
    sendRejection: (response) => response.send(createDocument(LOGIN_FORM)),
  },
};

test.describe('with a wrong password', () => {
  test.use({ storedPassword: 'wrong' });

  for (const [kind, siteOptions] of Object.entries(REJECTIONS)) {
    test(`a rejection by ${kind} sets auth_failed after one submission`, async ({ site, viewer, installation }) => {
      Object.assign(site, siteOptions);

      viewer.openPath(SCREEN_PATH);

      await expectNotice(viewer, 'rejected');
      expect(installation.getSystem().status).toBe('auth_failed');
      expect(site.getPasswords()).toEqual(['wrong']);
    });
  }

  test('a rejection by a text alone sets auth_failed', async ({ site, viewer }) => {
    site.loginHtml = LOGIN_FORM.replace('<form', `<form onsubmit="this.append('Falsches Passwort'); return false"`);

    viewer.openPath(SCREEN_PATH);

    await expectNotice(viewer, 'rejected');
  });

  test('an error text under the URL of the screen is not a success', async ({ site, viewer }) => {
    Object.assign(site, { loginMode: 'inline', loginHtml: LOGIN_FORM.replace('/session', '') });
    site.router.post(`/scada/${SCREEN_PATH}`, (_request, response) =>
      response.send(createDocument('Invalid password.')),
    );

    viewer.openPath(SCREEN_PATH);

    await expectNotice(viewer, 'rejected');
  });

  test('a dialog that closes after a refusal is not a success', async ({ site, viewer, installation }) => {
    site.loginMode = 'inline';
    site.loginHtml = DIALOG_LOGIN.replace('onclick="logIn()"', 'onclick="logIn(); this.parentElement.remove()"');

    viewer.openPath(SCREEN_PATH);

    await expectNotice(viewer, 'outcome_unknown');
    expect(installation.getSystem().loginState).toBe('submitted');
  });

  test('a dialog that stays open without an HTTP request is not a success', async ({ site, viewer, installation }) => {
    Object.assign(site, { loginMode: 'inline', loginHtml: DIALOG_LOGIN.replace('onclick="logIn()"', '') });

    viewer.openPath(SCREEN_PATH);

    await expectNotice(viewer, 'outcome_unknown');
    expect(installation.getSystem().loginState).toBe('submitted');
  });

  test('a client that redirects to its login late is not a success', async ({ site, viewer, installation }) => {
    site.sendRejection = (response) => response.redirect(`/scada/${SCREEN_PATH}`);
    site.router.get(`/scada/${SCREEN_PATH}`, (_request, response) =>
      response.send(createDocument('<meta http-equiv="refresh" content="3; url=/entry">')),
    );

    viewer.openPath(SCREEN_PATH);

    await expectNotice(viewer, 'outcome_unknown');
    expect(installation.getSystem().loginState).toBe('submitted');
  });

  test('a reload does not submit it again', async ({ site, viewer }) => {
    viewer.openPath(SCREEN_PATH);
    await expectNotice(viewer, 'rejected');

    viewer.session.reloadPage();

    await expectNotice(viewer, 'rejected');
    expect(site.getPasswords()).toEqual(['wrong']);
  });

  test('four panes submit it once in total', async ({ site, installation }) => {
    const viewers = await Promise.all([1, 2, 3, 4].map(() => installation.openViewer()));

    for (const viewer of viewers) viewer.openPath(SCREEN_PATH);

    for (const viewer of viewers) await expectNotice(viewer, 'rejected');
    expect(site.getPasswords()).toEqual(['wrong']);
  });
});

test('a submission that takes longer than the outcome timeout still succeeds', async ({
  site,
  viewer,
  installation,
}) => {
  Object.assign(site, { loginHtml: DIALOG_LOGIN, submissionDelayMs: 13_000 });

  viewer.openPath(SCREEN_PATH);

  await expectScreen(viewer);
  await expectLoginState(installation, 'ready');
});

test('an interrupted submission is offered again and is not a rejection', async ({ site, viewer, installation }) => {
  site.router.post('/session', (request) => request.socket.destroy());
  viewer.openPath(SCREEN_PATH);
  await expectError(viewer, 'unreachable');

  viewer.session.reloadPage();

  await expectNotice(viewer, 'outcome_unknown');
  expect(installation.getSystem().status).toBe('reachable');
});

test('"Login failed" after a server error is not a rejection', async ({ site, viewer }) => {
  site.loginHtml = DIALOG_LOGIN.replace('onclick="logIn()"', `onclick="logIn(() => this.after('Login failed'))"`);
  site.router.post('/api/session', (_request, response) => response.sendStatus(503));

  viewer.openPath(SCREEN_PATH);

  await expectNotice(viewer, 'outcome_unknown');
});
