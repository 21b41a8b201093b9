import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  buildChallengeRequest,
  buildStreakRecords,
  buildWeightRecord,
  buildWorkoutRecord,
  createGroup,
  getBody,
  joinGroup,
  listFeedItems,
} from '../../../test/groups.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
let group, path, owner, member;

const workout = buildWorkoutRecord({ startedAt: '2027-01-08T07:00:00Z' });
const weightRecords = [
  buildWeightRecord('2027-01-04', 183.456),
  buildWeightRecord('2027-01-07', 179.456),
];
const recordsByFlag = {
  workouts: [workout],
  streak: buildStreakRecords(3),
  weight: weightRecords,
};

beforeEach(async () => {
  ({ group, path, owner, member } = await createGroup(server));
});

async function listProgress() {
  return (await listFeedItems(owner, path)).map(item => item.progress);
}

function getGroupReplies() {
  const paths = ['/groups', path, `${path}/feed`, `${path}/challenges`];
  return Promise.all(paths.map(replyPath => getBody(owner, replyPath)));
}

async function countQueries(operation) {
  const querySpy = vi.spyOn(server.database, 'query');
  await operation();
  const queryCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  return queryCount;
}

describe('workouts', () => {
  it('shares the title and duration, and nothing else', async () => {
    await member.storeRecords([workout]);

    expect(await listProgress()).toEqual([
      {
        type: 'workout',
        date: '2027-01-08',
        title: 'Upper body',
        durationMin: 45,
      },
    ]);
  });

  it.each([
    ['a planned workout', { state: 'planned' }],
    ['a workout with a future date', { date: '2027-01-09' }],
    ['a workout more than a week before joining', { date: '2026-12-31' }],
  ])('omits %s', async (_description, overrides) => {
    await member.storeRecords([buildWorkoutRecord(overrides)]);

    expect(await listProgress()).toEqual([]);
  });

  it.each([
    ['07:44:29', 1],
    ['07:44:30', 2],
  ])(
    'with an import at %s beside a workout until 07:45, lists %i',
    async (time, expectedCount) => {
      await member.storeRecords([
        workout,
        buildWorkoutRecord({
          origin: 'health_connect',
          startedAt: `2027-01-08T${time}Z`,
        }),
      ]);

      expect(await listProgress()).toHaveLength(expectedCount);
    },
  );

  it.each([380, 410])(
    'lists overlapping imports of 380 and %i kcal once',
    async secondKcal => {
      await member.storeRecords(
        [380, secondKcal].map(kcalBurned =>
          buildWorkoutRecord({
            ...workout.data,
            origin: 'health_connect',
            kcalBurned,
          }),
        ),
      );

      expect(await listProgress()).toHaveLength(1);
    },
  );

  it('lists an import that overlaps only an uncounted import', async () => {
    const imports = [
      { startedAt: '2027-01-08T07:30:00Z', kcalBurned: 380 },
      { startedAt: '2027-01-08T08:00:00Z', kcalBurned: 200 },
    ].map(fields =>
      buildWorkoutRecord({ ...fields, origin: 'health_connect' }),
    );

    await member.storeRecords([workout, ...imports]);

    expect(await listProgress()).toHaveLength(2);
  });

  it('follows an edit and keeps its reactions', async () => {
    await member.storeRecords([workout]);
    const [item] = await listFeedItems(owner, path);
    await owner.api.put(`${path}/feed/${item.id}/reactions/biceps`);

    await member.storeRecords([
      buildWorkoutRecord({ id: workout.id, title: 'Legs' }),
    ]);

    expect(await listFeedItems(owner, path)).toMatchObject([
      { progress: { title: 'Legs' }, reactions: [{ type: 'biceps' }] },
    ]);
  });

  it('follows a deletion', async () => {
    await member.storeRecords([workout]);

    await member.storeRecords([{ ...workout, data: null }]);

    expect(await listProgress()).toEqual([]);
  });
});

describe('streaks', () => {
  it('shares each milestone on the date that reached it', async () => {
    await member.storeRecords(buildStreakRecords(8));

    expect(await listProgress()).toEqual([
      { type: 'streak', date: '2027-01-07', dayCount: 7 },
      { type: 'streak', date: '2027-01-03', dayCount: 3 },
    ]);
  });

  it('removes a milestone when a deletion breaks the streak', async () => {
    await member.storeRecords(recordsByFlag.streak);

    await member.storeRecords([{ ...recordsByFlag.streak[1], data: null }]);

    expect(await listProgress()).toEqual([]);
  });

  it('counts the days before the shared range', async () => {
    await member.storeRecords(buildStreakRecords(365));

    expect(await listProgress()).toMatchObject([{ dayCount: 365 }]);
  });

  it('shares no milestone for a streak beyond the highest', async () => {
    await member.storeRecords(buildStreakRecords(400));

    expect(await listProgress()).toEqual([]);
  });
});

describe('weight', () => {
  it('shares the week’s change in trend, and nothing else', async () => {
    await member.storeRecords(weightRecords);

    expect(await listProgress()).toEqual([
      { type: 'weight_trend', date: '2027-01-07', changeKg: -0.4 },
    ]);
  });

  it('puts no weight or trend value in any reply', async () => {
    await member.storeRecords(weightRecords);

    expect(JSON.stringify(await getGroupReplies())).not.toMatch(/183\.|179\./);
  });
});

it.each(Object.keys(recordsByFlag))(
  'replies as if there were no logs once the %s flag is switched off',
  async flagName => {
    const repliesWithoutLogs = await getGroupReplies();
    await member.storeRecords(recordsByFlag[flagName]);
    expect(await listProgress()).toHaveLength(1);

    await member.api
      .patch(`${path}/membership`)
      .send({ shareFlags: { [flagName]: false } });

    expect(await getGroupReplies()).toEqual(repliesWithoutLogs);
  },
);

it('makes as many queries for 20 members as for 2', async () => {
  const { body: challenge } = await owner.api
    .post(`${path}/challenges`)
    .send(buildChallengeRequest());
  const expectedQueryCount = await countQueries(getGroupReplies);
  const users = await Promise.all(
    range(18).map(() => joinGroup(server, group)),
  );
  await Promise.all(
    users.map(user => user.storeRecords(Object.values(recordsByFlag).flat())),
  );

  await Promise.all(
    users.map(user =>
      user.api
        .put(`${path}/challenges/${challenge.id}/participation`)
        .expect(204),
    ),
  );

  expect(await countQueries(getGroupReplies)).toBe(expectedQueryCount);
});
