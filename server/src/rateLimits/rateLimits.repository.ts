import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { hashText } from '../database/hashText.ts';

@Injectable()
export class RateLimitsRepository {
  constructor(private readonly database: Database) {}

  /** Returns the request count of the key's current window, which starts anew once it has ended. */
  async incrementCount(
    key: string,
    now: Date,
    newWindowEndsAt: Date,
  ): Promise<number> {
    const { requestCount } = await this.database.queryOne<{
      requestCount: number;
    }>(
      `INSERT INTO rate_limits AS stored (key_hash, window_ends_at, request_count)
       VALUES ($1, $3, 1)
       ON CONFLICT (key_hash) DO UPDATE SET
         request_count = CASE WHEN stored.window_ends_at > $2 THEN stored.request_count + 1 ELSE 1 END,
         window_ends_at = CASE WHEN stored.window_ends_at > $2 THEN stored.window_ends_at ELSE $3 END
       RETURNING request_count`,
      [hashText(key), now, newWindowEndsAt],
    );
    return requestCount;
  }

  async deleteEndedWindows(now: Date): Promise<void> {
    await this.database.query(
      'DELETE FROM rate_limits WHERE window_ends_at <= $1',
      [now],
    );
  }
}
