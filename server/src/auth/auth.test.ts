import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { SignInService } from './signIn.service.ts';

const server = await startTestServer();
let email;

beforeEach(async () => {
  email = `${randomUUID()}@example.test`;
  await server.database.query('TRUNCATE rate_limits');
});

function postCodeRequest(address = email) {
  return server.api.post('/auth/email-codes').send({ email: address });
}

async function requestCode() {
  await postCodeRequest().expect(204);
  return server.inbox.findLatestCode(email).code;
}

function postCode(code) {
  return server.api.post('/auth/sessions').send({ email, code });
}

function getOtherCode(code) {
  return code === '000000' ? '111111' : '000000';
}

function repeatRequest(count, sendRequest) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
}

describe('e-mail sign-in', () => {
  it('exchanges the mailed code for a token of that address', async () => {
    const { body } = await postCode(await requestCode());

    const response = await server.api
      .get('/me')
      .auth(body.token, { type: 'bearer' });

    expect(response.body.email).toBe(email);
  });

  it('treats an address with capitals and spaces as the same account', async () => {
    const firstResponse = await postCode(await requestCode());
    const code = await requestCode();

    const secondResponse = await server.api
      .post('/auth/sessions')
      .send({ email: ` ${email.toUpperCase()} `, code });

    expect(secondResponse.body.userId).toBe(firstResponse.body.userId);
  });

  it('rejects a wrong code', async () => {
    const response = await postCode(getOtherCode(await requestCode()));

    expect(response.body).toMatchObject({
      statusCode: 401,
      code: 'invalid_code',
    });
  });

  it('accepts a code once among concurrent requests', async () => {
    const code = await requestCode();

    const responses = await repeatRequest(3, () => postCode(code));

    expect(responses.map(response => response.status).sort()).toEqual([
      201, 401, 401,
    ]);
  });

  it('rejects a code after 10 minutes', async () => {
    const code = await requestCode();
    server.clock.advanceBy({ minutes: 10 });

    expect((await postCode(code)).body.code).toBe('expired_code');
  });

  it('accepts the right code on the fifth attempt', async () => {
    const code = await requestCode();
    await repeatRequest(4, () => postCode(getOtherCode(code)));

    expect((await postCode(code)).status).toBe(201);
  });

  it('rejects the right code after five wrong attempts', async () => {
    const code = await requestCode();
    await repeatRequest(5, () => postCode(getOtherCode(code)));

    expect((await postCode(code)).body.code).toBe('too_many_attempts');
  });

  it('rejects an address that contains a mail header', async () => {
    expect(
      (await postCodeRequest(`${email}\r\nBcc: other@example.test`)).status,
    ).toBe(400);
  });
});

describe('code request limits', () => {
  it('refuses a sixth request for one address within an hour', async () => {
    await repeatRequest(5, () => postCodeRequest().expect(204));

    expect((await postCodeRequest()).status).toBe(429);
  });

  it('allows requests again after an hour', async () => {
    await repeatRequest(6, () => postCodeRequest());
    server.clock.advanceBy({ hours: 1 });

    expect((await postCodeRequest()).status).toBe(204);
  });

  it('refuses request 101 from one IP address, whatever X-Forwarded-For says', async () => {
    await repeatRequest(100, () => postCodeRequest());

    const response = await postCodeRequest('other@example.test').set(
      'X-Forwarded-For',
      '127.0.0.2',
    );

    expect(response.body.message).toContain('email_codes_per_ip');
  });
});

describe('sessions', () => {
  it('refuses a private route without a token', async () => {
    expect((await server.api.get('/me')).body).toMatchObject({
      statusCode: 401,
      code: 'unauthorized',
    });
  });

  it('refuses a revoked token', async () => {
    const user = await server.createUser();
    await user.api.delete('/auth/sessions/current');

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('refuses a token that has been unused for over 180 days', async () => {
    const user = await server.createUser();

    server.clock.advanceBy({ days: 181 });

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('postpones the expiry of a token that is used', async () => {
    const user = await server.createUser();
    server.clock.advanceBy({ days: 179 });
    await user.api.get('/me');

    server.clock.advanceBy({ days: 179 });

    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('deletes expired sessions only', async () => {
    await server.createUser();
    server.clock.advanceBy({ years: 2 });
    const { userId } = await server.createUser();

    await server.app.get(JobsService).runDueJobs();

    expect(await server.database.query('SELECT user_id FROM sessions')).toEqual(
      [{ userId }],
    );
  });

  it('revokes every session of the user except the current one', async () => {
    const user = await server.createUser();
    await server.app.get(SignInService).createSession(user.email);

    await user.api.delete('/auth/sessions/others');

    expect((await user.api.get('/me/export')).body.sessions).toHaveLength(1);
  });

  it('leaves other users signed in when revoking other sessions', async () => {
    const user = await server.createUser();
    const otherUser = await server.createUser();

    await user.api.delete('/auth/sessions/others');

    expect((await otherUser.api.get('/me')).status).toBe(200);
  });

  it('stores the SHA-256 hash of a token', async () => {
    const user = await server.createUser();

    const rows = await server.database.query(
      "SELECT user_id FROM sessions WHERE token_hash = sha256(convert_to($1, 'UTF8'))",
      [user.token],
    );

    expect(rows).toEqual([{ userId: user.userId }]);
  });
});
