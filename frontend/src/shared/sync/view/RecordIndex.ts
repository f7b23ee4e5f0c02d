import type { CalendarDate } from '@dayfarer/core/dates';
import { tickDate } from '@dayfarer/core/progress';
import type { Entity, FieldValues, Kind } from '@dayfarer/core/records';
import {
  getFields,
  isSameValue,
  getRecordKey,
  type Address,
  type LocalRecord,
} from '../localRecord';

/** The lists that a record of a kind can be in, beside the list of its whole kind. */
export const LIST = {
  all: '',
  open: 'open',
  due: (date: CalendarDate): string => `due/${date}`,
  finished: (date: CalendarDate): string => `finished/${date}`,
  /** The only list that holds deleted records, as their ticks still count. */
  ticked: (date: CalendarDate): string => `ticked/${date}`,
  under: (parentId: string): string => `under/${parentId}`,
};

interface List {
  members: Map<string, unknown>;
  snapshot: readonly unknown[] | null;
}

const EMPTY_LIST: readonly never[] = [];

/**
 * The records as the user sees them, in the lists that screens ask for. A record and a list keep
 * their identity until they change, so an edit costs, and redraws, only what it touched.
 */
export class RecordIndex {
  private readonly records = new Map<string, LocalRecord>();
  private readonly lists = new Map<string, List>();

  constructor(private readonly onTicksChange: (date: CalendarDate) => void) {}

  /** Deleted records too. */
  get<K extends Kind>(address: Address & { kind: K }): Entity<K> | undefined {
    return this.fields(address) as Entity<K> | undefined;
  }

  fields(address: Address): FieldValues | undefined {
    return this.records.get(getRecordKey(address))?.entity;
  }

  list<K extends Kind>(kind: K, name: string): readonly Entity<K>[] {
    const list = this.lists.get(`${kind}/${name}`);
    if (!list) return EMPTY_LIST;
    list.snapshot ??= [...list.members.values()];
    return list.snapshot as readonly Entity<K>[];
  }

  set(key: string, record: LocalRecord | undefined): void {
    const old = this.records.get(key);
    if (old === record || (old && record && isSameRecord(old, record))) return;

    const lists = record ? this.invalidateLists(record) : [];
    for (const list of old ? this.invalidateLists(old) : []) {
      if (!lists.includes(list)) list.members.delete(key);
    }
    for (const list of lists) list.members.set(key, record?.entity);
    if (record) this.records.set(key, record);
    else this.records.delete(key);
  }

  private invalidateLists(record: LocalRecord): List[] {
    const ticked =
      record.kind === 'task' || record.kind === 'subtask' ? tickDate(record.entity) : null;
    const names = record.entity.deleted ? [] : getListNames(record, ticked);
    if (ticked) {
      names.push(LIST.ticked(ticked));
      this.onTicksChange(ticked);
    }
    return names.map((name) => this.invalidateList(`${record.kind}/${name}`));
  }

  private invalidateList(name: string): List {
    let list = this.lists.get(name);
    if (!list) {
      list = { members: new Map(), snapshot: null };
      this.lists.set(name, list);
    }
    list.snapshot = null;
    return list;
  }
}

function getListNames({ kind, entity }: LocalRecord, ticked: CalendarDate | null): string[] {
  if ('tripId' in entity) return [LIST.under(entity.tripId)];
  const names = [LIST.all];
  if (kind === 'subtask') names.push(LIST.under(entity.taskId));
  if (kind === 'task') {
    if (!entity.done && !entity.routineId) names.push(LIST.open);
    if (entity.dueDate) names.push(LIST.due(entity.dueDate));
    if (entity.forTripId) names.push(LIST.under(entity.forTripId));
    if (ticked) names.push(LIST.finished(ticked));
  }
  return names;
}

function isSameRecord(a: LocalRecord, b: LocalRecord): boolean {
  const [before, after] = [getFields(a), getFields(b)];
  const names = Object.keys(after);
  return (
    names.length === Object.keys(before).length &&
    names.every((name) => isSameValue(before[name], after[name]))
  );
}
