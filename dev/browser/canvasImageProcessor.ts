import type { ImageProcessor } from '@/services/ImageProcessor';

const MEDIA_TYPES = { png: 'image/png', jpg: 'image/jpeg' };
// The preview's files share about 5 MB of localStorage.
const JPEG_QUALITY = 0.5;

async function decodeImage(uri: string): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

export const canvasImageProcessor: ImageProcessor = {
  measureImage: decodeImage,
  convertImage: async (uri, { format, getOutputSize }) => {
    const bitmap = await decodeImage(uri);
    const { width, height } = getOutputSize(bitmap);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const dataUri = canvas.toDataURL(MEDIA_TYPES[format], JPEG_QUALITY);
    return { format, width, height, base64: dataUri.slice(dataUri.indexOf(',') + 1) };
  },
};
