import type { Size } from '@/services/ImageProcessor';

import { getPinOffset, type PinPosition, type Point } from './geometry';

/** The on-screen bounds of a pin with its title, in dp. */
export const PIN_BOUNDS = { minWidth: 48, maxWidth: 136, height: 60 };

const AVERAGE_CHARACTER_WIDTH = 6.5;
const TITLE_PADDING = 16;

export type Pin = PinPosition & { id: string; title: string };

/** A cluster is drawn at the position of its first pin. */
export type PinCluster<Item extends Pin> = [Item, ...Item[]];

type Bounds = Point & { width: number };

function estimateBounds(pin: Pin, drawnSize: Size): Bounds {
  const { x, y } = getPinOffset(pin, drawnSize);
  const titleWidth = pin.title.length * AVERAGE_CHARACTER_WIDTH + TITLE_PADDING;
  return { x, y, width: Math.min(Math.max(titleWidth, PIN_BOUNDS.minWidth), PIN_BOUNDS.maxWidth) };
}

function isOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 && Math.abs(first.y - second.y) < PIN_BOUNDS.height
  );
}

/** A block of 2 × 2 grid cells. A cell is as large as the largest pin, so the blocks of overlapping pins intersect. */
function getCellKeys({ x, y }: Point): string[] {
  const column = Math.floor(x / PIN_BOUNDS.maxWidth);
  const row = Math.floor(y / PIN_BOUNDS.height);
  return [`${column},${row}`, `${column + 1},${row}`, `${column},${row + 1}`, `${column + 1},${row + 1}`];
}

/** Groups the pins that overlap on an image drawn at `drawnSize`. A spatial hash keeps the time linear. */
export function clusterPins<Item extends Pin>(pins: readonly Item[], drawnSize: Size): PinCluster<Item>[] {
  const clusters: PinCluster<Item>[] = [];
  const entriesByCell = new Map<string, { bounds: Bounds; cluster: PinCluster<Item> }[]>();

  for (const pin of pins) {
    const bounds = estimateBounds(pin, drawnSize);
    const cellKeys = getCellKeys(bounds);
    const overlappingEntry = cellKeys
      .flatMap((key) => entriesByCell.get(key) ?? [])
      .find((entry) => isOverlapping(entry.bounds, bounds));

    if (overlappingEntry) {
      overlappingEntry.cluster.push(pin);
    } else {
      const cluster: PinCluster<Item> = [pin];
      clusters.push(cluster);
      for (const key of cellKeys) entriesByCell.set(key, [...(entriesByCell.get(key) ?? []), { bounds, cluster }]);
    }
  }
  return clusters;
}
