import type { Tick } from '@dayfarer/core/progress';

/** Questions about accounts that the record store's look-ups by id do not answer. */
export interface AccountStore {
  findIdByEmail(email: string): Promise<string | undefined>;
  /** The trips that a user is, or once was, a member of. */
  listJoinedTripIds(userId: string): Promise<string[]>;
  /** Includes deleted records. Ticks with the same date and UTC offset may be merged, with XP summed. */
  listTicks(kind: 'task' | 'subtask', userId: string): Promise<Tick[]>;
}
