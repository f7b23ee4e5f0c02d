import type { z } from 'zod';
import { readText, type KeyValueStorage } from './keyValueStorage';

/** Null for a value that is missing or damaged. */
export function parseStoredJson<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>
): Value | null {
  try {
    return text ? schema.parse(JSON.parse(text)) : null;
  } catch {
    return null;
  }
}

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>
): Promise<Value | null> {
  return parseStoredJson(await readText(storage, key), schema);
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setMany([[key, JSON.stringify(value)]]);
}
