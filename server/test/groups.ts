import { randomUUID } from 'node:crypto';
import { addDays } from '@sorrel/domain';
import {
  buildDiaryEntry,
  buildWaterLog,
  buildWeightEntry,
  buildWorkout,
  TEST_DATE,
} from '@sorrel/domain/test';

export const ALL_SHARED = { weight: true, workouts: true, streak: true };

export async function joinGroup(
  server,
  group,
  { shareFlags = ALL_SHARED, ...profile } = {},
) {
  const user = await server.createUser({ profile });
  await user.api
    .post('/groups/join')
    .send({ inviteCode: group.inviteCode, shareFlags })
    .expect(201);
  return user;
}

/** A group owned by Alex and joined by Mika, who both share everything. */
export async function createGroup(server) {
  const owner = await server.createUser({ profile: { displayName: 'Alex' } });
  const { body: group } = await owner.api
    .post('/groups')
    .send({ name: 'Morning crew', shareFlags: ALL_SHARED })
    .expect(201);
  const member = await joinGroup(server, group, { displayName: 'Mika' });
  return { group, path: `/groups/${group.id}`, owner, member };
}

export async function getBody(user, path) {
  return (await user.api.get(path).expect(200)).body;
}

export async function listFeedItems(user, groupPath) {
  return (await getBody(user, `${groupPath}/feed`)).items;
}

/** Returns the new post's path. */
export async function createPost(user, groupPath, text = 'Keep going!') {
  const id = randomUUID();
  await user.api.post(`${groupPath}/feed`).send({ id, text }).expect(204);
  return `${groupPath}/feed/${id}`;
}

export function buildChallengeRequest(overrides = {}) {
  return {
    type: 'workouts',
    target: 12,
    start: '2027-01-01',
    end: '2027-01-31',
    ...overrides,
  };
}

export function buildWorkoutRecord({ id = randomUUID(), ...overrides } = {}) {
  return {
    type: 'workout',
    id,
    data: buildWorkout({ state: 'done', ...overrides }),
  };
}

export function buildDiaryRecord(date) {
  const data = buildDiaryEntry({ date, createdAt: `${date}T07:00:00Z` });
  return { type: 'diary_entry', id: randomUUID(), data };
}

/** One diary entry on each of the `dayCount` days that end today, newest first. */
export function buildStreakRecords(dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildDiaryRecord(addDays(TEST_DATE, -index)),
  );
}

export function buildWeightRecord(date, kg) {
  return {
    type: 'weight_entry',
    id: date,
    data: buildWeightEntry({ date, kg }),
  };
}

export function buildWaterRecord(date, ml) {
  return {
    type: 'water_log',
    id: randomUUID(),
    data: buildWaterLog({ date, ml }),
  };
}
