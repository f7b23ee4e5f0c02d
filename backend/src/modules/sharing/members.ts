import { ApiError } from '../../common/errors';
import type { Services } from '../../services';
import { lockScopes } from '../records';
import { removeMember, requireTrip } from '../trips';
import { requireOwnTrip } from './access';

/** A member leaves, or the owner removes one. It works on any plan. */
export function endMembership(
  services: Services,
  callerId: string,
  { tripId, userId }: { tripId: string; userId: string }
): Promise<void> {
  return services.transaction(async (tx) => {
    await lockScopes(tx, { tripIds: [tripId] });
    const requireAccess = userId === callerId ? requireTrip : requireOwnTrip;
    const trip = await requireAccess(tx, callerId, tripId);
    if (userId === trip.ownerId) {
      throw new ApiError('forbidden', 'You own this trip, so you can delete it but not leave it.');
    }
    await removeMember(tx, trip, userId, services.clock());
  });
}
