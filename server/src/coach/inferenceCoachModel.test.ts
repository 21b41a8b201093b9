import { createCoachTask } from '@sorrel/domain';
import { buildWorkoutExercise, TEST_DATE } from '@sorrel/domain/test';
import { expect, it } from 'vitest';
import {
  buildCompletion,
  startMockHttpServer,
} from '../../test/mockHttpServer.ts';
import { InferenceClient } from '../inference/inferenceClient.ts';
import { createInferenceCoachModel } from './inferenceCoachModel.ts';

const ANSWER = { exerciseIds: ['goblet-squat'], reason: 'Legs first.' };
const loggedExercise = {
  ...buildWorkoutExercise('goblet-squat', [{ loadKg: 23.75, reps: 5 }]),
  notes: 'Sore knee',
};
const task = createCoachTask({
  request: {
    goal: 'strength',
    equipment: ['dumbbell'],
    minutes: 40,
    level: 'beginner',
  },
  today: TEST_DATE,
  history: [{ date: '2027-01-01', exercises: [loggedExercise] }],
  weightUnit: 'kg',
});

async function callModel() {
  const { url, requests } = await startMockHttpServer(() =>
    buildCompletion(JSON.stringify(ANSWER)),
  );
  const client = new InferenceClient({
    INFERENCE_URL: `${url}/v1`,
    INFERENCE_MODEL: 'test',
    INFERENCE_CONCURRENCY: 1,
  });
  const answer = await createInferenceCoachModel(client).selectExercises(
    task,
    new AbortController().signal,
  );
  return { answer, requestBody: requests[0].body };
}

it('returns the answer of the inference server', async () => {
  expect((await callModel()).answer).toEqual(ANSWER);
});

it('constrains generation to the candidate ids', async () => {
  const { schema } = JSON.parse((await callModel()).requestBody).response_format
    .json_schema;

  expect(schema.properties.exerciseIds.items.enum).toEqual(
    task.exercises.map(({ id }) => id),
  );
});

it('sends no load, note or date from the history', async () => {
  expect((await callModel()).requestBody).not.toMatch(/23\.75|Sore knee|2027/);
});
