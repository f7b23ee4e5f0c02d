import type { Invite } from '@dayfarer/core/api';

export interface InviteStore {
  add(invite: Invite): Promise<void>;
  find(id: string): Promise<Invite | undefined>;
  /** Those of one trip, or to one address; the oldest first. */
  pending(by: 'tripId' | 'email', value: string): Promise<Invite[]>;
  setStatus(id: string, status: Invite['status']): Promise<void>;
  /** Whatever their status. */
  removeAllTo(email: string): Promise<void>;
}
