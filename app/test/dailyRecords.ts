import { addDays } from '@sorrel/domain';
import {
  buildDiaryEntry,
  buildWaterLog,
  buildWeightEntry,
  TEST_DATE,
} from '@sorrel/domain/test';
import { range } from 'es-toolkit';

/** A diary entry, a water log and a weight of 80 kg for each of the `dayCount` days before `TEST_DATE`. */
export function buildDailyRecords(dayCount, kcal = 2000) {
  return range(-dayCount, 0).flatMap(dayOffset => {
    const date = addDays(TEST_DATE, dayOffset);
    return [
      { type: 'diary_entry', id: date, data: buildDiaryEntry({ date, kcal }) },
      { type: 'water_log', id: date, data: buildWaterLog({ date }) },
      { type: 'weight_entry', id: date, data: buildWeightEntry({ date }) },
    ];
  });
}
