import { readFileSync } from 'node:fs';
import type { z } from 'zod';

export function readJson<Schema extends z.ZodType>(file: string, schema: Schema): z.output<Schema> {
  return schema.parse(JSON.parse(readFileSync(file, 'utf8')));
}
