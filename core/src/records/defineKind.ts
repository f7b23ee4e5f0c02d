import { z } from 'zod';
import { instantSchema } from './values';

export type FieldSchemas = Record<string, z.ZodType>;
type ValuesOf<Schemas extends FieldSchemas> = { [Name in keyof Schemas]: z.output<Schemas[Name]> };

/** Messages for the user, by the field that each belongs beside. */
export type FieldErrors = Record<string, string>;

/** What is known, on the device and on the server, about where a record is being created. */
export interface CreationContext {
  userId: string;
  /** Of the trip that the record is in, if any. */
  homeCurrency?: string;
}

interface Reference<Field extends string> {
  field: Field;
  kind: string;
  /** Undefined if a change leaves `field` out. */
  id: string | undefined;
}

export interface KindRules<Values> {
  /** A trip's own record lives in the trip's scope, with everything inside it. */
  scope: 'user' | 'trip';
  /** Collaborators read it, and only the trip's owner writes it. */
  ownerOnly?: true;
  /** Fields that only make sense together: a device that writes one writes them all. */
  together?: readonly (readonly (keyof Values & string)[])[];
  /** Lists that the server adds up across changes, so no change's share may be left unsent. */
  cumulative?: readonly (keyof Values & string)[];
  /** The records in the same scope that `values` point to. They must exist, but may be deleted. */
  listReferences?(values: Partial<Values>): Reference<keyof Values & string>[];
  /** Defaults that depend on who creates the record, and where. */
  contextDefaults?(given: Partial<Values>, context: CreationContext): Partial<Values>;
  /** Rules that span fields, run on the whole record. */
  check?(record: Values): FieldErrors | null;
}

interface KindDefinition<
  Writable extends FieldSchemas,
  Served extends FieldSchemas,
> extends KindRules<ValuesOf<NoInfer<Writable>>> {
  /** The fields that a device may write. */
  fields: Writable;
  /** The fields that only the server sets. */
  serverFields: Served;
}

const commonFields = { deleted: z.boolean().default(false) };
const commonServerFields = {
  /** The newest of the record's field stamps. */ updatedAt: instantSchema,
};

export function defineKind<Writable extends FieldSchemas, Served extends FieldSchemas>(
  kind: KindDefinition<Writable, Served>
): KindRules<ValuesOf<Writable>> & {
  fields: Writable & typeof commonFields;
  serverFields: Served & typeof commonServerFields;
} {
  return {
    ...kind,
    fields: { ...kind.fields, ...commonFields },
    serverFields: { ...kind.serverFields, ...commonServerFields },
  };
}
