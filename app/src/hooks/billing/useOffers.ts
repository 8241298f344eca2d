import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Offer } from '@/services/billing/billing';
import { useServices } from '../useRuntime';

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  // Never cached between visits: the price and the trial shown must be the store's current ones.
  return useQuery({
    queryKey: ['offers'],
    queryFn: billing === null ? skipToken : () => billing.getOffers(),
    gcTime: 0,
  });
}
