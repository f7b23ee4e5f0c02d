import { getDistanceKm } from '@dayfarer/core/geo';
import fc from 'fast-check';
import { SKETCH, sketchOf } from './sketch';

const getDistance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

test.each([
  ['within a town', { lat: 41.89, lng: 12.49 }, { lat: 41.9, lng: 12.45 }],
  ['across the antimeridian', { lat: -16.8, lng: 179.98 }, { lat: -16.8, lng: -179.98 }],
])('the scale bar matches the real distance %s', (_, from, to) => {
  const { markers, scaleBar } = sketchOf([from, to]);
  const drawnKm = (getDistance(markers[0], markers[1]) / scaleBar.length) * scaleBar.km;
  expect(drawnKm).toBeCloseTo(getDistanceKm(from, to), 1);
});

test('the compass points right on a northbound route', () => {
  const route = [
    { lat: 35, lng: 135 },
    { lat: 35.1, lng: 135 },
  ];
  expect(sketchOf(route).northDegrees).toBeCloseTo(90);
});

test('markers of stops with equal coordinates do not overlap', () => {
  const position = { lat: 35, lng: 135 };
  const { markers } = sketchOf([position, position]);
  expect(getDistance(markers[0], markers[1])).toBeGreaterThan(2 * SKETCH.markerRadius);
});

test('every marker lies inside the viewport', () => {
  const position = fc.record({
    lat: fc.double({ min: 34, max: 36, noNaN: true }),
    lng: fc.double({ min: 134, max: 136, noNaN: true }),
  });
  const { width, height, markerRadius } = SKETCH;
  const property = fc.property(fc.array(position, { minLength: 2 }), (route) => {
    for (const { x, y } of sketchOf(route).markers) {
      expect(Math.min(x, y, width - x, height - y)).toBeGreaterThanOrEqual(markerRadius);
    }
  });
  fc.assert(property, { seed: 1 });
});
