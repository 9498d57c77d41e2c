import { act, fireEvent, screen } from '@testing-library/react-native';

import { createBookmark, createGroup, createSystem } from '../../../dev/fixtures/records';
import { completeProgressTask } from '../../utils/completeProgressTask';
import { pressControl } from '../../utils/interactions';
import { renderApp } from '../../utils/renderApp';

const defaultBookmarks = [
  createBookmark({ title: 'Boiler 2', groupId: 'service' }),
  createBookmark({ title: 'Filler' }),
  createBookmark({ title: 'Pump', systemId: 'water', groupId: 'service', sortIndex: 1 }),
];

async function openLabels(bookmarks = defaultBookmarks) {
  const systems = [createSystem(), createSystem({ id: 'water', name: 'Water Works' })];
  const { services } = await renderApp({ data: { systems, groups: [createGroup({ id: 'service' })], bookmarks } });
  await pressControl('Settings');
  await pressControl('Print QR labels');
  return services;
}

async function printSheet(printer) {
  await pressControl('Print');
  await completeProgressTask();
  return printer.pdfSources.get(printer.printedUris[0]);
}

function getTitles({ html }) {
  return html.match(/[^>]+(?=<\/h2>)/g);
}

test('the labels of the chosen system are printed', async () => {
  const { printer } = await openLabels();

  await pressControl('System, Plant A');
  await pressControl('Water Works');

  expect(getTitles(await printSheet(printer))).toEqual(['Pump']);
});

test('the labels of a group are printed', async () => {
  const { printer } = await openLabels();

  await pressControl('Group');

  expect(getTitles(await printSheet(printer))).toEqual(['Boiler 2', 'Pump']);
});

test('the label of the chosen bookmark is printed', async () => {
  const { printer } = await openLabels();

  await pressControl('Bookmark');
  await pressControl('Bookmark, Boiler 2');
  await pressControl('Filler');

  expect(getTitles(await printSheet(printer))).toEqual(['Filler']);
});

test.each([
  ['A4', { pageWidthPt: 595, pageHeightPt: 842 }],
  ['US Letter', { pageWidthPt: 612, pageHeightPt: 792 }],
])('a shared PDF has the page size of %s', async (paperName, expectedSize) => {
  const { printer, sharing } = await openLabels();

  await pressControl(paperName);
  await pressControl('Share PDF');
  await completeProgressTask();

  expect(printer.pdfSources.get(sharing.sharedPdfUris[0])).toMatchObject(expectedSize);
});

test('the preview counts the labels and the pages', async () => {
  await openLabels(Array.from({ length: 11 }, () => createBookmark()));

  expect(screen.getByText('11 labels · 2 pages')).toBeOnTheScreen();
});

test('a bookmark whose link is too long is named in a warning', async () => {
  await openLabels([createBookmark({ title: 'Trend', path: 'x'.repeat(2000) }), createBookmark()]);

  expect(screen.getByRole('alert')).toHaveTextContent(/1 bookmark gets no label.*Trend/);
});

test('a double tap prints once', async () => {
  const { printer } = await openLabels();
  const button = screen.getByRole('button', { name: 'Print' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await completeProgressTask();

  expect(printer.printedUris).toHaveLength(1);
});

test('leaving the screen cancels the sheet', async () => {
  const { printer } = await openLabels();
  await pressControl('Print');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(printer.pdfSources.size).toBe(0);
});

test('a PDF that cannot be written is reported', async () => {
  const { printer } = await openLabels();
  printer.isWriteFailing = true;

  await printSheet(printer);

  expect(screen.getByText(/Couldn’t print or share/)).toBeOnTheScreen();
});

test('without bookmarks, the screen offers to add one', async () => {
  await openLabels([]);

  expect(screen.getByRole('button', { name: 'Add bookmark' })).toBeOnTheScreen();
});
