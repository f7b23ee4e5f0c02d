import { updateAccount } from '../../backend/src/modules/accounts';
import { startSession } from '../../backend/src/modules/auth';
import { lockScopes, readAccount, readRecord } from '../../backend/src/modules/records';
import { addMember } from '../../backend/src/modules/trips';
import type { Services, Storage } from '../../backend/src/services';

type Identified = { id: string };

/** Short cuts that set a scene directly in the stores. */
export function arrangeWith(storage: Storage, now: () => Date) {
  return {
    /** Needs no code, so it spends none of the client's allowance of them. */
    startSession: (email: string, tz: string) =>
      startSession({ ...storage, clock: now } as Services, email, tz),

    makePremium: (user: Identified, isPremium = true) =>
      storage.transaction((tx) => {
        const premiumSource = isPremium ? 'operator' : null;
        return updateAccount(tx, user.id, { isPremium, premiumSource }, now());
      }),

    addMember: (trip: Identified, user: Identified) =>
      storage.transaction(async (tx) => {
        await lockScopes(tx, { userId: user.id, tripIds: [trip.id] });
        const stored = await readRecord(tx, 'trip', { id: trip.id });
        await addMember(tx, stored!, await readAccount(tx, user.id), now());
      }),
  };
}
