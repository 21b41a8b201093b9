import { expect, it } from 'vitest';
import {
  DEFAULT_REMINDER_SETTINGS,
  findScheduleIssue,
  listReminderTimes,
} from './reminderSettings.ts';

const { water, lunch } = DEFAULT_REMINDER_SETTINGS;

it('repeats up to and including the end time', () => {
  const schedule = {
    ...water,
    time: '08:15',
    repeat: { intervalHours: 3, endTime: '14:15' },
  };

  expect(listReminderTimes(schedule)).toEqual(['08:15', '11:15', '14:15']);
});

it('accepts the default water schedule', () => {
  expect(findScheduleIssue(water)).toBeNull();
});

it('rejects an end time before the start time', () => {
  expect(findScheduleIssue({ ...water, time: '21:00' })).toBe('endBeforeStart');
});

it('rejects a schedule without a weekday', () => {
  expect(findScheduleIssue({ ...lunch, weekdayIndexes: [] })).toBe('noWeekday');
});
