import {
  groupBy,
  intersection,
  isSubset,
  orderBy,
  sortBy,
  uniq,
} from 'es-toolkit';
import { addDays } from '../dates/localDate.ts';
import { EXERCISE_CATALOG } from '../training/catalog/index.ts';
import {
  type CatalogExercise,
  listMuscleGroups,
  type MovementPattern,
  type MuscleGroup,
  TRAINING_LEVELS,
} from '../training/exercise.ts';
import { findCatalogExercise } from '../training/exerciseFinder.ts';
import type { CoachContext, CoachRequest } from './coach.ts';
import { COMPOUND_PATTERNS, GOAL_RULES } from './goalRules.data.ts';

export type CoachCandidates = {
  /** In the order in which the standard session takes them. */
  exercises: CatalogExercise[];
  /** Recently trained groups that no candidate targets. */
  restingGroups: MuscleGroup[];
};

export const RECOVERY_DAY_COUNT = 2;
const MIN_COMPOUND_COUNT = 3;

/** The catalog exercises that the request's equipment and level allow. */
export function listAvailableExercises({
  equipment,
  level,
}: CoachRequest): CatalogExercise[] {
  return EXERCISE_CATALOG.filter(
    exercise =>
      isSubset(equipment, exercise.equipment) &&
      TRAINING_LEVELS.indexOf(exercise.level) <= TRAINING_LEVELS.indexOf(level),
  );
}

function listStrengthExercises(
  workouts: CoachContext['history'],
): CatalogExercise[] {
  return workouts
    .flatMap(workout => workout.exercises)
    .flatMap(exercise => findCatalogExercise(exercise) ?? [])
    .filter(exercise => exercise.category === 'strength');
}

/** Takes the first item of every group, then the second of every group, and so on. */
function interleaveGroups<Item>(groups: Item[][]): Item[] {
  const rankedItems = groups.flatMap(items =>
    items.map((item, rank) => ({ item, rank })),
  );
  return sortBy(rankedItems, ['rank']).map(({ item }) => item);
}

export function isCompoundExercise({ pattern }: CatalogExercise): boolean {
  return COMPOUND_PATTERNS.includes(pattern);
}

/** The criteria are in order of precedence; the catalog's order breaks ties. */
function listPreferredExercises({
  request,
  history,
}: CoachContext): CatalogExercise[] {
  const familiarExercises = new Set(listStrengthExercises(history));
  const isHeavy = GOAL_RULES[request.goal].barbellLift !== null;
  // Without a load to raise, only a harder variation makes an exercise harder.
  const getDifficulty = ({
    measure,
    pattern,
    level,
  }: CatalogExercise): number =>
    (isHeavy && measure === 'reps') || pattern === 'interval'
      ? TRAINING_LEVELS.indexOf(level)
      : 0;

  return orderBy(
    listAvailableExercises(request),
    [
      ({ measure }) => Number(measure === 'load_reps'),
      ({ equipment }) => Number(isHeavy || !equipment.includes('barbell')),
      exercise => Number(familiarExercises.has(exercise)),
      getDifficulty,
      ({ category, equipment }) =>
        Number(category === 'strength' && equipment.length > 0),
    ],
    ['desc'],
  );
}

/** Cycles through the goal's patterns. */
function rankExercises(context: CoachContext): CatalogExercise[] {
  const exercisesByPattern: Partial<
    Record<MovementPattern, CatalogExercise[]>
  > = groupBy(listPreferredExercises(context), exercise => exercise.pattern);
  const { horizontal_pull: rows = [], vertical_pull: pullUps } =
    exercisesByPattern;
  // A row without equipment is a light floor exercise, so a pull-up replaces it.
  if (pullUps && rows.every(({ equipment }) => equipment.length === 0)) {
    exercisesByPattern.horizontal_pull = pullUps;
  }
  return uniq(
    interleaveGroups(
      GOAL_RULES[context.request.goal].patterns.map(
        pattern => exercisesByPattern[pattern] ?? [],
      ),
    ),
  );
}

/**
 * Excludes the muscle groups trained in the last `RECOVERY_DAY_COUNT` days. When that leaves
 * too few compound exercises for a session, the period shrinks one day at a time.
 */
export function selectCoachCandidates(context: CoachContext): CoachCandidates {
  const rankedExercises = rankExercises(context);

  for (let dayCount = RECOVERY_DAY_COUNT; dayCount >= 0; dayCount -= 1) {
    const firstDate = addDays(context.today, -dayCount);
    const restingGroups = listMuscleGroups(
      listStrengthExercises(
        context.history.filter(({ date }) => date >= firstDate),
      ),
    );
    const exercises = rankedExercises.filter(
      exercise =>
        intersection(listMuscleGroups([exercise]), restingGroups).length === 0,
    );
    if (exercises.filter(isCompoundExercise).length >= MIN_COMPOUND_COUNT) {
      return { exercises, restingGroups };
    }
  }
  return { exercises: rankedExercises, restingGroups: [] };
}
