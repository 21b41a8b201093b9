import { uniq, uniqBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { idSchema } from '../../validation/schemas.ts';
import { EXERCISE_CATEGORIES } from '../exercise.ts';
import { EXERCISE_CATALOG } from './index.ts';

it('has at least 150 exercises', () => {
  expect(EXERCISE_CATALOG.length).toBeGreaterThanOrEqual(150);
});

it('covers every category', () => {
  expect(uniq(EXERCISE_CATALOG.map(({ category }) => category))).toEqual(
    EXERCISE_CATEGORIES,
  );
});

it.each(['id', 'name'])('has no duplicate %s', field => {
  expect(uniqBy(EXERCISE_CATALOG, exercise => exercise[field])).toHaveLength(
    EXERCISE_CATALOG.length,
  );
});

it.each([
  ['a valid record id', ({ id }) => idSchema.safeParse(id).success],
  ['two or three cues', ({ cues }) => cues.length === 2 || cues.length === 3],
  ['a primary muscle', ({ primaryMuscles }) => primaryMuscles.length > 0],
  ['a MET above the resting rate', ({ met }) => met > 1],
])('gives every exercise %s', (_name, isValid) => {
  expect(EXERCISE_CATALOG.filter(exercise => !isValid(exercise))).toEqual([]);
});
