import type { CoachTask } from '@sorrel/domain';

export type CoachModel = {
  /** The caller validates the answer. Rejects as soon as `signal` aborts. */
  selectExercises: (task: CoachTask, signal: AbortSignal) => Promise<unknown>;
};

export const COACH_MODEL = Symbol('CoachModel');
