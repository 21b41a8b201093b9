import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  buildPurchaseToken,
  postPurchase,
  subscribeUser,
} from '../../test/billing.ts';
import { startTestServer } from '../../test/testServer.ts';
import { JobsService } from '../jobs/jobs.service.ts';

const EXPIRY_INSTANT = '2027-02-08T15:20:00.000Z';
const server = await startTestServer();
const { playClient } = server;
let user;

beforeEach(async () => {
  await server.database.query('TRUNCATE job_runs, play_purchases');
  user = await server.createUser();
});

afterEach(() => vi.restoreAllMocks());

async function isPremium(account = user) {
  return (await account.api.get('/me')).body.premium;
}

function runJobsAfter(duration) {
  server.clock.advanceBy(duration);
  return server.app.get(JobsService).runDueJobs();
}

function buildChangedToken(account, changes) {
  const purchaseToken = buildPurchaseToken(account, { basePlanId: 'yearly' });
  playClient.updatePurchase(purchaseToken, changes);
  return purchaseToken;
}

describe('POST /billing/purchases', () => {
  it.each([
    ['active', true],
    ['in_grace_period', true],
    ['canceled', true],
    ['pending', false],
    ['paused', false],
    ['on_hold', false],
    ['expired', false],
    ['pending_purchase_canceled', false],
  ])('maps the state %s to premium %s', async (state, expectedPremium) => {
    await subscribeUser(user, { state });

    expect(await isPremium()).toBe(expectedPremium);
  });

  it.each([
    ['active', true],
    ['pending', false],
  ])('maps the state %s to acknowledged %s', async (state, isAcknowledged) => {
    const purchaseToken = await subscribeUser(user, { state });

    expect(await playClient.findPurchase(purchaseToken)).toMatchObject({
      isAcknowledged,
    });
  });

  it('rejects a token that Google Play does not know', async () => {
    const response = await postPurchase(user, 'unknown');

    expect(response.body.code).toBe('invalid_purchase');
  });

  it('rejects a purchase of another product', async () => {
    const purchaseToken = buildChangedToken(user, { productId: 'other' });

    const response = await postPurchase(user, purchaseToken);

    expect(response.body.code).toBe('invalid_purchase');
  });

  it('rejects a token that is a relative path', async () => {
    const response = await postPurchase(user, '..');

    expect(response.body.code).toBe('invalid_request');
  });

  it('rejects a purchase made by another account', async () => {
    const purchaseToken = buildPurchaseToken(await server.createUser());

    const response = await postPurchase(user, purchaseToken);

    expect(response.body.code).toBe('purchase_of_other_account');
  });

  it('binds a purchase without an account id to one of two concurrent senders', async () => {
    const otherUser = await server.createUser();
    const purchaseToken = buildChangedToken(user, {
      obfuscatedAccountId: null,
    });

    const responses = await Promise.all([
      postPurchase(user, purchaseToken),
      postPurchase(otherUser, purchaseToken),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('responds with 502 when Google Play fails', async () => {
    vi.spyOn(playClient, 'findPurchase').mockRejectedValue(new Error('503'));

    const response = await postPurchase(user, buildPurchaseToken(user));

    expect(response.status).toBe(502);
  });
});

describe('a linked purchase token', () => {
  async function replacePurchase(linkedPurchaseToken, state = 'active') {
    const otherUser = await server.createUser();
    await postPurchase(
      otherUser,
      buildChangedToken(otherUser, { linkedPurchaseToken, state }),
    ).expect(200);
  }

  it('loses Premium when the newer purchase is paid', async () => {
    await replacePurchase(await subscribeUser(user));

    expect(await isPremium()).toBe(false);
  });

  it('keeps Premium while the newer purchase is pending', async () => {
    await replacePurchase(await subscribeUser(user), 'pending');

    expect(await isPremium()).toBe(true);
  });

  it('grants nothing when it is sent after the newer purchase', async () => {
    await replacePurchase(buildPurchaseToken(user));

    await subscribeUser(user);

    expect(await isPremium()).toBe(false);
  });
});

describe('the recheck job', () => {
  it('stores a renewal before the previous period ends', async () => {
    const purchaseToken = await subscribeUser(user);
    await runJobsAfter({ days: 30, hours: 23 });
    playClient.updatePurchase(purchaseToken, {
      expiresAt: '2027-03-08T15:20:00.000Z',
    });

    await runJobsAfter({ minutes: 55 });
    server.clock.setNow(EXPIRY_INSTANT);

    expect(await isPremium()).toBe(true);
  });

  it('ends Premium within a day of a revocation', async () => {
    const purchaseToken = await subscribeUser(user);
    await runJobsAfter({ minutes: 5 });
    playClient.updatePurchase(purchaseToken, { state: 'expired' });

    await runJobsAfter({ days: 1 });

    expect(await isPremium()).toBe(false);
  });

  it('grants Premium when a pending purchase is paid', async () => {
    const purchaseToken = await subscribeUser(user, { state: 'pending' });
    playClient.updatePurchase(purchaseToken, { state: 'active' });

    await runJobsAfter({ days: 1 });

    expect(await isPremium()).toBe(true);
  });

  it('repeats a failed acknowledgement', async () => {
    vi.spyOn(playClient, 'acknowledgePurchase').mockRejectedValueOnce(
      new Error('503'),
    );
    const purchaseToken = await subscribeUser(user);

    await runJobsAfter({ minutes: 5 });

    expect(await playClient.findPurchase(purchaseToken)).toMatchObject({
      isAcknowledged: true,
    });
  });

  it('keeps a paid period when the token becomes unknown', async () => {
    await subscribeUser(user);
    vi.spyOn(playClient, 'findPurchase').mockResolvedValue(null);

    await runJobsAfter({ days: 1 });

    expect(await isPremium()).toBe(true);
  });

  it('does not read an expired purchase again', async () => {
    await subscribeUser(user, { state: 'expired' });
    const findPurchase = vi.spyOn(playClient, 'findPurchase');

    await runJobsAfter({ days: 2 });

    expect(findPurchase).not.toHaveBeenCalled();
  });
});

describe('GET /billing/subscription', () => {
  it('prefers the purchase that grants Premium to a newer pending one', async () => {
    await subscribeUser(user);
    server.clock.advanceBy({ hours: 1 });
    await subscribeUser(user, { basePlanId: 'yearly', state: 'pending' });

    const response = await user.api.get('/billing/subscription');

    expect(response.body.purchase).toEqual({
      state: 'active',
      basePlanId: 'monthly',
      expiresAt: EXPIRY_INSTANT,
      isAutoRenewing: true,
    });
  });

  it('reports no Premium from the expiry on', async () => {
    await subscribeUser(user, { state: 'canceled' });
    server.clock.setNow(EXPIRY_INSTANT);

    const response = await user.api.get('/billing/subscription');

    expect(response.body.premium).toBe(false);
  });

  it('responds with 503 without a service account', async () => {
    vi.spyOn(playClient, 'isConfigured', 'get').mockReturnValue(false);

    const response = await user.api.get('/billing/subscription');

    expect(response.status).toBe(503);
  });
});
