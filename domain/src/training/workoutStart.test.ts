import { describe, expect, it } from 'vitest';
import { TEST_DATE, TEST_INSTANT } from '../../test/builders.ts';
import { parseStartTime, resolveStartMs } from './workoutStart.ts';

it.each([
  ['18:30', '18:30'],
  ['18.30', '18:30'],
  [' 1830 ', '18:30'],
  ['130', '01:30'],
  ['7', '07:00'],
  ['24:00', null],
  ['18:60', null],
  ['', null],
])('parses the start time "%s" as %s', (text, expectedTime) => {
  expect(parseStartTime(text)).toBe(expectedTime);
});

describe('resolveStartMs', () => {
  function resolveStart(startedAt, edits) {
    const startMs = resolveStartMs(
      { date: TEST_DATE, startedAt, durationMin: 1 },
      { date: TEST_DATE, time: null, durationMin: 30, ...edits },
      { nowMs: Date.parse(TEST_INSTANT), timeZone: 'Europe/Berlin' },
    );
    return new Date(startMs).toISOString();
  }

  it('ends an activity logged by duration at the current time', () => {
    expect(resolveStart(null)).toBe('2027-01-08T14:50:00.000Z');
  });

  it('keeps the start of a long activity on its date', () => {
    expect(resolveStart(null, { durationMin: 1200 })).toBe(
      '2027-01-07T23:00:00.000Z',
    );
  });

  it('keeps an unedited start that was recorded in another time zone', () => {
    expect(resolveStart('2027-01-07T21:10:42.000Z')).toBe(
      '2027-01-07T21:10:42.000Z',
    );
  });

  it('moves the start back when a longer duration would end in the future', () => {
    expect(resolveStart('2027-01-08T15:19:00.000Z')).toBe(
      '2027-01-08T14:50:00.000Z',
    );
  });

  it('moves the start with the date', () => {
    expect(
      resolveStart('2027-01-08T09:00:00.000Z', { date: '2027-01-05' }),
    ).toBe('2027-01-05T09:00:00.000Z');
  });

  it('reads a typed time in the time zone of the profile', () => {
    expect(resolveStart(null, { time: '07:00' })).toBe(
      '2027-01-08T06:00:00.000Z',
    );
  });
});
