import { hash } from 'node:crypto';
import type { Span } from './types';

export const DAY_MIN = 24 * 60;

export function toMinutes(hours: number, minutes = 0): number {
  return hours * 60 + minutes;
}

export function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

export function spansOverlap(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

/** From 0 to 1: as good as random, but always the same for one seed. */
export function seededFraction(seed: string): number {
  return parseInt(hash('sha256', seed).slice(0, 4), 16) / 0xffff;
}
