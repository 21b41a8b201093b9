import { calculateDailyTargetKcal } from '@sorrel/domain';
import {
  buildTargets,
  buildWeightEntry,
  buildWorkout,
} from '@sorrel/domain/test';
import {
  buildWatchEnergy,
  buildWatchRun,
} from '../../dev/standIns/healthConnect/sampleRecords';
import {
  createHealthSyncPhone,
  getPastMs,
  skipTime,
} from '../../test/healthSyncPhone';

let phone;
let run;
let energy;

async function syncWorkouts() {
  await phone.runSync();
  return phone.listRecords('workout');
}

beforeEach(async () => {
  phone = await createHealthSyncPhone({ read: ['workouts'] });
  run = { ...buildWatchRun(getPastMs({ hours: 1 })), id: 'run' };
  energy = buildWatchEnergy(run.endMs);
  phone.datastore.upsertRecord(run);
});

it('imports a session as a finished workout', async () => {
  expect(await syncWorkouts()).toMatchObject([
    {
      state: 'done',
      title: 'Running',
      durationMin: 45,
      origin: 'health_connect',
      sourceApp: 'Sport Watch',
    },
  ]);
});

it('raises the daily target by the active energy', async () => {
  phone.datastore.upsertRecord(energy);

  expect(calculateDailyTargetKcal(buildTargets(), await syncWorkouts())).toBe(
    2136 + 380,
  );
});

it('counts a workout recorded by us and by a watch once, as ours', async () => {
  const startedAt = new Date(run.startMs + 120_000).toISOString();
  phone.writeRecord(
    'workout',
    'own',
    buildWorkout({ state: 'done', kcalBurned: 410, startedAt }),
  );
  phone.datastore.upsertRecord(energy);

  expect(calculateDailyTargetKcal(buildTargets(), await syncWorkouts())).toBe(
    2136 + 410,
  );
});

it('counts active energy, not total', async () => {
  phone.datastore.upsertRecord(energy);
  phone.datastore.upsertRecord({ ...energy, type: 'totalEnergy', kcal: 500 });

  expect(await syncWorkouts()).toMatchObject([{ kcalBurned: 380 }]);
});

it('subtracts the resting rate when the source has only total energy', async () => {
  phone.writeRecord(
    'weight_entry',
    '2027-01-01',
    buildWeightEntry({ date: '2027-01-01', kg: 80 }),
  );
  phone.datastore.upsertRecord({ ...energy, type: 'totalEnergy', kcal: 500 });

  // 1780 kcal a day is 55.6 kcal in 45 minutes.
  expect(await syncWorkouts()).toMatchObject([{ kcalBurned: 444 }]);
});

it('ignores the energy that another app recorded for the interval', async () => {
  phone.datastore.upsertRecord({ ...energy, dataOrigin: 'com.example.steps' });

  expect(await syncWorkouts()).toMatchObject([{ kcalBurned: 0 }]);
});

it('adds energy that arrives hours after its session', async () => {
  await phone.runSync();
  skipTime({ hours: 3 });
  phone.datastore.upsertRecord(energy);

  expect(await syncWorkouts()).toMatchObject([{ kcalBurned: 380 }]);
});

it('stops aggregating energy a day after the session', async () => {
  skipTime({ days: 1 });
  await phone.runSync();
  await phone.runSync();

  expect(
    phone.listCalledMethods().filter(method => method === 'aggregateEnergy'),
  ).toHaveLength(1);
});

it('keeps one workout when the source trims its start', async () => {
  await phone.runSync();
  phone.datastore.upsertRecord({ ...run, startMs: run.startMs + 300_000 });

  expect(await syncWorkouts()).toMatchObject([{ durationMin: 40 }]);
});

it('keeps a deleted import deleted when the source trims its start', async () => {
  const [workout] = await syncWorkouts();
  phone.writeRecord('workout', workout.id, null);
  phone.datastore.upsertRecord({ ...run, startMs: run.startMs + 300_000 });

  expect(await syncWorkouts()).toEqual([]);
});

it('keeps the user’s edit of an import', async () => {
  const [workout] = await syncWorkouts();
  phone.writeRecord('workout', workout.id, { ...workout, kcalBurned: 300 });
  phone.datastore.upsertRecord(energy);

  expect(await syncWorkouts()).toMatchObject([{ kcalBurned: 300 }]);
});

it('keeps an edit that the user saves while the energy is being read', async () => {
  const [workout] = await syncWorkouts();
  phone.datastore.upsertRecord(energy);
  phone.client.latencyMs = 100;
  await phone.runSync();
  await jest.advanceTimersByTimeAsync(150);
  expect(phone.listCalledMethods().at(-1)).toBe('aggregateEnergy');

  phone.writeRecord('workout', workout.id, { ...workout, kcalBurned: 300 });
  await jest.advanceTimersByTimeAsync(100);

  expect(phone.listRecords('workout')).toMatchObject([{ kcalBurned: 300 }]);
});
