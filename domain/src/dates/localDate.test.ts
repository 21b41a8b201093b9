import { expect, it } from 'vitest';
import { addDays, calculateAge, getWeekRange, listDates } from './localDate.ts';

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it.each(['2026-12-28', '2027-01-01', '2027-01-03'])(
  'puts %s in a Monday to Sunday week',
  date => {
    expect(getWeekRange(date)).toEqual({
      start: '2026-12-28',
      end: '2027-01-03',
    });
  },
);

it('lists both ends of a range', () => {
  expect(listDates({ start: '2027-03-27', end: '2027-03-29' })).toEqual([
    '2027-03-27',
    '2027-03-28',
    '2027-03-29',
  ]);
});

it.each([
  ['2027-01-07', 29],
  ['2027-01-08', 30],
])(
  'increments the age on the birthday: on %s it is %i',
  (today, expectedAge) => {
    expect(calculateAge('1997-01-08', today)).toBe(expectedAge);
  },
);
