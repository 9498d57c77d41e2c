import type { EncodedImage, ImageProcessor, Size } from '@/services/ImageProcessor';
import type { PickedFile } from '@/services/Pickers';

import { scaleSize } from './geometry';
import { MAX_IMAGE_DIMENSION, MAX_SOURCE_MEGABYTES, MAX_SOURCE_MEGAPIXELS } from './imageLimits';

const PHOTO_EXTENSION_PATTERN = /\.(jpe?g|hei[cf])$/i;

/** 9 MB, so that a setup file can hold several layouts. */
export const TARGET_BASE64_LENGTH = 12_000_000;

export type ImageRejectionReason = 'unsupported' | 'fileTooLarge' | 'tooManyPixels';

export type NormalizationResult =
  { status: 'normalized'; image: EncodedImage } | { status: 'rejected'; reason: ImageRejectionReason };

function limitSize(size: Size, maxDimension: number): Size {
  const { width, height } = scaleSize(size, Math.min(1, maxDimension / Math.max(size.width, size.height)));
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

async function encodeImage(imageProcessor: ImageProcessor, { uri, fileName }: PickedFile): Promise<EncodedImage> {
  // JPEG blurs thin lines, and Android turns a transparent background black.
  const format = PHOTO_EXTENSION_PATTERN.test(fileName) ? 'jpg' : 'png';

  function convertImage(maxDimension: number): Promise<EncodedImage> {
    return imageProcessor.convertImage(uri, { format, getOutputSize: (size) => limitSize(size, maxDimension) });
  }

  const image = await convertImage(MAX_IMAGE_DIMENSION);
  if (image.base64.length <= TARGET_BASE64_LENGTH) return image;
  // The encoded length is roughly proportional to the pixel count.
  return convertImage(Math.max(image.width, image.height) * Math.sqrt(TARGET_BASE64_LENGTH / image.base64.length));
}

/** Converts a picked file to an upright PNG or JPEG of at most MAX_IMAGE_DIMENSION. Stores nothing. */
export async function normalizeImage(imageProcessor: ImageProcessor, file: PickedFile): Promise<NormalizationResult> {
  if (file.sizeBytes > MAX_SOURCE_MEGABYTES * 1e6) return { status: 'rejected', reason: 'fileTooLarge' };
  try {
    const { width, height } = await imageProcessor.measureImage(file.uri);
    if (width * height > MAX_SOURCE_MEGAPIXELS * 1e6) return { status: 'rejected', reason: 'tooManyPixels' };
    return { status: 'normalized', image: await encodeImage(imageProcessor, file) };
  } catch {
    return { status: 'rejected', reason: 'unsupported' };
  }
}
