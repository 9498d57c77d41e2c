/** The share sheet of the OS. */
export type Sharing = {
  shareText: (text: string) => Promise<void>;
  /** Writes `content` to a temporary file named `fileName` and shares that file. */
  shareTextFile: (file: { fileName: string; mimeType: string; content: string }) => Promise<void>;
  /** Shares a file that `Printer.createPdf` created. */
  sharePdf: (uri: string) => Promise<void>;
};
