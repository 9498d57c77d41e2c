import type { ImageProcessor, Size } from '@/services/ImageProcessor';

import { canvasImageProcessor } from '../browser/canvasImageProcessor';

type FakeImage = Size & {
  /** The EXIF orientation swaps width and height. */
  isRotated?: boolean;
};

export type FakeImageProcessor = ImageProcessor & {
  /** Decodable files by URI. A data URI, which the browser's picker returns, is decoded by the browser. */
  images: Map<string, FakeImage>;
  /** While true, `convertImage` waits for `resumeConversion`. */
  isPaused: boolean;
  resumeConversion: () => void;
};

export function createFakeImageProcessor(): FakeImageProcessor {
  function getImage(uri: string): FakeImage {
    const image = processor.images.get(uri);
    if (!image) throw new Error(`Failed to decode the file at uri ${uri}`);
    return image;
  }

  const processor: FakeImageProcessor = {
    images: new Map(),
    isPaused: false,
    resumeConversion: () => {},
    measureImage: async (uri) => (uri.startsWith('data:') ? canvasImageProcessor.measureImage(uri) : getImage(uri)),
    convertImage: async (uri, options) => {
      if (processor.isPaused) {
        await new Promise<void>((resolve) => {
          processor.resumeConversion = resolve;
        });
      }
      if (uri.startsWith('data:')) return canvasImageProcessor.convertImage(uri, options);
      const { width, height, isRotated } = getImage(uri);
      const outputSize = options.getOutputSize(isRotated ? { width: height, height: width } : { width, height });
      return { ...outputSize, format: options.format, base64: btoa(uri) };
    },
  };
  return processor;
}
