import { type CoachTask, createCoachAnswerSchema } from '@sorrel/domain';
import type { InferenceClient } from '../inference/inferenceClient.ts';
import type { CoachModel } from './coachModel.ts';

const SYSTEM_PROMPT = [
  'You plan the main part of one training session.',
  'Choose exerciseCount different ids from candidates, in the order in which to do them.',
  'Cover different movement patterns, and put the most demanding exercises first.',
  'The warm-up, sets, reps, loads and rest are added for you, so do not mention them.',
  'As reason, tell the trainee in one or two plain sentences of British English why the session suits the goal.',
  'restingGroups were trained recently and rest today. Give no medical advice.',
].join(' ');

function buildUserPrompt({
  request,
  exerciseCount,
  restingGroups,
  exercises,
}: CoachTask): string {
  return JSON.stringify({
    ...request,
    exerciseCount,
    restingGroups,
    candidates: exercises.map(
      ({ id, pattern, primaryMuscles }) =>
        `${id}: ${pattern}, ${primaryMuscles.join(' ')}`,
    ),
  });
}

export function createInferenceCoachModel(
  inferenceClient: InferenceClient,
): CoachModel {
  return {
    selectExercises: (task, signal) =>
      inferenceClient.generateObject({
        schemaName: 'coach_session',
        schema: createCoachAnswerSchema(task),
        systemPrompt: SYSTEM_PROMPT,
        userPrompt: buildUserPrompt(task),
        maxTokens: 800,
        temperature: 0.5,
        signal,
      }),
  };
}
