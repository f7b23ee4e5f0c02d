import type { z } from 'zod';
import type { CreationContext, FieldErrors, FieldSchemas } from './defineKind';
import { definitionOf, KIND_NAMES, type FieldValues, type Kind } from './kinds';

export type Checked<Value> = { ok: true; value: Value } | { ok: false; errors: FieldErrors };

const DEFAULTS = new Map(
  KIND_NAMES.map((kind) => {
    const { fields, serverFields } = definitionOf(kind);
    return [kind, defaultsOf({ ...fields, ...serverFields })];
  })
);

/** Checks and normalises the fields of one change, each by itself. */
export function parseFields(kind: Kind, given: FieldValues): Checked<FieldValues> {
  const value: FieldValues = {};
  const errors: FieldErrors = {};
  for (const name of Object.keys(given)) {
    const result = writableSchema(kind, name)?.safeParse(given[name]);
    if (!result)
      return { ok: false, errors: { [name.slice(0, 64)]: 'This field cannot be written.' } };
    if (result.success) value[name] = result.data;
    else errors[name] = firstMessage(result.error);
  }
  return Object.keys(errors).length > 0 ? { ok: false, errors } : { ok: true, value };
}

/** Every field of a kind, with its default or undefined. */
export function getDefaultFields(kind: Kind): Readonly<FieldValues> {
  return DEFAULTS.get(kind) ?? {};
}

/** Fills in what a creating change left out, the server's own fields included. */
export function newRecord(
  kind: Kind,
  given: FieldValues,
  context: CreationContext & { stamp: string }
): FieldValues {
  const { contextDefaults, serverFields } = definitionOf(kind);
  const record = { ...getDefaultFields(kind), ...contextDefaults?.(given, context), ...given };
  if ('ownerId' in serverFields) record.ownerId = context.userId;
  if ('memberIds' in serverFields) record.memberIds = [context.userId];
  if ('createdAt' in serverFields) record.createdAt = context.stamp;
  record.updatedAt = context.stamp;
  return record;
}

/** Checks a whole record whose fields have each passed `parseFields`. */
export function checkRecord(kind: Kind, record: FieldValues): FieldErrors | null {
  const missing = missingFields(kind, record);
  if (missing.length === 0) return definitionOf(kind).check?.(record) ?? null;
  return Object.fromEntries(missing.map((name) => [name, 'This is required.']));
}

export function missingFields(kind: Kind, record: FieldValues): string[] {
  return Object.keys(definitionOf(kind).fields).filter((name) => record[name] === undefined);
}

function writableSchema(kind: Kind, name: string): z.ZodType | undefined {
  // An account is deleted by its own route, which also removes what it owns.
  if (kind === 'user' && name === 'deleted') return undefined;
  const { fields } = definitionOf(kind);
  return Object.hasOwn(fields, name) ? fields[name] : undefined;
}

function firstMessage(error: z.ZodError): string {
  return error.issues[0]?.message ?? 'This value is not allowed.';
}

function defaultsOf(schemas: FieldSchemas): FieldValues {
  return Object.fromEntries(
    Object.entries(schemas).map(([name, schema]) => [name, schema.safeParse(undefined).data])
  );
}
