const NESTING_DEPTH = 5000;
// Leaves room for the base64 encoding of a cursor.
const HUGE_LENGTH = 750_000;
const PLACEHOLDER = '@placeholder@';

const toJson = (values: unknown[]) => values.map((value) => JSON.stringify(value));

// Values are JSON texts, because JSON.stringify cannot write 1e999 or very deep nesting.

/** No field of any record accepts these. */
export const INVALID_VALUES = [
  ...toJson(['a\0b', '\ud800', 'a\udfff', 'x'.repeat(50_001), ['a\0b'], { mode: '\0' }]),
  ...['1e999', '-1e999', '1e308', '9007199254740993'],
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
  '{"toString":1,"valueOf":1,"length":1e9}',
];

/** The invalid values, and values that are valid for some fields only. */
export const MALFORMED_VALUES = [
  ...INVALID_VALUES,
  ...toJson([null, true, [], {}, [null], [[]], Array(2000).fill(1)]),
  ...toJson(['', ' ', '\r\n', '\uffff', '\\u0000', '%', '../..', 'constructor', '__proto__']),
  ...toJson(['2027-02-29', '2100-02-29', '2027-13-01', '0000-01-01', '9999-12-31', '1900-01-01']),
  ...toJson(['24:00', '23:60', '2027-02-30T00:00:00.000Z', '2027-01-01T23:59:60Z']),
  ...toJson(['1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59-23:59', '2026-01-01T00:00Z']),
  ...toJson(['+275760-09-13T00:00:00.000Z', `2026-01-01T00:00:00.${'9'.repeat(400)}Z`]),
  ...toJson(['NaN', 'Infinity', '1e999', '-1', '0', '9'.repeat(400), '999999999999999', '１２']),
  ...toJson(['Mars/Olympus', '+25:00', 'utc', 'XXX', '00000000-0000-0000-0000-000000000000']),
  ...['-0', '-1', '0.5', '5e-324', '32768', '2147483648', '9007199254740991'],
];

/** Each nearly fills a request body. */
export const HUGE_VALUES = [
  `[${'0,'.repeat(HUGE_LENGTH)}0]`,
  '['.repeat(HUGE_LENGTH) + ']'.repeat(HUGE_LENGTH),
];

export function listArrayPaths(value): string[][] {
  return listPaths(value).filter((path) =>
    Array.isArray(path.reduce((parent, key) => parent[key], value))
  );
}

/** The path of `value` itself, and of everything nested in it. */
export function listPaths(value: unknown): string[][] {
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  return [
    [],
    ...children.flatMap(([key, child]) => listPaths(child).map((path) => [key, ...path])),
  ];
}

/** Serializes `value` with the JSON text `json` at `path`. */
export function serializeWith(value: unknown, path: string[], json: string): string {
  return JSON.stringify(setPlaceholder(value, path)).replace(`"${PLACEHOLDER}"`, () => json);
}

function setPlaceholder(value, [key, ...rest]: string[]) {
  if (key === undefined) return PLACEHOLDER;
  const child = setPlaceholder(value[key], rest);
  return Array.isArray(value) ? value.with(Number(key), child) : { ...value, [key]: child };
}

/** Cuts, repeats or overwrites a few random ranges of `text`. */
export function mutateText(text: string, random): string {
  let mutated = text;
  for (let count = random.int(1, 3); count > 0; count -= 1) {
    const start = random.int(0, mutated.length);
    const end = start + random.int(0, 8);
    const replacement = random.pick([
      '',
      mutated.slice(start, end).repeat(random.int(2, 500)),
      mutated.slice(start, end).replace(/\d/g, random.pick(['0', '9'])),
      String.fromCharCode(random.int(0, 255)),
      random.pick(MALFORMED_VALUES),
    ]);
    mutated = mutated.slice(0, start) + replacement + mutated.slice(end);
  }
  return mutated;
}
