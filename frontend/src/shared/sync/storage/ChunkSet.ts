import { getAddress, getRecordKey, type LocalRecord } from '../localRecord';
import { CURRENT_PARTITION, getTaskPartition, getTripPartition } from './partitions';

const RECORDS_PER_CHUNK = 200;

export interface Chunk {
  partition: string;
  /** Each fresh pull begins a generation; older chunks hold what it has not confirmed yet. */
  generation: number;
  /** Where exactly these records are stored, or null once they have changed. */
  storedAs: string | null;
  records: Map<string, LocalRecord>;
}

/** The server's records in memory, in bounded chunks per partition. */
export class ChunkSet {
  private readonly chunksByPartition = new Map<string, Set<Chunk>>();
  private readonly chunksByKey = new Map<string, Chunk>();
  private readonly subtaskKeys = new Map<string, Set<string>>();

  all(): Chunk[] {
    return [...this.chunksByPartition.values()].flatMap((chunks) => [...chunks]);
  }

  listPartition(partition: string): Chunk[] {
    return [...(this.chunksByPartition.get(partition) ?? [])];
  }

  findChunk(key: string): Chunk | undefined {
    return this.chunksByKey.get(key);
  }

  get(key: string): LocalRecord | undefined {
    return this.chunksByKey.get(key)?.records.get(key);
  }

  add(chunk: Chunk): Chunk {
    addTo(this.chunksByPartition, chunk.partition, chunk);
    chunk.records.forEach((record, key) => this.register(key, record, chunk));
    return chunk;
  }

  drop(chunk: Chunk): void {
    this.chunksByPartition.get(chunk.partition)?.delete(chunk);
    for (const key of chunk.records.keys()) this.chunksByKey.delete(key);
  }

  put(record: LocalRecord, generation: number): void {
    const key = getRecordKey(getAddress(record));
    const partition = this.getPartition(record);
    let chunk = this.chunksByKey.get(key);
    if (chunk?.partition !== partition || chunk.generation !== generation) {
      this.remove(key);
      chunk = this.getChunkWithCapacity(partition, generation);
    }
    chunk.records.set(key, record);
    chunk.storedAs = null;
    this.register(key, record, chunk);
    if (record.kind === 'task') this.moveSubtasks(record.entity.id, partition);
  }

  remove(key: string): void {
    const chunk = this.chunksByKey.get(key);
    if (!chunk) return;
    this.chunksByKey.delete(key);
    chunk.records.delete(key);
    chunk.storedAs = null;
    if (chunk.records.size === 0) this.drop(chunk);
  }

  /** Moves half of a chunk's records into a new chunk, and returns that. */
  split(chunk: Chunk): Chunk {
    const records = new Map([...chunk.records].slice(chunk.records.size / 2));
    for (const key of records.keys()) chunk.records.delete(key);
    return this.add({ ...chunk, records });
  }

  private getPartition({ kind, entity }: LocalRecord): string {
    if (kind === 'task') return getTaskPartition(entity);
    if (kind === 'subtask') {
      return (
        this.chunksByKey.get(getRecordKey({ kind: 'task', id: entity.taskId }))?.partition ??
        CURRENT_PARTITION
      );
    }
    return 'tripId' in entity ? getTripPartition(entity.tripId) : CURRENT_PARTITION;
  }

  private getChunkWithCapacity(partition: string, generation: number): Chunk {
    const existing = this.listPartition(partition).find(
      (chunk) => chunk.generation === generation && chunk.records.size < RECORDS_PER_CHUNK
    );
    return existing ?? this.add({ partition, generation, storedAs: null, records: new Map() });
  }

  private register(key: string, record: LocalRecord, chunk: Chunk): void {
    this.chunksByKey.set(key, chunk);
    if (record.kind === 'subtask') addTo(this.subtaskKeys, record.entity.taskId, key);
  }

  private moveSubtasks(taskId: string, partition: string): void {
    for (const key of this.subtaskKeys.get(taskId) ?? []) {
      const chunk = this.chunksByKey.get(key);
      const subtask = chunk?.records.get(key);
      if (chunk && subtask && chunk.partition !== partition) this.put(subtask, chunk.generation);
    }
  }
}

function addTo<Member>(groups: Map<string, Set<Member>>, name: string, member: Member): void {
  groups.set(name, (groups.get(name) ?? new Set<Member>()).add(member));
}
