import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { FeedItem, Group } from '@sorrel/domain';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, PAGE_PADDING } from '../../../constants/layout';
import { useFeaturedChallenge } from '../../../hooks/groups/useChallenges';
import { useFeed } from '../../../hooks/groups/useFeed';
import { useSyncRefreshControl } from '../../../hooks/useSyncRefreshControl';
import { Button } from '../../Button';
import { EmptyState } from '../../states/EmptyState';
import { ChallengeCard } from '../challenges/ChallengeCard';
import { QueryFallback } from '../QueryStates';
import { FeedItemCard } from './FeedItemCard';
import { FeedItemSheets, type OpenItemSheet } from './FeedItemSheets';

type Props = {
  group: Group;
  listRef: Ref<FlashListRef<FeedItem>>;
  onInvite: () => void;
  onChangeSharing: () => void;
};
type FeedProps = { feed: UseInfiniteQueryResult<FeedItem[]> };

function EmptyFeed({
  feed,
  onInvite,
}: FeedProps & Pick<Props, 'onInvite'>): ReactNode {
  const { t } = useTranslation();
  if (!feed.data) {
    return <QueryFallback query={feed} />;
  }
  return (
    <View style={styles.empty}>
      <EmptyState
        isCompact
        picture="speech"
        title={t('groups.feed.empty.title')}
        message={t('groups.feed.empty.message')}
      >
        <Button
          label={t('groups.invite.title')}
          icon="account-plus-outline"
          variant="tonal"
          onPress={onInvite}
        />
      </EmptyState>
    </View>
  );
}

/** Shows that the next page is loading, and retries one that failed. */
function NextPageButton({ feed }: FeedProps): ReactNode {
  const { t } = useTranslation();
  return (
    feed.hasNextPage && (
      <Button
        label={t(
          feed.isFetchNextPageError
            ? 'groups.feed.retryNextPage'
            : 'groups.feed.nextPage',
        )}
        variant="text"
        isLoading={feed.isFetchingNextPage}
        onPress={feed.fetchNextPage}
      />
    )
  );
}

export function FeedTab({
  group,
  listRef,
  onInvite,
  onChangeSharing,
}: Props): ReactNode {
  const feed = useFeed(group.id);
  const challenge = useFeaturedChallenge(group.id);
  const refreshControl = useSyncRefreshControl();
  const [openSheet, setOpenSheet] = useState<OpenItemSheet | null>(null);

  function handleEndReached(): void {
    if (feed.hasNextPage && !feed.isFetching) {
      void feed.fetchNextPage();
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={feed.data ?? []}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <FeedItemCard item={item} onOpenSheet={setOpenSheet} />
          </View>
        )}
        ListHeaderComponent={
          challenge && (
            <View style={styles.item}>
              <ChallengeCard challenge={challenge} isDark />
            </View>
          )
        }
        ListEmptyComponent={<EmptyFeed feed={feed} onInvite={onInvite} />}
        ListFooterComponent={<NextPageButton feed={feed} />}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
        // New items must appear at the top instead of above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {openSheet && (
        <FeedItemSheets
          {...openSheet}
          group={group}
          onOpenSheet={setOpenSheet}
          onChangeSharing={onChangeSharing}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING },
  item: { paddingBottom: GAP },
  empty: { paddingTop: 40 },
});
