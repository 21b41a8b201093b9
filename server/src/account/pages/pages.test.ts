import { PRIVACY_NOTICE } from '@sorrel/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer({
  environment: { OPERATOR: 'Leaf & Stem GmbH, Berlin' },
});

function submitForm(fields) {
  return server.api.post('/delete-account').type('form').send(fields);
}

async function requestCode(email) {
  await submitForm({ email }).expect(200);
  return server.inbox.findLatestCode(email).code;
}

it('serves the privacy notice without a session', async () => {
  expect((await server.api.get('/privacy')).text).toContain(
    PRIVACY_NOTICE.summary,
  );
});

it('names the operator in the privacy notice', async () => {
  expect((await server.api.get('/privacy')).text).toContain(
    'Leaf &amp; Stem GmbH, Berlin',
  );
});

it.each([
  ['pages.css', 'text/css'],
  ['literata-700.woff2', 'font/woff2'],
])('serves %s as %s', async (fileName, expectedType) => {
  expect((await server.api.get(`/assets/${fileName}`)).type).toBe(expectedType);
});

describe('deletion page', () => {
  let user;

  beforeEach(async () => {
    user = await server.createUser();
  });

  it('deletes the account with the mailed code and the keyword', async () => {
    const code = await requestCode(user.email);

    await submitForm({
      email: user.email,
      code: ` ${code} `,
      keyword: 'delete',
    }).expect(200, /Your account is deleted/);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('keeps the account after a wrong code', async () => {
    await requestCode(user.email);

    await submitForm({
      email: user.email,
      code: '12345',
      keyword: 'DELETE',
    }).expect(401, /That code isn’t right/);

    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('keeps the account after a wrong keyword', async () => {
    const code = await requestCode(user.email);

    await submitForm({ email: user.email, code, keyword: 'yes' }).expect(
      400,
      /Enter the word DELETE/,
    );

    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('answers a code request alike for a known and an unknown address', async () => {
    const knownPage = await submitForm({ email: user.email });
    const unknownPage = await submitForm({ email: 'unknown@example.test' });

    expect(
      unknownPage.text.replaceAll('unknown@example.test', user.email),
    ).toBe(knownPage.text);
  });

  it('reports that a verified address has no account', async () => {
    const email = 'unregistered@example.test';

    const response = await submitForm({
      email,
      code: await requestCode(email),
      keyword: 'DELETE',
    });

    expect(response.text).toContain('No account found');
  });

  it('returns an invalid address to its field as escaped text', async () => {
    const response = await submitForm({ email: '"><b>alex' }).expect(400);

    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;alex"');
  });

  it('explains the limit on the sixth code request in an hour', async () => {
    await Promise.all(Array.from({ length: 5 }, () => requestCode(user.email)));

    expect((await submitForm({ email: user.email })).text).toContain(
      'too many codes',
    );
  });
});
