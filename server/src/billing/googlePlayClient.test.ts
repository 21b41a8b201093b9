import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { jwtVerify } from 'jose';
import { afterAll, describe, expect, it } from 'vitest';
import { startMockHttpServer } from '../../test/mockHttpServer.ts';
import { createGooglePlayClient } from './googlePlayClient.ts';

const PURCHASES_PATH =
  '/androidpublisher/v3/applications/eu.sorrel.app/purchases';
const CLIENT_EMAIL = 'billing@example.test';
const keyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
const keyDirectory = await mkdtemp(join(tmpdir(), 'sorrel-play-'));

afterAll(() => rm(keyDirectory, { recursive: true }));

function buildPurchaseResponse(overrides = {}) {
  return {
    body: {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      linkedPurchaseToken: 'older-token',
      externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account' },
      lineItems: [
        {
          productId: 'sorrel_premium',
          expiryTime: '2027-02-08T15:20:00.123456789Z',
          autoRenewingPlan: { autoRenewEnabled: true },
          offerDetails: { basePlanId: 'monthly' },
        },
      ],
      ...overrides,
    },
  };
}

async function startPlayApi(
  apiResponse = buildPurchaseResponse(),
  tokenResponse = { body: { access_token: 'access', expires_in: 3600 } },
) {
  const tokenApi = await startMockHttpServer(() => tokenResponse);
  const playApi = await startMockHttpServer(() => apiResponse);
  const keyFilePath = join(keyDirectory, 'key.json');
  await writeFile(
    keyFilePath,
    JSON.stringify({
      client_email: CLIENT_EMAIL,
      private_key: keyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      token_uri: tokenApi.url,
    }),
  );
  const client = createGooglePlayClient(
    {
      ANDROID_PACKAGE: 'eu.sorrel.app',
      PLAY_SERVICE_ACCOUNT_FILE: keyFilePath,
    },
    playApi.url,
  );
  return { client, tokenApi, playApi };
}

describe('authorization', () => {
  it('requests an access token with a signed assertion', async () => {
    const { client, tokenApi } = await startPlayApi();

    await client.findPurchase('token');

    const form = new URLSearchParams(tokenApi.requests[0].body);
    const { payload } = await jwtVerify(
      form.get('assertion'),
      keyPair.publicKey,
    );
    expect(payload).toMatchObject({
      iss: CLIENT_EMAIL,
      aud: tokenApi.url,
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    });
  });

  it.each([
    [3600, 1],
    [30, 2],
  ])(
    'with expires_in %i, makes %i token requests for two calls',
    async (lifetimeS, expectedCount) => {
      const { client, tokenApi } = await startPlayApi(buildPurchaseResponse(), {
        body: { access_token: 'access', expires_in: lifetimeS },
      });

      await client.findPurchase('first');
      await client.findPurchase('second');

      expect(tokenApi.requests).toHaveLength(expectedCount);
    },
  );

  it('rejects when the assertion is refused', async () => {
    const { client } = await startPlayApi(buildPurchaseResponse(), {
      status: 400,
      body: { error: 'invalid_grant' },
    });

    await expect(client.findPurchase('token')).rejects.toThrow('status 400');
  });

  it('names the setting when the key file is missing', () => {
    const config = { PLAY_SERVICE_ACCOUNT_FILE: join(keyDirectory, 'missing') };

    expect(() => createGooglePlayClient(config)).toThrow(
      'PLAY_SERVICE_ACCOUNT_FILE must be',
    );
  });

  it('is not configured without a key file', () => {
    expect(createGooglePlayClient({}).isConfigured).toBe(false);
  });
});

describe('findPurchase', () => {
  it('reads the token from subscriptionsv2 with the access token', async () => {
    const { client, playApi } = await startPlayApi();

    await client.findPurchase('token');

    expect(playApi.requests[0]).toMatchObject({
      method: 'GET',
      path: `${PURCHASES_PATH}/subscriptionsv2/tokens/token`,
      headers: { authorization: 'Bearer access' },
    });
  });

  it('maps a paid purchase', async () => {
    const { client } = await startPlayApi();

    expect(await client.findPurchase('token')).toEqual({
      purchaseToken: 'token',
      state: 'active',
      productId: 'sorrel_premium',
      basePlanId: 'monthly',
      expiresAt: '2027-02-08T15:20:00.123Z',
      isAutoRenewing: true,
      isAcknowledged: true,
      obfuscatedAccountId: 'account',
      linkedPurchaseToken: 'older-token',
    });
  });

  it('maps a pending purchase, which has no expiry', async () => {
    const { client } = await startPlayApi(
      buildPurchaseResponse({
        subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [{ productId: 'sorrel_premium', autoRenewingPlan: {} }],
      }),
    );

    expect(await client.findPurchase('token')).toMatchObject({
      state: 'pending',
      expiresAt: null,
      isAutoRenewing: false,
      isAcknowledged: false,
    });
  });

  it.each([
    'PAUSED',
    'IN_GRACE_PERIOD',
    'ON_HOLD',
    'CANCELED',
    'EXPIRED',
    'PENDING_PURCHASE_CANCELED',
  ])('maps SUBSCRIPTION_STATE_%s', async state => {
    const { client } = await startPlayApi(
      buildPurchaseResponse({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      }),
    );

    expect((await client.findPurchase('token')).state).toBe(
      state.toLowerCase(),
    );
  });

  it.each([400, 404, 410])('returns null for status %i', async status => {
    const { client } = await startPlayApi({ status });

    expect(await client.findPurchase('token')).toBeNull();
  });

  it.each([401, 403, 429, 503])('rejects for status %i', async status => {
    const { client } = await startPlayApi({ status });

    await expect(client.findPurchase('token')).rejects.toThrow(
      `status ${status}`,
    );
  });
});

describe('acknowledgePurchase', () => {
  const purchase = { productId: 'sorrel_premium', purchaseToken: 'token' };

  it('posts to the acknowledge method of the product and token', async () => {
    const { client, playApi } = await startPlayApi({ status: 204 });

    await client.acknowledgePurchase(purchase);

    expect(playApi.requests[0]).toMatchObject({
      method: 'POST',
      path: `${PURCHASES_PATH}/subscriptions/sorrel_premium/tokens/token:acknowledge`,
    });
  });

  it('rejects for an error status', async () => {
    const { client } = await startPlayApi({ status: 503 });

    await expect(client.acknowledgePurchase(purchase)).rejects.toThrow(
      'status 503',
    );
  });
});
