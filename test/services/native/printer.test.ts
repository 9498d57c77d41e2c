import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { createNativePrinter } from '@/services/native/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const source = { fileName: 'labels.pdf', html: '<p>Boiler 2</p>', pageWidthPt: 595, pageHeightPt: 842 };

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => {
    const file = new File(Paths.cache, 'generated.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('createPdf renders at the page size, without the font scale of the device', async () => {
  await createNativePrinter().createPdf(source);

  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: source.html, width: 595, height: 842, textZoom: 100 });
});

test('createPdf replaces an earlier file named fileName', async () => {
  const printer = createNativePrinter();
  await printer.createPdf({ ...source, html: 'earlier' });

  const file = new File(await printer.createPdf(source));

  expect([file.name, await file.text()]).toEqual(['labels.pdf', source.html]);
});

test('printPdf resolves when the user closes the print dialog', async () => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(createNativePrinter().printPdf('file:///labels.pdf')).resolves.toBeUndefined();
});

test('printPdf rejects when the print job fails', async () => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(createNativePrinter().printPdf('file:///labels.pdf')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
