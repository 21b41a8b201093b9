export const EXERCISE_CATEGORIES = ['strength', 'cardio', 'mobility'] as const;
export const TRAINING_LEVELS = [
  'beginner',
  'intermediate',
  'advanced',
] as const;
export const MUSCLE_GROUPS = [
  'chest',
  'back',
  'shoulders',
  'arms',
  'core',
  'legs',
] as const;
export const MUSCLES = [
  'chest',
  'upper_back',
  'traps',
  'lower_back',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'abs',
  'obliques',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'calves',
] as const;
export const EQUIPMENT_TYPES = [
  'dumbbell',
  'bench',
  'barbell',
  'kettlebell',
  'band',
  'pull_up_bar',
  'cable',
  'machine',
  'cardio_machine',
] as const;
export const EXERCISE_MEASURES = [
  'load_reps',
  'reps',
  'seconds',
  'load_seconds',
] as const;

export type ExerciseCategory = (typeof EXERCISE_CATEGORIES)[number];
export type TrainingLevel = (typeof TRAINING_LEVELS)[number];
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];
export type Muscle = (typeof MUSCLES)[number];
export type Equipment = (typeof EQUIPMENT_TYPES)[number];
export type ExerciseMeasure = (typeof EXERCISE_MEASURES)[number];

export type MovementPattern =
  | 'squat'
  | 'hinge'
  | 'lunge'
  | 'horizontal_push'
  | 'vertical_push'
  | 'horizontal_pull'
  | 'vertical_pull'
  | 'upper_isolation'
  | 'lower_isolation'
  | 'core'
  | 'carry'
  | 'interval'
  | 'steady_cardio'
  | 'sport'
  | 'warm_up'
  | 'stretch'
  | 'flow';

/** What catalog exercises and the user's own have in common. */
export type Exercise = {
  id: string;
  name: string;
  category: ExerciseCategory;
  primaryMuscles: Muscle[];
  secondaryMuscles: Muscle[];
  /** Every listed item is required; an empty list means none. */
  equipment: Equipment[];
  /** What a set records. */
  measure: ExerciseMeasure;
  /** Metabolic equivalent, averaged over work and rest. */
  met: number;
  cues: string[];
};

export type CatalogExercise = Exercise & {
  pattern: MovementPattern;
  level: TrainingLevel;
};

const GROUPS_BY_MUSCLE: Record<Muscle, MuscleGroup> = {
  chest: 'chest',
  upper_back: 'back',
  traps: 'back',
  lower_back: 'core',
  shoulders: 'shoulders',
  biceps: 'arms',
  triceps: 'arms',
  forearms: 'arms',
  abs: 'core',
  obliques: 'core',
  glutes: 'legs',
  quads: 'legs',
  hamstrings: 'legs',
  adductors: 'legs',
  calves: 'legs',
};

/** The groups of the exercises' primary muscles, in the order of `MUSCLE_GROUPS`. */
export function listMuscleGroups(
  exercises: readonly Exercise[],
): MuscleGroup[] {
  const muscles = exercises.flatMap(exercise => exercise.primaryMuscles);
  return MUSCLE_GROUPS.filter(group =>
    muscles.some(muscle => GROUPS_BY_MUSCLE[muscle] === group),
  );
}

const CONTINUOUS_PATTERNS: MovementPattern[] = [
  'steady_cardio',
  'sport',
  'flow',
];

/** True for an activity such as running, whose sets are entered in minutes instead of seconds. */
export function isContinuousExercise(
  exercise: Exercise | CatalogExercise,
): boolean {
  return 'pattern' in exercise
    ? CONTINUOUS_PATTERNS.includes(exercise.pattern)
    : exercise.category === 'cardio';
}
