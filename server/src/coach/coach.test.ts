import { findCatalogExercise } from '@sorrel/domain';
import { buildWorkout, buildWorkoutExercise } from '@sorrel/domain/test';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../../test/testServer.ts';

const REQUEST = {
  goal: 'strength',
  equipment: ['dumbbell'],
  minutes: 40,
  level: 'beginner',
};
const server = await startTestServer();
let user;

beforeEach(async () => {
  server.coachModel.behavior = 'valid';
  user = await server.createUser({ profile: { timeZone: 'Europe/Berlin' } });
});

afterEach(() => vi.restoreAllMocks());

function requestDraft(overrides = {}) {
  return user.api.post('/coach').send({ ...REQUEST, ...overrides });
}

async function getRemainingCount() {
  return (await user.api.get('/me')).body.remainingQuotas.coachSessions;
}

function storeSquats(owner, overrides) {
  const exercises = [
    buildWorkoutExercise('goblet-squat', [{ loadKg: 24, reps: 8 }]),
  ];
  const data = buildWorkout({
    state: 'done',
    date: '2027-01-01',
    exercises,
    ...overrides,
  });
  return owner.storeRecords([{ type: 'workout', id: 'w1', data }]);
}

async function getSquatLoadKg() {
  const { body } = await requestDraft();
  return body.exercises.find(({ exerciseId }) => exerciseId === 'goblet-squat')
    .sets[0].loadKg;
}

describe('draft', () => {
  it('is a planned workout with the reason that the model gave', async () => {
    const { body } = await requestDraft().expect(200);

    expect(body).toMatchObject({
      state: 'planned',
      origin: 'coach',
      isStandard: false,
      reason: expect.stringContaining('Today works your'),
    });
  });

  it('is dated in the time zone of the profile', async () => {
    server.clock.setNow('2027-01-08T23:30:00Z');

    expect((await requestDraft()).body.date).toBe('2027-01-09');
  });

  it('takes loads from the history', async () => {
    await storeSquats(user);

    expect(await getSquatLoadKg()).toBe(24);
  });

  it.each([
    ['a planned workout', { state: 'planned' }],
    ['a workout older than 90 days', { date: '2026-09-01' }],
  ])('takes no load from %s', async (_name, overrides) => {
    await storeSquats(user, overrides);

    expect(await getSquatLoadKg()).toBeNull();
  });

  it('takes no load from another user', async () => {
    await storeSquats(await server.createUser());

    expect(await getSquatLoadKg()).toBeNull();
  });

  it('rests the muscles trained yesterday', async () => {
    await storeSquats(user, { date: '2027-01-07' });

    const { body } = await requestDraft();

    expect(
      body.exercises.map(exercise => findCatalogExercise(exercise).pattern),
    ).not.toContain('squat');
  });
});

describe('validation', () => {
  it.each([
    { minutes: 9 },
    { minutes: 121 },
    { goal: 'unknown' },
    { equipment: ['sofa'] },
  ])('rejects %o', async overrides => {
    expect((await requestDraft(overrides)).status).toBe(400);
  });

  it('requires a session', async () => {
    expect((await server.api.post('/coach').send(REQUEST)).status).toBe(401);
  });
});

describe.each(['failing', 'invalid', 'slow'])('with a %s model', behavior => {
  beforeEach(() => {
    server.coachModel.behavior = behavior;
    if (behavior === 'slow') {
      vi.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());
    }
  });

  it('returns the standard session', async () => {
    expect((await requestDraft()).body).toMatchObject({
      isStandard: true,
      durationMin: 40,
    });
  });

  it('uses no quota', async () => {
    await requestDraft();

    expect(await getRemainingCount()).toBe(1);
  });
});

describe('quota', () => {
  it('accepts one of five parallel requests from a free user', async () => {
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => requestDraft()),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 402, 402, 402, 402,
    ]);
  });

  it('renews on Monday in the time zone of the profile', async () => {
    await requestDraft();
    server.clock.setNow('2027-01-10T23:00:00Z');

    expect((await requestDraft()).status).toBe(200);
  });

  it('does not apply to a Premium user', async () => {
    await server.database.query(
      "UPDATE users SET premium_until = '2028-01-01' WHERE id = $1",
      [user.userId],
    );
    await requestDraft();

    expect((await requestDraft()).status).toBe(200);
  });

  it('is released when the client disconnects', async () => {
    server.coachModel.behavior = 'slow';
    const request = requestDraft();
    request.end(vi.fn());
    await expect.poll(getRemainingCount).toBe(0);

    request.abort();

    await expect.poll(getRemainingCount).toBe(1);
  });

  it('limits standard sessions to 30 an hour', async () => {
    server.coachModel.behavior = 'failing';
    await Promise.all(Array.from({ length: 30 }, () => requestDraft()));

    expect((await requestDraft()).status).toBe(429);
  });
});
