import { buildWorkout, buildWorkoutExercise } from '@sorrel/domain/test';
import { createMemoryStorage } from '../../test/memoryStorage';
import { RecordStore } from './RecordStore';
import { listExerciseHistory, listWorkouts } from './workoutQueries';

const benchPress = buildWorkoutExercise('bench-press', [
  { loadKg: 60, reps: 8 },
]);

async function createDatabase(workoutsById) {
  const { database, records } = await createMemoryStorage();
  records.writeRecords(
    Object.entries(workoutsById).map(([id, overrides]) => ({
      type: 'workout',
      id,
      data: buildWorkout({ state: 'done', ...overrides }),
    })),
  );
  return database;
}

it('orders the workouts of one date by start time', async () => {
  const database = await createDatabase({
    evening: { startedAt: '2027-01-08T18:00:00Z' },
    morning: { startedAt: '2027-01-08T07:00:00Z' },
  });

  expect(listWorkouts(database, { state: 'done' }).map(({ id }) => id)).toEqual(
    ['morning', 'evening'],
  );
});

it('excludes exercise entries after the end date', async () => {
  const database = await createDatabase({
    w1: { date: '2027-01-08', exercises: [benchPress] },
  });

  expect(
    listExerciseHistory(database, benchPress, { end: '2027-01-07' }),
  ).toEqual([]);
});

it('lists an exercise only from done workouts', async () => {
  const database = await createDatabase({
    done: { exercises: [benchPress] },
    planned: { state: 'planned', exercises: [benchPress] },
  });

  expect(listExerciseHistory(database, benchPress)).toMatchObject([
    { workoutId: 'done' },
  ]);
});

it.each([
  ['deleted', null, 0],
  ['saved again', buildWorkout({ state: 'done', exercises: [benchPress] }), 1],
])('follows a workout that is %s', async (_name, data, expectedCount) => {
  const database = await createDatabase({ w1: { exercises: [benchPress] } });

  new RecordStore(database, Date.now).writeRecords([
    { type: 'workout', id: 'w1', data },
  ]);

  expect(listExerciseHistory(database, benchPress)).toHaveLength(expectedCount);
});

it('keeps no exercise entry after its workout row is removed', async () => {
  const database = await createDatabase({ w1: { exercises: [benchPress] } });

  database.execute('DELETE FROM records');

  expect(listExerciseHistory(database, benchPress)).toEqual([]);
});

it.each([
  ['matches a renamed exercise', { name: 'Flat bench' }, 1],
  ['matches an entry with the name and no id', { exerciseId: null }, 1],
  ['excludes another exercise with the same name', { exerciseId: 'custom' }, 0],
])('%s', async (_name, overrides, expectedCount) => {
  const database = await createDatabase({
    w1: { exercises: [{ ...benchPress, ...overrides }] },
  });

  expect(listExerciseHistory(database, benchPress)).toHaveLength(expectedCount);
});

it.each([
  [
    'listWorkouts',
    'workouts_by_state',
    database =>
      listWorkouts(database, { state: 'done', isNewestFirst: true, limit: 30 }),
  ],
  [
    'listExerciseHistory',
    'logged_exercises_by_exercise',
    database => listExerciseHistory(database, benchPress, { limit: 1 }),
  ],
])(
  '%s reads %s in order, without a sort',
  async (_name, indexName, runQuery) => {
    const database = await createDatabase({});
    const execute = jest.fn(() => []);
    runQuery({ execute });
    const [[sql, values]] = execute.mock.calls;

    const plan = JSON.stringify(
      database.execute(`EXPLAIN QUERY PLAN ${sql}`, values),
    );

    expect(plan).toContain(indexName);
    expect(plan).not.toContain('TEMP B-TREE');
  },
);
