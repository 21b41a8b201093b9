import {
  addDays,
  calculateWeightRate,
  calculateWeightTrend,
  type LocalDate,
  MAX_RATE_DAY_COUNT,
  TREND_WARM_UP_ENTRY_COUNT,
  type WeightEntry,
  type WeightRate,
} from '@sorrel/domain';
import type { RecordStore } from './RecordStore';

export type TrendEntry = WeightEntry & { trendKg: number };
export type TrendQuery = { start?: LocalDate; limit?: number };
export type WeightStatus = { latest: TrendEntry; rate: WeightRate | null };

const MIN_DATE = '0000-01-01';
const MAX_DATE = '9999-12-31';

/** The latest `limit` entries from `start` on, oldest first. Reads a fixed number of earlier entries for the trend. */
export function listTrendEntries(
  records: RecordStore,
  { start = MIN_DATE, limit }: TrendQuery,
): TrendEntry[] {
  const entries = records.listRecords('weight_entry', {
    range: { start, end: MAX_DATE },
    isNewestFirst: true,
    limit,
  });
  const oldestEntry = entries.at(-1);
  if (!oldestEntry) {
    return [];
  }
  const warmUpEntries = records.listRecords('weight_entry', {
    range: { start: MIN_DATE, end: addDays(oldestEntry.date, -1) },
    isNewestFirst: true,
    limit: TREND_WARM_UP_ENTRY_COUNT,
  });
  return calculateWeightTrend([...entries, ...warmUpEntries].reverse()).slice(
    warmUpEntries.length,
  );
}

export function getWeightStatus(
  records: RecordStore,
  today: LocalDate,
): WeightStatus | null {
  const entries = listTrendEntries(records, { limit: MAX_RATE_DAY_COUNT + 1 });
  const latest = entries.at(-1);
  return latest ? { latest, rate: calculateWeightRate(entries, today) } : null;
}
