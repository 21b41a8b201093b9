import { Injectable } from '@nestjs/common';
import type { Group } from '@sorrel/domain';
import { Database } from '../database/database.ts';

export type GroupRow = Pick<
  Group,
  'id' | 'ownerId' | 'name' | 'inviteCode' | 'createdAt'
>;

const SELECT_USER_GROUPS = `
  SELECT id, name, invite_code, created_at,
         (SELECT user_id FROM memberships WHERE group_id = groups.id ORDER BY join_order LIMIT 1) AS owner_id
  FROM groups JOIN memberships ON memberships.group_id = groups.id
  WHERE memberships.user_id = $1`;

@Injectable()
export class GroupsRepository {
  constructor(private readonly database: Database) {}

  listUserGroups(userId: string): Promise<GroupRow[]> {
    return this.database.query(`${SELECT_USER_GROUPS} ORDER BY join_order`, [
      userId,
    ]);
  }

  findUserGroup(
    userId: string,
    groupId: string,
  ): Promise<GroupRow | undefined> {
    return this.database.queryOptional(`${SELECT_USER_GROUPS} AND id = $2`, [
      userId,
      groupId,
    ]);
  }

  /** Serializes the group's transactions until the current one ends. */
  async lockGroup(groupId: string): Promise<void> {
    await this.database.query('SELECT 1 FROM groups WHERE id = $1 FOR UPDATE', [
      groupId,
    ]);
  }

  /** Returns the id of the locked group. */
  async lockGroupByInviteCode(inviteCode: string): Promise<string | undefined> {
    const row = await this.database.queryOptional<{ id: string }>(
      'SELECT id FROM groups WHERE invite_code = $1 FOR UPDATE',
      [inviteCode],
    );
    return row?.id;
  }

  /** Returns false when `groupId` exists already. */
  async insertGroup(
    groupId: string,
    name: string,
    inviteCode: string,
    now: Date,
  ): Promise<boolean> {
    const rows = await this.database.query(
      `INSERT INTO groups (id, name, invite_code, created_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (id) DO NOTHING RETURNING id`,
      [groupId, name, inviteCode, now],
    );
    return rows.length > 0;
  }

  async updateName(groupId: string, name: string): Promise<void> {
    await this.database.query('UPDATE groups SET name = $2 WHERE id = $1', [
      groupId,
      name,
    ]);
  }

  async updateInviteCode(groupId: string, inviteCode: string): Promise<void> {
    await this.database.query(
      'UPDATE groups SET invite_code = $2 WHERE id = $1',
      [groupId, inviteCode],
    );
  }

  async deleteGroupIfEmpty(groupId: string): Promise<void> {
    await this.database.query(
      `DELETE FROM groups
       WHERE id = $1 AND NOT EXISTS (SELECT FROM memberships WHERE group_id = $1)`,
      [groupId],
    );
  }
}
