import type { ImageProcessor } from '../ImageProcessor';

export function createNativeImageProcessor(): ImageProcessor {
  return {};
}
