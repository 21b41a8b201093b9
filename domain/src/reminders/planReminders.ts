import { millisecondsInHour } from 'date-fns/constants';
import { sortBy, sumBy, uniqBy } from 'es-toolkit';
import {
  addDays,
  type DateRange,
  getWeekdayIndex,
  listDates,
  type LocalDate,
} from '../dates/localDate.ts';
import { getInstantMs, getLocalDate } from '../dates/timeZone.ts';
import type { DiaryEntry } from '../diary/diaryEntry.ts';
import type { Workout } from '../training/workout.ts';
import type { WaterLog } from '../water/waterLog.ts';
import type { WeightEntry } from '../weight/weightEntry.ts';
import {
  listReminderTimes,
  REMINDER_KINDS,
  type ReminderKind,
  type ReminderSettings,
} from './reminderSettings.ts';

/** Each is an Android alarm, and each delivery plans the next ones. */
const MAX_REMINDER_COUNT = 40;
const PLANNED_DAY_COUNT = 28;
const DEFAULT_TIMEOUT_HOURS = 4;

export type Reminder = {
  id: string;
  kind: ReminderKind;
  atMs: number;
  /** How long after `atMs` the reminder stays relevant. */
  timeoutMs: number;
  /** The diary date that a record logged at `atMs` gets. */
  date: LocalDate;
};

/** The records of the dates in `getReminderRange`. */
export type ReminderRecords = {
  diaryEntries: readonly DiaryEntry[];
  waterLogs: readonly WaterLog[];
  weightEntries: readonly WeightEntry[];
  workouts: readonly Workout[];
  targetWaterMl: number;
};

type ReminderInputs = {
  settings: ReminderSettings;
  records: ReminderRecords;
  nowMs: number;
  /** Reminder times follow the phone's clock. */
  deviceTimeZone: string;
  /** Diary dates follow the profile. */
  profileTimeZone: string;
};

/** Starts yesterday, because a reminder can stay relevant past midnight. */
export function getReminderRange(nowMs: number, timeZone: string): DateRange {
  const today = getLocalDate(nowMs, timeZone);
  return { start: addDays(today, -1), end: addDays(today, PLANNED_DAY_COUNT) };
}

export function findPlannedWorkout(
  workouts: readonly Workout[],
  date: LocalDate,
): Workout | undefined {
  return workouts.find(
    workout => workout.date === date && workout.state === 'planned',
  );
}

function isWaterNeeded(
  { date, atMs, timeoutMs }: Reminder,
  { waterLogs, targetWaterMl }: ReminderRecords,
): boolean {
  const logs = waterLogs.filter(log => log.date === date);
  const hasRecentLog = logs.some(
    log => Date.parse(log.at) >= atMs - timeoutMs / 2,
  );
  return !hasRecentLog && sumBy(logs, log => log.ml) < targetWaterMl;
}

function isNeeded(reminder: Reminder, records: ReminderRecords): boolean {
  const { kind, date } = reminder;
  switch (kind) {
    case 'water':
      return isWaterNeeded(reminder, records);
    case 'weighIn':
      return !records.weightEntries.some(entry => entry.date === date);
    case 'workout':
      return findPlannedWorkout(records.workouts, date) !== undefined;
    default:
      return !records.diaryEntries.some(
        entry => entry.date === date && entry.meal === kind,
      );
  }
}

function listDayReminders(
  deviceDate: LocalDate,
  { settings, deviceTimeZone, profileTimeZone }: ReminderInputs,
): Reminder[] {
  const reminders = REMINDER_KINDS.filter(
    kind =>
      settings[kind].isEnabled &&
      settings[kind].weekdayIndexes.includes(getWeekdayIndex(deviceDate)),
  ).flatMap(kind =>
    listReminderTimes(settings[kind]).map(time => {
      const atMs = getInstantMs(deviceDate, time, deviceTimeZone);
      const timeoutHours =
        settings[kind].repeat?.intervalHours ?? DEFAULT_TIMEOUT_HOURS;
      return {
        id: `${kind}:${atMs}`,
        kind,
        atMs,
        timeoutMs: timeoutHours * millisecondsInHour,
        date: getLocalDate(atMs, profileTimeZone),
      };
    }),
  );
  // When clocks go forward, a skipped time has the same instant as the next hour.
  return sortBy(
    uniqBy(reminders, reminder => reminder.id),
    ['atMs'],
  );
}

/** The next reminders that the records leave necessary, earliest first. Includes due ones until their timeout. */
export function planReminders(inputs: ReminderInputs): Reminder[] {
  const { records, nowMs, deviceTimeZone } = inputs;
  const reminders: Reminder[] = [];
  for (const date of listDates(getReminderRange(nowMs, deviceTimeZone))) {
    reminders.push(
      ...listDayReminders(date, inputs).filter(
        reminder =>
          nowMs < reminder.atMs + reminder.timeoutMs &&
          isNeeded(reminder, records),
      ),
    );
    if (reminders.length >= MAX_REMINDER_COUNT) {
      break;
    }
  }
  return reminders.slice(0, MAX_REMINDER_COUNT);
}
