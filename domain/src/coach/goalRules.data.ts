import type { MovementPattern } from '../training/exercise.ts';
import type { CoachGoal } from './coach.ts';

type GoalRule = {
  title: string;
  standardReason: string;
  /** The standard session cycles through these in order. */
  patterns: MovementPattern[];
  setCount: number;
  /** `null` for a goal whose rests are too short for heavy lifts. */
  barbellLift: { reps: number; restSeconds: number } | null;
  loadedReps: number;
  bodyweightReps: number;
  timedSetSeconds: number;
  restSeconds: number;
  maxExerciseCount: number;
  /** The share of the time after the warm-up that goes to sets. Continuous exercise takes the rest. */
  setTimeShare: number;
};

export const COMPOUND_PATTERNS: MovementPattern[] = ['squat', 'horizontal_push', 'horizontal_pull', 'hinge', 'vertical_push', 'vertical_pull', 'lunge'];

export const GOAL_RULES: Record<CoachGoal, GoalRule> = {
  strength: {
    title: 'Strength session',
    standardReason: 'Big movements first, with few reps and long rests so that every set is a strong one.',
    patterns: [...COMPOUND_PATTERNS, 'core', 'carry'],
    setCount: 4,
    barbellLift: { reps: 5, restSeconds: 180 },
    loadedReps: 8,
    bodyweightReps: 8,
    timedSetSeconds: 30,
    restSeconds: 90,
    maxExerciseCount: 9,
    setTimeShare: 1,
  },
  muscle: {
    title: 'Muscle session',
    standardReason: 'Big movements first, then smaller ones. End each set with one or two reps to spare.',
    patterns: [...COMPOUND_PATTERNS, 'upper_isolation', 'lower_isolation', 'core'],
    setCount: 3,
    barbellLift: { reps: 8, restSeconds: 120 },
    loadedReps: 10,
    bodyweightReps: 12,
    timedSetSeconds: 40,
    restSeconds: 90,
    maxExerciseCount: 12,
    setTimeShare: 1,
  },
  fat_loss: {
    title: 'Fat loss session',
    standardReason: 'Strength work with short rests keeps your pulse up and looks after your muscle.',
    patterns: ['squat', 'horizontal_push', 'interval', 'horizontal_pull', 'hinge', 'core', 'lunge', 'vertical_push'],
    setCount: 3,
    barbellLift: null,
    loadedReps: 12,
    bodyweightReps: 12,
    timedSetSeconds: 40,
    restSeconds: 45,
    maxExerciseCount: 12,
    setTimeShare: 0.8,
  },
  endurance: {
    title: 'Endurance session',
    standardReason: 'Long sets and short rests build stamina. Choose a pace that you can hold to the end.',
    patterns: ['interval', 'squat', 'horizontal_push', 'horizontal_pull', 'lunge', 'core'],
    setCount: 3,
    barbellLift: null,
    loadedReps: 15,
    bodyweightReps: 15,
    timedSetSeconds: 45,
    restSeconds: 30,
    maxExerciseCount: 10,
    setTimeShare: 0.6,
  },
  mobility: {
    title: 'Mobility session',
    standardReason: 'Slow holds from hips to shoulders. Breathe evenly and ease off before anything hurts.',
    patterns: ['stretch'],
    setCount: 2,
    barbellLift: null,
    loadedReps: 8,
    bodyweightReps: 8,
    timedSetSeconds: 60,
    restSeconds: 15,
    maxExerciseCount: 18,
    setTimeShare: 1,
  },
};
