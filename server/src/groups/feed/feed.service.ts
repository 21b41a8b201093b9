import { Injectable } from '@nestjs/common';
import {
  FEED_PAGE_SIZE,
  type FeedItem,
  type FeedPage,
  type FeedPosition,
  formatFeedCursor,
} from '@sorrel/domain';
import { keyBy, omit, orderBy } from 'es-toolkit';
import {
  type GroupAccess,
  GroupAccessService,
} from '../groupAccess.service.ts';
import { type FeedContent, FeedRepository } from './feed.repository.ts';
import { ProgressService } from './progress.service.ts';

function isBefore(first: FeedPosition, second: FeedPosition): boolean {
  return first.at === second.at ? first.id < second.id : first.at < second.at;
}

/** Reads the feed: stored posts merged with derived progress, newest first. */
@Injectable()
export class FeedService {
  constructor(
    private readonly feedRepository: FeedRepository,
    private readonly progressService: ProgressService,
    private readonly accessService: GroupAccessService,
  ) {}

  async getFeedPage(
    userId: string,
    groupId: string,
    cursor?: FeedPosition,
  ): Promise<FeedPage> {
    const access = await this.accessService.getAccess(userId, groupId);
    const contents = await this.listContents(access, cursor);
    const items = await this.buildItems(
      access,
      contents.slice(0, FEED_PAGE_SIZE),
    );
    const lastItem = items.at(-1);
    const hasMore = contents.length > FEED_PAGE_SIZE;
    return {
      items,
      nextCursor: hasMore && lastItem ? formatFeedCursor(lastItem) : null,
    };
  }

  private async listContents(
    { group, viewer, visibleMembers }: GroupAccess,
    cursor: FeedPosition | undefined,
  ): Promise<FeedContent[]> {
    const reportedIds = await this.feedRepository.listReportedItemIds(
      viewer.userId,
    );
    const posts = await this.feedRepository.listPosts({
      groupId: group.id,
      authorIds: visibleMembers.map(member => member.userId),
      excludedIds: reportedIds,
      before: cursor,
      limit: FEED_PAGE_SIZE + 1,
    });
    const progress = (await this.progressService.listProgress(visibleMembers))
      .filter(content => !reportedIds.includes(content.id))
      .filter(content => !cursor || isBefore(content, cursor));
    return orderBy([...posts, ...progress], ['at', 'id'], ['desc', 'desc']);
  }

  private async buildItems(
    { group, viewer, visibleMembers }: GroupAccess,
    contents: FeedContent[],
  ): Promise<FeedItem[]> {
    const membersById = keyBy(visibleMembers, member => member.userId);
    const reactions = await this.feedRepository.summarizeReactions(
      group.id,
      contents.map(content => content.id),
      Object.keys(membersById),
      viewer.userId,
    );
    return contents.map(content => ({
      ...content,
      groupId: group.id,
      displayName: membersById[content.userId]?.displayName ?? null,
      reactions: reactions
        .filter(reaction => reaction.itemId === content.id)
        .map(reaction => omit(reaction, ['itemId'])),
    }));
  }
}
