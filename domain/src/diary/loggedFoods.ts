import { groupBy, orderBy, uniqBy } from 'es-toolkit';
import type { DiaryEntry } from './diaryEntry.ts';
import type { IdentifiedEntry } from './entryContent.ts';

const MIN_USUAL_DAY_COUNT = 2;

function getFoodKey({ name, brand }: DiaryEntry): string {
  return `${name}|${brand}`.toLowerCase();
}

/** The latest entry of each food that has a name and an amount, newest first. */
export function listRecentEntries(
  entries: readonly IdentifiedEntry[],
): IdentifiedEntry[] {
  const foodEntries = entries.filter(
    entry => entry.name !== null && (entry.grams ?? entry.ml) !== null,
  );
  return uniqBy(orderBy(foodEntries, ['createdAt'], ['desc']), getFoodKey);
}

/** The latest entry of each food that was logged on several days, most frequent first. */
export function listUsualEntries(
  entries: readonly IdentifiedEntry[],
): IdentifiedEntry[] {
  const entriesByFood = groupBy(entries, getFoodKey);
  const countDays = (entry: DiaryEntry): number =>
    new Set(entriesByFood[getFoodKey(entry)]?.map(({ date }) => date)).size;
  return orderBy(
    listRecentEntries(entries).filter(
      entry => countDays(entry) >= MIN_USUAL_DAY_COUNT,
    ),
    [countDays],
    ['desc'],
  );
}
