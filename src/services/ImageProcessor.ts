export type Size = { width: number; height: number };

/** Also the file name extension. */
type ImageFormat = 'png' | 'jpg';

export type EncodedImage = Size & { format: ImageFormat; base64: string };

export type ConversionOptions = {
  format: ImageFormat;
  /** `uprightSize` is the size in pixels after the EXIF rotation. */
  getOutputSize: (uprightSize: Size) => Size;
};

/** Both functions reject if the device cannot decode the file at `uri`. */
export type ImageProcessor = {
  /** Reads the size in pixels from the file's header. */
  measureImage: (uri: string) => Promise<Size>;
  /** Applies the EXIF rotation, resizes and encodes. The result has no metadata. */
  convertImage: (uri: string, options: ConversionOptions) => Promise<EncodedImage>;
};
