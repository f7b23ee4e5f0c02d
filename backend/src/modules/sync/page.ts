import type { PullLayout } from '@dayfarer/core/api';
import { LIMITS } from '@dayfarer/core/limits';
import { KIND_NAMES, type Kind } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import type { PageLimit, RecordStore, ScopeHead, SerializedBatch, VersionRange } from '../records';
import type { Cursor } from './cursor';

const RECORDS_PER_PAGE = 2500;
// What an answer needs beside its records: once, and for each scope that it names.
const ENVELOPE_BYTES = 500;
const BYTES_PER_SCOPE = 120;

type Position = Omit<Cursor, 'epoch'>;

interface ScopePass {
  head: ScopeHead;
  had: number;
  goal: number;
}

export interface Page {
  batches: SerializedBatch[];
  next: Position;
  more: boolean;
}

/** Kinds come in their declared order: the account first, and a trip before what is in it. */
export async function readPage(
  store: RecordStore,
  heads: readonly ScopeHead[],
  from: Position,
  layout: PullLayout
): Promise<Page> {
  const passes = passesFrom(from, heads);
  const batches: SerializedBatch[] = [];
  const remaining: PageLimit = {
    count: RECORDS_PER_PAGE,
    bytes:
      LIMITS.pullBytes - ENVELOPE_BYTES - BYTES_PER_SCOPE * (heads.length + from.scopes.length),
  };

  for (const kind of KIND_NAMES.slice(from.last ? KIND_NAMES.indexOf(from.last.kind) : 0)) {
    const ranges = unreadRanges(kind, passes, from.last);
    if (ranges.length === 0) continue;
    for (const batch of await store.listSince(kind, ranges, layout, remaining)) {
      const last = batches.at(-1);
      if (last && (batch.recordCount > remaining.count || batch.maxJsonBytes > remaining.bytes)) {
        return { batches, next: pausedAt(last, passes), more: true };
      }
      batches.push(batch);
      remaining.count -= batch.recordCount;
      remaining.bytes = Math.max(0, remaining.bytes - batch.maxJsonBytes);
    }
  }
  return {
    batches,
    next: { scopes: passes.map(({ head, goal }) => [head.id, goal, goal]) },
    more: passes.some(({ head, goal }) => goal < head.version),
  };
}

/** A trip that was joined during an unfinished pass has the goal 0, and waits for the next. */
function passesFrom({ scopes, last }: Position, heads: readonly ScopeHead[]): ScopePass[] {
  const known = new Map(scopes.map(([id, had, goal]) => [id, { had, goal }]));
  return heads
    .map((head) => {
      const { had = 0, goal = 0 } = known.get(head.id) ?? {};
      return { head, had, goal: last ? goal : head.version };
    })
    .sort((a, b) => compareText(a.head.id, b.head.id));
}

function unreadRanges(kind: Kind, passes: ScopePass[], last: Position['last']): VersionRange[] {
  const resume = last?.kind === kind ? last : undefined;
  return passes.flatMap(({ head, had, goal }) => {
    if (goal === had || (resume && head.id < resume.scopeId)) return [];
    const after = head.id === resume?.scopeId ? resume.version : had;
    const latest = head.kindVersions[kind] ?? 0;
    return latest > after ? [{ scopeId: head.id, after, latest }] : [];
  });
}

function pausedAt({ kind, scopeId, version }: SerializedBatch, passes: ScopePass[]): Position {
  return {
    scopes: passes.map(({ head, had, goal }) => [head.id, had, goal]),
    last: { kind, scopeId, version },
  };
}
