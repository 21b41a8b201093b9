import { beforeEach, describe, expect, it } from 'vitest';
import {
  FakeAuthenticator,
  registerPasskey,
} from '../../test/FakeAuthenticator.ts';
import { startTestServer } from '../../test/testServer.ts';

const UPLOAD_FINGERPRINT = Array(32).fill('11').join(':');
const STORE_FINGERPRINT = Array(32).fill('FB').join(':');
const STORE_ORIGIN =
  'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';

const server = await startTestServer({
  environment: {
    PUBLIC_URL: 'https://sorrel.example',
    ANDROID_CERTIFICATE_SHA256: `${UPLOAD_FINGERPRINT},${STORE_FINGERPRINT}`,
  },
});
const unconfiguredServer = await startTestServer({
  environment: {
    DATABASE_URL: server.config.DATABASE_URL,
    ANDROID_CERTIFICATE_SHA256: '',
  },
});
let user;
let authenticator;

beforeEach(async () => {
  user = await server.createUser();
  authenticator = new FakeAuthenticator(STORE_ORIGIN);
});

async function createAssertion() {
  const { body: options } = await server.api.post(
    '/passkeys/authentication-options',
  );
  return authenticator.getAssertion(options);
}

function postAssertion(assertion) {
  return server.api.post('/passkeys/sessions').send(assertion);
}

describe('registration', () => {
  it('lists a new passkey under the name of its password manager', async () => {
    await registerPasskey(user, authenticator);

    expect((await user.api.get('/passkeys')).body).toMatchObject([
      { providerName: 'Google Password Manager', lastUsedAt: null },
    ]);
  });

  it('excludes registered credentials from the next options', async () => {
    await registerPasskey(user, authenticator);

    const { body } = await user.api.post('/passkeys/registration-options');

    expect(body.excludeCredentials).toMatchObject([
      { id: authenticator.credentialId.toString('base64url') },
    ]);
  });

  it('rejects an app signed with another certificate', async () => {
    const response = await registerPasskey(
      user,
      new FakeAuthenticator('android:apk-key-hash:other'),
    );

    expect(response.body).toMatchObject({
      statusCode: 400,
      message: expect.stringContaining('origin'),
    });
  });

  it("rejects another user's challenge", async () => {
    const otherUser = await server.createUser();
    const { body: options } = await otherUser.api.post(
      '/passkeys/registration-options',
    );

    const response = await user.api
      .post('/passkeys')
      .send(authenticator.createCredential(options));

    expect(response.body.code).toBe('expired_challenge');
  });

  it('rejects a credential that another user has registered', async () => {
    await registerPasskey(await server.createUser(), authenticator);

    expect((await registerPasskey(user, authenticator)).body.code).toBe(
      'duplicate_passkey',
    );
  });

  it('rejects an attestation format that was not requested', async () => {
    authenticator.attestationFormat = 'android-key';

    expect((await registerPasskey(user, authenticator)).body.message).toContain(
      'attestation format',
    );
  });

  it('refuses an eleventh passkey', async () => {
    await Promise.all(
      Array.from({ length: 10 }, () =>
        registerPasskey(user, new FakeAuthenticator(STORE_ORIGIN)),
      ),
    );

    expect(
      (await user.api.post('/passkeys/registration-options')).body.code,
    ).toBe('too_many_passkeys');
  });
});

describe('sign-in', () => {
  let passkey;

  beforeEach(async () => {
    passkey = (await registerPasskey(user, authenticator)).body;
  });

  it('issues a session for an assertion from the Android origin', async () => {
    const { body: session } = await postAssertion(await createAssertion());

    const response = await server.api
      .get('/me')
      .auth(session.token, { type: 'bearer' });

    expect(response.body.email).toBe(user.email);
  });

  it.each(['android:apk-key-hash:other', 'https://sorrel.example'])(
    'rejects the origin %s',
    async origin => {
      authenticator.origin = origin;

      const response = await postAssertion(await createAssertion());

      expect(response.body).toMatchObject({
        code: 'invalid_passkey',
        message: expect.stringContaining('origin'),
      });
    },
  );

  it('rejects a replayed challenge', async () => {
    const assertion = await createAssertion();
    await postAssertion(assertion).expect(201);

    expect((await postAssertion(assertion)).body.code).toBe(
      'expired_challenge',
    );
  });

  it('rejects a challenge after 5 minutes', async () => {
    const assertion = await createAssertion();
    server.clock.advanceBy({ minutes: 5 });

    expect((await postAssertion(assertion)).body.code).toBe(
      'expired_challenge',
    );
  });

  it('rejects a signature from another key', async () => {
    authenticator.keyPair = new FakeAuthenticator().keyPair;

    expect((await postAssertion(await createAssertion())).body.code).toBe(
      'invalid_passkey',
    );
  });

  it('rejects an assertion without user verification', async () => {
    authenticator.isUserVerified = false;

    expect((await postAssertion(await createAssertion())).body.code).toBe(
      'invalid_passkey',
    );
  });

  it('answers 400 to client data that is not JSON', async () => {
    const assertion = await createAssertion();
    assertion.response.clientDataJSON = 'AAAA';

    expect((await postAssertion(assertion)).status).toBe(400);
  });

  it('rejects a removed passkey', async () => {
    await user.api.delete(`/passkeys/${passkey.id}`);

    expect((await postAssertion(await createAssertion())).body.code).toBe(
      'unknown_passkey',
    );
  });

  it('keeps a passkey that another user tries to remove', async () => {
    const otherUser = await server.createUser();
    await otherUser.api.delete(`/passkeys/${passkey.id}`);

    expect((await postAssertion(await createAssertion())).status).toBe(201);
  });

  it('rejects the passkey of a deleted account', async () => {
    await user.api.delete('/me');

    expect((await postAssertion(await createAssertion())).body.code).toBe(
      'unknown_passkey',
    );
  });
});

describe('configuration', () => {
  it('links every signing certificate in assetlinks.json', async () => {
    expect((await server.api.get('/.well-known/assetlinks.json')).body).toEqual(
      [
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: 'eu.sorrel.app',
            sha256_cert_fingerprints: [UPLOAD_FINGERPRINT, STORE_FINGERPRINT],
          },
        },
      ],
    );
  });

  it('answers 503 without a signing certificate', async () => {
    expect(
      (await unconfiguredServer.api.post('/passkeys/authentication-options'))
        .status,
    ).toBe(503);
  });
});
