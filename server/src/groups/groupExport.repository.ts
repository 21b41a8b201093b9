import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

export type GroupData = Record<
  'memberships' | 'posts' | 'reactions' | 'challenges' | 'reports' | 'blocks',
  Record<string, unknown>[]
>;

@Injectable()
export class GroupExportRepository {
  constructor(private readonly database: Database) {}

  /** Selects no name, text or progress of another member. */
  async getGroupData(userId: string): Promise<GroupData> {
    return {
      memberships: await this.database.query(
        `SELECT group_id, groups.name AS group_name, joined_at, share_flags
         FROM memberships JOIN groups ON groups.id = group_id
         WHERE user_id = $1 ORDER BY join_order`,
        [userId],
      ),
      posts: await this.database.query(
        'SELECT id, group_id, text, at FROM group_posts WHERE user_id = $1 ORDER BY at',
        [userId],
      ),
      reactions: await this.database.query(
        'SELECT group_id, item_id, type, at FROM group_reactions WHERE user_id = $1 ORDER BY at',
        [userId],
      ),
      challenges: await this.database.query(
        `SELECT id, challenges.group_id, type, target, start_date AS start, end_date AS end, joined_at
         FROM challenge_participants AS participants
         JOIN challenges ON (challenges.group_id, id) = (participants.group_id, challenge_id)
         WHERE user_id = $1 ORDER BY joined_at`,
        [userId],
      ),
      reports: await this.database.query(
        'SELECT group_id, item_id, reason, at FROM group_reports WHERE user_id = $1 ORDER BY at',
        [userId],
      ),
      blocks: await this.database.query(
        'SELECT blocked_user_id, at FROM user_blocks WHERE user_id = $1 ORDER BY at',
        [userId],
      ),
    };
  }
}
