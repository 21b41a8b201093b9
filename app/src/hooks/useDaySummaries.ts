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
  type Units,
} from '@sorrel/domain';
import { groupBy } from 'es-toolkit';
import { useCallback } from 'react';
import { useFormat } from '../context/FormatContext';
import type { UserStorage } from '../storage/openStorage';
import { listTargetsHistory } from '../storage/targetsHistory';
import { useStorageQuery } from './useRecords';

export type DatedSummary = DaySummary & { date: LocalDate };

const SUMMARY_RECORD_TYPES = ['targets', 'diary_entry', 'workout'] as const;

function getTargets(
  history: (Targets & { id: LocalDate })[],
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
  { database, records }: UserStorage,
  range: DateRange,
  energyUnit?: Units['energy'],
): (date: LocalDate) => DatedSummary {
  const history = listTargetsHistory(database, range);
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
      energyUnit,
    ),
  });
}

export function useTargets(date: LocalDate): Targets {
  return useStorageQuery(
    ['targets'],
    useCallback(
      ({ database }) =>
        getTargets(
          listTargetsHistory(database, { start: date, end: date }),
          date,
        ),
      [date],
    ),
  );
}

export function useDaySummary(date: LocalDate): DatedSummary {
  const energyUnit = useFormat().units.energy;
  return useStorageQuery(
    SUMMARY_RECORD_TYPES,
    useCallback(
      storage =>
        createSummarizer(storage, { start: date, end: date }, energyUnit)(date),
      [date, energyUnit],
    ),
  );
}

export function useDaySummaries({ start, end }: DateRange): DatedSummary[] {
  return useStorageQuery(
    SUMMARY_RECORD_TYPES,
    useCallback(
      storage =>
        listDates({ start, end }).map(
          createSummarizer(storage, { start, end }),
        ),
      [start, end],
    ),
  );
}
