import { normalizeImage, TARGET_BASE64_LENGTH } from '@/layouts/normalizeImage';

import { createFakeImageProcessor } from '../../dev/fakes/imageProcessor';

const SIZE = { width: 1200, height: 800 };

function normalizeFile(image, fileName = 'plan.png', imageProcessor = createFakeImageProcessor()) {
  const uri = `file:///cache/${fileName}`;
  imageProcessor.images.set(uri, image);
  return normalizeImage(imageProcessor, { uri, fileName, sizeBytes: 1000 });
}

test.each([
  ['a small image keeps its size', SIZE, SIZE],
  ['a large image is scaled to 4096 pixels', { width: 8000, height: 6000 }, { width: 4096, height: 3072 }],
  ['a rotated photo becomes upright', { width: 8000, height: 6000, isRotated: true }, { width: 3072, height: 4096 }],
  ['a narrow image keeps at least one pixel', { width: 20_000, height: 1 }, { width: 4096, height: 1 }],
])('%s', async (_name, image, expectedSize) => {
  expect(await normalizeFile(image)).toMatchObject({ status: 'normalized', image: expectedSize });
});

test.each([
  ['IMG_0042.HEIC', 'jpg'],
  ['scan.jpeg', 'jpg'],
  ['plan.png', 'png'],
  ['plan.webp', 'png'],
])('%s is encoded as %s', async (fileName, format) => {
  expect(await normalizeFile(SIZE, fileName)).toMatchObject({ image: { format } });
});

test('an image of four times the target length is scaled to half its dimensions', async () => {
  const imageProcessor = createFakeImageProcessor();
  const base64 = 'A'.repeat(4 * TARGET_BASE64_LENGTH);
  jest.spyOn(imageProcessor, 'convertImage').mockResolvedValueOnce({ ...SIZE, format: 'png', base64 });

  const { image } = await normalizeFile(SIZE, 'aerial.png', imageProcessor);

  expect([image.width, image.height]).toEqual([600, 400]);
});

test('an image with too many pixels is rejected without being decoded', async () => {
  const imageProcessor = createFakeImageProcessor();
  const convertImage = jest.spyOn(imageProcessor, 'convertImage');

  const result = await normalizeFile({ width: 20_000, height: 15_000 }, 'plan.png', imageProcessor);

  expect(result).toEqual({ status: 'rejected', reason: 'tooManyPixels' });
  expect(convertImage).not.toHaveBeenCalled();
});
