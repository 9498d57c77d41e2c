import type { EncodedImage, ImageProcessor, Size } from '@/services/ImageProcessor';
import type { PickedFile } from '@/services/Pickers';

import { scaleSize } from './geometry';
import { MAX_IMAGE_DIMENSION, MAX_SOURCE_MEGABYTES, MAX_SOURCE_MEGAPIXELS } from './imageLimits';

const PHOTO_EXTENSION_PATTERN = /\.(jpe?g|hei[cf])$/i;

/** 6 MB. A drawing compresses to less, so a larger PNG is a scan or a photo. */
export const MAX_PNG_BASE64_LENGTH = 8_000_000;

export type ImageRejectionReason = 'unsupported' | 'fileTooLarge' | 'tooManyPixels';

export type NormalizationResult =
  { status: 'normalized'; image: EncodedImage } | { status: 'rejected'; reason: ImageRejectionReason };

function getOutputSize(uprightSize: Size): Size {
  const scale = Math.min(1, MAX_IMAGE_DIMENSION / Math.max(uprightSize.width, uprightSize.height));
  const { width, height } = scaleSize(uprightSize, scale);
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** Prefers PNG for a drawing, because JPEG blurs thin lines and has no transparency. */
async function encodeImage(imageProcessor: ImageProcessor, { uri, fileName }: PickedFile): Promise<EncodedImage> {
  if (!PHOTO_EXTENSION_PATTERN.test(fileName)) {
    const image = await imageProcessor.convertImage(uri, { format: 'png', getOutputSize });
    if (image.base64.length <= MAX_PNG_BASE64_LENGTH) return image;
  }
  return imageProcessor.convertImage(uri, { format: 'jpg', getOutputSize });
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
