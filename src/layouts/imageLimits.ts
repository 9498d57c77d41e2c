/** Maximum width and height of a stored image, in pixels. Every Android device can draw a bitmap of this size. */
export const MAX_IMAGE_DIMENSION = 4096;
