import fc from 'fast-check';
import { usualWeather, WET_MONTH_MM } from '.';
import { referenceTowns } from './referenceTowns';

test('a reference town gets its own figures', () => {
  const kyoto = { lat: 35.02, lng: 135.75, elevationM: 50 };
  expect(usualWeather(kyoto, 4)).toEqual({ highC: 20, lowC: 9, monthlyRainMm: 115 });
});

test('the seasons are reversed in the south', () => {
  const dunedin = { lat: -45.87, lng: 170.5, elevationM: 10 };
  expect(usualWeather(dunedin, 1).highC).toBeGreaterThan(usualWeather(dunedin, 7).highC + 6);
});

test('a hill town is cooler than the coast below it', () => {
  const daLat = { lat: 11.95, lng: 108.44, elevationM: 1490 };
  const atSeaLevel = usualWeather({ ...daLat, elevationM: 0 }, 4);
  expect(usualWeather(daLat, 4).highC).toBeLessThan(atSeaLevel.highC - 5);
});

test('a monsoon is wet and the dry season is not', () => {
  const mangalore = { lat: 12.92, lng: 74.86, elevationM: 20 };
  expect(usualWeather(mangalore, 7).monthlyRainMm).toBeGreaterThan(WET_MONTH_MM);
  expect(usualWeather(mangalore, 1).monthlyRainMm).toBeLessThan(20);
});

test('no reference town has a slip of the pen', () => {
  const jumps = (values: number[]) =>
    values.some((value, month) => Math.abs(value - values[(month + 1) % 12]!) > 20);
  const odd = referenceTowns().filter(
    ({ highsC, lowsC }) =>
      jumps(highsC) || jumps(lowsC) || highsC.some((high, month) => high <= lowsC[month]!)
  );
  expect(odd).toEqual([]);
});

test('anywhere on Earth, the high is above the low and a climate note can hold both', () => {
  const spots = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lng: fc.integer({ min: -180, max: 180 }),
    elevationM: fc.integer({ min: -400, max: 5500 }),
  });
  const property = fc.property(spots, fc.integer({ min: 1, max: 12 }), (spot, month) => {
    const { highC, lowC, monthlyRainMm } = usualWeather(spot, month);
    return lowC >= -90 && lowC < highC && highC <= 60 && monthlyRainMm >= 0;
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
