import { clamp, medianBy } from 'es-toolkit';
import type { DatedWeight } from './weightEntry.ts';

const WINDOW_ENTRY_COUNT = 5;
const MAX_DEVIATION_RATIO = 0.05;

/** Drops entries far from the median of their neighbors, such as 87 typed for 78. `entries` are sorted by date. */
export function removeOutliers(entries: readonly DatedWeight[]): DatedWeight[] {
  const lastStartIndex = Math.max(0, entries.length - WINDOW_ENTRY_COUNT);
  return entries.filter((entry, index) => {
    const startIndex = clamp(
      index - Math.floor(WINDOW_ENTRY_COUNT / 2),
      0,
      lastStartIndex,
    );
    const medianKg = medianBy(
      entries.slice(startIndex, startIndex + WINDOW_ENTRY_COUNT),
      neighbor => neighbor.kg,
    );
    return Math.abs(entry.kg - medianKg) <= medianKg * MAX_DEVIATION_RATIO;
  });
}
