const PROBE_COUNT = 64;
const PROBE_INTERVAL_MS = 45 * 24 * 60 * 60_000;

/**
 * Makes `Date` pick up a change of the system time zone.
 *
 * Hermes caches UTC offsets for 32 date ranges (see its DateCache.h), detects a zone change only on
 * a cache miss, and React Native never resets that cache. Reading more distinct ranges than it
 * holds forces a miss and evicts every stale entry.
 */
export function refreshTimeZoneCache(): void {
  const nowMs = Date.now();
  for (let index = 1; index <= PROBE_COUNT; index++) {
    new Date(nowMs + index * PROBE_INTERVAL_MS).getTimezoneOffset();
  }
}
