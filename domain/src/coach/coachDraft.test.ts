import { describe, expect, it } from 'vitest';
import { buildWorkoutExercise, TEST_DATE } from '../../test/builders.ts';
import {
  EQUIPMENT_TYPES,
  getCatalogExercise,
  listMuscleGroups,
} from '../training/index.ts';
import { convertFromMetric } from '../units/units.ts';
import { buildCoachDraft, createCoachTask } from './coachDraft.ts';
import { suggestLoadKg } from './suggestLoadKg.ts';

function buildContext({ request, ...overrides } = {}) {
  return {
    request: {
      goal: 'muscle',
      equipment: ['dumbbell'],
      minutes: 40,
      level: 'beginner',
      ...request,
    },
    today: TEST_DATE,
    history: [],
    weightUnit: 'kg',
    ...overrides,
  };
}

function buildHistory(date, exerciseIds, set = { loadKg: 100, reps: 5 }) {
  return [
    { date, exercises: exerciseIds.map(id => buildWorkoutExercise(id, [set])) },
  ];
}

function buildDraft(answer, context = buildContext()) {
  return buildCoachDraft(context, createCoachTask(context), answer);
}

function listMainExercises(draft) {
  return draft.exercises.filter(({ sets }) => !sets.at(-1).isWarmUp);
}

describe('buildCoachDraft', () => {
  it('keeps the order that the model chose', () => {
    const draft = buildDraft({
      exerciseIds: ['one-arm-row', 'goblet-squat'],
      reason: 'Back first.',
    });

    expect(listMainExercises(draft).slice(0, 2)).toMatchObject([
      { exerciseId: 'one-arm-row' },
      { exerciseId: 'goblet-squat' },
    ]);
  });

  it.each([
    [
      'an id that is no candidate',
      { exerciseIds: ['bench-press'], reason: 'A reason.' },
    ],
    ['no exercise', { exerciseIds: [], reason: 'A reason.' }],
    ['a blank reason', { exerciseIds: ['goblet-squat'], reason: ' ' }],
  ])('returns the standard session for %s', (_name, answer) => {
    expect(buildDraft(answer)).toEqual({
      ...buildDraft(null),
      isStandard: true,
    });
  });

  it.each([
    ['strength', 8, 90],
    ['muscle', 10, 90],
    ['fat_loss', 12, 45],
  ])('prescribes %s as %i reps with %i s rest', (goal, reps, restSeconds) => {
    const [exercise] = listMainExercises(
      buildDraft(null, buildContext({ request: { goal } })),
    );

    expect([exercise.sets[0].reps, exercise.restSeconds]).toEqual([
      reps,
      restSeconds,
    ]);
  });
});

describe('the standard session', () => {
  function listMainIds(request, history = []) {
    return listMainExercises(
      buildDraft(null, buildContext({ request, history })),
    ).map(({ exerciseId }) => exerciseId);
  }

  it('has pull-ups when a bar is the only equipment', () => {
    expect(
      listMainIds({
        equipment: ['pull_up_bar'],
        level: 'intermediate',
        minutes: 25,
      }),
    ).toContain('pull-up');
  });

  it('uses bands in place of the same movement without them', () => {
    expect(listMainIds({ equipment: ['band'] })[0]).toBe('band-squat');
  });

  it('avoids the barbell for long sets with short rests', () => {
    const ids = listMainIds({ goal: 'endurance', equipment: EQUIPMENT_TYPES });

    expect(ids.flatMap(id => getCatalogExercise(id).equipment)).not.toContain(
      'barbell',
    );
  });

  it('has a second squat before the leg curl', () => {
    const ids = listMainIds(
      { equipment: EQUIPMENT_TYPES, minutes: 60 },
      buildHistory(TEST_DATE, ['bench-press', 'barbell-row', 'overhead-press']),
    );

    expect(
      ids.filter(id => ['leg-press', 'lying-leg-curl'].includes(id)),
    ).toEqual(['leg-press', 'lying-leg-curl']);
  });
});

describe('createCoachTask', () => {
  it('excludes a muscle group trained two days ago', () => {
    const task = createCoachTask(
      buildContext({ history: buildHistory('2027-01-06', ['back-squat']) }),
    );

    expect(listMuscleGroups(task.exercises)).not.toContain('legs');
  });

  it('includes a muscle group trained three days ago', () => {
    const task = createCoachTask(
      buildContext({ history: buildHistory('2027-01-05', ['back-squat']) }),
    );

    expect(listMuscleGroups(task.exercises)).toContain('legs');
  });

  it('rests no group when that would leave too few exercises', () => {
    const history = buildHistory(TEST_DATE, [
      'back-squat',
      'bench-press',
      'barbell-row',
      'overhead-press',
    ]);

    expect(createCoachTask(buildContext({ history })).restingGroups).toEqual(
      [],
    );
  });
});

describe('suggestLoadKg', () => {
  function suggestSquatLoad(previousSet, reps, weightUnit = 'kg') {
    const history = buildHistory('2027-01-01', ['back-squat'], previousSet);
    return suggestLoadKg(
      getCatalogExercise('back-squat'),
      reps,
      buildContext({ history, weightUnit }),
    );
  }

  it('keeps the exact load for the same reps', () => {
    expect(suggestSquatLoad({ loadKg: 43.75, reps: 5 }, 5)).toBe(43.75);
  });

  it('lowers the load for more reps', () => {
    expect(suggestSquatLoad({ loadKg: 100, reps: 5 }, 10)).toBe(87.5);
  });

  it('lowers a barbell load no further than the empty bar', () => {
    expect(suggestSquatLoad({ loadKg: 22.5, reps: 5 }, 12)).toBe(20);
  });

  it('keeps a load that is lighter than a standard bar', () => {
    expect(suggestSquatLoad({ loadKg: 15, reps: 5 }, 12)).toBe(15);
  });

  it('raises the load by at most 10%', () => {
    expect(suggestSquatLoad({ loadKg: 50, reps: 20 }, 5)).toBe(55);
  });

  it('rounds to 5 lb for a user who lifts in pounds', () => {
    expect(
      convertFromMetric(
        suggestSquatLoad({ loadKg: 100, reps: 5 }, 10, 'lb'),
        'lb',
      ),
    ).toBeCloseTo(190);
  });
});
