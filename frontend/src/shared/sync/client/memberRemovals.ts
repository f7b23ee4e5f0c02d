import type { Ref } from '@dayfarer/core/records';
import { getAddress, type LocalRecord } from '../localRecord';
import type { Entry, NewEntry } from '../storage/Outbox';

// A push cannot write `role`, so these outbox entries are sent with `Transport.removeMember`.

export function createMemberRemoval(traveller: LocalRecord): NewEntry {
  const { updatedAt } = traveller.entity;
  return { change: { ...getAddress(traveller), fields: { role: 'former' }, updatedAt } };
}

export function isMemberRemoval(entry: Entry): entry is Entry & { change: Ref<'traveller'> } {
  return entry.change.kind === 'traveller' && entry.change.fields.role === 'former';
}
