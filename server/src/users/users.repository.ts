import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

export type User = {
  id: string;
  authSubject: string;
  email: string | null;
  createdAt: string;
  premium: boolean;
  premiumUntil: string | null;
  /** The profile's time zone, or UTC before onboarding. */
  timeZone: string;
};

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  async findOrCreateUserId(email: string, now: Date): Promise<string> {
    const { id } = await this.database.queryOne<{ id: string }>(
      `INSERT INTO users (email, created_at) VALUES ($1, $2)
       ON CONFLICT (email) DO UPDATE SET email = excluded.email
       RETURNING id`,
      [email, now],
    );
    return id;
  }

  getUser(userId: string, now: Date): Promise<User> {
    return this.database.queryOne<User>(
      `SELECT users.id, auth_subject, email, created_at, premium_until,
              coalesce(premium_until > $2, false) AS premium,
              coalesce(profiles.time_zone, 'UTC') AS time_zone
       FROM users LEFT JOIN profiles ON profiles.user_id = users.id
       WHERE users.id = $1`,
      [userId, now],
    );
  }

  /** Serializes this user's transactions until the current one ends. */
  async lockUser(userId: string): Promise<void> {
    await this.database.query(
      'SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE',
      [userId],
    );
  }

  async findUserId(email: string): Promise<string | undefined> {
    const user = await this.database.queryOptional<{ id: string }>(
      'SELECT id FROM users WHERE email = $1',
      [email],
    );
    return user?.id;
  }

  /** Also frees the address, so that signing up with it creates a new account. */
  async markUserDeleted(userId: string, now: Date): Promise<void> {
    await this.database.query(
      'UPDATE users SET email = NULL, deleted_requested_at = $2 WHERE id = $1',
      [userId, now],
    );
  }

  /** Every table with user data cascades from `users`. */
  async purgeDeletedUsers(): Promise<void> {
    const users = await this.database.query<{ id: string }>(
      'SELECT id FROM users WHERE deleted_requested_at IS NOT NULL',
    );
    // One statement per user keeps a backlog from exceeding the query timeout.
    for (const { id } of users) {
      await this.database.query('DELETE FROM users WHERE id = $1', [id]);
    }
  }
}
