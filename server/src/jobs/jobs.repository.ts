import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

@Injectable()
export class JobsRepository {
  constructor(private readonly database: Database) {}

  /** Returns true to exactly one caller when the job is due. */
  async claimRun(name: string, now: Date, nextRunAt: Date): Promise<boolean> {
    const rows = await this.database.query(
      `INSERT INTO job_runs (name, next_run_at) VALUES ($1, $3)
       ON CONFLICT (name) DO UPDATE SET next_run_at = $3
       WHERE job_runs.next_run_at <= $2
       RETURNING name`,
      [name, now, nextRunAt],
    );
    return rows.length > 0;
  }
}
