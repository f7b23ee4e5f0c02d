import type { PullLayout } from '@dayfarer/core/api';
import type { FieldValues, Kind } from '@dayfarer/core/records';
import type { Stamps } from './stamps';

export interface RecordKey {
  kind: Kind;
  /** The id of the user or the trip that holds the record. */
  scopeId: string;
  id: string;
}

/** What the server remembers in order to merge. Devices never see it. */
interface History {
  stamps: Stamps;
  replacedTextIds?: string[];
  /** Set once the cleanup job has replaced the content with placeholders. */
  erased?: true;
}

export interface MergeableRecord extends RecordKey {
  fields: FieldValues;
  history: History;
  /** True for a record that is not stored yet. */
  isNew?: boolean;
}

interface Versioned {
  /** Each write takes its scope's next version, so no two records in a scope share one. */
  version: number;
}

export type StoredRecord = Omit<MergeableRecord, 'isNew'> & Versioned;

/** Consecutive records of one kind and scope, with the highest `version` and `updatedAt` among them. */
export interface SerializedBatch extends Versioned, Omit<RecordKey, 'id'> {
  updatedAt: string;
  recordCount: number;
  /** By layout: one `ColumnBatch`, or `SyncRecord`s separated by commas. */
  json: string;
  /** An upper bound of its size in a pull's response. */
  maxJsonBytes: number;
}

export interface VersionRange {
  scopeId: string;
  after: number;
  /** The newest version that the caller knows of. It is a size hint, and limits nothing. */
  latest?: number;
}

export interface PageLimit {
  count: number;
  bytes: number;
}

/** One store for every synced kind. */
export interface RecordStore {
  /** Those of the records that exist. */
  find(kind: Kind, keys: readonly RecordKey[]): Promise<MergeableRecord[]>;
  /**
   * Records in the order of `ranges`, then of version. The first record that exceeds `pageLimit` comes
   * as a last batch of its own, so that the caller can tell that there are more.
   */
  listSince(
    kind: Kind,
    ranges: readonly VersionRange[],
    layout: PullLayout,
    pageLimit?: PageLimit
  ): Promise<SerializedBatch[]>;
  /** Deleted records that are not yet erased and whose `updatedAt` is before `cutoff`. */
  findErasable(kind: Kind, cutoff: string, limit: number): Promise<RecordKey[]>;
  /** Writes whole records, each at most once, and updates their scopes' versions and counts. */
  save(kind: Kind, records: readonly StoredRecord[], hints: { allNew: boolean }): Promise<void>;
}

export interface Scope {
  id: string;
  /** A user's scope is its own owner. */
  ownerId: string;
  version: number;
  /** Includes deleted records. */
  recordCount: number;
  /** In a user's scope, the trips that the user has ever created. */
  tripCount: number;
  closed: boolean;
}

export interface ScopeHead {
  id: string;
  version: number;
  /** The newest version of each kind, so that a pull reads only the kinds that changed. */
  kindVersions: Partial<Record<Kind, number>>;
  ownerIsPremium: boolean;
}

export interface VisibleScopes {
  /** Changes when a backup is restored. */
  epoch: string;
  /** The user's own scope, then those of their trips. */
  heads: ScopeHead[];
}

export interface ScopeStore {
  /** False if the id is or ever was taken. */
  create(id: string, ownerId: string): Promise<boolean>;
  /** Locks, in the order of their ids, those that exist and are of this type. */
  lock(type: 'user' | 'trip', ids: readonly string[]): Promise<Scope[]>;
  /** Locks the scopes that are open and that no other transaction has locked. It never waits. */
  tryLock(ids: readonly string[]): Promise<Scope[]>;
  /** Undefined if there is no such user. */
  visibleTo(userId: string): Promise<VisibleScopes | undefined>;
  /** Removes all of a scope's records for good. */
  close(id: string): Promise<void>;
  /** Makes every device pull afresh. */
  renewEpoch(): Promise<void>;
}
