import { randomUUID } from 'node:crypto';
import { buildFood, buildWaterLog, TEST_INSTANT } from '@sorrel/domain/test';
import { buildPurchaseToken, subscribeUser } from '../billing.ts';
import { FakeAuthenticator, registerPasskey } from '../FakeAuthenticator.ts';
import { ALL_SHARED, buildChallengeRequest, createGroup } from '../groups.ts';
import { runScan, TEST_JPEG } from '../scans.ts';

export const CUSTOM_FOOD = buildFood({
  name: 'Private porridge',
  barcode: '04006381333931',
});

/** Every route of the OpenAPI document, so that a new route is tested without a change to the tests. */
export async function listRoutes(server) {
  const { paths } = (await server.api.get('/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(
      ([method, { security, parameters, requestBody }]) => ({
        name: `${method.toUpperCase()} ${path}`,
        method,
        path,
        parameters,
        isPublic: security?.length === 0,
        contentType: Object.keys(requestBody?.content ?? {})[0],
      }),
    ),
  );
}

/** The table for `it.each`. */
export function nameRoutes(routes) {
  return routes.map(route => [route.name, route]);
}

/** A Premium user who has one of everything that a path can name. */
export async function createOwner(server) {
  const { group, path, owner: user, member } = await createGroup(server);
  const ids = {
    groupId: group.id,
    memberId: member.userId,
    itemId: randomUUID(),
    challengeId: randomUUID(),
  };
  const authenticator = new FakeAuthenticator();
  await subscribeUser(user);
  await user.storeRecords([
    { type: 'custom_food', id: 'c1', data: CUSTOM_FOOD },
  ]);
  await member.api
    .post(`${path}/feed`)
    .send({ id: ids.itemId, text: 'Hello' })
    .expect(204);
  await user.api
    .post(`${path}/challenges`)
    .send(buildChallengeRequest({ id: ids.challengeId }))
    .expect(201);
  const passkeyId = (await registerPasskey(user, authenticator)).body.id;
  const scanId = (await runScan(user)).id;
  return { ...user, ...ids, passkeyId, scanId, authenticator };
}

function getParameterValue(route, { name, schema }, owner) {
  const values = {
    ...owner,
    id: route.path.startsWith('/scans') ? owner.scanId : owner.passkeyId,
    q: CUSTOM_FOOD.name,
    code: CUSTOM_FOOD.barcode,
    cursor: `${TEST_INSTANT}_${owner.itemId}`,
  };
  return schema.enum?.[0] ?? values[name];
}

const BODY_BUILDERS = {
  'POST /auth/email-codes': ({ email }) => ({ email }),
  'POST /auth/sessions': async ({ api, email }, { inbox }) => {
    await api.post('/auth/email-codes').send({ email });
    return inbox.findLatestCode(email);
  },
  'POST /billing/purchases': owner => ({
    purchaseToken: buildPurchaseToken(owner),
  }),
  'POST /coach': () => ({
    goal: 'strength',
    equipment: ['dumbbell'],
    minutes: 40,
    level: 'beginner',
  }),
  'POST /groups': () => ({
    id: randomUUID(),
    name: 'Runners',
    shareFlags: ALL_SHARED,
  }),
  'POST /groups/join': async (_owner, server) => ({
    inviteCode: (await createGroup(server)).group.inviteCode,
  }),
  'PATCH /groups/{groupId}': () => ({ name: 'Runners' }),
  'PATCH /groups/{groupId}/membership': () => ({
    shareFlags: { weight: false },
  }),
  'POST /groups/{groupId}/feed': () => ({ id: randomUUID(), text: 'Hello' }),
  'POST /groups/{groupId}/feed/{itemId}/reports': () => ({ reason: 'spam' }),
  'POST /groups/{groupId}/challenges': () =>
    buildChallengeRequest({ id: undefined }),
  'POST /passkeys': async ({ api }) =>
    new FakeAuthenticator().createCredential(
      (await api.post('/passkeys/registration-options')).body,
    ),
  'POST /passkeys/sessions': async ({ api, authenticator }) =>
    authenticator.getAssertion(
      (await api.post('/passkeys/authentication-options')).body,
    ),
  'POST /scans': () => ({ hint: 'Rice' }),
  'POST /sync': () => ({
    cursor: 0,
    epoch: null,
    changes: [
      { type: 'water_log', id: 'w1', updatedAt: 1, data: buildWaterLog() },
    ],
  }),
};

/** A request that succeeds for `owner`. Its `parameters` are percent-encoded. */
export async function buildExample(server, route, owner) {
  return {
    parameters: Object.fromEntries(
      route.parameters.map(parameter => [
        parameter.name,
        encodeURIComponent(getParameterValue(route, parameter, owner)),
      ]),
    ),
    body: await BODY_BUILDERS[route.name]?.(owner, server),
  };
}

/** `body` may be JSON text. */
export function sendRequest(
  server,
  route,
  token,
  { parameters = {}, body } = {},
) {
  const path = route.path.replace(
    /\{(\w+)\}/g,
    (_match, name) => parameters[name] ?? randomUUID(),
  );
  const query = route.parameters
    .filter(parameter => parameter.in === 'query')
    .map(({ name }) => `${name}=${parameters[name]}`);
  const request = server.api[route.method](`${path}?${query.join('&')}`);
  if (token) {
    request.auth(token, { type: 'bearer' });
  }
  return route.contentType === 'multipart/form-data'
    ? request.field(body ?? {}).attach('image', TEST_JPEG, 'meal.jpg')
    : request.type('json').send(body);
}
