import { Injectable } from '@nestjs/common';
import {
  type FeedItem,
  type FeedPosition,
  REACTION_TYPES,
  type ReactionSummary,
  type ReactionType,
  type ReportReason,
} from '@sorrel/domain';
import { Database } from '../../database/database.ts';

/** The part of a feed item that is the same for every reader. */
export type FeedContent = Pick<
  FeedItem,
  'id' | 'userId' | 'kind' | 'text' | 'progress' | 'at'
>;

type Post = {
  groupId: string;
  id: string;
  userId: string;
  text: string;
  at: Date;
};
type ItemAction = { groupId: string; itemId: string; userId: string };
type ReactionKey = ItemAction & { type: ReactionType };
type Reaction = ReactionKey & { authorId: string; at: Date };
type Report = ItemAction & {
  authorId: string;
  text: string | null;
  reason: ReportReason;
  at: Date;
};
type PostFilter = {
  groupId: string;
  authorIds: string[];
  excludedIds: string[];
  before: FeedPosition | undefined;
  limit: number;
};

const SELECT_POSTS = `SELECT id, user_id, 'encouragement' AS kind, text, NULL AS progress, at FROM group_posts`;

@Injectable()
export class FeedRepository {
  constructor(private readonly database: Database) {}

  listPosts({
    groupId,
    authorIds,
    excludedIds,
    before,
    limit,
  }: PostFilter): Promise<FeedContent[]> {
    return this.database.query(
      `${SELECT_POSTS}
       WHERE group_id = $1 AND user_id = ANY($2) AND id <> ALL($3)
         AND ($4::timestamptz IS NULL OR (at, id) < ($4, $5))
       ORDER BY at DESC, id DESC
       LIMIT $6`,
      [groupId, authorIds, excludedIds, before?.at, before?.id, limit],
    );
  }

  findPost(groupId: string, itemId: string): Promise<FeedContent | undefined> {
    return this.database.queryOptional(
      `${SELECT_POSTS} WHERE group_id = $1 AND id = $2`,
      [groupId, itemId],
    );
  }

  async insertPost({ groupId, id, userId, text, at }: Post): Promise<void> {
    await this.database.query(
      `INSERT INTO group_posts (group_id, id, user_id, text, at) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT DO NOTHING`,
      [groupId, id, userId, text, at],
    );
  }

  async deletePost(groupId: string, itemId: string): Promise<void> {
    await this.database.query(
      'DELETE FROM group_posts WHERE group_id = $1 AND id = $2',
      [groupId, itemId],
    );
    await this.database.query(
      'DELETE FROM group_reactions WHERE group_id = $1 AND item_id = $2',
      [groupId, itemId],
    );
  }

  /** Counts only the reactions of `userIds`. */
  summarizeReactions(
    groupId: string,
    itemIds: string[],
    userIds: string[],
    viewerId: string,
  ): Promise<(ReactionSummary & { itemId: string })[]> {
    return this.database.query(
      `SELECT item_id, type, count(*), bool_or(user_id = $4) AS has_reacted
       FROM group_reactions
       WHERE group_id = $1 AND item_id = ANY($2) AND user_id = ANY($3)
       GROUP BY item_id, type
       ORDER BY array_position($5, type)`,
      [groupId, itemIds, userIds, viewerId, REACTION_TYPES],
    );
  }

  async insertReaction({
    groupId,
    itemId,
    userId,
    type,
    authorId,
    at,
  }: Reaction): Promise<void> {
    await this.database.query(
      `INSERT INTO group_reactions (group_id, item_id, user_id, type, author_id, at)
       VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
      [groupId, itemId, userId, type, authorId, at],
    );
  }

  async deleteReaction({
    groupId,
    itemId,
    userId,
    type,
  }: ReactionKey): Promise<void> {
    await this.database.query(
      'DELETE FROM group_reactions WHERE group_id = $1 AND item_id = $2 AND user_id = $3 AND type = $4',
      [groupId, itemId, userId, type],
    );
  }

  async listReportedItemIds(userId: string): Promise<string[]> {
    const rows = await this.database.query<{ itemId: string }>(
      'SELECT item_id FROM group_reports WHERE user_id = $1',
      [userId],
    );
    return rows.map(row => row.itemId);
  }

  async insertReport({
    groupId,
    itemId,
    userId,
    authorId,
    text,
    reason,
    at,
  }: Report): Promise<void> {
    await this.database.query(
      `INSERT INTO group_reports (group_id, item_id, user_id, author_id, text, reason, at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
      [groupId, itemId, userId, authorId, text, reason, at],
    );
  }
}
