import type { Account } from '@sorrel/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { getAccount } from '../services/account.service';

export const ACCOUNT_QUERY_KEY = ['account'];

/** The user's Premium state and remaining quotas, from the server. */
export function useAccount(): UseQueryResult<Account> {
  const api = useApi();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }) => getAccount(api, signal),
  });
}
