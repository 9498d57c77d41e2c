import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native';

import type { ConversionOptions, EncodedImage, ImageProcessor } from '../ImageProcessor';

const SAVE_FORMATS = { png: SaveFormat.PNG, jpg: SaveFormat.JPEG };
const JPEG_QUALITY = 0.8;

async function convertImage(uri: string, { format, getOutputSize }: ConversionOptions): Promise<EncodedImage> {
  // Both platforms apply the EXIF rotation while loading.
  const context = ImageManipulator.manipulate(uri);
  try {
    const sourceImage = await context.renderAsync();
    context.resize(getOutputSize({ width: sourceImage.width, height: sourceImage.height }));
    // A bitmap can take hundreds of megabytes, so it is not left to the garbage collector.
    sourceImage.release();

    const outputImage = await context.renderAsync();
    const result = await outputImage
      .saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY })
      .finally(() => outputImage.release());
    const outputFile = new File(result.uri);
    const base64 = await outputFile.base64();
    outputFile.delete();
    return { format, base64, width: result.width, height: result.height };
  } finally {
    context.release();
  }
}

export function createNativeImageProcessor(): ImageProcessor {
  return { measureImage: (uri) => Image.getSize(uri), convertImage };
}
