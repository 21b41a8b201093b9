import { MAX_SYNC_BODY_BYTES } from '@sorrel/domain';
import { expect, it } from 'vitest';
import { createGroup, createPost } from '../../test/groups.ts';
import { startTestServer } from '../../test/testServer.ts';

const logLines = [];
const server = await startTestServer({
  environment: { LOG_LEVEL: 'info' },
  logDestination: { write: line => logLines.push(line) },
});

it('reports health without a token', async () => {
  expect((await server.api.get('/health')).body).toEqual({ status: 'ok' });
});

it('answers an unknown route in the error format', async () => {
  expect((await server.api.get('/unknown')).body).toEqual({
    statusCode: 404,
    code: 'not_found',
    message: expect.any(String),
  });
});

it('names the invalid field of a request', async () => {
  const response = await server.api
    .post('/auth/email-codes')
    .send({ email: 'alex' });

  expect(response.body).toEqual({
    statusCode: 400,
    code: 'invalid_request',
    message: expect.stringContaining('email'),
  });
});

it('answers malformed JSON with 400', async () => {
  expect(
    (await server.api.post('/auth/email-codes').type('json').send('{"email":'))
      .status,
  ).toBe(400);
});

it.each([
  ['/auth/email-codes', 100_000],
  ['/sync', MAX_SYNC_BODY_BYTES],
])('answers a body for %s above %i bytes with 413', async (path, maxBytes) => {
  const response = await server.api
    .post(path)
    .send({ text: 'a'.repeat(maxBytes) });

  expect(response.status).toBe(413);
});

it('marks only public routes as public in the OpenAPI document', async () => {
  const { paths } = (await server.api.get('/openapi.json')).body;

  expect([paths['/health'].get.security, paths['/sync'].post.security]).toEqual(
    [[], undefined],
  );
});

it('forbids caching a reply', async () => {
  const user = await server.createUser();

  expect((await user.api.get('/me')).get('Cache-Control')).toBe('no-store');
});

it('logs a report without the reported text', async () => {
  const { path, owner, member } = await createGroup(server);
  const postPath = await createPost(member, path, 'Buy my pills');

  await owner.api.post(`${postPath}/reports`).send({ reason: 'spam' });

  expect(logLines.join()).toContain('reported as spam');
  expect(logLines.join()).not.toContain('pills');
});

it('logs the id of a deleted account', async () => {
  const user = await server.createUser();

  await user.api.delete('/me');

  expect(logLines.join()).toContain(`account ${user.userId} deleted`);
});

it('logs a request without its token, query or body', async () => {
  const user = await server.createUser();
  logLines.length = 0;

  await user.api.post('/auth/email-codes?q=banana').send({ email: user.email });

  await expect.poll(() => logLines.join()).toContain('/auth/email-codes');
  expect(logLines.join()).not.toMatch(
    new RegExp(`${user.token}|${user.email}|banana`),
  );
});
