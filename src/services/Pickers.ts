export type PickedFile = { uri: string; fileName: string; sizeBytes: number };

/** Each picker resolves to null when the user cancels, and rejects if the device cannot copy the file. */
export type Pickers = {
  pickPhoto: () => Promise<PickedFile | null>;
  pickDocument: (mimeTypes: string[]) => Promise<PickedFile | null>;
};
