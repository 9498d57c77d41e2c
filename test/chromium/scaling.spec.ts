import { expect } from '@playwright/test';

import { RESPONSIVE_VIEWPORT, SCREEN_PATH } from './support/fixtureSite';
import { expectNotice, expectScreen, test, waitForIdlePage } from './support/viewerTest';

const NO_MARGIN = '<style>body { margin: 0 }</style>';
const SYMBOL = '<div style="position: absolute; left: 1180px; width: 100px; height: 60px"></div>';

function createDiagram(width) {
  return `<div style="width: ${width}px; height: 600px"></div>`;
}

async function openScreen({ site, viewer }, screenHtml) {
  Object.assign(site, { screenHtml: NO_MARGIN + screenHtml, loginMode: 'none' });
  viewer.openPath(SCREEN_PATH);
  await expectScreen(viewer);
}

async function zoomTo(page, pageScaleFactor) {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Emulation.setPageScaleFactor', { pageScaleFactor });
}

const FITTED_PAGES: [string, string, number][] = [
  ['a page without a viewport tag', createDiagram(1920), 1920],
  ['a page narrower than the default viewport', createDiagram(640), 640],
  ['a fixed-width page that claims to be responsive', RESPONSIVE_VIEWPORT + createDiagram(1280), 1280],
  [
    'a scroll container beside a sidebar',
    `<meta name="viewport" content="width=768"><div style="margin-left: 200px; overflow: auto">${createDiagram(1200)}</div>`,
    1400,
  ],
  [
    'a container that clips its content',
    `${RESPONSIVE_VIEWPORT}<div style="overflow: hidden">${createDiagram(1024)}</div>`,
    1024,
  ],
  [
    'content inside a wrapper that is clipped',
    `${RESPONSIVE_VIEWPORT}<div style="overflow: hidden"><div>${createDiagram(1024)}</div></div>`,
    1024,
  ],
  [
    'a desktop page with a wide sidebar',
    `<div style="margin-left: 300px; overflow: auto">${createDiagram(1100)}</div>`,
    1400,
  ],
  [
    'positioned symbols on a clipped stage',
    `<div style="position: absolute; inset: 0; overflow: hidden">${SYMBOL}</div>`,
    1280,
  ],
  ['a stage with a fixed position', `<div style="position: fixed">${createDiagram(1280)}</div>`, 1280],
  [
    'a same-origin frame',
    `<iframe style="width: 100%; height: 700px; border: 0" srcdoc='${NO_MARGIN}${createDiagram(1100)}'></iframe>`,
    1100,
  ],
  [
    'content that is rendered late',
    `${RESPONSIVE_VIEWPORT}<main></main><script>setTimeout(() => (document.querySelector('main').innerHTML = '${createDiagram(1500)}'), 3000)</script>`,
    1500,
  ],
];

for (const [kind, screenHtml, expectedWidth] of FITTED_PAGES) {
  test(`the full width of ${kind} is visible`, async ({ site, viewer }) => {
    await openScreen({ site, viewer }, screenHtml);

    await expect.poll(viewer.getViewportWidth).toBe(expectedWidth);
  });
}

const QUIRKS_MODE_PAGES: [string, string, number][] = [
  ['a frameset', '<frameset cols="300, *" border="0"><frame><frame src="/diagram"></frameset>', 1400],
  ['a page without scroll bars', `<style>html, body { margin: 0; overflow: hidden }</style>${SYMBOL}`, 1280],
];

for (const [kind, html, expectedWidth] of QUIRKS_MODE_PAGES) {
  test(`the full width of ${kind} in quirks mode is visible`, async ({ site, viewer }) => {
    site.router.get(`/scada/${SCREEN_PATH}`, (_request, response) => response.send(html));
    site.router.get('/diagram', (_request, response) => response.send(NO_MARGIN + createDiagram(1100)));

    viewer.openPath(SCREEN_PATH);

    await expectNotice(viewer, null);
    await expect.poll(viewer.getViewportWidth).toBe(expectedWidth);
  });
}

const RESPONSIVE_PAGES = {
  'fluid content': '<p>Steam pressure</p>',
  'a scrolling tab strip': '<nav style="overflow: auto"><div style="width: 900px; height: 48px"></div></nav>',
  'a drawer outside the view':
    '<div style="overflow: hidden"><div style="width: 300px; height: 600px; margin-left: 100%"></div></div>',
  'content that overflows at every width': '<div style="width: 100vw; padding: 10px">Steam</div>',
};

for (const [kind, screenHtml] of Object.entries(RESPONSIVE_PAGES)) {
  test(`a responsive page with ${kind} keeps the device width`, async ({ site, viewer }) => {
    await openScreen({ site, viewer }, RESPONSIVE_VIEWPORT + screenHtml);
    await waitForIdlePage(viewer);

    await expect.poll(viewer.getViewportWidth).toBe(390);
  });
}

test('a page that disables zoom can be zoomed', async ({ site, viewer }) => {
  await openScreen(
    { site, viewer },
    '<meta name="viewport" content="width=device-width, maximum-scale=1, user-scalable=no">',
  );
  await waitForIdlePage(viewer);

  await zoomTo(viewer.page, 3);

  await expect.poll(viewer.getViewportWidth).toBe(130);
});

test('a value that widens the page keeps the zoom', async ({ site, viewer }) => {
  await openScreen({ site, viewer }, createDiagram(1200));
  await expect.poll(viewer.getViewportWidth).toBe(1200);
  await zoomTo(viewer.page, 1.3);

  await viewer.page.locator('div').evaluate((diagram, html) => (diagram.innerHTML = html), createDiagram(1300));
  await viewer.page.waitForTimeout(1500);

  expect(await viewer.getViewportWidth()).toBe(300);
});

test('rotation fits the page again without a request', async ({ site, viewer }) => {
  await openScreen({ site, viewer }, createDiagram(1200));
  await expect.poll(viewer.getViewportWidth).toBe(1200);

  await viewer.page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(() => viewer.page.evaluate(() => visualViewport?.scale)).toBeCloseTo(844 / 1200);
  expect(site.requests.filter(({ url }) => url.endsWith(SCREEN_PATH))).toHaveLength(1);
});
