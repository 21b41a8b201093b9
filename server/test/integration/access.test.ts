import { describe, expect, it } from 'vitest';
import { startTestServer } from '../testServer.ts';
import {
  buildExample,
  createOwner,
  CUSTOM_FOOD,
  listRoutes,
  nameRoutes,
  sendRequest,
} from './apiExamples.ts';

const server = await startTestServer();
const routes = await listRoutes(server);
const privateRoutes = routes.filter(route => !route.isPublic);

const owner = await createOwner(server);
const otherUser = await server.createUser({ profile: {} });
const signedOutUser = await server.createUser();
await signedOutUser.api.delete('/auth/sessions/current');
const deletedUser = await server.createUser();
await deletedUser.api.delete('/me');

it('has only these public routes', () => {
  expect(
    routes
      .filter(route => route.isPublic)
      .map(route => route.name)
      .sort(),
  ).toEqual([
    'GET /.well-known/assetlinks.json',
    'GET /health',
    'POST /auth/email-codes',
    'POST /auth/sessions',
    'POST /passkeys/authentication-options',
    'POST /passkeys/sessions',
  ]);
});

it.each([
  ['a missing token', undefined],
  ['a revoked token', signedOutUser.token],
  ["a deleted account's token", deletedUser.token],
])(
  'answers %s with 401 on every private route',
  async (_description, token) => {
    for (const route of privateRoutes) {
      expect
        .soft((await sendRequest(server, route, token)).status, route.name)
        .toBe(401);
    }
  },
);

describe("another user's token", () => {
  async function sendOwnersRequest(route) {
    return sendRequest(
      server,
      route,
      otherUser.token,
      await buildExample(server, route, owner),
    );
  }

  // Deleting a passkey is idempotent, so an id that the user does not have is no error.
  it.each(
    nameRoutes(
      privateRoutes.filter(
        route =>
          /id\}/i.test(route.path) && route.name !== 'DELETE /passkeys/{id}',
      ),
    ),
  )('gets 404 from %s', async (_name, route) => {
    expect((await sendOwnersRequest(route)).status).toBe(404);
  });

  it("does not delete the owner's passkey", async () => {
    await otherUser.api.delete(`/passkeys/${owner.passkeyId}`);

    expect((await owner.api.get('/passkeys')).body).toHaveLength(1);
  });

  it.each(
    nameRoutes(
      privateRoutes.filter(
        route => route.method === 'get' || route.path === '/sync',
      ),
    ),
  )("gets none of the owner's data from %s", async (_name, route) => {
    const { userId, email, passkeyId, itemId, challengeId } = owner;

    expect((await sendOwnersRequest(route)).text).not.toMatch(
      new RegExp(
        [userId, email, passkeyId, itemId, challengeId, CUSTOM_FOOD.name].join(
          '|',
        ),
      ),
    );
  });
});
