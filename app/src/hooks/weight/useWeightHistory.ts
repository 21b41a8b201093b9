import { useCallback } from 'react';
import {
  getWeightStatus,
  listTrendEntries,
  type TrendEntry,
  type TrendQuery,
  type WeightStatus,
} from '../../storage/weightHistory';
import { useToday } from '../useClock';
import { useStorageQuery } from '../useRecords';

export function useTrendEntries({ start, limit }: TrendQuery): TrendEntry[] {
  return useStorageQuery(
    ['weight_entry'],
    useCallback(
      ({ records }) => listTrendEntries(records, { start, limit }),
      [start, limit],
    ),
  );
}

/** `null` when there is no weight entry. */
export function useWeightStatus(): WeightStatus | null {
  const today = useToday();
  return useStorageQuery(
    ['weight_entry'],
    useCallback(({ records }) => getWeightStatus(records, today), [today]),
  );
}
