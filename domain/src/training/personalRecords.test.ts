import { expect, it } from 'vitest';
import { convertToMetric } from '../units/units.ts';
import { findNewRecord, listPersonalRecords } from './personalRecords.ts';
import { createSets } from './workoutSets.ts';

const BEST_SET = { loadKg: 60, reps: 8 };

function findRecordMetric(set, previousSet) {
  return findNewRecord(
    createSets(1, set),
    listPersonalRecords(createSets(1, previousSet)),
  )?.metric;
}

it.each([
  ['loadKg', { loadKg: 62.5, reps: 3 }, BEST_SET],
  ['oneRepMaxKg', { loadKg: 60, reps: 9 }, BEST_SET],
  ['reps', { reps: 21 }, { reps: 20 }],
  ['seconds', { seconds: 61 }, { seconds: 60 }],
])('finds a new %s record', (expectedMetric, set, previousSet) => {
  expect(findRecordMetric(set, previousSet)).toBe(expectedMetric);
});

it.each([
  ['an equal set', BEST_SET],
  ['a warm-up set', { loadKg: 70, reps: 8, isWarmUp: true }],
  ['a failed lift', { loadKg: 100, reps: 0 }],
  [
    'the same load retyped in pounds',
    { loadKg: convertToMetric(132.28, 'lb'), reps: 8 },
  ],
])('finds no record in %s', (_name, set) => {
  expect(findRecordMetric(set, BEST_SET)).toBeUndefined();
});

it('finds no record in a first attempt', () => {
  expect(findNewRecord(createSets(1, BEST_SET), [])).toBeUndefined();
});
