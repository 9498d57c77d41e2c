import type { PdfSource, Printer } from '@/services/Printer';

export type FakePrinter = Printer & {
  /** The source of each created PDF file, by URI. */
  pdfSources: Map<string, PdfSource>;
  printedUris: string[];
  /** While true, `createPdf` rejects, as on a full disk. */
  isWriteFailing: boolean;
};

export function createFakePrinter(): FakePrinter {
  const printer: FakePrinter = {
    pdfSources: new Map(),
    printedUris: [],
    isWriteFailing: false,
    createPdf: async (source) => {
      if (printer.isWriteFailing) throw new Error(`Failed to write fileName ${source.fileName}`);
      const uri = `file:///cache/${source.fileName}`;
      printer.pdfSources.set(uri, source);
      return uri;
    },
    printPdf: async (uri) => {
      printer.printedUris.push(uri);
    },
  };
  return printer;
}
