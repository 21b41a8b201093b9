import { partition, uniq } from 'es-toolkit';
import { z } from 'zod';
import { getCatalogExercise } from '../training/catalog/index.ts';
import type { CatalogExercise } from '../training/exercise.ts';
import { findCatalogExercise } from '../training/exerciseFinder.ts';
import { createPlannedWorkout } from '../training/workoutTransitions.ts';
import {
  type CoachContext,
  type CoachDraft,
  coachReasonSchema,
  type CoachRequest,
} from './coach.ts';
import {
  type CoachCandidates,
  isCompoundExercise,
  selectCoachCandidates,
} from './coachCandidates.ts';
import { GOAL_RULES } from './goalRules.data.ts';
import { buildMainBlock, buildSessionExercises } from './sessionBlocks.ts';

/** Everything that the model receives. It holds no identifier, load or text of the user's. */
export type CoachTask = CoachCandidates & {
  request: CoachRequest;
  exerciseCount: number;
};

type CoachAnswer = { exerciseIds: string[]; reason: string };

/** Keeps the prompt within a small model's context. */
const MAX_CANDIDATE_COUNT = 48;

/** The candidates that fit the time. A session with heavy lifts has its compound exercises first. */
function selectStandardExercises(
  candidates: CatalogExercise[],
  context: CoachContext,
): CatalogExercise[] {
  const exercises = buildMainBlock(candidates, context).flatMap(
    exercise => findCatalogExercise(exercise) ?? [],
  );
  return GOAL_RULES[context.request.goal].barbellLift
    ? partition(exercises, isCompoundExercise).flat()
    : exercises;
}

export function createCoachTask(context: CoachContext): CoachTask {
  const { exercises, restingGroups } = selectCoachCandidates(context);
  const standardExercises = selectStandardExercises(exercises, context);
  return {
    exercises: uniq([...standardExercises, ...exercises]).slice(
      0,
      MAX_CANDIDATE_COUNT,
    ),
    restingGroups,
    request: context.request,
    exerciseCount: standardExercises.length,
  };
}

export function createCoachAnswerSchema({
  exercises,
}: CoachTask): z.ZodType<CoachAnswer> {
  return z.object({
    exerciseIds: z
      .array(z.enum(exercises.map(({ id }) => id)))
      .min(1)
      .max(exercises.length),
    reason: coachReasonSchema,
  });
}

/**
 * Builds the session around the model's `answer`, adding candidates when it picked too few.
 * Any answer other than candidate ids and a reason gives the standard session.
 */
export function buildCoachDraft(
  context: CoachContext,
  task: CoachTask,
  answer: unknown,
): CoachDraft {
  const { data: selection } = createCoachAnswerSchema(task).safeParse(answer);
  const selectedExercises =
    selection?.exerciseIds.map(getCatalogExercise) ?? [];
  const exercises = buildSessionExercises(
    uniq([...selectedExercises, ...task.exercises]),
    context,
  );
  const { title, standardReason } = GOAL_RULES[context.request.goal];

  return {
    ...createPlannedWorkout({ title, exercises }, context.today),
    origin: 'coach',
    reason: selection?.reason ?? standardReason,
    isStandard: selection === undefined,
  };
}
