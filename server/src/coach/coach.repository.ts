import { Injectable } from '@nestjs/common';
import {
  type CoachContext,
  type DateRange,
  METRIC_UNITS,
  type Units,
} from '@sorrel/domain';
import { Database } from '../database/database.ts';

const MAX_HISTORY_WORKOUT_COUNT = 100;

@Injectable()
export class CoachRepository {
  constructor(private readonly database: Database) {}

  /** Done workouts that have exercises, newest first. */
  listHistory(
    userId: string,
    { start, end }: DateRange,
  ): Promise<CoachContext['history']> {
    return this.database.query(
      `SELECT date, exercises FROM workouts
       WHERE user_id = $1 AND date BETWEEN $2 AND $3 AND state = 'done' AND exercises <> '[]'
       ORDER BY date DESC, started_at DESC NULLS LAST
       LIMIT $4`,
      [userId, start, end, MAX_HISTORY_WORKOUT_COUNT],
    );
  }

  async getUnits(userId: string): Promise<Units> {
    const [profile] = await this.database.query<{ units: Units }>(
      'SELECT units FROM profiles WHERE user_id = $1',
      [userId],
    );
    return profile?.units ?? METRIC_UNITS;
  }
}
