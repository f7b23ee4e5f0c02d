import type { CalendarDate } from '@dayfarer/core/dates';
import { tallyTicks, type DayTicks, type TickDays } from '@dayfarer/core/progress';
import { KINDS } from '@dayfarer/core/records';
import { z } from 'zod';
import { parseStoredJson, type KeyValueStorage } from '@/shared/services';
import { getAddress, getRecordKey, type LocalRecord } from '../localRecord';
import type { Chunk, ChunkSet } from './ChunkSet';
import { isMonthPartition } from './partitions';

// At three bytes a character, still well under the 2 MB that Android can read back.
const MAX_CHUNK_CHARS = 250_000;
const TICKS = '.ticks';

// The server checked each field already, and a full check of ten years would slow the start.
const recordsSchema = z.custom<LocalRecord[]>(
  (records) =>
    Array.isArray(records) && records.every((each) => each.kind in KINDS && each.entity.id)
);
const ticksSchema = z.custom<[CalendarDate, DayTicks][]>(
  (entries) =>
    Array.isArray(entries) &&
    entries.every(
      ([date, { granted, tasks, offsets }]) =>
        typeof date === 'string' &&
        Number.isFinite(granted) &&
        Number.isFinite(tasks) &&
        offsets.every(Number.isFinite)
    )
);

/** A chunk's name is `generation/partition/id`. */
export function parseChunkName(name: string): Pick<Chunk, 'generation' | 'partition'> {
  const [generation, partition = ''] = name.split('/');
  return { generation: Number(generation), partition };
}

/** Chunks in storage. Each is written once, under a new name; a month's has its tick totals beside it. */
export class ChunkStore {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly newId: () => string
  ) {}

  /** Null for each chunk that is missing or damaged. */
  async read(names: readonly string[]): Promise<(Chunk | null)[]> {
    const texts = await this.readTexts(names);
    return names.map((name, index) => {
      const held = parseStoredJson(texts[index], recordsSchema);
      if (!held) return null;
      const records = new Map(held.map((record) => [getRecordKey(getAddress(record)), record]));
      return { ...parseChunkName(name), storedAs: name, records };
    });
  }

  async readTicks(names: readonly string[]): Promise<Map<string, TickDays>> {
    const months = names.filter((name) => isMonthPartition(parseChunkName(name).partition));
    const texts = await this.readTexts(months.map((name) => name + TICKS));
    return new Map(
      months.map((name, index) => [name, new Map(parseStoredJson(texts[index], ticksSchema))])
    );
  }

  async writeChanged(chunks: ChunkSet): Promise<void> {
    const names = new Map<Chunk, string>();
    const entries: [string, string][] = [];
    const changed = chunks.all().filter((chunk) => chunk.storedAs === null);
    for (let chunk = changed.pop(); chunk; chunk = changed.pop()) {
      const records = [...chunk.records.values()];
      const text = JSON.stringify(records);
      if (text.length > MAX_CHUNK_CHARS && records.length > 1) {
        changed.push(chunk, chunks.split(chunk));
        continue;
      }
      const name = `${chunk.generation}/${chunk.partition}/${this.newId().slice(-12)}`;
      names.set(chunk, name);
      entries.push([name, text]);
      if (isMonthPartition(chunk.partition))
        entries.push([name + TICKS, JSON.stringify([...ticksIn(records)])]);
    }
    await this.storage.setMany(entries);
    for (const [chunk, name] of names) chunk.storedAs = name;
  }

  remove(names: readonly string[]): Promise<void> {
    return this.storage.removeMany(withTicks(names));
  }

  /** Removes what a crash left behind. */
  async removeAllExcept(names: readonly string[]): Promise<void> {
    const kept = new Set(withTicks(names));
    await this.storage.removeMany((await this.storage.keys()).filter((key) => !kept.has(key)));
  }

  /** One value that cannot be read must not take the others with it. */
  private async readTexts(keys: readonly string[]): Promise<(string | null)[]> {
    try {
      return await this.storage.getMany(keys);
    } catch {
      if (keys.length === 1) return [null];
      return (await Promise.all(keys.map((key) => this.readTexts([key])))).flat();
    }
  }
}

function withTicks(names: readonly string[]): string[] {
  return names.flatMap((name) => [name, name + TICKS]);
}

function ticksIn(records: readonly LocalRecord[]): TickDays {
  return tallyTicks(
    records.flatMap(({ kind, entity }) => (kind === 'task' ? [entity] : [])),
    records.flatMap(({ kind, entity }) => (kind === 'subtask' ? [entity] : []))
  );
}
