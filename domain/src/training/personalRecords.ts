import { maxBy } from 'es-toolkit';
import type { WorkoutSet } from './workout.ts';

/** In order of precedence. */
export const SET_METRICS = [
  'loadKg',
  'oneRepMaxKg',
  'reps',
  'seconds',
] as const;

export type SetMetric = (typeof SET_METRICS)[number];
export type PersonalRecord = {
  metric: SetMetric;
  value: number;
  set: WorkoutSet;
};

/** Absorbs unit conversion: 60 kg retyped as 132.28 lb is no record. */
const RECORD_TOLERANCE = 0.01;

/** Epley's ratio of the one-rep maximum to the load that can be lifted `reps` times. */
export function calculateOneRepMaxRatio(reps: number): number {
  return reps === 1 ? 1 : 1 + reps / 30;
}

/** Returns 0 when `metric` does not apply. Reps alone are compared only between sets without a load. */
function measureSet(
  { loadKg, reps, seconds, isWarmUp }: WorkoutSet,
  metric: SetMetric,
): number {
  if (isWarmUp || reps === 0) {
    return 0;
  }
  switch (metric) {
    case 'loadKg':
      return loadKg ?? 0;
    case 'oneRepMaxKg':
      return loadKg && reps ? loadKg * calculateOneRepMaxRatio(reps) : 0;
    case 'reps':
      return loadKg ? 0 : (reps ?? 0);
    case 'seconds':
      return seconds ?? 0;
  }
}

export function findBestSet(
  sets: readonly WorkoutSet[],
  metric: SetMetric,
): PersonalRecord | null {
  const best = maxBy(
    sets.map(set => ({ metric, value: measureSet(set, metric), set })),
    result => result.value,
  );
  return best && best.value > 0 ? best : null;
}

/** The best set for each metric that applies to `sets`. */
export function listPersonalRecords(
  sets: readonly WorkoutSet[],
): PersonalRecord[] {
  return SET_METRICS.flatMap(metric => findBestSet(sets, metric) ?? []);
}

/** The first of `previousRecords` that `sets` beat. A first attempt sets no record. */
export function findNewRecord(
  sets: readonly WorkoutSet[],
  previousRecords: readonly PersonalRecord[],
): PersonalRecord | undefined {
  return listPersonalRecords(sets).find(({ metric, value }) =>
    previousRecords.some(
      previous =>
        previous.metric === metric && value > previous.value + RECORD_TOLERANCE,
    ),
  );
}
