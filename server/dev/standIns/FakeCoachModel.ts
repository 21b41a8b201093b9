import { setTimeout } from 'node:timers/promises';
import { type CoachTask, listMuscleGroups } from '@sorrel/domain';
import { Router } from 'express';
import { z } from 'zod';
import type { CoachModel } from '../../src/coach/coachModel.ts';

const SLOW_ANSWER_DELAY_MS = 60_000;
const behaviorSchema = z.enum(['valid', 'invalid', 'slow', 'failing']);
const listFormat = new Intl.ListFormat('en-GB');

/** Picks the first candidates and names the muscle groups that they train. */
export class FakeCoachModel implements CoachModel {
  behavior: z.infer<typeof behaviorSchema> = 'valid';

  async selectExercises(
    { exercises, exerciseCount, restingGroups }: CoachTask,
    signal: AbortSignal,
  ): Promise<unknown> {
    if (this.behavior === 'failing') {
      throw new Error('FakeCoachModel.behavior is failing');
    }
    if (this.behavior === 'invalid') {
      return { exerciseIds: ['unknown-exercise'], reason: '' };
    }
    if (this.behavior === 'slow') {
      await setTimeout(SLOW_ANSWER_DELAY_MS, null, { signal });
    }

    const selectedExercises = exercises.slice(0, exerciseCount);
    const trainedGroups = listFormat.format(
      listMuscleGroups(selectedExercises),
    );
    const ending =
      restingGroups.length > 0
        ? `with a day off for your ${listFormat.format(restingGroups)}`
        : 'with the hardest moves while you are fresh';
    return {
      exerciseIds: selectedExercises.map(({ id }) => id),
      reason: `Today works your ${trainedGroups}, ${ending}.`,
    };
  }
}

export function createCoachModelRouter(coachModel: FakeCoachModel): Router {
  return Router().put('/', (request, response) => {
    coachModel.behavior = z
      .object({ behavior: behaviorSchema })
      .parse(request.body).behavior;
    response.sendStatus(204);
  });
}
