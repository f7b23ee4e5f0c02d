import type { Invite } from '@dayfarer/core/api';
import type { InviteStore } from '../../../backend/src/modules/sharing';
import type { MemoryDatabase } from './database';

export function createMemoryInviteStore(db: MemoryDatabase): InviteStore {
  const invites = db.table<Invite>('invites', (invite) => [invite.tripId]);
  return {
    add: async (invite) => invites.set(invite.id, invite),
    find: async (id) => invites.get(id),
    pending: async (by, value) =>
      invites.where((invite) => invite[by] === value && invite.status === 'pending'),
    setStatus: async (id, status) => invites.update(id, { status }),
    removeAllTo: async (email) => invites.deleteWhere((invite) => invite.email === email),
  };
}
