import { expect } from '@playwright/test';

import { createDocument, SCREEN_PATH } from './support/fixtureSite';
import { expectError, expectScreen, test } from './support/viewerTest';

test.beforeEach(({ site }) => {
  site.loginMode = 'none';
});

test('a screen that differs only in the fragment loads a new document', async ({ site, viewer }) => {
  site.screenHtml = '<h1></h1><script>document.querySelector("h1").append(location.hash)</script>';
  viewer.openPath(`${SCREEN_PATH}#!/1`);
  await expect(viewer.page.locator('h1')).toHaveText('#!/1');

  viewer.openPath(`${SCREEN_PATH}#!/2`);

  await expect(viewer.page.locator('h1')).toHaveText('#!/2');
});

test('sessionStorage survives opening the next screen', async ({ site, viewer }) => {
  site.screenHtml = '<script>sessionStorage.firstPath ??= location.pathname</script>';
  viewer.openPath(SCREEN_PATH);
  await expectScreen(viewer);

  viewer.openPath('screens/filler');

  await expectScreen(viewer, 'screens/filler');
  expect(await viewer.page.evaluate(() => sessionStorage.firstPath)).toBe(`/scada/${SCREEN_PATH}`);
});

test('reloadPage does not repeat a POST', async ({ site, viewer }) => {
  site.screenHtml = '<form method="post"><button name="command" value="start">Start</button></form>';
  site.router.post(`/scada/${SCREEN_PATH}`, (_request, response) => response.send(createDocument('Started')));
  viewer.openPath(SCREEN_PATH);
  await viewer.page.getByText('Start').tap();
  await viewer.page.getByText('Started').waitFor();

  viewer.session.reloadPage();

  await expectScreen(viewer);
  expect(site.posts).toEqual([{ command: 'start' }]);
});

test('goBack returns to the screen before a link', async ({ site, viewer }) => {
  site.screenHtml = '<a href="filler">Filling line</a>';
  viewer.openPath(SCREEN_PATH);
  await viewer.page.getByText('Filling line').tap();
  await expectScreen(viewer, 'screens/filler');

  viewer.session.goBack();

  await expectScreen(viewer);
});

test('history.back() into the bootstrap document loads the screen again', async ({ site, viewer }) => {
  site.screenHtml = '<button onclick="history.back()">Previous</button>';
  viewer.openPath('screens/filler');
  await expectScreen(viewer, 'screens/filler');
  viewer.openPath(SCREEN_PATH);
  await expectScreen(viewer);

  await viewer.page.getByText('Previous').tap();

  await expect.poll(() => site.requests.filter(({ url }) => url.endsWith(SCREEN_PATH))).toHaveLength(2);
  await expectScreen(viewer);
});

test('a same-origin link with target _blank stays in the view', async ({ site, viewer }) => {
  site.screenHtml = '<a href="filler" target="_blank">Filling line</a>';
  viewer.openPath(SCREEN_PATH);

  await viewer.page.getByText('Filling line').tap();

  await expectScreen(viewer, 'screens/filler');
});

test('a link to another origin with target _blank is reported as external', async ({ site, otherSite, viewer }) => {
  site.screenHtml = `<a href="${otherSite.origin}/manual" target="_blank">Manual</a>`;
  viewer.openPath(SCREEN_PATH);

  await viewer.page.getByText('Manual').tap();

  await expect.poll(() => viewer.externalUrls).toEqual([`${otherSite.origin}/manual`]);
});

for (const [httpStatus, error] of Object.entries({ 403: 'no_access', 404: 'not_found', 500: 'server_error' })) {
  test(`status ${httpStatus} without a body is ${error}`, async ({ site, viewer }) => {
    site.router.get(`/scada/${SCREEN_PATH}`, (_request, response) => response.status(Number(httpStatus)).end());

    viewer.openPath(SCREEN_PATH);

    await expectError(viewer, error);
  });
}

test('the page is stale after the server stops', async ({ site, viewer }) => {
  viewer.openPath(SCREEN_PATH);
  await expectScreen(viewer);

  site.stopServer();

  await expect.poll(() => viewer.getDisplay().type).toBe('stale');
});
