import { z } from 'zod';
import { lazy } from '../../common/lazy';
import { readJson } from '../../common/readJson';
import { ZONES_FILE } from './format';

const countryByZone = lazy(() => readJson(ZONES_FILE, z.record(z.string(), z.string())));

/** The code of the country that keeps this IANA zone's time; undefined for one such as UTC. */
export function countryOfZone(timeZone: string): string | undefined {
  const canonical = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  return countryByZone()[timeZone] ?? countryByZone()[canonical];
}
