import { expect, it } from 'vitest';
import {
  getInstantMs,
  getLocalDate,
  getLocalTime,
  isTimeZone,
} from './timeZone.ts';

it.each([
  ['2027-03-28T21:59:00Z', '2027-03-28'],
  ['2027-03-28T22:00:00Z', '2027-03-29'],
  ['2027-10-31T22:59:00Z', '2027-10-31'],
  ['2027-10-31T23:00:00Z', '2027-11-01'],
])(
  'ends a 23-hour or 25-hour day at local midnight: %s is %s',
  (instant, expectedDate) => {
    expect(getLocalDate(Date.parse(instant), 'Europe/Berlin')).toBe(
      expectedDate,
    );
  },
);

it('formats midnight as 00:00', () => {
  expect(
    getLocalTime(Date.parse('2027-01-08T23:00:00Z'), 'Europe/Berlin'),
  ).toBe('00:00');
});

it.each([
  ['an ordinary time', '2027-01-08', '08:00', '2027-01-08T07:00:00Z'],
  [
    'a time after the spring change',
    '2027-03-28',
    '08:00',
    '2027-03-28T06:00:00Z',
  ],
  ['a skipped time', '2027-03-28', '02:30', '2027-03-28T01:30:00Z'],
  ['a repeated time', '2027-10-31', '02:30', '2027-10-31T00:30:00Z'],
])('finds the instant of %s', (_description, date, time, expectedInstant) => {
  expect(getInstantMs(date, time, 'Europe/Berlin')).toBe(
    Date.parse(expectedInstant),
  );
});

it('rejects an unknown time zone', () => {
  expect(isTimeZone('Europe/Atlantis')).toBe(false);
});
