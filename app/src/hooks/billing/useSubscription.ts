import type { Subscription } from '@sorrel/domain';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi } from '../../context/SessionContext';
import {
  getSubscription,
  verifyPurchase,
} from '../../services/billing.service';
import { ACCOUNT_QUERY_KEY } from '../useAccount';

const SUBSCRIPTION_QUERY_KEY = ['subscription'];

export function useSubscription(): UseQueryResult<Subscription> {
  const api = useApi();
  return useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: ({ signal }) => getSubscription(api, signal),
  });
}

/** Returns a function that sends purchase tokens to the server and resolves to whether they grant Premium. */
export function usePurchaseVerification(): (
  purchaseTokens: string[],
) => Promise<boolean> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useCallback(
    async purchaseTokens => {
      let isPremium = false;
      for (const purchaseToken of purchaseTokens) {
        const subscription = await verifyPurchase(api, purchaseToken);
        // Returning from Google Play starts a refetch, whose older reply could arrive later.
        await queryClient.cancelQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });
        queryClient.setQueryData(SUBSCRIPTION_QUERY_KEY, subscription);
        void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
        isPremium = subscription.premium;
      }
      return isPremium;
    },
    [api, queryClient],
  );
}
