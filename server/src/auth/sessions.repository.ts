import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { hashText } from '../database/hashText.ts';

export type StoredSession = { id: string; userId: string };

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async insertSession(userId: string, token: string, now: Date): Promise<void> {
    await this.database.query(
      'INSERT INTO sessions (user_id, token_hash, created_at, last_used_at) VALUES ($1, $2, $3, $3)',
      [userId, hashText(token), now],
    );
  }

  findSession(
    token: string,
    usedAfter: Date,
  ): Promise<(StoredSession & { lastUsedAt: string }) | undefined> {
    return this.database.queryOptional(
      `SELECT sessions.id, user_id, last_used_at
       FROM sessions JOIN users ON users.id = sessions.user_id
       WHERE token_hash = $1 AND last_used_at > $2 AND users.deleted_requested_at IS NULL`,
      [hashText(token), usedAfter],
    );
  }

  async recordUse(sessionId: string, now: Date): Promise<void> {
    await this.database.query(
      'UPDATE sessions SET last_used_at = $2 WHERE id = $1',
      [sessionId, now],
    );
  }

  async deleteSessionsUnusedSince(cutoff: Date): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE last_used_at <= $1', [
      cutoff,
    ]);
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE id = $1', [
      sessionId,
    ]);
  }

  async deleteOtherSessions({ id, userId }: StoredSession): Promise<void> {
    await this.database.query(
      'DELETE FROM sessions WHERE user_id = $1 AND id <> $2',
      [userId, id],
    );
  }

  async deleteAllSessions(userId: string): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE user_id = $1', [
      userId,
    ]);
  }
}
