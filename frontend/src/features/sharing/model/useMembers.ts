import type { Traveller, Trip } from '@dayfarer/core/records';
import { usePlans } from '@/shared/sync';

export type Member = Pick<Traveller, 'id' | 'name'>;

/** The owner first. */
export function useMembers(trip: Trip): Member[] {
  const account = usePlans((plans) => plans.account);
  const travellers = usePlans((plans) => plans.inTrip('traveller', trip.id));
  return trip.memberIds.flatMap((id) =>
    id === account.id
      ? { id, name: account.displayName }
      : travellers.filter((traveller) => traveller.id === id)
  );
}
