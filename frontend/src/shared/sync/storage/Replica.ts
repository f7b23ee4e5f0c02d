import type { PullAnswer } from '@dayfarer/core/api';
import type { TickDays } from '@dayfarer/core/progress';
import { z } from 'zod';
import {
  parseStoredJson,
  readText,
  createPrefixedStorage,
  type KeyValueStorage,
} from '@/shared/services';
import { createLocalRecord, getRecordKey, type LocalRecord } from '../localRecord';
import { ChunkStore, parseChunkName } from './ChunkStore';
import { ChunkSet, type Chunk } from './ChunkSet';
import { getTripPartition } from './partitions';

const MANIFEST = 'manifest';
const MAX_REMOVED_TRIP_IDS = 100;

const manifestSchema = z.object({
  cursor: z.string().nullable(),
  /** A pull has run to its end at least once. */
  pulled: z.boolean(),
  generation: z.int(),
  /** The fresh pull under way follows a restore of the server. */
  afterRestore: z.boolean(),
  /** The trips that were last deleted or unshared. Other kinds keep a tombstone in a chunk. */
  removedTripIds: z.array(z.string()).default([]),
  chunks: z.array(z.string()),
});
type Manifest = z.output<typeof manifestSchema>;

const EMPTY: Manifest = {
  cursor: null,
  pulled: false,
  generation: 0,
  afterRestore: false,
  removedTripIds: [],
  chunks: [],
};

/** A record as this device had it before the server was restored, and as the server has it now. */
export interface Rollback {
  before: LocalRecord;
  now?: LocalRecord;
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
  /** Chunks that the manifest no longer lists. They stay readable until `load` replaces them. */
  private staleChunks: Chunk[] = [];
  private readonly chunks = new ChunkSet();
  private readonly files: ChunkStore;

  constructor(
    private readonly storage: KeyValueStorage,
    newId: () => string,
    private readonly onChange: (key: string) => void
  ) {
    this.files = new ChunkStore(createPrefixedStorage(storage, 'chunks/'), newId);
  }

  get cursor(): string | null {
    return this.manifest.cursor;
  }

  get hasPulled(): boolean {
    return this.manifest.pulled;
  }

  get(key: string): LocalRecord | undefined {
    return this.chunks.get(key);
  }

  /** The names of the stored chunks that are not in memory. */
  listUnloadedChunks(): string[] {
    return [...this.unloadedNames];
  }

  /**
   * Returns whether the stored manifest differed from the one in memory. If so, call `load` next.
   */
  async reloadManifest(): Promise<boolean> {
    const text = await readText(this.storage, MANIFEST);
    if (text === this.manifestText) return false;
    this.manifestText = text;
    this.manifest = parseStoredJson(text, manifestSchema) ?? EMPTY;
    this.unloadedNames = new Set(this.manifest.chunks);
    this.staleChunks = [];
    for (const chunk of this.chunks.all()) {
      const isListed = chunk.storedAs !== null && this.unloadedNames.delete(chunk.storedAs);
      if (!isListed) this.staleChunks.push(chunk);
    }
    return true;
  }

  async load(shouldLoad: (partition: string) => boolean, limit = Infinity): Promise<void> {
    const names = this.listUnloadedChunks()
      .filter((name) => shouldLoad(parseChunkName(name).partition))
      .slice(0, limit);
    const chunks = await this.files.read(names);
    for (const chunk of this.staleChunks.splice(0)) this.drop(chunk);
    for (const name of names) this.unloadedNames.delete(name);
    for (const chunk of chunks) {
      if (chunk) this.chunks.add(chunk).records.forEach((_, key) => this.onChange(key));
    }
    // The server still has what a damaged chunk held.
    if (chunks.includes(null)) this.beginFreshPull(this.manifest.afterRestore);
  }

  /** The stored tick totals of the month chunks that are not loaded yet, by chunk name. */
  readUnloadedTicks(): Promise<Map<string, TickDays>> {
    return this.files.readTicks(this.listUnloadedChunks());
  }

  /** Changes memory only, and needs every chunk loaded. */
  apply(answer: PullAnswer): Rollback[] {
    if (answer.reset) this.beginFreshPull(true);
    const { generation, afterRestore, pulled } = this.manifest;
    const removedTripIds = new Set([...this.manifest.removedTripIds, ...answer.removedTripIds]);
    const rollbacks: Rollback[] = [];
    const returnedTrips: Rollback[] = [];

    for (const tripId of answer.removedTripIds) this.removeTrip(tripId);
    for (const record of answer.records) {
      const key = getRecordKey(record);
      const now = createLocalRecord(record, record.fields);
      const before = this.chunks.get(key);
      if (before && this.chunks.findChunk(key)?.generation !== generation)
        rollbacks.push({ before, now });
      if (record.kind === 'trip' && removedTripIds.delete(record.id)) {
        const tombstone = createLocalRecord(record, { ...record.fields, deleted: true });
        returnedTrips.push({ before: tombstone, now });
      }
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
      removedTripIds: [...removedTripIds].slice(-MAX_REMOVED_TRIP_IDS),
    };
    // An outdated device can create a deleted trip again long after the restore.
    return afterRestore ? [...rollbacks, ...returnedTrips] : returnedTrips;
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

  /** Orphaned chunks only waste space, so a failure is left for the next start. */
  removeOrphanedChunks(): Promise<void> {
    return this.files.removeAllExcept(this.manifest.chunks).catch(() => undefined);
  }

  private beginFreshPull(afterRestore: boolean): void {
    const generation = this.manifest.generation + 1;
    this.manifest = { ...this.manifest, cursor: null, generation, afterRestore };
  }

  private removeTrip(tripId: string): void {
    const key = getRecordKey({ kind: 'trip', id: tripId });
    this.chunks.remove(key);
    this.onChange(key);
    for (const chunk of this.chunks.listPartition(getTripPartition(tripId))) this.drop(chunk);
  }

  private drop(chunk: Chunk): void {
    this.chunks.drop(chunk);
    for (const key of chunk.records.keys()) this.onChange(key);
  }
}
