import type { PullAnswer } from '@dayfarer/core/api';
import type { TickDays } from '@dayfarer/core/progress';
import { z } from 'zod';
import { parseStored, readText, within, type KeyValueStorage } from '@/shared/services';
import { hold, keyOf, type HeldRecord } from '../heldRecord';
import { ChunkFiles, describeChunk } from './ChunkFiles';
import { ChunkSet, type Chunk } from './ChunkSet';
import { tripShelf } from './shelves';

const MANIFEST = 'manifest';

const manifestSchema = z.object({
  cursor: z.string().nullable(),
  /** A pull has run to its end at least once. */
  pulled: z.boolean(),
  generation: z.int(),
  /** The fresh pull under way follows a restore of the server. */
  afterRestore: z.boolean(),
  chunks: z.array(z.string()),
});
type Manifest = z.output<typeof manifestSchema>;

const EMPTY: Manifest = {
  cursor: null,
  pulled: false,
  generation: 0,
  afterRestore: false,
  chunks: [],
};

/** A record as this device had it before the server was restored, and as the server has it now. */
export interface Rollback {
  before: HeldRecord;
  now?: HeldRecord;
}

/**
 * The device's copy of the server's records.
 *
 * Invariant: the stored manifest names a cursor and the chunks that hold exactly what the server
 * had sent up to it. Changed chunks are written under new names and one write of the manifest
 * commits them, so a crash at any point leaves the old state or the new one.
 *
 * Callers hold the tabs' lock around every method that touches storage.
 */
export class Replica {
  private manifest = EMPTY;
  private manifestText: string | null = null;
  private unloadedNames = new Set<string>();
  private readonly chunks = new ChunkSet();
  private readonly files: ChunkFiles;

  constructor(
    private readonly storage: KeyValueStorage,
    newId: () => string,
    private readonly onChange: (key: string) => void
  ) {
    this.files = new ChunkFiles(within(storage, 'chunks/'), newId);
  }

  get cursor(): string | null {
    return this.manifest.cursor;
  }

  get hasPulled(): boolean {
    return this.manifest.pulled;
  }

  get(key: string): HeldRecord | undefined {
    return this.chunks.get(key);
  }

  /** The names of the stored chunks that are not in memory. */
  unloaded(): string[] {
    return [...this.unloadedNames];
  }

  /** Takes over the stored manifest if another tab, or an earlier run, wrote it. */
  async adoptStored(): Promise<boolean> {
    const text = await readText(this.storage, MANIFEST);
    if (text === this.manifestText) return false;
    this.manifestText = text;
    this.manifest = parseStored(text, manifestSchema) ?? EMPTY;
    this.unloadedNames = new Set(this.manifest.chunks);
    for (const chunk of this.chunks.all()) {
      const isListed = chunk.storedAs !== null && this.unloadedNames.delete(chunk.storedAs);
      if (!isListed) this.drop(chunk);
    }
    return true;
  }

  async load(isWanted: (shelf: string) => boolean, limit = Infinity): Promise<void> {
    const names = this.unloaded()
      .filter((name) => isWanted(describeChunk(name).shelf))
      .slice(0, limit);
    const chunks = await this.files.read(names);
    for (const name of names) this.unloadedNames.delete(name);
    for (const chunk of chunks) {
      if (chunk) this.chunks.add(chunk).records.forEach((_, key) => this.onChange(key));
    }
    // The server still has what a damaged chunk held.
    if (chunks.includes(null)) this.beginFreshPull(this.manifest.afterRestore);
  }

  /** Tick totals by chunk name, which stand in for the months that are not loaded yet. */
  readUnloadedTicks(): Promise<Map<string, TickDays>> {
    return this.files.readTicks(this.unloaded());
  }

  /** Changes memory only, and needs every chunk loaded. */
  apply(answer: PullAnswer): Rollback[] {
    if (answer.reset) this.beginFreshPull(true);
    const { generation, afterRestore, pulled } = this.manifest;
    const rollbacks: Rollback[] = [];

    for (const tripId of answer.removedTripIds) this.removeTrip(tripId);
    for (const record of answer.records) {
      const key = keyOf(record);
      const now = hold(record, record.fields);
      const before = this.chunks.get(key);
      if (before && this.chunks.homeOf(key)?.generation !== generation)
        rollbacks.push({ before, now });
      this.chunks.put(now, generation);
      this.onChange(key);
    }
    if (!answer.more) {
      for (const chunk of this.chunks.all().filter((each) => each.generation !== generation)) {
        chunk.records.forEach((before) => rollbacks.push({ before }));
        this.drop(chunk);
      }
    }

    this.manifest = {
      ...this.manifest,
      cursor: answer.cursor,
      pulled: pulled || !answer.more,
      afterRestore: afterRestore && answer.more,
    };
    return afterRestore ? rollbacks : [];
  }

  /** Returns whether there was anything to store. */
  async save(): Promise<boolean> {
    await this.files.writeChanged(this.chunks);
    const names = new Set(this.chunks.all().flatMap(({ storedAs }) => storedAs ?? []));
    const manifest = { ...this.manifest, chunks: [...names].sort() };
    const text = JSON.stringify(manifest);
    if (text === this.manifestText) return false;

    await this.storage.setMany([[MANIFEST, text]]);
    const replaced = this.manifest.chunks.filter((name) => !names.has(name));
    this.manifest = manifest;
    this.manifestText = text;
    await this.files.remove(replaced);
    return true;
  }

  /** Leftovers only take room, so a failure here can wait for the next start. */
  removeLeftovers(): Promise<void> {
    return this.files.keepOnly(this.manifest.chunks).catch(() => undefined);
  }

  private beginFreshPull(afterRestore: boolean): void {
    const generation = this.manifest.generation + 1;
    this.manifest = { ...this.manifest, cursor: null, generation, afterRestore };
  }

  private removeTrip(tripId: string): void {
    const key = keyOf({ kind: 'trip', id: tripId });
    this.chunks.remove(key);
    this.onChange(key);
    for (const chunk of this.chunks.on(tripShelf(tripId))) this.drop(chunk);
  }

  private drop(chunk: Chunk): void {
    this.chunks.drop(chunk);
    for (const key of chunk.records.keys()) this.onChange(key);
  }
}
