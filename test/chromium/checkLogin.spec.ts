import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { startSelfSignedServer } from '../utils/startSelfSignedServer';
import { ACCOUNT, CREDENTIAL_FIELDS, SCREEN_PATH } from './support/fixtureSite';
import { createForm } from './support/loginPages';
import { test } from './support/viewerTest';

/** Returns the parsed last line of the output. */
async function runCheckLogin(origin, { password = ACCOUNT.password, extraArguments = [] } = {}) {
  const options = ['--url', `${origin}/scada/${SCREEN_PATH}`, '--username', ACCOUNT.username, ...extraArguments];
  // --ignore-scripts skips the build step, which would rewrite the page script while other tests read it.
  const { stdout } = await promisify(execFile)('npm', ['run', '--ignore-scripts', 'check:login', '--', ...options], {
    env: { ...process.env, SCADA_PASSWORD: password },
  });
  return JSON.parse(stdout.trimEnd().split('\n').at(-1));
}

test('a correct password is logged_in, with the keys in their documented order', async ({ site }) => {
  site.screenHtml = '<body style="margin: 0"><div style="width: 1280px; height: 600px"></div>';

  const result = await runCheckLogin(site.origin);

  expect(Object.entries(result)).toEqual([
    ['loginStatus', 'logged_in'],
    ['finalUrl', `${site.origin}/scada/${SCREEN_PATH}`],
    ['submissionCount', 1],
    ['viewportWidth', 1280],
    ['durationMs', expect.any(Number)],
  ]);
});

test('a wrong password is auth_failed after one submission', async ({ site }) => {
  const result = await runCheckLogin(site.origin, { password: 'wrong' });

  expect(result).toMatchObject({ loginStatus: 'auth_failed', finalUrl: `${site.origin}/entry`, submissionCount: 1 });
  expect(site.getPasswords()).toEqual(['wrong']);
});

test('a screen without a login is login_not_required', async ({ site }) => {
  site.loginMode = 'none';

  expect(await runCheckLogin(site.origin)).toMatchObject({ loginStatus: 'login_not_required', submissionCount: 0 });
});

test('a form without login wording is confirmation_required', async ({ site }) => {
  site.loginHtml = createForm(CREDENTIAL_FIELDS, 'OK');

  expect(await runCheckLogin(site.origin)).toMatchObject({ loginStatus: 'confirmation_required', submissionCount: 0 });
});

test('a 403 on the screen is not auth_failed', async ({ site }) => {
  site.router.get(`/scada/${SCREEN_PATH}`, (request, response, next) =>
    request.headers.cookie ? response.sendStatus(403) : next(),
  );

  expect(await runCheckLogin(site.origin)).toMatchObject({ loginStatus: 'unreachable', submissionCount: 1 });
});

test('a server that never answers is unreachable, and --screenshot still writes a file', async ({ site }, testInfo) => {
  const screenshotPath = testInfo.outputPath('screen.png');
  site.router.use(() => {});

  const result = await runCheckLogin(site.origin, { extraArguments: ['--screenshot', screenshotPath] });

  expect(result).toMatchObject({ loginStatus: 'unreachable', submissionCount: 0 });
  expect(readFileSync(screenshotPath).toString('latin1', 1, 4)).toBe('PNG');
});

test('a server with an untrusted certificate is unreachable', async () => {
  const server = await startSelfSignedServer();

  const result = await runCheckLogin(`https://127.0.0.1:${(server.address() as AddressInfo).port}`);
  server.close();

  expect(result).toMatchObject({ loginStatus: 'unreachable', submissionCount: 0 });
});

test('a screen that reloads itself and changes its title does not prolong the check', async ({ site }) => {
  site.screenHtml = '<meta http-equiv="refresh" content="1"><script>document.title = Date.now()</script>';

  const result = await runCheckLogin(site.origin);

  expect(result.loginStatus).toBe('logged_in');
  expect(site.requests.filter(({ url }) => url.endsWith(SCREEN_PATH)).length).toBeLessThan(25);
});

test('a screen with a camera stream, which never finishes loading, is logged_in', async ({ site }) => {
  site.screenHtml = '<img src="/camera">';
  site.router.get('/camera', () => {});

  expect(await runCheckLogin(site.origin)).toMatchObject({ loginStatus: 'logged_in' });
});
