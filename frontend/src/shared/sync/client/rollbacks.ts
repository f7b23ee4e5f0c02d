import type { Change } from '@dayfarer/core/api';
import { definitionOf, GENERATED_STAMP, KIND_NAMES, tripScopeOf } from '@dayfarer/core/records';
import { getAddress, getFields, getRecordKey } from '../localRecord';
import type { LocalData } from '../LocalData';
import { TRIP_LOST_CODE, type NewEntry } from '../storage/Outbox';
import type { Rollback } from '../storage/Replica';
import { getChangedFields } from '../writer';
import { createMemberRemoval } from './memberRemovals';
import { createRefusal, type Reason } from './refusals';

const ROLLED_BACK: Reason = {
  code: 'rolled_back',
  message: 'Dayfarer was restored from a backup that did not have this yet.',
};
const DELETION_ROLLED_BACK: Reason = {
  code: ROLLED_BACK.code,
  message:
    'Dayfarer was restored from a backup from before this was deleted. Retry deletes it again.',
};
const MEMBER_ROLLED_BACK: Reason = {
  code: ROLLED_BACK.code,
  message: 'Dayfarer was restored from a backup from before they joined. Invite them again.',
};
const ACCESS_ROLLED_BACK: Reason = {
  code: TRIP_LOST_CODE,
  message: 'Dayfarer was restored from a backup. Ask for a new invite.',
};

/**
 * Queues what a restored server lacks, ahead of the unsent edits that may depend on it.
 * Call it before the view is published, while `local.index` still holds the old records.
 */
export function queueRollbacks(local: LocalData, rollbacks: readonly Rollback[]): void {
  if (rollbacks.length === 0) return;
  const entries = rollbacks
    .filter((rollback) => canRedo(local, rollback))
    .flatMap((rollback) => createEntries(local, rollback))
    .sort((a, b) => KIND_NAMES.indexOf(a.change.kind) - KIND_NAMES.indexOf(b.change.kind));
  const memberRemovals = rollbacks
    .filter((rollback) => isMemberRestored(rollback) && !isCollaborator(local, rollback))
    .map(({ before }) => createMemberRemoval(before));
  local.outbox.prepend([...entries, ...memberRemovals]);
}

function canRedo(local: LocalData, rollback: Rollback): boolean {
  const { kind, entity } = rollback.before;
  // A collaborator who sent a missing trip's record would become its owner.
  if (definitionOf(kind).ownerOnly && isCollaborator(local, rollback)) return false;
  if (rollback.now) return kind !== 'traveller' || entity.role === 'companion';
  // A missing member returns as a companion, so that their expenses stay valid until they rejoin.
  if (kind === 'traveller') return entity.id !== local.plans.account.id;
  // A missing tombstone is redone too, or an outdated device would create the record again.
  return !entity.deleted || !isAccessLost(local, rollback);
}

function createEntries(local: LocalData, rollback: Rollback): NewEntry[] {
  const changes = [...createFieldChanges(local, rollback), ...createOtherTextChanges(rollback)];
  const reason = chooseReason(local, rollback);
  return changes.map((change) =>
    reason ? { change, refusal: createRefusal(local, change, reason) } : { change }
  );
}

/**
 * Null sends the changes without listing them. That is for a record that has been edited since:
 * only the server's field stamps can tell which of its old values were lost and which replaced.
 */
function chooseReason(local: LocalData, rollback: Rollback): Reason | null {
  const { before, now } = rollback;
  if (now && now.entity.updatedAt > before.entity.updatedAt) return null;
  if (isAccessLost(local, rollback)) return ACCESS_ROLLED_BACK;
  if (before.entity.deleted) return DELETION_ROLLED_BACK;
  const isMember = before.kind === 'traveller' && before.entity.role === 'member';
  return isMember ? MEMBER_ROLLED_BACK : ROLLED_BACK;
}

function createFieldChanges(local: LocalData, { before, now }: Rollback): Change[] {
  const address = getAddress(before);
  const expected = { ...getFields(before) };
  for (const { change, refusal } of local.outbox.entriesFor(getRecordKey(address))) {
    if (!refusal && change.updatedAt !== GENERATED_STAMP) Object.assign(expected, change.fields);
  }
  const fields = getChangedFields(before.kind, now && getFields(now), expected);
  const { updatedAt } = before.entity;
  return Object.keys(fields).length > 0 ? [{ ...address, fields, updatedAt }] : [];
}

/** A journal entry's losing texts are not writable, so each is sent as an edit that loses again. */
function createOtherTextChanges({ before, now }: Rollback): Change[] {
  if (before.kind !== 'journalEntry') return [];
  const serverTexts = now?.kind === 'journalEntry' ? [now.entity, ...now.entity.otherTexts] : [];
  return before.entity.otherTexts
    .filter(({ textId }) => !serverTexts.some((each) => each.textId === textId))
    .map((fields) => ({ ...getAddress(before), fields, updatedAt: GENERATED_STAMP }));
}

function isCollaborator({ index, plans }: LocalData, { before }: Rollback): boolean {
  const id = tripScopeOf(getAddress(before));
  if (id === undefined) return false;
  const trip = before.kind === 'trip' ? before.entity : index.get({ kind: 'trip', id });
  return trip?.ownerId !== plans.account.id;
}

function isAccessLost(local: LocalData, rollback: Rollback): boolean {
  const id = tripScopeOf(getAddress(rollback.before));
  const isTripMissing = id !== undefined && !local.replica.get(getRecordKey({ kind: 'trip', id }));
  return isTripMissing && isCollaborator(local, rollback);
}

/** A later `now.updatedAt` means that the member rejoined while this device was offline. */
function isMemberRestored({ before, now }: Rollback): boolean {
  if (before.kind !== 'traveller' || now?.kind !== 'traveller') return false;
  const hasRoleReverted = before.entity.role === 'former' && now.entity.role === 'member';
  return hasRoleReverted && before.entity.updatedAt > now.entity.updatedAt;
}
