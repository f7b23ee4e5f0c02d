export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

const FAHRENHEIT_REGIONS = ['US', 'PR', 'BS', 'BZ', 'KY', 'PW'];

export function getTemperatureUnit(regionCode: string | null): TemperatureUnit {
  return FAHRENHEIT_REGIONS.includes(regionCode ?? '') ? 'F' : 'C';
}

/** Rounds to whole degrees of `unit`. */
export function convertCelsius(celsius: number, unit: TemperatureUnit): number {
  return Math.round(unit === 'F' ? celsius * 1.8 + 32 : celsius);
}
