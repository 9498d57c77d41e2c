/** The app's own files. `imageUri` is a file name in the image directory, as in `Layout.imageUri`. */
export type Files = {
  /** Returns a URI for <Image>, or null if the file does not exist. */
  resolveImageUri: (imageUri: string) => string | null;
  readImageBase64: (imageUri: string) => Promise<string>;
  writeImageBase64: (imageUri: string, base64: string) => Promise<void>;
  /** Ignores a file that does not exist. */
  deleteImage: (imageUri: string) => void;
  /** Reads a file that a picker returned. */
  readTextFile: (uri: string) => Promise<string>;
  /** A plain path, without "file://". */
  getTileCachePath: () => string;
  deleteTileCache: () => void;
  /** Deletes images, cached tiles and temporary files. */
  deleteAllFiles: () => void;
};
