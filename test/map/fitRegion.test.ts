import fc from 'fast-check';

import { fitRegion } from '@/map/fitRegion';

const createAngle = (limit) => fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
const positionLists = fc.array(fc.record({ lat: createAngle(90), lng: createAngle(180) }), { minLength: 1 });
const EPSILON = 1e-9;

function checkProperty(assertRegion) {
  fc.assert(
    fc.property(positionLists, (positions) => assertRegion(fitRegion(positions), positions)),
    { seed: 5 },
  );
}

test('one position gets a region of about 300 m around it', () => {
  expect(fitRegion([{ lat: 49, lng: 8 }])).toEqual({ lat: 49, lng: 8, latSpan: 0.003, lngSpan: 0.003 });
});

test('positions on both sides of the antimeridian get a region across it', () => {
  const region = fitRegion([
    { lat: -17, lng: 178 },
    { lat: -14, lng: -172 },
  ]);

  expect(region).toMatchObject({ lng: -177, lngSpan: 20 });
});

test('the region contains every position', () => {
  checkProperty((region, positions) => {
    for (const { lat, lng } of positions) {
      const lngDistance = Math.abs(lng - region.lng);
      expect(Math.abs(lat - region.lat)).toBeLessThan(region.latSpan / 2 + EPSILON);
      expect(Math.min(lngDistance, 360 - lngDistance)).toBeLessThan(region.lngSpan / 2 + EPSILON);
    }
  });
});

test('the region never exceeds the globe', () => {
  checkProperty((region) => {
    expect(Math.abs(region.lat) + region.latSpan / 2).toBeLessThan(90 + EPSILON);
    expect(region.lngSpan).toBeLessThan(360);
  });
});
