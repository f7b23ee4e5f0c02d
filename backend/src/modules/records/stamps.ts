/** When each field was last written, in milliseconds, grouped by that time. */
export type Stamps = readonly (readonly [at: number, ...fields: string[]])[];

/** A field that no device has written has the stamp 0, so that its default loses to any edit. */
export function stampOf(stamps: Stamps, field: string): number {
  return stamps.find((group) => group.includes(field))?.[0] ?? 0;
}

export function restamp(stamps: Stamps, fields: readonly string[], at: number): Stamps {
  if (fields.length === 0) return stamps;
  const kept = stamps
    .map(([time, ...names]) => [time, ...names.filter((name) => !fields.includes(name))] as const)
    .filter((group) => group.length > 1);
  return at > 0 ? [...kept, [at, ...fields]] : kept;
}
