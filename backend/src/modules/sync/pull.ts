import type { PullAnswer, PullLayout } from '@dayfarer/core/api';
import { createUnauthorizedError } from '../../common/errors';
import type { Services } from '../../services';
import type { SerializedBatch, VisibleScopes } from '../records';
import { encodeCursor, type Cursor } from './cursor';
import { readPage } from './page';

export interface SerializedPullAnswer extends Omit<PullAnswer, 'records'> {
  layout: PullLayout;
  batches: SerializedBatch[];
}

export interface Pulled {
  answer: SerializedPullAnswer;
  hasPriority: boolean;
}

export async function pull(
  services: Services,
  userId: string,
  cursor: Cursor | null,
  layout: PullLayout
): Promise<Pulled> {
  const visible = await visibleScopes(services, userId);
  const reset = cursor !== null && !isCursorValid(cursor, visible, userId);
  const from = cursor && !reset ? cursor : { scopes: [] };
  const { batches, next, more } = await readPage(
    services.stores.records,
    visible.heads,
    from,
    layout
  );
  if (await containsRevokedRecords(services, userId, visible, batches)) {
    return pull(services, userId, cursor, layout);
  }

  const versions = versionsOf(visible);
  const missingIds = (cursor?.scopes ?? []).map(([id]) => id).filter((id) => !versions.has(id));
  const answer: SerializedPullAnswer = {
    layout,
    batches,
    removedTripIds: reset ? await selectDeletedTripIds(services, missingIds) : missingIds,
    cursor: encodeCursor({ epoch: visible.epoch, ...next }),
    more,
    clock: batches.reduce(laterStamp, services.clock().toISOString()),
  };
  if (reset) answer.reset = true;
  return { answer, hasPriority: hasPriority(visible) };
}

export function stringifyPullAnswer({
  layout,
  batches,
  ...envelope
}: SerializedPullAnswer): string {
  const key = layout === 'columns' ? 'batches' : 'records';
  const items = batches.map((batch) => batch.json).join(',');
  return `{"${key}":[${items}],${JSON.stringify(envelope).slice('{'.length)}`;
}

/** The user is Premium, or a member of a Premium owner's trip. */
export function hasPriority({ heads }: VisibleScopes): boolean {
  return heads.some((head) => head.ownerIsPremium);
}

export async function visibleScopes({ stores }: Services, userId: string): Promise<VisibleScopes> {
  const visible = await stores.scopes.visibleTo(userId);
  if (!visible) throw createUnauthorizedError();
  return visible;
}

/** A cursor ahead of the database shows a restore, even if nobody renewed the epoch. */
function isCursorValid({ epoch, scopes }: Cursor, visible: VisibleScopes, userId: string): boolean {
  const versions = versionsOf(visible);
  return (
    epoch === visible.epoch &&
    scopes.some(([id]) => id === userId) &&
    scopes.every(([id, , goal]) => goal <= (versions.get(id) ?? Infinity))
  );
}

/** After a restore a missing trip may only be newer than the backup, so the device must keep it. */
async function selectDeletedTripIds({ stores }: Services, tripIds: string[]): Promise<string[]> {
  const scopes = await stores.scopes.lock('trip', tripIds);
  return scopes.filter(({ closed }) => closed).map(({ id }) => id);
}

/** Whether the page holds something that was written to a trip after the user had lost it. */
async function containsRevokedRecords(
  services: Services,
  userId: string,
  visible: VisibleScopes,
  batches: readonly SerializedBatch[]
): Promise<boolean> {
  const versions = versionsOf(visible);
  const newer = batches.filter(({ scopeId, version }) => version > (versions.get(scopeId) ?? 0));
  if (newer.length === 0) return false;
  const stillVisible = versionsOf(await visibleScopes(services, userId));
  return newer.some(({ scopeId }) => !stillVisible.has(scopeId));
}

function versionsOf({ heads }: VisibleScopes): Map<string, number> {
  return new Map(heads.map((head) => [head.id, head.version]));
}

function laterStamp(stamp: string, { updatedAt }: SerializedBatch): string {
  return updatedAt > stamp ? updatedAt : stamp;
}
