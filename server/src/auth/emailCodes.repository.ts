import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { hashText } from '../database/hashText.ts';

type HashedCode = { codeHash: Buffer; salt: Buffer };
type CodeAttempt = HashedCode & { attemptCount: number; isExpired: boolean };

@Injectable()
export class EmailCodesRepository {
  constructor(private readonly database: Database) {}

  async replaceCode(
    email: string,
    { codeHash, salt }: HashedCode,
    expiresAt: Date,
  ): Promise<void> {
    await this.database.query(
      `INSERT INTO email_codes (email_hash, code_hash, salt, expires_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (email_hash) DO UPDATE
       SET code_hash = $2, salt = $3, expires_at = $4, attempt_count = 0`,
      [hashText(email), codeHash, salt, expiresAt],
    );
  }

  recordAttempt(email: string, now: Date): Promise<CodeAttempt | undefined> {
    return this.database.queryOptional<CodeAttempt>(
      `UPDATE email_codes SET attempt_count = attempt_count + 1 WHERE email_hash = $1
       RETURNING code_hash, salt, attempt_count, expires_at <= $2 AS is_expired`,
      [hashText(email), now],
    );
  }

  /** Returns false when a concurrent request has already deleted the code. */
  async deleteCode(email: string, codeHash: Buffer): Promise<boolean> {
    const rows = await this.database.query(
      'DELETE FROM email_codes WHERE email_hash = $1 AND code_hash = $2 RETURNING 1',
      [hashText(email), codeHash],
    );
    return rows.length > 0;
  }

  async deleteExpiredCodes(now: Date): Promise<void> {
    await this.database.query(
      'DELETE FROM email_codes WHERE expires_at <= $1',
      [now],
    );
  }
}
