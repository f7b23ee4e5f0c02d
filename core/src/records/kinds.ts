import type { z } from 'zod';
import { routine, subtask, task, user } from './dayKinds';
import type { FieldSchemas, KindRules } from './defineKind';
import { expense, settlement, traveller } from './moneyKinds';
import {
  attachment,
  climateNote,
  destination,
  itineraryItem,
  journalEntry,
  lodging,
  packingItem,
  trip,
} from './tripKinds';

/** Every synced kind, each after those it refers to. See docs/sync.md to add one. */
export const KINDS = {
  user,
  routine,
  task,
  subtask,
  trip,
  traveller,
  destination,
  lodging,
  itineraryItem,
  packingItem,
  climateNote,
  expense,
  settlement,
  attachment,
  journalEntry,
};

export type Kind = keyof typeof KINDS;
export const KIND_NAMES = Object.keys(KINDS) as [Kind, ...Kind[]];

/** The kinds that live inside a trip, and carry its `tripId`. */
export type TripPartKind = Exclude<Kind, 'user' | 'routine' | 'task' | 'subtask' | 'trip'>;

export type FieldValues = Record<string, unknown>;

export type WritableFields<K extends Kind> = z.output<z.ZodObject<(typeof KINDS)[K]['fields']>>;
type ServerFields<K extends Kind> = z.output<z.ZodObject<(typeof KINDS)[K]['serverFields']>>;
export type Fields<K extends Kind> = WritableFields<K> & ServerFields<K>;
/** What a creating change gives: fields with a default may be left out. */
export type NewFields<K extends Kind> = z.input<z.ZodObject<(typeof KINDS)[K]['fields']>>;

/** Enough to find a record. */
export type Ref<K extends Kind> = K extends TripPartKind
  ? { id: string; tripId: string }
  : { id: string };
export type Entity<K extends Kind> = Ref<K> & Fields<K>;

export type Account = Entity<'user'>;
export type Task = Entity<'task'>;
export type Subtask = Entity<'subtask'>;
export type Routine = Entity<'routine'>;
export type Trip = Entity<'trip'>;
export type Traveller = Entity<'traveller'>;
export type Destination = Entity<'destination'>;
export type Lodging = Entity<'lodging'>;
export type ItineraryItem = Entity<'itineraryItem'>;
export type PackingItem = Entity<'packingItem'>;
export type ClimateNote = Entity<'climateNote'>;
export type Expense = Entity<'expense'>;
export type Settlement = Entity<'settlement'>;
export type Attachment = Entity<'attachment'>;
export type JournalEntry = Entity<'journalEntry'>;

export interface AnyKind extends KindRules<FieldValues> {
  fields: FieldSchemas;
  serverFields: FieldSchemas;
}

/** A kind's definition, for code that treats all kinds alike. */
export function definitionOf(kind: Kind): AnyKind {
  return KINDS[kind] as AnyKind;
}

export function isTripPart(kind: Kind): kind is TripPartKind {
  return kind !== 'trip' && KINDS[kind].scope === 'trip';
}

/** The trip whose scope holds a record, or undefined for a record in its user's scope. */
export function tripScopeOf(record: {
  kind: Kind;
  id: string;
  tripId?: string;
}): string | undefined {
  return record.kind === 'trip' ? record.id : record.tripId;
}
