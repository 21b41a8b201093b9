import { buildTargets } from '@sorrel/domain/test';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildChallengeRequest,
  buildDiaryRecord,
  buildWaterRecord,
  buildWorkoutRecord,
  createGroup,
  getBody,
  joinGroup,
} from '../../../test/groups.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
let group, path, owner, member;

beforeEach(async () => {
  ({ group, path, owner, member } = await createGroup(server));
});

function requestChallenge(overrides) {
  return owner.api
    .post(`${path}/challenges`)
    .send(buildChallengeRequest(overrides));
}

/** Returns the path for joining and leaving the new challenge. */
async function createChallenge(overrides, participants = []) {
  const { body } = await requestChallenge(overrides).expect(201);
  const participationPath = `${path}/challenges/${body.id}/participation`;
  await Promise.all(
    participants.map(user => user.api.put(participationPath).expect(204)),
  );
  return participationPath;
}

async function getChallenge() {
  return (await getBody(owner, `${path}/challenges`))[0];
}

async function listCounts() {
  return (await getChallenge()).leaderboard.map(row => row.count);
}

describe('creating', () => {
  it.each([
    ['an end before the start', { start: '2027-02-01' }, 'end'],
    ['more than 100 days', { end: '2027-04-11' }, 'end'],
    [
      'a target above the day count',
      { type: 'log_days', target: 32 },
      'target',
    ],
  ])('rejects %s', async (_description, overrides, expectedField) => {
    expect((await requestChallenge(overrides)).body).toMatchObject({
      statusCode: 400,
      message: expect.stringContaining(expectedField),
    });
  });

  it('rejects an end in the past', async () => {
    expect((await requestChallenge({ end: '2027-01-07' })).body.code).toBe(
      'challenge_ended',
    );
  });

  it('rejects an 11th open challenge', async () => {
    await Promise.all(Array.from({ length: 10 }, () => createChallenge()));

    expect((await requestChallenge()).body.code).toBe('too_many_challenges');
  });
});

it.each([
  ['2027-01-09T23:59:00+01:00', 'upcoming'],
  ['2027-01-10T00:00:00+01:00', 'active'],
  ['2027-01-31T23:59:00+01:00', 'active'],
  ['2027-02-01T00:00:00+01:00', 'ended'],
])(
  'at %s, a challenge from 10 to 31 January is %s',
  async (instant, expectedState) => {
    await createChallenge({ start: '2027-01-10' });

    server.clock.setNow(instant);

    expect((await getChallenge()).state).toBe(expectedState);
  },
);

describe('participation', () => {
  it.each([
    ['workouts', 'workouts'],
    ['log_days', 'streak'],
  ])(
    'rejects joining a %s challenge without the %s flag',
    async (type, flagName) => {
      await member.api
        .patch(`${path}/membership`)
        .send({ shareFlags: { [flagName]: false } });

      const response = await member.api.put(await createChallenge({ type }));

      expect(response.body.code).toBe('share_flag_required');
    },
  );

  it.each([
    ['workouts', 'workouts'],
    ['log_days', 'streak'],
  ])(
    'hides a row of a %s challenge once the %s flag is off',
    async (type, flagName) => {
      await createChallenge({ type }, [owner, member]);
      await member.storeRecords([
        buildWorkoutRecord(),
        buildDiaryRecord('2027-01-08'),
      ]);

      await member.api
        .patch(`${path}/membership`)
        .send({ shareFlags: { [flagName]: false } });

      expect((await getChallenge()).leaderboard).toMatchObject([
        { displayName: 'Alex', rank: 1 },
      ]);
    },
  );

  it('hides the row of a blocked member', async () => {
    await createChallenge({}, [member]);

    await owner.api.put(`${path}/members/${member.userId}/block`);

    expect(await listCounts()).toEqual([]);
  });

  it('removes the row of a member who leaves the challenge', async () => {
    await member.api.delete(await createChallenge({}, [member]));

    expect(await listCounts()).toEqual([]);
  });

  it('rejects joining after the end', async () => {
    const participationPath = await createChallenge();
    server.clock.advanceBy({ days: 30 });

    expect((await member.api.put(participationPath)).body.code).toBe(
      'challenge_ended',
    );
  });
});

describe('leaderboard', () => {
  it('gives equal counts the same rank', async () => {
    const thirdMember = await joinGroup(server, group, { displayName: 'Sam' });
    await createChallenge({}, [owner, member, thirdMember]);
    await member.storeRecords([buildWorkoutRecord()]);
    await thirdMember.storeRecords([buildWorkoutRecord()]);

    expect((await getChallenge()).leaderboard).toMatchObject([
      { displayName: 'Mika', count: 1, rank: 1 },
      { displayName: 'Sam', count: 1, rank: 1 },
      { displayName: 'Alex', count: 0, rank: 3 },
    ]);
  });

  it('counts workouts from start to end inclusive', async () => {
    await createChallenge({}, [member]);
    await member.storeRecords(
      ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'].map(date =>
        buildWorkoutRecord({ date }),
      ),
    );

    server.clock.advanceBy({ days: 30 });

    expect(await listCounts()).toEqual([2]);
  });

  it('counts a day with several diary entries once', async () => {
    await createChallenge({ type: 'log_days' }, [member]);

    await member.storeRecords(
      ['2027-01-07', '2027-01-08', '2027-01-08'].map(buildDiaryRecord),
    );

    expect(await listCounts()).toEqual([2]);
  });

  it('counts a date once it has begun in the member’s own time zone', async () => {
    const tokyoMember = await joinGroup(server, group, {
      displayName: 'Yui',
      timeZone: 'Asia/Tokyo',
    });
    await createChallenge({ type: 'log_days' }, [member, tokyoMember]);

    await member.storeRecords([buildDiaryRecord('2027-01-09')]);
    await tokyoMember.storeRecords([buildDiaryRecord('2027-01-09')]);

    expect((await getChallenge()).leaderboard).toMatchObject([
      { displayName: 'Yui', count: 1 },
      { displayName: 'Mika', count: 0 },
    ]);
  });

  it('compares each day’s water with that day’s target', async () => {
    await createChallenge({ type: 'water_days' }, [member]);

    await member.storeRecords([
      {
        type: 'targets',
        id: '2027-01-01',
        data: buildTargets({ waterMl: 1500 }),
      },
      {
        type: 'targets',
        id: '2027-01-06',
        data: buildTargets({ waterMl: 2500 }),
      },
      buildWaterRecord('2027-01-05', 1000),
      buildWaterRecord('2027-01-05', 500),
      buildWaterRecord('2027-01-06', 2000),
    ]);

    expect(await listCounts()).toEqual([1]);
  });
});
