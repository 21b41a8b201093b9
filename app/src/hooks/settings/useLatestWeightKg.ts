import { useRecords } from '../useRecords';

export function useLatestWeightKg(): number | undefined {
  return useRecords('weight_entry', { isNewestFirst: true, limit: 1 })[0]?.kg;
}
