import { Injectable } from '@nestjs/common';
import type { ShareFlags } from '@sorrel/domain';
import { Database } from '../../database/database.ts';

/** Internal: `timeZone`, `shareFlags` and `hasBlockedViewer` must not reach other members. */
export type Member = {
  groupId: string;
  userId: string;
  displayName: string | null;
  joinedAt: string;
  timeZone: string;
  shareFlags: ShareFlags;
  isBlocked: boolean;
  hasBlockedViewer: boolean;
};

@Injectable()
export class MembersRepository {
  constructor(private readonly database: Database) {}

  listMembers(groupIds: string[], viewerId: string): Promise<Member[]> {
    return this.database.query(
      `SELECT group_id, memberships.user_id, display_name, joined_at, share_flags,
              coalesce(time_zone, 'UTC') AS time_zone,
              memberships.user_id IN (SELECT blocked_user_id FROM user_blocks WHERE user_id = $2) AS is_blocked,
              memberships.user_id IN (SELECT user_id FROM user_blocks WHERE blocked_user_id = $2) AS has_blocked_viewer
       FROM memberships LEFT JOIN profiles ON profiles.user_id = memberships.user_id
       WHERE group_id = ANY($1)
       ORDER BY join_order`,
      [groupIds, viewerId],
    );
  }

  async countMembers(groupId: string): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      'SELECT count(*) FROM memberships WHERE group_id = $1',
      [groupId],
    );
    return count;
  }

  async insertMembership(
    groupId: string,
    userId: string,
    shareFlags: ShareFlags,
    now: Date,
  ): Promise<void> {
    await this.database.query(
      'INSERT INTO memberships (group_id, user_id, share_flags, joined_at) VALUES ($1, $2, $3, $4)',
      [groupId, userId, shareFlags, now],
    );
  }

  async updateShareFlags(
    groupId: string,
    userId: string,
    shareFlags: Partial<ShareFlags>,
  ): Promise<void> {
    await this.database.query(
      'UPDATE memberships SET share_flags = share_flags || $3 WHERE group_id = $1 AND user_id = $2',
      [groupId, userId, shareFlags],
    );
  }

  /** Cascades to the member's posts, reactions and challenge participation. */
  async deleteMembership(groupId: string, userId: string): Promise<void> {
    await this.database.query(
      'DELETE FROM memberships WHERE group_id = $1 AND user_id = $2',
      [groupId, userId],
    );
  }

  async insertBlock(
    userId: string,
    blockedUserId: string,
    now: Date,
  ): Promise<void> {
    await this.database.query(
      `INSERT INTO user_blocks (user_id, blocked_user_id, at) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING`,
      [userId, blockedUserId, now],
    );
  }

  async deleteBlock(userId: string, blockedUserId: string): Promise<void> {
    await this.database.query(
      'DELETE FROM user_blocks WHERE user_id = $1 AND blocked_user_id = $2',
      [userId, blockedUserId],
    );
  }
}
