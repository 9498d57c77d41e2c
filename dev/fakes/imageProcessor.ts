import type { ImageProcessor } from '@/services/ImageProcessor';

import type { FakeFiles } from './files';

export type FakeImageProcessor = ImageProcessor;

export function createFakeImageProcessor(_files: FakeFiles): FakeImageProcessor {
  return {};
}
