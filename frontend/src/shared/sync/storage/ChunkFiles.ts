import { tallyTicks, type TickDays } from '@dayfarer/core/progress';
import { KINDS } from '@dayfarer/core/records';
import { z } from 'zod';
import { parseStored, type KeyValueStorage } from '@/shared/services';
import { addressOf, keyOf, type HeldRecord } from '../heldRecord';
import type { Chunk, ChunkSet } from './ChunkSet';
import { isMonthShelf } from './shelves';

// At three bytes a character, still well under the 2 MB that Android can read back.
const MAX_CHUNK_CHARS = 250_000;
const TICKS = '.ticks';

// The server checked each field already, and a full check of ten years would slow the start.
const recordsSchema = z.custom<HeldRecord[]>(
  (records) =>
    Array.isArray(records) && records.every((each) => each.kind in KINDS && each.entity.id)
);
const ticksSchema = z.array(
  z.tuple([
    z.string(),
    z.object({ granted: z.number(), tasks: z.number(), offsets: z.array(z.number()) }),
  ])
);

/** A chunk's name is `generation/shelf/id`. */
export function describeChunk(name: string): Pick<Chunk, 'generation' | 'shelf'> {
  const [generation, shelf = ''] = name.split('/');
  return { generation: Number(generation), shelf };
}

/** Chunks in storage. Each is written once, under a new name; a month's has its tick totals beside it. */
export class ChunkFiles {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly newId: () => string
  ) {}

  /** Null for each chunk that is missing or damaged. */
  async read(names: readonly string[]): Promise<(Chunk | null)[]> {
    const texts = await this.readTexts(names);
    return names.map((name, index) => {
      const held = parseStored(texts[index], recordsSchema);
      if (!held) return null;
      const records = new Map(held.map((record) => [keyOf(addressOf(record)), record]));
      return { ...describeChunk(name), storedAs: name, records };
    });
  }

  async readTicks(names: readonly string[]): Promise<Map<string, TickDays>> {
    const months = names.filter((name) => isMonthShelf(describeChunk(name).shelf));
    const texts = await this.readTexts(months.map((name) => name + TICKS));
    return new Map(
      months.map((name, index) => [name, new Map(parseStored(texts[index], ticksSchema))])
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
      const name = `${chunk.generation}/${chunk.shelf}/${this.newId().slice(-12)}`;
      names.set(chunk, name);
      entries.push([name, text]);
      if (isMonthShelf(chunk.shelf))
        entries.push([name + TICKS, JSON.stringify([...ticksIn(records)])]);
    }
    await this.storage.setMany(entries);
    for (const [chunk, name] of names) chunk.storedAs = name;
  }

  remove(names: readonly string[]): Promise<void> {
    return this.storage.removeMany(withTicks(names));
  }

  /** Removes what a crash left behind. */
  async keepOnly(names: readonly string[]): Promise<void> {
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

function ticksIn(records: readonly HeldRecord[]): TickDays {
  return tallyTicks(
    records.flatMap(({ kind, entity }) => (kind === 'task' ? [entity] : [])),
    records.flatMap(({ kind, entity }) => (kind === 'subtask' ? [entity] : []))
  );
}
