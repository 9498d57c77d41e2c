import fc from 'fast-check';

import { clusterPins, PIN_BOUNDS } from '@/layouts/clusterPins';

const DRAWN_SIZE = { width: 1024, height: 1024 };
const LONG_TITLE = 'x'.repeat(80);

function createPin(x, y, title = LONG_TITLE) {
  return { id: `${x},${y}`, title, x, y, pinX: x / DRAWN_SIZE.width, pinY: y / DRAWN_SIZE.height };
}

function isOverlapping(first, second) {
  return Math.abs(first.x - second.x) < PIN_BOUNDS.maxWidth && Math.abs(first.y - second.y) < PIN_BOUNDS.height;
}

function checkProperty(assertClusters) {
  const coordinate = fc.integer({ min: 0, max: 1024 });
  const pin = fc.tuple(coordinate, coordinate).map(([x, y]) => createPin(x, y));
  const pinLists = fc.array(pin, { maxLength: 150, size: 'max' });
  fc.assert(
    fc.property(pinLists, (pins) => assertClusters(clusterPins(pins, DRAWN_SIZE), pins)),
    { seed: 7 },
  );
}

test('every pin is in exactly one cluster', () => {
  checkProperty((clusters, pins) => {
    expect(clusters.flat()).toHaveLength(pins.length);
    expect(new Set(clusters.flat()).size).toBe(pins.length);
  });
});

test('no two clusters overlap', () => {
  checkProperty((clusters) => {
    for (const cluster of clusters) {
      expect(clusters.filter(([firstPin]) => isOverlapping(firstPin, cluster[0]))).toHaveLength(1);
    }
  });
});

test('every pin overlaps the first pin of its cluster', () => {
  checkProperty((clusters) => {
    expect(clusters.flatMap((cluster) => cluster.filter((pin) => !isOverlapping(pin, cluster[0])))).toEqual([]);
  });
});

test.each([
  ['short titles stay apart', 'P-1', 2],
  ['overlapping titles form a cluster', 'Feed water pump', 1],
])('adjacent pins with %s', (_name, title, expectedClusterCount) => {
  const pins = [createPin(100, 100, title), createPin(160, 100, title)];

  expect(clusterPins(pins, DRAWN_SIZE)).toHaveLength(expectedClusterCount);
});
