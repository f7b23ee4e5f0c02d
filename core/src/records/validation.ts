import { z } from 'zod';
import type { CreationContext, FieldErrors, FieldSchemas } from './defineKind';
import { definitionOf, KIND_NAMES, type FieldValues, type Kind } from './kinds';

export type Checked<Value> = { ok: true; value: Value } | { ok: false; errors: FieldErrors };

const DEFAULTS = new Map(
  KIND_NAMES.map((kind) => {
    const { fields, serverFields } = definitionOf(kind);
    return [kind, defaultsOf({ ...fields, ...serverFields })];
  })
);

const changeFieldsSchemas: Partial<Record<Kind, z.ZodType<FieldValues>>> = {};

/** Checks and normalises the fields of one change, each by itself. */
export function parseFields(kind: Kind, given: FieldValues): Checked<FieldValues> {
  const schema = (changeFieldsSchemas[kind] ??= createChangeFieldsSchema(kind));
  const { data, error } = schema.safeParse(given);
  return error ? { ok: false, errors: toFieldErrors(error) } : { ok: true, value: data };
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

/** Accepts any subset of the writable fields, and adds no defaults. */
function createChangeFieldsSchema(kind: Kind): z.ZodType<FieldValues> {
  const optionalFields = Object.entries(definitionOf(kind).fields)
    // An account is deleted by its own route, which also removes what it owns.
    .filter(([name]) => kind !== 'user' || name !== 'deleted')
    .map(([name, schema]) => [
      name,
      z.exactOptional(schema instanceof z.ZodDefault ? schema.unwrap() : schema),
    ]);
  return z.strictObject(Object.fromEntries(optionalFields));
}

/** Returns each field's first message, or only the first field that is not writable. */
function toFieldErrors({ issues }: z.ZodError): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of issues) {
    if (issue.code === 'unrecognized_keys') {
      return { [String(issue.keys[0]).slice(0, 64)]: 'This field cannot be written.' };
    }
    errors[String(issue.path[0])] ??= issue.message;
  }
  return errors;
}

function defaultsOf(schemas: FieldSchemas): FieldValues {
  return Object.fromEntries(
    Object.entries(schemas).map(([name, schema]) => [name, schema.safeParse(undefined).data])
  );
}
