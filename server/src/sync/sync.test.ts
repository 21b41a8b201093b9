import {
  MAX_EXERCISE_COUNT,
  MAX_SET_COUNT,
  MAX_SYNC_CHANGE_COUNT,
  MAX_SYNC_JSON_LENGTH,
  RECORD_SCHEMAS,
  SYNC_PAGE_SIZE,
} from '@sorrel/domain';
import {
  buildDiaryEntry,
  buildFood,
  buildWaterLog,
  buildWeightEntry,
  buildWorkout,
} from '@sorrel/domain/test';
import { camelCase, range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { RECORD_EXAMPLES } from '../../test/recordExamples.ts';
import { startTestServer } from '../../test/testServer.ts';
import { RECORD_TABLES } from './recordData.repository.ts';

const server = await startTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

function buildChange(overrides = {}) {
  return {
    type: 'water_log',
    id: 'w1',
    updatedAt: 100,
    data: buildWaterLog(),
    ...overrides,
  };
}

async function postSync(changes, request = {}) {
  const response = await user.api
    .post('/sync')
    .send({ cursor: 0, changes, ...request })
    .expect(200);
  return response.body;
}

describe('storing changes', () => {
  it.each(Object.entries(RECORD_EXAMPLES))(
    'returns a stored %s unchanged',
    async (type, { id = 'r1', data }) => {
      const change = buildChange({ type, id, data });

      expect((await postSync([change])).records).toEqual([change]);
    },
  );

  it.each(Object.entries(RECORD_TABLES))(
    'has one column for each field of %s',
    async (type, table) => {
      const columns = await server.database.query(
        'SELECT column_name FROM information_schema.columns WHERE table_name = $1',
        [table],
      );

      expect(
        new Set(columns.map(column => camelCase(column.columnName))),
      ).toEqual(
        new Set(['userId', 'id', ...Object.keys(RECORD_SCHEMAS[type].shape)]),
      );
    },
  );

  it.each([
    ['newer', 101, 500],
    ['equally new', 100, 250],
    ['older', 99, 250],
  ])(
    'resolves a %s change by updatedAt',
    async (_description, updatedAt, expectedMl) => {
      await postSync([buildChange()]);

      const { records } = await postSync([
        buildChange({ updatedAt, data: buildWaterLog({ ml: 500 }) }),
      ]);

      expect(records.map(record => record.data.ml)).toEqual([expectedMl]);
    },
  );

  it('stores the newest of several changes to one record in a batch', async () => {
    const { records } = await postSync([
      buildChange({ updatedAt: 300 }),
      buildChange({ updatedAt: 200 }),
    ]);

    expect(records.map(record => record.updatedAt)).toEqual([300]);
  });

  it('keeps a tombstone when an older edit arrives later', async () => {
    const tombstone = buildChange({ updatedAt: 200, data: null });
    await postSync([tombstone]);

    expect((await postSync([buildChange()])).records).toEqual([tombstone]);
  });

  it("does not expose or overwrite another user's record with the same id", async () => {
    const otherUser = await server.createUser();
    await postSync([buildChange()]);
    await otherUser.api.post('/sync').send({
      cursor: 0,
      changes: [buildChange({ updatedAt: 200, data: null })],
    });

    expect((await postSync([])).records).toEqual([buildChange()]);
  });
});

describe('invalid changes', () => {
  it.each([
    ['an out-of-range value', { data: { ...buildWaterLog(), ml: 5000 } }],
    [
      'an impossible date',
      { data: { ...buildWaterLog(), date: '2027-02-30' } },
    ],
    ['a malformed instant', { data: { ...buildWaterLog(), at: 'noon' } }],
    [
      'NUL in a name',
      { type: 'diary_entry', data: { ...buildDiaryEntry(), name: 'a\0b' } },
    ],
    [
      'a lone surrogate in a name',
      { type: 'diary_entry', data: { ...buildDiaryEntry(), name: '\ud83e' } },
    ],
    [
      'data that PostgreSQL refuses',
      {
        type: 'favorite_food',
        data: { food: { ...buildFood(), sourceRef: '\0' } },
      },
    ],
    ['no data', { data: undefined }],
    ['an unknown type', { type: 'constructor' }],
    ['a fractional updatedAt', { updatedAt: 1.5 }],
    [
      'a weight entry whose id is not its date',
      { type: 'weight_entry', data: buildWeightEntry() },
    ],
  ])('rejects only the change with %s', async (_description, overrides) => {
    const response = await postSync([
      buildChange({ id: 'invalid', ...overrides }),
      buildChange(),
    ]);

    expect(response).toMatchObject({
      records: [{ id: 'w1' }],
      rejected: [{ id: 'invalid', reason: expect.any(String) }],
    });
  });
});

it('refuses a batch with too many changes', async () => {
  const changes = range(MAX_SYNC_CHANGE_COUNT + 1).map(() => buildChange());

  const response = await user.api.post('/sync').send({ cursor: 0, changes });

  expect(response.body).toMatchObject({
    statusCode: 400,
    message: expect.stringContaining('500'),
  });
});

describe('pulling', () => {
  it('returns only records after the cursor', async () => {
    const { cursor } = await postSync([buildChange()]);

    const { records } = await postSync([buildChange({ id: 'w2' })], { cursor });

    expect(records.map(record => record.id)).toEqual(['w2']);
  });

  it('splits a long history into pages', async () => {
    await user.storeRecords(
      Array.from({ length: SYNC_PAGE_SIZE + 1 }, (_, index) =>
        buildChange({ id: `w${index}` }),
      ),
    );

    const firstPage = await postSync([]);
    const secondPage = await postSync([], { cursor: firstPage.cursor });

    expect(
      [firstPage, secondPage].map(page => [page.records.length, page.hasMore]),
    ).toEqual([
      [SYNC_PAGE_SIZE, true],
      [1, false],
    ]);
  });

  it('ends a page of large records at the size limit', async () => {
    const exercise = { name: 'Squat', sets: Array(MAX_SET_COUNT).fill({}) };
    const data = buildWorkout({
      exercises: Array(MAX_EXERCISE_COUNT).fill(exercise),
    });
    await user.storeRecords(
      range(10).map(index => ({ type: 'workout', id: `k${index}`, data })),
    );

    const { records, hasMore } = await postSync([]);

    expect([records.length, hasMore]).toEqual([
      Math.floor(MAX_SYNC_JSON_LENGTH / JSON.stringify(data).length),
      true,
    ]);
  });

  it('lowers a cursor that it never issued', async () => {
    expect((await postSync([buildChange()], { cursor: 1 })).cursor).toBe(0);
  });

  it('ignores a cursor from another epoch', async () => {
    await postSync([buildChange()]);

    expect(
      (await postSync([], { cursor: 50, epoch: 'previous' })).records,
    ).toHaveLength(1);
  });

  it('gives concurrent pushes distinct versions', async () => {
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        postSync([buildChange({ id: `w${index}` })]),
      ),
    );

    expect((await postSync([])).records).toHaveLength(20);
  });
});
