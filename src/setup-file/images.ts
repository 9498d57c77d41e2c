import type { Files } from '@/services/Files';
import type { Layout } from '@/store/schemas/layout';

/** Recognizes the base64 form of the PNG and JPEG signatures. */
export function getImageExtension(base64: string): 'png' | 'jpg' | null {
  if (base64.startsWith('iVBORw0KGg')) return 'png';
  return base64.startsWith('/9j/') ? 'jpg' : null;
}

/** Resolves to the base64 content of the image, or to null if its file is missing. */
export async function readLayoutImage(files: Files, { imageUri }: Layout): Promise<string | null> {
  return files.resolveImageUri(imageUri) === null ? null : files.readImageBase64(imageUri);
}
