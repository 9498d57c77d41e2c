import type { Point } from '@/layouts/geometry';
import type { Size } from '@/services/ImageProcessor';
import type { MapPosition, MapRegion } from '@/services/Maps';

const TILE_SIZE = 256;
const MAX_LATITUDE = 85;

/** `center` is in Web Mercator coordinates from 0 to 1. `worldSize` is the width of the whole map in dp. */
type MapCamera = { center: Point; worldSize: number };

export type TileCoordinates = { z: number; x: number; y: number };

type VisibleTile = TileCoordinates & { frame: Size & { left: number; top: number } };

function toMercatorPoint({ lat, lng }: MapPosition): Point {
  const latRadians = (Math.min(Math.max(lat, -MAX_LATITUDE), MAX_LATITUDE) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function fitCamera({ lat, lng, latSpan, lngSpan }: MapRegion, viewSize: Size): MapCamera {
  const northWest = toMercatorPoint({ lat: lat + latSpan / 2, lng: lng - lngSpan / 2 });
  const southEast = toMercatorPoint({ lat: lat - latSpan / 2, lng: lng + lngSpan / 2 });
  const worldSize = Math.min(
    viewSize.width / (southEast.x - northWest.x),
    viewSize.height / (southEast.y - northWest.y),
  );
  return { center: toMercatorPoint({ lat, lng }), worldSize };
}

export function panCamera({ center, worldSize }: MapCamera, offset: Point): MapCamera {
  return { center: { x: center.x - offset.x / worldSize, y: center.y - offset.y / worldSize }, worldSize };
}

export function toViewPoint(position: MapPosition, { center, worldSize }: MapCamera, viewSize: Size): Point {
  const { x, y } = toMercatorPoint(position);
  return { x: (x - center.x) * worldSize + viewSize.width / 2, y: (y - center.y) * worldSize + viewSize.height / 2 };
}

export function toMapPosition(viewPoint: Point, { center, worldSize }: MapCamera, viewSize: Size): MapPosition {
  const x = center.x + (viewPoint.x - viewSize.width / 2) / worldSize;
  const y = center.y + (viewPoint.y - viewSize.height / 2) / worldSize;
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lng: (x - Math.floor(x) - 0.5) * 360 };
}

export function getVisibleTiles({ center, worldSize }: MapCamera, viewSize: Size): VisibleTile[] {
  const z = Math.max(0, Math.floor(Math.log2(worldSize / TILE_SIZE)));
  const size = worldSize / 2 ** z;
  const originX = viewSize.width / 2 - center.x * worldSize;
  const originY = viewSize.height / 2 - center.y * worldSize;
  const tiles: VisibleTile[] = [];
  for (let x = Math.floor(-originX / size); originX + x * size < viewSize.width; x += 1) {
    for (let y = Math.floor(-originY / size); originY + y * size < viewSize.height; y += 1) {
      // Tiles overlap by 1 dp, which hides the seams at fractional positions.
      const frame = { left: originX + x * size, top: originY + y * size, width: size + 1, height: size + 1 };
      tiles.push({ z, x, y, frame });
    }
  }
  return tiles;
}
