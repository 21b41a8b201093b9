import { describe, expect, it } from 'vitest';
import {
  addWarmUpSet,
  appendSet,
  listLinkedSetIndexes,
  listSetNumbers,
} from './setEdits.ts';
import { createSets } from './workoutSets.ts';

function buildSets(...setValues) {
  return setValues.flatMap(values => createSets(1, { loadKg: 60, ...values }));
}

describe('listLinkedSetIndexes', () => {
  it('links the following sets that have the same value', () => {
    expect(listLinkedSetIndexes(buildSets({}, {}, {}), 1, 'loadKg')).toEqual([
      1, 2,
    ]);
  });

  it.each([
    ['another value', { loadKg: 70 }],
    ['a done set', { isDone: true }],
    ['a warm-up set', { isWarmUp: true }],
  ])('stops at %s', (_name, values) => {
    expect(
      listLinkedSetIndexes(buildSets({}, values, {}), 0, 'loadKg'),
    ).toEqual([0]);
  });

  it('links no other set to a done set', () => {
    expect(
      listLinkedSetIndexes(buildSets({ isDone: true }, {}), 0, 'loadKg'),
    ).toEqual([0]);
  });
});

it('appends an unfinished copy of the last set', () => {
  expect(appendSet(buildSets({ reps: 8, isDone: true }))[1]).toMatchObject({
    loadKg: 60,
    reps: 8,
    isDone: false,
  });
});

it('adds a warm-up set after the existing ones', () => {
  expect(
    addWarmUpSet(buildSets({ isWarmUp: true, loadKg: 20 }, {})).map(
      set => set.loadKg,
    ),
  ).toEqual([20, null, 60]);
});

it('numbers only working sets', () => {
  expect(listSetNumbers(buildSets({ isWarmUp: true }, {}, {}))).toEqual([
    null,
    1,
    2,
  ]);
});
