import {
  type Challenge,
  findFeaturedChallenge,
  sortChallenges,
} from '@sorrel/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../context/SessionContext';
import { listChallenges } from '../../services/challenges.service';
import { useToday } from '../useClock';
import { GROUPS_QUERY_KEY } from './useGroups';
import { usePendingDeletionIds } from './useUndoableDeletion';

export function useChallenges(groupId: string): UseQueryResult<Challenge[]> {
  const api = useApi();
  const deletedIds = usePendingDeletionIds();
  return useQuery({
    queryKey: [...GROUPS_QUERY_KEY, groupId, 'challenges'],
    queryFn: ({ signal }) => listChallenges(api, groupId, signal),
    select: challenges =>
      sortChallenges(challenges).filter(({ id }) => !deletedIds.includes(id)),
  });
}

export function useFeaturedChallenge(groupId: string): Challenge | undefined {
  const { data: challenges = [] } = useChallenges(groupId);
  return findFeaturedChallenge(challenges, useToday());
}
