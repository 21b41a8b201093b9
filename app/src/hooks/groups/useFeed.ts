import {
  applyReaction,
  type FeedItem,
  type FeedPage,
  type ReactionChange,
} from '@sorrel/domain';
import {
  type InfiniteData,
  type QueryFunctionContext,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useDependencies } from '../../context/AppContext';
import { useApi } from '../../context/SessionContext';
import { getFeedPage, setReaction } from '../../services/feed.service';
import { useGroupErrorToast } from './useGroupMutation';
import { GROUPS_QUERY_KEY } from './useGroups';
import { usePendingDeletionIds } from './useUndoableDeletion';

type SetReaction = (item: FeedItem, change: ReactionChange) => void;
type ItemReaction = ReactionChange & { item: FeedItem };
type Feed = InfiniteData<FeedPage>;

function getFeedQueryKey(groupId: string): string[] {
  return [...GROUPS_QUERY_KEY, groupId, 'feed'];
}

/** An item whose log is edited between two requests can be on both pages. */
function listFeedItems({ pages }: Feed): FeedItem[] {
  return uniqBy(
    pages.flatMap(page => page.items),
    item => item.id,
  );
}

function applyFeedReaction(feed: Feed, reaction: ItemReaction): Feed {
  const updateItem = (item: FeedItem): FeedItem =>
    item.id === reaction.item.id
      ? { ...item, reactions: applyReaction(item.reactions, reaction) }
      : item;
  return {
    ...feed,
    pages: feed.pages.map(page => ({
      ...page,
      items: page.items.map(updateItem),
    })),
  };
}

export function useFeed(groupId: string): UseInfiniteQueryResult<FeedItem[]> {
  const api = useApi();
  const deletedIds = usePendingDeletionIds();
  return useInfiniteQuery({
    queryKey: getFeedQueryKey(groupId),
    queryFn: ({
      pageParam,
      signal,
    }: QueryFunctionContext<string[], string | undefined>) =>
      getFeedPage(api, groupId, pageParam, signal),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    select: feed =>
      listFeedItems(feed).filter(({ id }) => !deletedIds.includes(id)),
  });
}

/** Returns a function that shows a reaction at once and reverts it when the request fails. */
export function useSetReaction(groupId: string): SetReaction {
  const api = useApi();
  const queryClient = useQueryClient();
  const { haptics } = useDependencies();
  const showErrorToast = useGroupErrorToast();
  const queryKey = getFeedQueryKey(groupId);

  function cacheReaction(reaction: ItemReaction): void {
    queryClient.setQueryData<Feed>(
      queryKey,
      feed => feed && applyFeedReaction(feed, reaction),
    );
  }

  const { mutate } = useMutation({
    mutationKey: queryKey,
    // Mutations with one scope run in sequence, so the last tap wins.
    scope: { id: 'reactions' },
    mutationFn: ({ item, ...change }: ItemReaction) =>
      setReaction(api, item, change),
    async onMutate(reaction) {
      await queryClient.cancelQueries({ queryKey });
      cacheReaction(reaction);
    },
    onError(error, reaction) {
      cacheReaction({ ...reaction, hasReacted: !reaction.hasReacted });
      showErrorToast(error);
    },
    onSettled() {
      // An earlier refetch would overwrite the reactions that are still pending.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });

  return (item, change) => {
    haptics.playLightImpact();
    mutate({ item, ...change });
  };
}
