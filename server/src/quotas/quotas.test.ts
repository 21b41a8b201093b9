import { buildProfile } from '@sorrel/domain/test';
import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.ts';
import { QuotasService } from './quotas.service.ts';

const TIMEOUT_MS = 30_000;
const server = await startTestServer();
const quotasService = server.app.get(QuotasService);
let user;

beforeEach(async () => {
  user = await server.createUser({ profile: { timeZone: 'Europe/Berlin' } });
});

function reserveQuota(kind = 'photoScans') {
  return quotasService.reserveQuota(user.userId, kind, TIMEOUT_MS);
}

async function consumeQuota(kind) {
  await quotasService.commitQuota(await reserveQuota(kind));
}

async function getRemainingCount(kind = 'photoScans') {
  return (await user.api.get('/me')).body.remainingQuotas[kind];
}

function setTimeZone(timeZone) {
  return user.storeRecords([
    { type: 'profile', id: 'profile', data: buildProfile({ timeZone }) },
  ]);
}

it('grants three of ten concurrent scan reservations', async () => {
  const results = await Promise.allSettled(
    Array.from({ length: 10 }, () => reserveQuota()),
  );

  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(
    3,
  );
});

it('does not count a released reservation', async () => {
  await quotasService.releaseQuota(await reserveQuota());

  expect(await getRemainingCount()).toBe(3);
});

it('does not count a reservation that expired uncommitted', async () => {
  await reserveQuota();
  server.clock.advanceBy({ seconds: 30 });

  expect(await getRemainingCount()).toBe(3);
});

it('does not release a committed reservation', async () => {
  const reservationId = await reserveQuota();
  await quotasService.commitQuota(reservationId);
  await quotasService.releaseQuota(reservationId);

  expect(await getRemainingCount()).toBe(2);
});

it('renews scans at midnight in the profile time zone', async () => {
  await consumeQuota('photoScans');
  server.clock.setNow('2027-01-09T00:00:00+01:00');

  expect(await getRemainingCount()).toBe(3);
});

it.each([
  ['2027-01-10T23:59:00+01:00', 0],
  ['2027-01-11T00:00:00+01:00', 1],
])(
  'renews the coach session on Monday: at %s, %i remain',
  async (instant, expectedCount) => {
    await consumeQuota('coachSessions');
    server.clock.setNow(instant);

    expect(await getRemainingCount('coachSessions')).toBe(expectedCount);
  },
);

it('grants nothing for switching to a zone where it is already tomorrow', async () => {
  await consumeQuota('photoScans');
  await setTimeZone('Pacific/Auckland');

  expect(await getRemainingCount()).toBe(2);
});

it('grants nothing for switching to a zone where it is still yesterday', async () => {
  await consumeQuota('photoScans');
  server.clock.setNow('2027-01-09T01:00:00+01:00');
  await setTimeZone('America/New_York');

  expect(await getRemainingCount()).toBe(2);
});

it('sets no limit for a premium user', async () => {
  await server.database.query(
    "UPDATE users SET premium_until = '2028-01-01' WHERE id = $1",
    [user.userId],
  );

  expect(await getRemainingCount()).toBeNull();
});
