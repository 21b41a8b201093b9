import type { LocalDate } from '@sorrel/domain';
import type { SqlDatabase } from '../types/device.type';

/**
 * Returns the first of the consecutive logged days that precede `date`, or `date`
 * when the day before it has no diary entry. Costs one index lookup per day.
 */
export function findStreakStart(
  database: SqlDatabase,
  date: LocalDate,
): LocalDate {
  const [row] = database.execute<{ start: LocalDate }>(
    `WITH RECURSIVE streak (day) AS (
       SELECT ?
       UNION ALL
       SELECT date(day, '-1 day') FROM streak
       WHERE EXISTS (
         SELECT 1 FROM records WHERE type = 'diary_entry' AND date = date(day, '-1 day')
       )
     )
     SELECT min(day) AS start FROM streak`,
    [date],
  );
  return row?.start ?? date;
}
