const SMOOTHING_FACTOR = 0.1;

/** Entries further back than this change the trend by less than 0.1 g. */
export const TREND_WARM_UP_ENTRY_COUNT = 150;

/** Adds the exponential moving average to `entries`, which are sorted by date. */
export function calculateWeightTrend<Entry extends { kg: number }>(
  entries: readonly Entry[],
): (Entry & { trendKg: number })[] {
  let trendKg = entries[0]?.kg ?? 0;
  return entries.map(entry => {
    trendKg += SMOOTHING_FACTOR * (entry.kg - trendKg);
    return { ...entry, trendKg };
  });
}
