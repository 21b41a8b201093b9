import { PassThrough } from 'node:stream';
import { addDays } from '@sorrel/domain';
import {
  buildDiaryEntry,
  buildWeightEntry,
  buildWorkout,
  TEST_DATE,
} from '@sorrel/domain/test';
import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/testServer.ts';
import { ExportService } from './export.service.ts';

const server = await startTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser({ profile: {} });
});

function storeDiaryEntry(overrides) {
  return user.storeRecords([
    { type: 'diary_entry', id: 'e1', data: buildDiaryEntry(overrides) },
  ]);
}

function storeWorkout(overrides) {
  return user.storeRecords([
    { type: 'workout', id: 'w1', data: buildWorkout(overrides) },
  ]);
}

/** Stores one entry per day, newest first, and returns their dates. */
async function storeWeightEntries(dayCount) {
  const dates = range(dayCount).map(index => addDays(TEST_DATE, -index));
  await user.storeRecords(
    dates.map(date => ({
      type: 'weight_entry',
      id: date,
      data: buildWeightEntry({ date }),
    })),
  );
  return dates;
}

async function getCsvRows(name) {
  const response = await user.api.get(`/me/export/${name}.csv`).expect(200);
  return parse(response.text, { bom: true, columns: true });
}

describe('JSON', () => {
  it('holds every field of a record', async () => {
    await storeDiaryEntry();

    expect((await user.api.get('/me/export')).body.diaryEntries).toEqual([
      { id: 'e1', ...buildDiaryEntry() },
    ]);
  });

  it("holds no other user's records", async () => {
    await storeDiaryEntry();
    const otherUser = await server.createUser();

    expect((await otherUser.api.get('/me/export')).body.diaryEntries).toEqual(
      [],
    );
  });

  it('holds every row of a table that spans several batches', async () => {
    await storeWeightEntries(2500);

    expect((await user.api.get('/me/export')).body.weightEntries).toHaveLength(
      2500,
    );
  });
});

describe('CSV', () => {
  it('has one row per diary entry', async () => {
    await storeDiaryEntry();

    expect(await getCsvRows('diary')).toEqual([
      {
        date: TEST_DATE,
        meal: 'breakfast',
        name: 'Oats',
        brand: '',
        grams: '100',
        ml: '',
        kcal: '372',
        protein_g: '13.5',
        carbs_g: '58.7',
        fat_g: '7',
        origin: 'search',
      },
    ]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
    'keeps a food named %s as text',
    async name => {
      await storeDiaryEntry({ name });

      expect(await getCsvRows('diary')).toMatchObject([{ name: `'${name}` }]);
    },
  );

  it('keeps a formula after a semicolon as text', async () => {
    await storeDiaryEntry({ name: 'Oats;=1+1;' });

    expect(await getCsvRows('diary')).toMatchObject([{ name: "Oats;'=1+1;" }]);
  });

  it('keeps quotes, separators, line breaks and accents in one cell', async () => {
    const name = 'Crème "brûlée", large;\nhome-made';
    await storeDiaryEntry({ name });

    expect(await getCsvRows('diary')).toMatchObject([{ name }]);
  });

  it('has a byte order mark and a header when nothing is logged', async () => {
    expect((await user.api.get('/me/export/weight.csv')).text).toBe(
      '\uFEFFdate,kg,origin\r\n',
    );
  });

  it('sorts by date across batches', async () => {
    const dates = await storeWeightEntries(2500);

    expect((await getCsvRows('weight')).map(row => row.date)).toEqual(
      dates.toReversed(),
    );
  });

  it("has one row per set, with the workout's totals in the first", async () => {
    await storeWorkout({
      exercises: [
        {
          name: 'Squat',
          sets: [
            { reps: 8, loadKg: 43.75 },
            { reps: 6, loadKg: 50 },
          ],
        },
      ],
    });

    expect(await getCsvRows('workouts')).toMatchObject([
      {
        exercise: 'Squat',
        set_number: '1',
        load_kg: '43.75',
        duration_min: '45',
      },
      { exercise: 'Squat', set_number: '2', load_kg: '50', duration_min: '' },
    ]);
  });

  it('marks warm-up sets', async () => {
    await storeWorkout({
      exercises: [{ name: 'Squat', sets: [{ isWarmUp: true }, {}] }],
    });

    expect(await getCsvRows('workouts')).toMatchObject([
      { is_warm_up: 'true' },
      { is_warm_up: 'false' },
    ]);
  });

  it('has one row for a workout without exercises', async () => {
    await storeWorkout({ title: 'Run' });

    expect(await getCsvRows('workouts')).toMatchObject([
      { title: 'Run', duration_min: '45', exercise: '' },
    ]);
  });

  it('rejects an unknown name', async () => {
    expect((await user.api.get('/me/export/users.csv')).status).toBe(400);
  });
});

describe('limits', () => {
  it('answers 30 concurrent exports and refuses the next', async () => {
    await Promise.all(
      range(30).map(() => user.api.get('/me/export').expect(200)),
    );

    expect((await user.api.get('/me/export/diary.csv')).body.code).toBe(
      'too_many_requests',
    );
  });

  it('keeps exporting after clients disconnect during their downloads', async () => {
    await storeWeightEntries(5000);
    await Promise.all(
      range(12).map(async () => {
        const response = await fetch(`${server.url}/me/export`, {
          headers: { Authorization: `Bearer ${user.token}` },
        });
        await response.body.cancel();
      }),
    );

    expect((await user.api.get('/me/export')).status).toBe(200);
  });

  it('rejects when the client has disconnected while queued', async () => {
    const destination = new PassThrough().destroy();

    await expect(
      server.app.get(ExportService).writeJson(user.userId, () => destination),
    ).rejects.toThrow();
  });
});
