import { changeSchema, type Change } from '@dayfarer/core/api';
import { compareText } from '@dayfarer/core/text';
import { z } from 'zod';
import { createMutex, parseStoredJson, type KeyValueStorage } from '@/shared/services';
import { splitIntoBatches } from '../splitIntoBatches';
import { getRecordKey } from '../localRecord';
import { coalesceChanges } from '../coalesceChanges';

/** Marks unsent work whose trip is gone. It is kept to be saved, and shown nowhere else. */
export const TRIP_LOST_CODE = 'trip_lost';

const entrySchema = z.object({
  id: z.string(),
  // A wrong clock can make any stamp; the server's answer puts it right.
  change: changeSchema.extend({ updatedAt: z.string() }),
  refusal: z
    .object({
      code: z.string(),
      message: z.string(),
      /** What the record and its trip were called, as both may be gone when this is read. */
      title: z.string().nullable(),
      tripName: z.string().nullable(),
    })
    .optional(),
});
const editSchema = z.array(entrySchema);

export type Entry = z.output<typeof entrySchema>;
export type NewEntry = Omit<Entry, 'id'>;

const padSequenceNumber = (number: number): string => String(number).padStart(10, '0');

/**
 * The changes that the server has not confirmed, in the order in which they were made.
 * Each edit has a storage key of its own, so two tabs never overwrite each other's.
 */
export class Outbox {
  private edits = new Map<string, Entry[]>();
  private allEntries: Entry[] = [];
  private byRecord = new Map<string, Entry[]>();
  private lastSequenceNumber = 0;
  private readonly unsaved = new Set<string>();
  private readonly runExclusive = createMutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly newId: () => string,
    private readonly onChange: (key: string) => void
  ) {}

  entries(): readonly Entry[] {
    return this.allEntries;
  }

  entriesFor(key: string): readonly Entry[] {
    return this.byRecord.get(key) ?? [];
  }

  /** An edit that rewrites the one just before it takes its place. */
  addEdit(changes: readonly Change[]): void {
    const [first, ...rest] = changes;
    const lastName = [...this.edits.keys()].at(-1) ?? '';
    const [last, ...others] = this.edits.get(lastName) ?? [];
    // Cutting a change out of a larger edit could be stored before its successor is.
    const isReplaceable = last && !last.refusal && others.length === 0;
    const coalesced = first && isReplaceable ? coalesceChanges(last.change, first) : null;
    if (coalesced) this.removeLastEdit(lastName, getRecordKey(coalesced));
    this.add((coalesced ? [coalesced, ...rest] : changes).map((change) => ({ change })));
  }

  /** For an edit with one entry. Unlike `revise`, it does not reindex the whole outbox. */
  private removeLastEdit(name: string, recordKey: string): void {
    this.edits.delete(name);
    this.unsaved.add(name);
    this.allEntries.pop();
    this.byRecord.get(recordKey)?.pop();
  }

  /** Adds entries ahead of all edits, under names that sort first. */
  prepend(entries: readonly NewEntry[]): void {
    this.add(entries, `${padSequenceNumber(0)}-`);
    this.setEdits([...this.edits]);
  }

  private add(entries: readonly NewEntry[], namePrefix = ''): void {
    for (const batch of splitIntoBatches(entries)) {
      this.lastSequenceNumber += 1;
      const name = `${namePrefix}${padSequenceNumber(this.lastSequenceNumber)}-${this.newId().slice(-12)}`;
      const edit = batch.map((entry, index) => ({ id: `${name}.${index}`, ...entry }));
      this.edits.set(name, edit);
      this.unsaved.add(name);
      for (const entry of edit) this.onChange(this.index(entry));
    }
  }

  /** Replaces each entry by what `revise` returns for it; null removes it. */
  revise(revise: (entry: Entry) => Entry | null): void {
    for (const [name, edit] of this.edits) {
      const revised = edit.flatMap((entry) => {
        const next = revise(entry);
        if (next !== entry) {
          this.unsaved.add(name);
          this.onChange(getRecordKey(entry.change));
        }
        return next ?? [];
      });
      if (revised.length > 0) this.edits.set(name, revised);
      else this.edits.delete(name);
    }
    this.reindex();
  }

  /** Returns whether there was anything to store. What fails is tried again by the next call. */
  save(): Promise<boolean> {
    return this.runExclusive(async () => {
      const names = [...this.unsaved].sort();
      if (names.length === 0) return false;
      this.unsaved.clear();
      const gone = names.filter((name) => !this.edits.has(name));
      const written = names
        .filter((name) => this.edits.has(name))
        .map((name): [string, string] => [name, JSON.stringify(this.edits.get(name))]);
      try {
        // An edit is stored before the one that it supersedes is removed.
        await this.storage.setMany(written);
        await this.storage.removeMany(gone);
        return true;
      } catch (error) {
        for (const name of names) this.unsaved.add(name);
        throw error;
      }
    });
  }

  /** Reads what is stored, keeping what is not stored yet. Returns whether any edit was damaged. */
  reload(): Promise<boolean> {
    return this.runExclusive(async () => {
      const names = await this.storage.keys();
      const texts = await this.storage.getMany(names);
      const edits = [...this.edits].filter(([name]) => this.unsaved.has(name));
      let isDamaged = false;
      names.forEach((name, index) => {
        if (texts[index] === null || this.unsaved.has(name)) return;
        const stored = parseStoredJson(texts[index], editSchema);
        const edit = stored ?? this.edits.get(name);
        if (!stored) this.unsaved.add(name);
        if (edit) edits.push([name, edit]);
        else isDamaged = true;
        this.lastSequenceNumber = Math.max(this.lastSequenceNumber, parseInt(name, 10));
      });

      for (const key of this.byRecord.keys()) this.onChange(key);
      this.setEdits(edits);
      for (const key of this.byRecord.keys()) this.onChange(key);
      return isDamaged;
    });
  }

  private setEdits(edits: [string, Entry[]][]): void {
    this.edits = new Map(edits.sort(([a], [b]) => compareText(a, b)));
    this.reindex();
  }

  private reindex(): void {
    this.allEntries = [];
    this.byRecord = new Map();
    for (const entry of [...this.edits.values()].flat()) this.index(entry);
  }

  private index(entry: Entry): string {
    this.allEntries.push(entry);
    const key = getRecordKey(entry.change);
    const entries = this.byRecord.get(key);
    if (entries) entries.push(entry);
    else this.byRecord.set(key, [entry]);
    return key;
  }
}
