import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { createPlannedWorkout } from '../training/workoutTransitions.ts';
import { getCatalogExercise } from '../training/catalog/index.ts';
import {
  type CoachContext,
  type CoachDraft,
  coachReasonSchema,
  type CoachRequest,
} from './coach.ts';
import {
  type CoachCandidates,
  selectCoachCandidates,
} from './coachCandidates.ts';
import { GOAL_RULES } from './goalRules.data.ts';
import { buildMainBlock, buildSessionExercises } from './sessionBlocks.ts';

/** Everything that the model receives. It holds no identifier, load or text of the user's. */
export type CoachTask = CoachCandidates & {
  request: CoachRequest;
  exerciseCount: number;
};

export function createCoachTask(context: CoachContext): CoachTask {
  const candidates = selectCoachCandidates(context);
  return {
    ...candidates,
    request: context.request,
    exerciseCount: buildMainBlock(candidates.exercises, context).length,
  };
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
  const { data: selection } = z
    .object({
      exerciseIds: z.array(z.enum(task.exercises.map(({ id }) => id))).min(1),
      reason: coachReasonSchema,
    })
    .safeParse(answer);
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
