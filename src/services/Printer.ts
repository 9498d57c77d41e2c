/** The page size is in whole points (1/72 inch), because Android accepts only integers. */
export type PdfSource = { fileName: string; html: string; pageWidthPt: number; pageHeightPt: number };

export type Printer = {
  /** Renders `html` to a temporary PDF file named `fileName`, and resolves to its URI. */
  createPdf: (source: PdfSource) => Promise<string>;
  /** Opens the print dialog of the OS. Also resolves if the user cancels. */
  printPdf: (uri: string) => Promise<void>;
};
