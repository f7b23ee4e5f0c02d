import { v4, v5 } from 'uuid';
import type { CalendarDate } from '../dates';

// Stored ids derive from this value, so it can never change.
const NAMESPACE = '6f1d3c52-8a47-4be0-9d15-2c7e0b94a6d3';

/** The stamp of a generated record, which therefore loses to every edit that a person makes. */
export const GENERATED_STAMP = '1970-01-01T00:00:00.000Z';

/** The same id on every device, so that records made twice offline become one. */
export function derivedId(...parts: string[]): string {
  return v5(parts.join('/'), NAMESPACE);
}

export function routineInstanceId(routineId: string, date: CalendarDate): string {
  return derivedId('routine', routineId, date);
}

export function journalDayId(tripId: string, date: CalendarDate): string {
  return derivedId('journal', tripId, date);
}

/** A random id from 16 bytes of the platform's own generator, which Hermes does not have. */
export function idFromRandomBytes(random: Uint8Array): string {
  return v4({ random });
}
