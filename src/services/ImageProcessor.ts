export type ImageProcessor = object;
