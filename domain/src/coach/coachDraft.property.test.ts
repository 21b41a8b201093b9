import { difference, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { buildWorkoutExercise, TEST_DATE } from '../../test/builders.ts';
import { addDays } from '../dates/localDate.ts';
import {
  EQUIPMENT_TYPES,
  estimateDurationSeconds,
  EXERCISE_CATALOG,
  findCatalogExercise,
  TRAINING_LEVELS,
} from '../training/index.ts';
import { COACH_GOALS, COACH_MINUTES_RANGE, coachDraftSchema } from './coach.ts';
import { buildCoachDraft, createCoachTask } from './coachDraft.ts';

vi.setConfig({ testTimeout: 60_000 });

const exerciseIdArbitrary = fc.constantFrom(
  ...EXERCISE_CATALOG.map(({ id }) => id),
);
const setArbitrary = fc.record({ loadKg: fc.nat(1000), reps: fc.nat(50) });
const workoutArbitrary = fc.record({
  date: fc.nat(6).map(dayCount => addDays(TEST_DATE, -dayCount)),
  exercises: fc.array(
    fc
      .tuple(exerciseIdArbitrary, setArbitrary)
      .map(([id, set]) => buildWorkoutExercise(id, [set])),
  ),
});

const contextArbitrary = fc.record({
  request: fc.record({
    goal: fc.constantFrom(...COACH_GOALS),
    level: fc.constantFrom(...TRAINING_LEVELS),
    equipment: fc.oneof(fc.constant([]), {
      arbitrary: fc.subarray([...EQUIPMENT_TYPES]),
      weight: 4,
    }),
    minutes: fc.integer(COACH_MINUTES_RANGE),
  }),
  today: fc.constant(TEST_DATE),
  history: fc.array(workoutArbitrary, { maxLength: 4 }),
  weightUnit: fc.constantFrom('kg', 'lb'),
});

/** Functions from a task to an answer: any value, any catalog ids, or candidates in any order with repeats. */
const modelArbitrary = fc.oneof(
  fc.anything().map(answer => () => answer),
  fc
    .array(exerciseIdArbitrary)
    .map(exerciseIds => () => ({ exerciseIds, reason: 'A reason.' })),
  fc
    .array(fc.nat(), { maxLength: 30, size: 'max' })
    .map(indexes => ({ exercises }) => ({
      exerciseIds: indexes.map(index => exercises[index % exercises.length].id),
      reason: 'A reason.',
    })),
);

function assertForAllDrafts(assertDraft) {
  fc.assert(
    fc.property(contextArbitrary, modelArbitrary, (context, getAnswer) => {
      const task = createCoachTask(context);
      assertDraft(
        buildCoachDraft(context, task, getAnswer(task)),
        context.request,
      );
    }),
    { seed: 20_270_108, numRuns: 2000 },
  );
}

it('needs no missing equipment', () => {
  assertForAllDrafts(({ exercises }, { equipment }) => {
    const requiredEquipment = exercises.flatMap(
      exercise => findCatalogExercise(exercise).equipment,
    );

    expect(difference(requiredEquipment, equipment)).toEqual([]);
  });
});

it('repeats no exercise', () => {
  assertForAllDrafts(({ exercises }) => {
    const ids = exercises.map(({ exerciseId }) => exerciseId);

    expect(ids).toEqual(uniq(ids));
  });
});

it('starts with a warm-up', () => {
  assertForAllDrafts(({ exercises }) => {
    expect(findCatalogExercise(exercises[0]).pattern).toBe('warm_up');
  });
});

it('has an exercise with at least two working sets', () => {
  assertForAllDrafts(({ exercises }) => {
    const setCounts = exercises.map(
      ({ sets }) => sets.filter(set => !set.isWarmUp).length,
    );

    expect(Math.max(...setCounts)).toBeGreaterThanOrEqual(2);
  });
});

it('has an estimated duration within 10% of the request', () => {
  assertForAllDrafts(({ exercises, durationMin }, { minutes }) => {
    expect(
      Math.abs(estimateDurationSeconds(exercises) / 60 - minutes),
    ).toBeLessThanOrEqual(minutes / 10);
    expect(Math.abs(durationMin - minutes)).toBeLessThanOrEqual(minutes / 10);
  });
});

it('has no exercise above the requested level', () => {
  assertForAllDrafts(({ exercises }, { level }) => {
    const levelIndexes = exercises.map(exercise =>
      TRAINING_LEVELS.indexOf(findCatalogExercise(exercise).level),
    );

    expect(Math.max(...levelIndexes)).toBeLessThanOrEqual(
      TRAINING_LEVELS.indexOf(level),
    );
  });
});

it('satisfies the draft schema', () => {
  assertForAllDrafts(draft => {
    expect(coachDraftSchema.safeParse(draft).error).toBeUndefined();
  });
});
