import type { DateRange, LocalDate, Targets } from '@sorrel/domain';
import type { SqlDatabase } from '../types/device.type';

/** The records that `findTargetsForDate` needs for the dates of a range, however long the history is. */
export function listTargetsHistory(
  database: SqlDatabase,
  { start, end }: DateRange,
): (Targets & { id: LocalDate })[] {
  return database
    .execute<{ id: LocalDate; data: string }>(
      `WITH targets AS NOT MATERIALIZED (
         SELECT id, data FROM records WHERE type = 'targets' AND data IS NOT NULL
       )
       SELECT id, data FROM targets
       WHERE id >= coalesce((SELECT max(id) FROM targets WHERE id <= ?), '')
         AND id <= max((SELECT min(id) FROM targets), ?)
       ORDER BY id`,
      [start, end],
    )
    .map(({ id, data }) => ({ ...JSON.parse(data), id }));
}
