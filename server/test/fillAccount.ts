import {
  buildCustomFood,
  buildDiaryEntry,
  buildFood,
  buildRecipe,
  buildTargets,
  buildWaterLog,
  buildWeightEntry,
  buildWorkout,
  TEST_DATE,
} from '@sorrel/domain/test';
import { subscribeUser } from './billing.ts';
import { registerPasskey } from './FakeAuthenticator.ts';
import { buildChallengeRequest, createGroup, createPost } from './groups.ts';
import { runScan } from './scans.ts';

export const OTHER_MEMBER_POST_TEXT = 'See you at the track';

const ALL_TOGGLES = { weight: true, workouts: true, nutrition: true };
const DATA_BY_RECORD_TYPE = {
  targets: buildTargets(),
  diary_entry: buildDiaryEntry(),
  water_log: buildWaterLog(),
  weight_entry: buildWeightEntry(),
  custom_food: buildCustomFood(),
  favorite_food: { food: buildFood({ id: TEST_DATE }) },
  recipe: buildRecipe(),
  workout: buildWorkout({ state: 'done' }),
  program: { name: 'Strength', weeks: 4, days: [] },
  custom_exercise: { name: 'Sled push' },
  health_sync: { enabled: true, read: ALL_TOGGLES, write: ALL_TOGGLES },
};

/** Each user reacts to, reports and blocks the other, so that rows of both refer to both. */
async function fillGroup(path, owner, member) {
  const { body: challenge } = await owner.api
    .post(`${path}/challenges`)
    .send(buildChallengeRequest())
    .expect(201);
  await owner.api
    .put(`${path}/challenges/${challenge.id}/participation`)
    .expect(204);
  await createPost(owner, path);
  await createPost(member, path, OTHER_MEMBER_POST_TEXT);

  const { body: feed } = await owner.api.get(`${path}/feed`).expect(200);
  for (const item of feed.items) {
    const reader = item.userId === owner.userId ? member : owner;
    await reader.api.put(`${path}/feed/${item.id}/reactions/fire`).expect(204);
    await reader.api
      .post(`${path}/feed/${item.id}/reports`)
      .send({ reason: 'spam' })
      .expect(204);
  }
  await owner.api.put(`${path}/members/${member.userId}/block`).expect(204);
  await member.api.put(`${path}/members/${owner.userId}/block`).expect(204);
}

/** Returns a user who has used every feature, and the other member of their group. */
export async function createFilledAccount(server) {
  const { owner: user, member: otherUser, path } = await createGroup(server);
  const changes = Object.entries(DATA_BY_RECORD_TYPE).map(([type, data]) => ({
    type,
    id: TEST_DATE,
    updatedAt: 1,
    data,
  }));
  await user.api.post('/sync').send({ cursor: 0, changes }).expect(200);
  await user.api.get('/foods?q=oats').expect(200);
  await runScan(user);
  await user.api
    .post('/coach')
    .send({
      goal: 'strength',
      equipment: ['dumbbell'],
      minutes: 40,
      level: 'beginner',
    })
    .expect(200);
  await subscribeUser(user);
  await fillGroup(path, user, otherUser);
  await registerPasskey(user);
  await user.api.post('/passkeys/registration-options').expect(201);
  await server.api
    .post('/auth/email-codes')
    .send({ email: user.email })
    .expect(204);
  return { user, otherUser };
}
