import type { Size } from '@/services/ImageProcessor';

export type Point = { x: number; y: number };

/** Fractions of the image's width and height, from 0 to 1. */
export type PinPosition = { pinX: number; pinY: number };

export const MIN_SCALE = 1;
export const MAX_SCALE = 5;

const HORIZONTAL_MARGIN = 16;
const MAX_VERTICAL_MARGIN = 72;
const MAX_VERTICAL_MARGIN_FRACTION = 0.12;

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** The space around the image. It zooms with the image, so an edge pin can be panned clear of floating controls. */
export function getImageMargin(viewSize: Size): Point {
  return { x: HORIZONTAL_MARGIN, y: Math.min(MAX_VERTICAL_MARGIN, viewSize.height * MAX_VERTICAL_MARGIN_FRACTION) };
}

/** The size at which the image is drawn at scale 1. */
export function fitImageSize(imageSize: Size, viewSize: Size): Size {
  const margin = getImageMargin(viewSize);
  const widthRatio = (viewSize.width - 2 * margin.x) / imageSize.width;
  const heightRatio = (viewSize.height - 2 * margin.y) / imageSize.height;
  return scaleSize(imageSize, Math.min(widthRatio, heightRatio));
}

/** The offset of a pin from the top left corner of an image that is drawn at `drawnSize`. */
export function getPinOffset({ pinX, pinY }: PinPosition, drawnSize: Size): Point {
  return { x: pinX * drawnSize.width, y: pinY * drawnSize.height };
}

/** `point` is in the coordinates of the untransformed view, which centers the image. Returns null outside the image. */
export function getPinPosition(point: Point, fittedSize: Size, viewSize: Size): PinPosition | null {
  const pinX = 0.5 + (point.x - viewSize.width / 2) / fittedSize.width;
  const pinY = 0.5 + (point.y - viewSize.height / 2) / fittedSize.height;
  return pinX >= 0 && pinX <= 1 && pinY >= 0 && pinY <= 1 ? { pinX, pinY } : null;
}
