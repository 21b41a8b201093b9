import {
  addDays,
  type DateRange,
  type DaySummary,
  findTargetsForDate,
  listCountedWorkoutsOn,
  listDates,
  type LocalDate,
  summarizeDay,
  type Targets,
} from '@sorrel/domain';
import { groupBy } from 'es-toolkit';
import { useCallback } from 'react';
import type { RecordStore, StoredRecord } from '../storage/RecordStore';
import { useRecords, useStorageQuery } from './useRecords';

export type DatedSummary = DaySummary & { date: LocalDate };

const SUMMARY_RECORD_TYPES = ['targets', 'diary_entry', 'workout'] as const;

function getTargets(
  history: StoredRecord<'targets'>[],
  date: LocalDate,
): Targets {
  const targets = findTargetsForDate(history, date);
  if (!targets) {
    throw new Error('expected a targets record after onboarding, found none');
  }
  return targets;
}

/** Reads the range once and returns a function that summarizes any date in it. */
function createSummarizer(
  records: RecordStore,
  range: DateRange,
): (date: LocalDate) => DatedSummary {
  const history = records.listRecords('targets');
  const entriesByDate = groupBy(
    records.listRecords('diary_entry', { range }),
    entry => entry.date,
  );
  const workoutsByDate = groupBy(
    records.listRecords('workout', {
      range: { start: addDays(range.start, -1), end: addDays(range.end, 1) },
    }),
    workout => workout.date,
  );
  return date => ({
    date,
    ...summarizeDay(
      getTargets(history, date),
      entriesByDate[date] ?? [],
      listCountedWorkoutsOn(date, workoutsByDate),
    ),
  });
}

export function useTargets(date: LocalDate): Targets {
  return getTargets(useRecords('targets'), date);
}

export function useDaySummary(date: LocalDate): DatedSummary {
  return useStorageQuery(
    SUMMARY_RECORD_TYPES,
    useCallback(
      ({ records }) =>
        createSummarizer(records, { start: date, end: date })(date),
      [date],
    ),
  );
}

export function useDaySummaries({ start, end }: DateRange): DatedSummary[] {
  return useStorageQuery(
    SUMMARY_RECORD_TYPES,
    useCallback(
      ({ records }) =>
        listDates({ start, end }).map(
          createSummarizer(records, { start, end }),
        ),
      [start, end],
    ),
  );
}
