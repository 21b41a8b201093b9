import { randomUUID } from 'node:crypto';
import { HttpStatus, Injectable, Logger } from '@nestjs/common';
import type { PostRequest, ReactionType, ReportReason } from '@sorrel/domain';
import { Clock } from '../../clock/clock.ts';
import { ApiException } from '../../http/apiException.ts';
import {
  type RateLimit,
  RateLimitsService,
} from '../../rateLimits/rateLimits.service.ts';
import {
  assertOwner,
  type GroupAccess,
  GroupAccessService,
} from '../groupAccess.service.ts';
import { type FeedContent, FeedRepository } from './feed.repository.ts';
import { ProgressService } from './progress.service.ts';

const POST_LIMIT: RateLimit = { name: 'group_posts_per_user', maxPerHour: 120 };

function createItemNotFoundException(itemId: string): ApiException {
  return new ApiException(
    HttpStatus.NOT_FOUND,
    'feed_item_not_found',
    `the feed has no item with id ${itemId}`,
  );
}

/** Writes to the feed: posts, reactions and reports. */
@Injectable()
export class FeedActionsService {
  private readonly logger = new Logger(FeedActionsService.name);
  constructor(
    private readonly feedRepository: FeedRepository,
    private readonly progressService: ProgressService,
    private readonly accessService: GroupAccessService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly clock: Clock,
  ) {}

  createPost(
    userId: string,
    groupId: string,
    { id = randomUUID(), text }: PostRequest,
  ): Promise<void> {
    return this.accessService.runAsMember(userId, groupId, async () => {
      await this.rateLimitsService.enforceLimit(POST_LIMIT, userId);
      await this.feedRepository.insertPost({
        groupId,
        id,
        userId,
        text,
        at: this.clock.getNow(),
      });
    });
  }

  /** A post can be deleted by its author and by the group's owner. */
  deletePost(userId: string, groupId: string, itemId: string): Promise<void> {
    return this.accessService.runAsMember(userId, groupId, async access => {
      const post = await this.feedRepository.findPost(groupId, itemId);
      if (!post) {
        throw createItemNotFoundException(itemId);
      }
      if (post.userId !== userId) {
        assertOwner(access);
      }
      await this.feedRepository.deletePost(groupId, itemId);
    });
  }

  addReaction(
    userId: string,
    groupId: string,
    itemId: string,
    type: ReactionType,
  ): Promise<void> {
    return this.accessService.runAsMember(userId, groupId, async access => {
      const content = await this.getVisibleContent(access, itemId);
      await this.feedRepository.insertReaction({
        groupId,
        itemId,
        userId,
        type,
        authorId: content.userId,
        at: this.clock.getNow(),
      });
    });
  }

  removeReaction(
    userId: string,
    groupId: string,
    itemId: string,
    type: ReactionType,
  ): Promise<void> {
    return this.accessService.runAsMember(userId, groupId, () =>
      this.feedRepository.deleteReaction({ groupId, itemId, userId, type }),
    );
  }

  /** Stores the text that the author wrote, and no health figure. */
  async reportItem(
    userId: string,
    groupId: string,
    itemId: string,
    reason: ReportReason,
  ): Promise<void> {
    await this.accessService.runAsMember(userId, groupId, async access => {
      const content = await this.getVisibleContent(access, itemId);
      const text =
        content.progress?.type === 'workout'
          ? content.progress.title
          : content.text;
      await this.feedRepository.insertReport({
        groupId,
        itemId,
        userId,
        authorId: content.userId,
        text,
        reason,
        at: this.clock.getNow(),
      });
    });
    this.logger.warn(
      `feed item ${itemId} in group ${groupId} reported as ${reason}`,
    );
  }

  private async getVisibleContent(
    { group, visibleMembers }: GroupAccess,
    itemId: string,
  ): Promise<FeedContent> {
    const post = await this.feedRepository.findPost(group.id, itemId);
    if (post && visibleMembers.some(member => member.userId === post.userId)) {
      return post;
    }
    const progress = await this.progressService.listProgress(visibleMembers);
    const content = progress.find(({ id }) => id === itemId);
    if (!content) {
      throw createItemNotFoundException(itemId);
    }
    return content;
  }
}
