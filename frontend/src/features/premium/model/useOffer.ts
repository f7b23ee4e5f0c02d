import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices, type BillingService, type Plan } from '@/shared/services';
import { usePlans } from '@/shared/sync';
import { planNameOf } from './plans';

export type Offer =
  | { status: 'unavailable' | 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; billing: BillingService; plans: Plan[]; suggested: Plan };

/** What the store sells. */
export function useOffer(): Offer {
  const { billing } = useServices();
  const {
    data: plans,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['premium-plans'],
    queryFn: billing ? () => billing.getPlans() : skipToken,
  });
  if (!billing) return { status: 'unavailable' };
  if (!plans) return isError ? { status: 'failed', retry: refetch } : { status: 'loading' };
  const suggested = plans.find(({ period }) => period === 'year') ?? plans[0];
  return suggested ? { status: 'ready', billing, plans, suggested } : { status: 'unavailable' };
}

export function usePlanName(): string {
  const account = usePlans((plans) => plans.account);
  const offer = useOffer();
  return planNameOf(account, offer.status === 'ready' ? offer.plans : []);
}
