import { writeFileSync } from 'node:fs';
import { compareText } from '@dayfarer/core/text';

/** Writes an object with one sorted entry a line, so that a rebuild makes a readable diff. */
export function writeJsonLines(file: string, entries: (readonly [string, unknown])[]): void {
  const lines = entries
    .toSorted(([a], [b]) => compareText(a, b))
    .map(([key, value]) => `  ${JSON.stringify(key)}: ${JSON.stringify(value)}`);
  writeFileSync(file, `{\n${lines.join(',\n')}\n}\n`);
}
