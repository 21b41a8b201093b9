import type { Group } from '@sorrel/domain';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi, useUser } from '../../context/SessionContext';
import { listGroups } from '../../services/groups.service';

/** Also the prefix of the feed and challenge keys, so invalidating it refetches those. */
export const GROUPS_QUERY_KEY = ['groups'];

export function useGroups(): UseQueryResult<Group[]> {
  const api = useApi();
  return useQuery({
    queryKey: GROUPS_QUERY_KEY,
    queryFn: ({ signal }) => listGroups(api, signal),
  });
}

/** Returns a function that caches a created or joined group, so that its screen opens without a refetch. */
export function useCacheGroup(): (group: Group) => void {
  const queryClient = useQueryClient();
  return group => {
    queryClient.setQueryData<Group[]>(GROUPS_QUERY_KEY, (groups = []) => [
      ...groups.filter(({ id }) => id !== group.id),
      group,
    ]);
  };
}

export function useViewerId(): string {
  return useUser().session.userId;
}

export function useIsOwner(group: Group): boolean {
  return useViewerId() === group.ownerId;
}
