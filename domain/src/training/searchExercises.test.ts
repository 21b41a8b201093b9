import { expect, it } from 'vitest';
import { EXERCISE_CATALOG } from './catalog/index.ts';
import { searchExercises } from './searchExercises.ts';

function searchIds(query, filters) {
  return searchExercises(EXERCISE_CATALOG, query, filters).map(({ id }) => id);
}

it.each([
  ['bench', 'bench-press'],
  ['Bench Press ', 'bench-press'],
  ['pullups', 'pull-up'],
  ['pull ups', 'pull-up'],
  ['push up', 'push-up'],
  ['deadlift', 'deadlift'],
  ['squats', 'back-squat'],
  ['crunches', 'crunch'],
  ['rdl', 'romanian-deadlift'],
  ['db curl', 'dumbbell-curl'],
  ['run', 'running'],
  ['lat', 'lat-pulldown'],
  ["farmer's", 'farmers-carry'],
])('ranks first for "%s": %s', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

it('matches a muscle name', () => {
  expect(searchIds('biceps')).toContain('hammer-curl');
});

it('combines filters', () => {
  expect(
    searchIds('', { muscleGroup: 'chest', equipment: 'kettlebell' }),
  ).toEqual(['kettlebell-floor-press']);
});

it('filters to exercises without equipment', () => {
  expect(searchIds('calf raise', { equipment: 'none' })).toEqual([
    'bodyweight-calf-raise',
  ]);
});
