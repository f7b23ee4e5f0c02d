import { getDistanceKm, type Coordinates } from '@dayfarer/core/geo';

export const SKETCH = { width: 356, height: 128, markerRadius: 12 };
/** Where markers' centres may lie, clear of the compass and the scale. */
const FRAME = { x: 30, y: 20, width: 276, height: 72 };
const MARKER_GAP = 2 * SKETCH.markerRadius + 3;
const SPREADING_ROUNDS = 30;
const LONGEST_SCALE_BAR = 84;
const SMALLEST_SPAN_KM = 0.4;
const KM_PER_DEGREE = getDistanceKm({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });

interface Point {
  x: number;
  y: number;
}

interface Sketch {
  markers: Point[];
  scaleBar: { km: number; length: number };
  /** Clockwise from straight up. */
  northDegrees: number;
}

/** A day's route to scale, turned so that its longest reach runs from left to right. */
export function sketchOf(route: readonly Coordinates[]): Sketch {
  const onGround = flatten(route);
  const turn = -longestBearing(onGround);
  const turned = onGround.map(({ x, y }) => ({
    x: x * Math.cos(turn) - y * Math.sin(turn),
    y: x * Math.sin(turn) + y * Math.cos(turn),
  }));
  const across = extentOf(turned.map(({ x }) => x));
  const down = extentOf(turned.map(({ y }) => y));
  const unitsPerKm = Math.min(
    FRAME.width / Math.max(across.span, SMALLEST_SPAN_KM),
    FRAME.height / down.span
  );
  const markers = turned.map(({ x, y }) => ({
    x: FRAME.x + FRAME.width / 2 + (x - across.middle) * unitsPerKm,
    y: FRAME.y + FRAME.height / 2 + (y - down.middle) * unitsPerKm,
  }));
  for (let round = 0; round < SPREADING_ROUNDS; round++) pairsOf(markers).forEach(pushApart);

  const km = roundDistanceBelow(LONGEST_SCALE_BAR / unitsPerKm);
  return {
    markers,
    scaleBar: { km, length: km * unitsPerKm },
    northDegrees: (turn * 180) / Math.PI,
  };
}

/** Kilometres east and south of the first stop. */
function flatten(route: readonly Coordinates[]): Point[] {
  const [origin = { lat: 0, lng: 0 }] = route;
  const kmPerDegreeEast = KM_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return route.map(({ lat, lng }) => {
    const degreesEastTheShortWay = ((lng - origin.lng + 540) % 360) - 180;
    return { x: degreesEastTheShortWay * kmPerDegreeEast, y: (origin.lat - lat) * KM_PER_DEGREE };
  });
}

function pairsOf(points: readonly Point[]): [Point, Point][] {
  return points.flatMap((a, index) => points.slice(index + 1).map((b): [Point, Point] => [a, b]));
}

function lengthOf([a, b]: [Point, Point]): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

function bearingOf([a, b]: [Point, Point]): number {
  return Math.atan2(b.y - a.y, b.x - a.x);
}

function longestBearing(points: readonly Point[]): number {
  const [longest] = pairsOf(points).sort((a, b) => lengthOf(b) - lengthOf(a));
  return longest ? bearingOf(longest) : 0;
}

function extentOf(values: number[]): { middle: number; span: number } {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: most - least };
}

/** Neighbouring stops would hide each other's numbers. */
function pushApart(pair: [Point, Point]): void {
  const overlap = MARKER_GAP - lengthOf(pair);
  if (overlap <= 0) return;
  const bearing = bearingOf(pair);
  moveInFrame(pair[0], bearing, -overlap / 2);
  moveInFrame(pair[1], bearing, overlap / 2);
}

function moveInFrame(point: Point, bearing: number, distance: number): void {
  const { x, y, width, height } = FRAME;
  point.x = Math.min(Math.max(point.x + distance * Math.cos(bearing), x), x + width);
  point.y = Math.min(Math.max(point.y + distance * Math.sin(bearing), y), y + height);
}

/** 1, 2 or 5 times a power of ten. */
function roundDistanceBelow(km: number): number {
  const power = 10 ** Math.floor(Math.log10(km));
  return power * ([5, 2].find((step) => step * power <= km) ?? 1);
}
