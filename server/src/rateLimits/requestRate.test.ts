import { expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.ts';

const environment = { REQUESTS_PER_MINUTE: '2' };
const server = await startTestServer({ environment });
const proxiedServer = await startTestServer({
  environment: {
    ...environment,
    DATABASE_URL: server.config.DATABASE_URL,
    TRUSTED_PROXIES: 'loopback',
  },
});

async function listStatuses(requests) {
  const statuses = [];
  for (const request of requests) {
    statuses.push((await request).status);
  }
  return statuses;
}

function buildSignInRequests({ api }) {
  return ['192.0.2.1', '192.0.2.2', '192.0.2.3'].map(address =>
    api.post('/auth/sessions').set('X-Forwarded-For', address).send({}),
  );
}

it('answers a request past the limit with 429 and Retry-After', async () => {
  const { api } = await server.createUser();
  await listStatuses([api.get('/me'), api.get('/me')]);

  expect(await api.get('/me')).toMatchObject({
    body: { statusCode: 429, code: 'too_many_requests' },
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
});

it('counts users at one address separately', async () => {
  const users = await Promise.all([1, 2, 3].map(() => server.createUser()));

  expect(await listStatuses(users.map(user => user.api.get('/me')))).toEqual([
    200, 200, 200,
  ]);
});

it("keeps syncing past another route's limit", async () => {
  const { api } = await server.createUser();
  await listStatuses([1, 2, 3].map(() => api.get('/me')));

  const response = await api.post('/sync').send({ cursor: 0, changes: [] });

  expect(response.status).toBe(200);
});

it('ignores X-Forwarded-For from an untrusted address', async () => {
  expect(await listStatuses(buildSignInRequests(server))).toEqual([
    400, 400, 429,
  ]);
});

it('counts each client behind a trusted proxy separately', async () => {
  expect(await listStatuses(buildSignInRequests(proxiedServer))).toEqual([
    400, 400, 400,
  ]);
});
