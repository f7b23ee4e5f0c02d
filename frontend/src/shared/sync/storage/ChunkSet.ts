import { addressOf, keyOf, type HeldRecord } from '../heldRecord';
import { CURRENT_SHELF, taskShelf, tripShelf } from './shelves';

const RECORDS_PER_CHUNK = 200;

export interface Chunk {
  shelf: string;
  /** Each fresh pull begins a generation; older chunks hold what it has not confirmed yet. */
  generation: number;
  /** Where exactly these records are stored, or null once they have changed. */
  storedAs: string | null;
  records: Map<string, HeldRecord>;
}

/** The server's records in memory, each placed in a bounded chunk of its shelf. */
export class ChunkSet {
  private readonly shelves = new Map<string, Set<Chunk>>();
  private readonly homes = new Map<string, Chunk>();
  private readonly subtaskKeys = new Map<string, Set<string>>();

  all(): Chunk[] {
    return [...this.shelves.values()].flatMap((chunks) => [...chunks]);
  }

  on(shelf: string): Chunk[] {
    return [...(this.shelves.get(shelf) ?? [])];
  }

  homeOf(key: string): Chunk | undefined {
    return this.homes.get(key);
  }

  get(key: string): HeldRecord | undefined {
    return this.homes.get(key)?.records.get(key);
  }

  add(chunk: Chunk): Chunk {
    addTo(this.shelves, chunk.shelf, chunk);
    chunk.records.forEach((record, key) => this.register(key, record, chunk));
    return chunk;
  }

  drop(chunk: Chunk): void {
    this.shelves.get(chunk.shelf)?.delete(chunk);
    for (const key of chunk.records.keys()) this.homes.delete(key);
  }

  put(record: HeldRecord, generation: number): void {
    const key = keyOf(addressOf(record));
    const shelf = this.shelfOf(record);
    let home = this.homes.get(key);
    if (home?.shelf !== shelf || home.generation !== generation) {
      this.remove(key);
      home = this.withRoom(shelf, generation);
    }
    home.records.set(key, record);
    home.storedAs = null;
    this.register(key, record, home);
    if (record.kind === 'task') this.bringSubtasks(record.entity.id, shelf);
  }

  remove(key: string): void {
    const home = this.homes.get(key);
    if (!home) return;
    this.homes.delete(key);
    home.records.delete(key);
    home.storedAs = null;
    if (home.records.size === 0) this.drop(home);
  }

  /** Moves half of a chunk's records into a new chunk, and returns that. */
  split(chunk: Chunk): Chunk {
    const records = new Map([...chunk.records].slice(chunk.records.size / 2));
    for (const key of records.keys()) chunk.records.delete(key);
    return this.add({ ...chunk, records });
  }

  private shelfOf({ kind, entity }: HeldRecord): string {
    if (kind === 'task') return taskShelf(entity);
    if (kind === 'subtask') {
      return this.homes.get(keyOf({ kind: 'task', id: entity.taskId }))?.shelf ?? CURRENT_SHELF;
    }
    return 'tripId' in entity ? tripShelf(entity.tripId) : CURRENT_SHELF;
  }

  private withRoom(shelf: string, generation: number): Chunk {
    const roomy = this.on(shelf).find(
      (chunk) => chunk.generation === generation && chunk.records.size < RECORDS_PER_CHUNK
    );
    return roomy ?? this.add({ shelf, generation, storedAs: null, records: new Map() });
  }

  private register(key: string, record: HeldRecord, home: Chunk): void {
    this.homes.set(key, home);
    if (record.kind === 'subtask') addTo(this.subtaskKeys, record.entity.taskId, key);
  }

  private bringSubtasks(taskId: string, shelf: string): void {
    for (const key of this.subtaskKeys.get(taskId) ?? []) {
      const home = this.homes.get(key);
      const subtask = home?.records.get(key);
      if (home && subtask && home.shelf !== shelf) this.put(subtask, home.generation);
    }
  }
}

function addTo<Member>(groups: Map<string, Set<Member>>, name: string, member: Member): void {
  groups.set(name, (groups.get(name) ?? new Set<Member>()).add(member));
}
