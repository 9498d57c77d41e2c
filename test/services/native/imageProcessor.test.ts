import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { createNativeImageProcessor } from '@/services/native/imageProcessor';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
}));

function mockLibraries() {
  const outputFile = { base64: async () => 'aW1hZ2U=', delete: jest.fn() };
  const sourceImage = { width: 600, height: 800, release: jest.fn() };
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/output.jpg', width: 300, height: 400 });
  const outputImage = { saveAsync, release: jest.fn() };
  const renderAsync = jest.fn().mockResolvedValueOnce(sourceImage).mockResolvedValueOnce(outputImage);
  const context = { renderAsync, resize: jest.fn(), release: jest.fn() };
  jest.mocked(ImageManipulator).manipulate.mockReturnValue(context);
  jest.mocked(File).mockImplementation(() => outputFile);
  return { context, sourceImage, outputImage, outputFile };
}

function convertToHalfSize() {
  return createNativeImageProcessor().convertImage('file:///cache/photo.heic', {
    format: 'jpg',
    getOutputSize: ({ width, height }) => ({ width: width / 2, height: height / 2 }),
  });
}

test('convertImage derives the output size from the decoded image', async () => {
  const { context } = mockLibraries();

  await convertToHalfSize();

  expect(context.resize).toHaveBeenCalledWith({ width: 300, height: 400 });
});

test('convertImage returns the image in the requested format', async () => {
  const { outputImage } = mockLibraries();

  const image = await convertToHalfSize();

  expect(outputImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(image).toEqual({ format: 'jpg', base64: 'aW1hZ2U=', width: 300, height: 400 });
});

test('convertImage deletes its temporary file', async () => {
  const { outputFile } = mockLibraries();

  await convertToHalfSize();

  expect(outputFile.delete).toHaveBeenCalled();
});

test('convertImage releases the native bitmaps if encoding fails', async () => {
  const { context, sourceImage, outputImage } = mockLibraries();
  outputImage.saveAsync.mockRejectedValue(new Error('Cannot write image data'));

  await expect(convertToHalfSize()).rejects.toThrow('Cannot write image data');

  for (const sharedObject of [context, sourceImage, outputImage]) expect(sharedObject.release).toHaveBeenCalled();
});
