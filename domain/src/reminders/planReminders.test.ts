import { describe, expect, it } from 'vitest';
import {
  buildDiaryEntry,
  buildWaterLog,
  buildWeightEntry,
  buildWorkout,
} from '../../test/builders.ts';
import { planReminders } from './planReminders.ts';
import { DEFAULT_REMINDER_SETTINGS } from './reminderSettings.ts';

/** Enables `kind` and returns the planned instants in UTC. Berlin is UTC+1 in winter. */
function listInstants(
  kind,
  {
    schedule,
    records,
    now = '2027-01-08T05:00Z',
    deviceTimeZone = 'Europe/Berlin',
  } = {},
) {
  return planReminders({
    settings: {
      ...DEFAULT_REMINDER_SETTINGS,
      [kind]: {
        ...DEFAULT_REMINDER_SETTINGS[kind],
        isEnabled: true,
        ...schedule,
      },
    },
    records: {
      diaryEntries: [],
      waterLogs: [],
      weightEntries: [],
      workouts: [],
      targetWaterMl: 2000,
      ...records,
    },
    nowMs: Date.parse(now),
    deviceTimeZone,
    profileTimeZone: 'Europe/Berlin',
  }).map(({ atMs }) => `${new Date(atMs).toISOString().slice(0, 16)}Z`);
}

describe('schedule', () => {
  it('plans nothing with the default settings', () => {
    expect(
      listInstants('lunch', { schedule: DEFAULT_REMINDER_SETTINGS.lunch }),
    ).toEqual([]);
  });

  it('plans a reminder at its time every day', () => {
    expect(listInstants('lunch').slice(0, 2)).toEqual([
      '2027-01-08T12:00Z',
      '2027-01-09T12:00Z',
    ]);
  });

  it('plans only the chosen weekdays', () => {
    expect(
      listInstants('weighIn', { schedule: { weekdayIndexes: [0] } }).slice(
        0,
        2,
      ),
    ).toEqual(['2027-01-11T06:30Z', '2027-01-18T06:30Z']);
  });

  it('keeps a due reminder until its timeout', () => {
    expect(listInstants('lunch', { now: '2027-01-08T15:59Z' })[0]).toBe(
      '2027-01-08T12:00Z',
    );
  });

  it('drops a due reminder at its timeout', () => {
    expect(listInstants('lunch', { now: '2027-01-08T16:00Z' })[0]).toBe(
      '2027-01-09T12:00Z',
    );
  });

  it('plans at most 40 reminders', () => {
    expect(listInstants('water')).toHaveLength(40);
  });
});

describe('logged records', () => {
  it('skips a meal that has an entry', () => {
    const records = { diaryEntries: [buildDiaryEntry({ meal: 'lunch' })] };

    expect(listInstants('lunch', { records })[0]).toBe('2027-01-09T12:00Z');
  });

  it('keeps a meal when only another has an entry', () => {
    const records = { diaryEntries: [buildDiaryEntry({ meal: 'breakfast' })] };

    expect(listInstants('lunch', { records })[0]).toBe('2027-01-08T12:00Z');
  });

  it('skips the weigh-in on a day with a weight entry', () => {
    const records = { weightEntries: [buildWeightEntry()] };

    expect(listInstants('weighIn', { records })[0]).toBe('2027-01-09T06:30Z');
  });

  it('skips water for the day once its target is met', () => {
    const records = {
      waterLogs: [buildWaterLog({ ml: 2000, at: '2027-01-08T05:00:00Z' })],
    };

    expect(listInstants('water', { records })[0]).toBe('2027-01-09T09:00Z');
  });

  it('skips a water reminder within half an interval of a log', () => {
    const now = '2027-01-08T08:15:00Z';
    const records = { waterLogs: [buildWaterLog({ at: now })] };

    expect(listInstants('water', { records, now })[0]).toBe(
      '2027-01-08T11:00Z',
    );
  });

  it('plans a workout reminder only on a day with a planned workout', () => {
    const records = { workouts: [buildWorkout({ date: '2027-01-10' })] };

    expect(listInstants('workout', { records })).toEqual(['2027-01-10T16:30Z']);
  });

  it.each(['in_progress', 'done', 'skipped'])(
    'skips a workout in state %s',
    state => {
      expect(
        listInstants('workout', {
          records: { workouts: [buildWorkout({ state })] },
        }),
      ).toEqual([]);
    },
  );
});

describe('time zones', () => {
  it('follows the clock of the device', () => {
    expect(
      listInstants('lunch', { deviceTimeZone: 'America/New_York' })[0],
    ).toBe('2027-01-08T18:00Z');
  });

  it('checks the diary date of the profile time zone', () => {
    // 19:30 on 8 January in New York is 01:30 on 9 January in Berlin.
    const instants = listInstants('dinner', {
      now: '2027-01-09T00:00Z',
      deviceTimeZone: 'America/New_York',
      records: {
        diaryEntries: [buildDiaryEntry({ date: '2027-01-09', meal: 'dinner' })],
      },
    });

    expect(instants[0]).toBe('2027-01-10T00:30Z');
  });

  it.each([
    ['2027-03-27T05:00Z', ['2027-03-27T12:00Z', '2027-03-28T11:00Z']],
    ['2027-10-30T05:00Z', ['2027-10-30T11:00Z', '2027-10-31T12:00Z']],
  ])(
    'keeps 13:00 across the clock change after %s',
    (now, expectedInstants) => {
      expect(listInstants('lunch', { now }).slice(0, 2)).toEqual(
        expectedInstants,
      );
    },
  );

  it('plans one reminder for a skipped hour and the hour after it', () => {
    const schedule = {
      time: '02:00',
      repeat: { intervalHours: 1, endTime: '03:00' },
    };

    expect(
      listInstants('water', { schedule, now: '2027-03-27T23:00Z' }).slice(0, 2),
    ).toEqual(['2027-03-28T01:00Z', '2027-03-29T00:00Z']);
  });
});
