import { readFileSync } from 'node:fs';
import { getDistanceKm } from '@dayfarer/core/geo';
import { z } from 'zod';
import { parseCsv } from '../src/common/parseCsv';
import { usualWeather, WET_MONTH_MM } from '../src/modules/climate';
import { referenceTowns } from '../src/modules/climate/referenceTowns';

const REALLY_WET_MM = 100;
const REALLY_DRY_MM = 50;
const FAR_KM = 100;

const figure = z.coerce.number();
const normalSchema = z.object({
  lat: figure,
  lng: figure,
  elevationM: figure,
  month: figure,
  highC: figure,
  lowC: figure,
  rainMm: figure,
});
type Normal = z.output<typeof normalSchema>;

function mean(values: number[]): number {
  return Number((values.reduce((sum, value) => sum + value, 0) / values.length).toFixed(2));
}

function score(normals: Normal[]): Record<string, number> {
  const pairs = normals.map((normal) => ({ normal, guess: usualWeather(normal, normal.month) }));
  const errorIn = (field: 'highC' | 'lowC'): number =>
    mean(pairs.map(({ normal, guess }) => Math.abs(normal[field] - guess[field])));
  const percentCalledWet = (hasRain: (rainMm: number) => boolean): number =>
    mean(
      pairs
        .filter(({ normal }) => hasRain(normal.rainMm))
        .map(({ guess }) => (guess.monthlyRainMm >= WET_MONTH_MM ? 100 : 0))
    );
  return {
    months: normals.length,
    'high error °C': errorIn('highC'),
    'low error °C': errorIn('lowC'),
    '≥ 100 mm called wet %': percentCalledWet((rainMm) => rainMm >= REALLY_WET_MM),
    '< 100 mm called wet %': percentCalledWet((rainMm) => rainMm < REALLY_WET_MM),
    '< 50 mm called wet %': percentCalledWet((rainMm) => rainMm < REALLY_DRY_MM),
  };
}

const [file] = process.argv.slice(2);
if (!file) throw new Error('Give the path of a CSV file of measured normals.');
const normals = parseCsv(file, readFileSync(file, 'utf8'), normalSchema);
const isFar = (normal: Normal): boolean =>
  referenceTowns().every((town) => getDistanceKm(town, normal) > FAR_KM);
console.table({
  'all stations': score(normals),
  'far from the table': score(normals.filter(isFar)),
});
