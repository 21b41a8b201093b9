import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { hashText } from '../database/hashText.ts';

/** `userId` is `null` for a sign-in challenge. */
@Injectable()
export class PasskeyChallengesRepository {
  constructor(private readonly database: Database) {}

  async insertChallenge(
    challenge: string,
    userId: string | null,
    expiresAt: Date,
  ): Promise<void> {
    await this.database.query(
      'INSERT INTO passkey_challenges (challenge_hash, user_id, expires_at) VALUES ($1, $2, $3)',
      [hashText(challenge), userId, expiresAt],
    );
  }

  /** Returns true to exactly one caller, and only before the challenge expires. */
  async deleteActiveChallenge(
    challenge: string,
    userId: string | null,
    now: Date,
  ): Promise<boolean> {
    const rows = await this.database.query(
      `DELETE FROM passkey_challenges
       WHERE challenge_hash = $1 AND user_id IS NOT DISTINCT FROM $2 AND expires_at > $3
       RETURNING 1`,
      [hashText(challenge), userId, now],
    );
    return rows.length > 0;
  }

  async deleteExpiredChallenges(now: Date): Promise<void> {
    await this.database.query(
      'DELETE FROM passkey_challenges WHERE expires_at <= $1',
      [now],
    );
  }
}
