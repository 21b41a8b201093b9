import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../context/AppContext';
import type { OfferPlan } from '../../types/billing.type';

export function useOffer(): UseQueryResult<OfferPlan[]> {
  const { billing } = useDependencies();
  return useQuery({ queryKey: ['offer'], queryFn: () => billing.getOffer() });
}
