import { Injectable } from '@nestjs/common';
import {
  type DateRange,
  type LocalDate,
  STREAK_MILESTONES,
  TREND_WARM_UP_ENTRY_COUNT,
} from '@sorrel/domain';
import { Database } from '../../database/database.ts';

/** The dates of one member's logs to read. */
export type MemberRange = DateRange & { userId: string };

type WorkoutRow = {
  userId: string;
  id: string;
  date: LocalDate;
  title: string;
  durationMin: number;
  finishedAt: string;
};
type MilestoneRow = {
  userId: string;
  date: LocalDate;
  dayCount: number;
  reachedAt: string;
};
type WeightHistory = {
  userId: string;
  entries: { date: LocalDate; kg: number }[];
};

const RANGES_TABLE =
  'unnest($1::uuid[], $2::date[], $3::date[]) AS ranges (user_id, start_date, end_date)';

function buildRangeParameters(ranges: MemberRange[]): string[][] {
  return [
    ranges.map(range => range.userId),
    ranges.map(range => range.start),
    ranges.map(range => range.end),
  ];
}

/** Each method is one query for all members, and reads a bounded range of each member's logs. */
@Injectable()
export class ProgressRepository {
  constructor(private readonly database: Database) {}

  listWorkouts(ranges: MemberRange[]): Promise<WorkoutRow[]> {
    return this.database.query(
      `SELECT ranges.user_id, id, date, title, duration_min,
              coalesce(started_at + make_interval(mins => duration_min),
                       (date + time '12:00') AT TIME ZONE 'UTC') AS finished_at
       FROM ${RANGES_TABLE}, list_counted_workouts(ranges.user_id, start_date, end_date)`,
      buildRangeParameters(ranges),
    );
  }

  /**
   * Reads back from each range by the highest milestone. A streak that began
   * earlier still has passed every milestone before the range starts.
   */
  listStreakMilestones(ranges: MemberRange[]): Promise<MilestoneRow[]> {
    return this.database.query(
      `WITH streaks AS MATERIALIZED (
         SELECT user_id, start_date, first_date, length
         FROM ${RANGES_TABLE},
         LATERAL (
           SELECT min(date) AS first_date, count(*) AS length
           FROM (
             -- Consecutive dates have the same difference from their row number.
             SELECT date, date - (row_number() OVER (ORDER BY date))::integer AS streak_key
             FROM diary_entries
             WHERE user_id = ranges.user_id AND date BETWEEN start_date - $5::integer AND end_date
             GROUP BY date
           ) AS logged_days
           GROUP BY streak_key
         ) AS member_streaks
       )
       SELECT user_id, date, day_count,
              (SELECT min(created_at) FROM diary_entries
               WHERE user_id = streaks.user_id AND date = milestones.date) AS reached_at
       FROM streaks,
       LATERAL (
         SELECT day_count, first_date + day_count - 1 AS date
         FROM unnest($4::integer[]) AS day_count
         WHERE day_count <= length
       ) AS milestones
       WHERE date >= start_date`,
      [
        ...buildRangeParameters(ranges),
        STREAK_MILESTONES,
        Math.max(...STREAK_MILESTONES),
      ],
    );
  }

  /** Returns each range's entries by date, after the earlier ones that determine its trend. */
  listWeightHistories(ranges: MemberRange[]): Promise<WeightHistory[]> {
    return this.database.query(
      `SELECT ranges.user_id, json_agg(entries ORDER BY date) AS entries
       FROM ${RANGES_TABLE},
       LATERAL (
         (SELECT date, kg FROM weight_entries
          WHERE user_id = ranges.user_id AND date < start_date
          ORDER BY date DESC LIMIT $4)
         UNION ALL
         SELECT date, kg FROM weight_entries
         WHERE user_id = ranges.user_id AND date BETWEEN start_date AND end_date
       ) AS entries
       GROUP BY ranges.user_id`,
      [...buildRangeParameters(ranges), TREND_WARM_UP_ENTRY_COUNT],
    );
  }
}
