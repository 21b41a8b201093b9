import { takeRightWhile, takeWhile } from 'es-toolkit';
import type { SetField, WorkoutSet } from './workout.ts';
import { createSets } from './workoutSets.ts';

/** The set at `index`, and the unfinished sets directly after it that have the same `field` value. */
export function listLinkedSetIndexes(
  sets: readonly WorkoutSet[],
  index: number,
  field: SetField,
): number[] {
  const editedSet = sets[index];
  if (!editedSet || editedSet.isDone) {
    return [index];
  }
  return takeWhile(
    sets.slice(index),
    set =>
      !set.isDone &&
      set.isWarmUp === editedSet.isWarmUp &&
      set[field] === editedSet[field],
  ).map((_, offset) => index + offset);
}

export function patchSets(
  sets: readonly WorkoutSet[],
  indexes: readonly number[],
  patch: Partial<WorkoutSet>,
): WorkoutSet[] {
  return sets.map((set, index) =>
    indexes.includes(index) ? { ...set, ...patch } : set,
  );
}

/** Adds a working set with the values of the last set. */
export function appendSet(sets: readonly WorkoutSet[]): WorkoutSet[] {
  return [
    ...sets,
    ...createSets(1, { ...sets.at(-1), isDone: false, isWarmUp: false }),
  ];
}

/** Adds an empty warm-up set after the leading warm-up sets. */
export function addWarmUpSet(sets: readonly WorkoutSet[]): WorkoutSet[] {
  const warmUpSets = takeWhile(sets, set => set.isWarmUp);
  return [
    ...warmUpSets,
    ...createSets(1, { isWarmUp: true }),
    ...sets.slice(warmUpSets.length),
  ];
}

/** The 1-based number of each working set, and `null` for each warm-up set. */
export function listSetNumbers(sets: readonly WorkoutSet[]): (number | null)[] {
  let workingSetCount = 0;
  return sets.map(set => (set.isWarmUp ? null : ++workingSetCount));
}

/** The set after the last completed one. An earlier set that was skipped is not next. */
export function findNextSet(
  sets: readonly WorkoutSet[],
): WorkoutSet | undefined {
  return takeRightWhile(sets, set => !set.isDone)[0];
}
