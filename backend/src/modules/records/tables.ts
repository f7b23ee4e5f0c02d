import {
  dateSchema,
  decimalSchema,
  definitionOf,
  idSchema,
  instantSchema,
  isTripPart,
  KIND_NAMES,
  positiveDecimalSchema,
  timeSchema,
  type Kind,
} from '@dayfarer/core/records';
import { z } from 'zod';

/** The type that a column's values are sent as. `json` also stands for arrays and `jsonb`. */
export type SqlType =
  | 'uuid'
  | 'timestamptz'
  | 'date'
  | 'time'
  | 'numeric'
  | 'bigint'
  | 'float8'
  | 'boolean'
  | 'text'
  | 'json';

export interface Column {
  name: string;
  type: SqlType;
}

export interface FieldColumn extends Column {
  field: string;
}

export interface Table {
  kind: Kind;
  name: string;
  hasTripId: boolean;
  fieldColumns: FieldColumn[];
}

const STRING_TYPES = new Map<z.core.$ZodType, SqlType>([
  [idSchema, 'uuid'],
  [instantSchema, 'timestamptz'],
  [dateSchema, 'date'],
  [timeSchema, 'time'],
  [decimalSchema, 'numeric'],
  [positiveDecimalSchema, 'numeric'],
]);

/** Each kind's table, derived from its definition alone. */
export const TABLES = Object.fromEntries(
  KIND_NAMES.map((kind) => [kind, describeTable(kind)])
) as Record<Kind, Table>;

function describeTable(kind: Kind): Table {
  const { fields, serverFields } = definitionOf(kind);
  return {
    kind,
    name: `${toSnakeCase(kind).replace(/y$/, 'ie')}s`,
    hasTripId: isTripPart(kind),
    fieldColumns: Object.entries({ ...fields, ...serverFields }).map(([field, schema]) => ({
      field,
      name: toSnakeCase(field),
      type: getSqlType(schema),
    })),
  };
}

function getSqlType(schema: z.core.$ZodType): SqlType {
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodNullable) {
    return getSqlType(schema.unwrap());
  }
  if (schema instanceof z.core.$ZodString) return STRING_TYPES.get(schema) ?? 'text';
  if (schema instanceof z.ZodEnum) return 'text';
  if (schema instanceof z.ZodBoolean) return 'boolean';
  if (schema instanceof z.ZodNumber) return schema.format === 'safeint' ? 'bigint' : 'float8';
  return 'json';
}

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
