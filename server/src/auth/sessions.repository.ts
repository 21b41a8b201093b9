import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { hashText } from '../database/hashText.ts';

export type StoredSession = { id: string; userId: string };

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async insertSession(userId: string, token: string, now: Date): Promise<void> {
    await this.database.query(
      'INSERT INTO sessions (user_id, token_hash, created_at) VALUES ($1, $2, $3)',
      [userId, hashText(token), now],
    );
  }

  findSession(token: string): Promise<StoredSession | undefined> {
    return this.database.queryOptional<StoredSession>(
      `SELECT sessions.id, user_id
       FROM sessions JOIN users ON users.id = sessions.user_id
       WHERE token_hash = $1 AND users.deleted_requested_at IS NULL`,
      [hashText(token)],
    );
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
