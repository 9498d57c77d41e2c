import { expect, test } from '@playwright/test';

import { createDeepLink } from '@/bookmarks/deepLinks';
import { createLabelSheet } from '@/bookmarks/labels/createLabelSheet';
import { MAX_LABEL_LINK_LENGTH, type PaperFormat } from '@/bookmarks/labels/labelGeometry';

const systemId = '0b9f6c1e-7a52-4d38-9c41-5e2f8a7d3b60';
const boilerLabel = {
  title: 'Boiler 2',
  systemName: 'Plant A',
  link: createDeepLink({ systemId, path: 'screens/boiler' }),
};

// 288 dpi, the resolution of a simple printer.
test.use({ deviceScaleFactor: 3 });

async function renderSheet(page, labels, paperFormat: PaperFormat = 'a4') {
  const options = { paperFormat, reportProgress: async () => {}, signal: new AbortController().signal };
  const source = await createLabelSheet(labels, options);
  if (!source) throw new Error('createLabelSheet returned null although signal is not aborted');
  await page.setContent(source.html);
  return source;
}

/** Decodes the pixels of the first label with jsQR, which shares no code with the encoder. */
async function decodeFirstLabel(page) {
  const screenshot = await page.getByRole('article').first().screenshot();
  await page.addScriptTag({ path: require.resolve('jsqr') });
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context?.drawImage(image, 0, 0);
    return globalThis.jsQR(context?.getImageData(0, 0, image.width, image.height).data, image.width, image.height)
      ?.data;
  }, screenshot.toString('base64'));
}

for (const [description, link] of Object.entries({
  'a typical link': boilerLabel.link,
  'a link with escapes': createDeepLink({ systemId, path: 'k%C3%A4lte?a=1&b=x+y#trend' }),
  'the longest link': boilerLabel.link.padEnd(MAX_LABEL_LINK_LENGTH, '%2Ftag-17'),
})) {
  test(`an independent decoder reads ${description} from a rendered label`, async ({ page }) => {
    await renderSheet(page, [{ ...boilerLabel, link }]);

    expect(await decodeFirstLabel(page)).toBe(link);
  });
}

test('a QR code has a quiet zone of four modules on each side', async ({ page }) => {
  await renderSheet(page, [boilerLabel]);

  const margins = await page.locator('svg').evaluate((svg: SVGSVGElement) => {
    const { x, y, width, height } = svg.getBBox();
    return [x, y, svg.viewBox.baseVal.width - x - width, svg.viewBox.baseVal.height - y - height];
  });

  expect(margins).toEqual([4, 4, 4, 4]);
});

test('a title and a system name with markup print as typed', async ({ page }) => {
  const texts = { title: '<b>Tank & "1"', systemName: "</p><script>&amp; 'Süd'" };

  await renderSheet(page, [{ ...boilerLabel, ...texts }]);

  expect(await page.locator('header > *').allInnerTexts()).toEqual([texts.title, texts.systemName]);
});

test('the longest and widest titles stay inside their labels', async ({ page }) => {
  const titles = ['W'.repeat(80), ...[26, 40, 48, 80].map((length) => 'WWWWWW '.repeat(12).slice(0, length))];
  await renderSheet(
    page,
    titles.map((title) => ({ ...boilerLabel, title, systemName: 'W'.repeat(80) })),
  );

  const overflowingTexts = await page
    .getByRole('article')
    .evaluateAll((labels) =>
      labels
        .filter((label) => label.scrollHeight > label.clientHeight || label.scrollWidth > label.clientWidth)
        .map((label) => label.querySelector('h2')?.textContent),
    );

  expect(overflowingTexts).toEqual([]);
});

for (const paperFormat of ['a4', 'letter'] as const) {
  test(`30 labels fill exactly 3 ${paperFormat} pages`, async ({ page }) => {
    const { pageWidthPt, pageHeightPt } = await renderSheet(
      page,
      Array.from({ length: 30 }, () => boilerLabel),
      paperFormat,
    );

    const pdf = await page.pdf({ width: `${pageWidthPt / 72}in`, height: `${pageHeightPt / 72}in` });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
  });
}
