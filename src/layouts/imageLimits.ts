/** Maximum width and height of a stored image, in pixels. Every Android device can draw a bitmap of this size. */
export const MAX_IMAGE_DIMENSION = 4096;

export const MAX_SOURCE_MEGABYTES = 50;

/** A source image is decoded in full, at 4 bytes per pixel, before it is scaled down. */
export const MAX_SOURCE_MEGAPIXELS = 65;
