import { listDates } from '@sorrel/domain';
import {
  groupDaysIntoBars,
  createScale,
  getValueRange,
  listTicks,
} from './chart.helper';

it('maps a value onto a reversed axis', () => {
  expect(createScale({ min: 70, max: 80 }, 100, 0)(72.5)).toBe(75);
});

it('widens the range of a single value', () => {
  expect(getValueRange([80], 2)).toEqual({ min: 79, max: 81 });
});

it.each([
  [77.6, 81.2, [78, 79, 80, 81]],
  [171, 178.5, [172, 174, 176, 178]],
  [25, 350, [100, 200, 300]],
])('lists round ticks from %d to %d', (min, max, expectedTicks) => {
  expect(listTicks({ min, max })).toEqual(expectedTicks);
});

it.each([
  ['2026-12-10', 30],
  ['2026-10-10', 13],
])(
  'groups the days from %s to 2027-01-08 into %i bars',
  (start, expectedCount) => {
    const days = listDates({ start, end: '2027-01-08' }).map(date => ({
      date,
    }));

    expect(groupDaysIntoBars(days, () => null)).toHaveLength(expectedCount);
  },
);
