import type { Place } from '@dayfarer/core/api';
import { getDistanceKm, type Coordinates } from '@dayfarer/core/geo';
import { currencyOfCountry } from '@dayfarer/core/money';
import { PLACE_KINDS } from '@dayfarer/core/records';
import { lazy } from '../../common/lazy';
import { NO_ROW, PLACE_COLUMNS, PLACES_FILE, UNITS_PER_DEGREE } from './format';
import { Table } from './table';

export interface KnownPlace extends Place {
  population: number;
  elevationM: number;
  /** How likely a traveller is to mean it: about 30 for a village, 100 for Paris. */
  fame: number;
  /** How far an island, coast or park reaches; 0 for a place with borders or a town. */
  radiusKm: number;
}

export type RowFilter = (row: number) => boolean;

const KM_PER_DEGREE = 111;

/** Every place, by row number. A lower row is a better-known place. */
class Gazetteer {
  private readonly table = new Table(PLACES_FILE, PLACE_COLUMNS);
  private readonly kind = this.table.integers('kind');
  private readonly lat = this.table.integers('lat');
  private readonly lng = this.table.integers('lng');
  private readonly countryRow = this.table.integers('countryRow');
  private readonly regionRow = this.table.integers('regionRow');
  readonly fame = this.table.integers('fame');

  rowOf(placeId: string): number | undefined {
    return this.table.find(placeId);
  }

  kindOf(row: number): Place['kind'] {
    return PLACE_KINDS[this.kind(row)] ?? 'town';
  }

  coordinatesOf(row: number): Coordinates {
    return { lat: this.lat(row) / UNITS_PER_DEGREE, lng: this.lng(row) / UNITS_PER_DEGREE };
  }

  placeAt(row: number): KnownPlace {
    const { table } = this;
    const regionRow = this.regionRow(row);
    const countryCode = table.text(row, 'countryCode');
    return {
      placeId: table.text(row, 'id'),
      name: table.text(row, 'name'),
      ...this.coordinatesOf(row),
      kind: this.kindOf(row),
      region: regionRow === NO_ROW ? null : table.text(regionRow, 'name'),
      country: table.text(this.countryRow(row), 'name'),
      countryCode,
      tz: table.text(row, 'tz'),
      currency: currencyOfCountry(countryCode) ?? null,
      population: table.integer(row, 'population'),
      elevationM: table.integer(row, 'elevationM'),
      fame: this.fame(row),
      radiusKm: table.integer(row, 'radiusKm'),
    };
  }

  /** The rows of the towns that pass, the best known first. */
  *towns(passes: RowFilter): Generator<number> {
    for (let row = 0; row < this.table.size; row++) {
      if (passes(row) && this.kindOf(row) === 'town') yield row;
    }
  }

  around(centre: Coordinates, radiusKm: number): RowFilter {
    const south = (centre.lat - radiusKm / KM_PER_DEGREE) * UNITS_PER_DEGREE;
    const north = (centre.lat + radiusKm / KM_PER_DEGREE) * UNITS_PER_DEGREE;
    return (row) => {
      const lat = this.lat(row);
      if (lat < south || lat > north) return false;
      return getDistanceKm(centre, this.coordinatesOf(row)) <= radiusKm;
    };
  }

  /** Passes the places that lie in any of these countries, regions and islands. */
  inside(containerRows: readonly number[]): RowFilter {
    const containers = new Set(containerRows);
    const circlesByCountry = new Map<number, RowFilter[]>();
    for (const container of containers) {
      const radiusKm = this.table.integer(container, 'radiusKm');
      if (radiusKm === 0) continue;
      const country = this.countryRow(container);
      const circle = this.around(this.coordinatesOf(container), radiusKm);
      circlesByCountry.set(country, [...(circlesByCountry.get(country) ?? []), circle]);
    }
    return (row) =>
      containers.has(this.countryRow(row)) ||
      containers.has(this.regionRow(row)) ||
      (circlesByCountry.get(this.countryRow(row))?.some((holds) => holds(row)) ?? false);
  }
}

export const gazetteer = lazy(() => new Gazetteer());
