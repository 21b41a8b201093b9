import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  buildChallengeRequest,
  createGroup,
  joinGroup,
} from '../../test/groups.ts';
import { startTestServer } from '../../test/testServer.ts';

const server = await startTestServer();
const { group, path, owner, member } = await createGroup(server);
const nonMember = await server.createUser();
const removedMember = await joinGroup(server, group);
await owner.api.delete(`${path}/members/${removedMember.userId}`).expect(204);

// Read from the OpenAPI document so that a new route is covered without a change here.
const { paths } = (await server.api.get('/openapi.json')).body;
const GROUP_ROUTES = Object.keys(paths)
  .filter(template => template.startsWith('/groups/{groupId}'))
  .flatMap(template =>
    Object.keys(paths[template]).map(method => [method, template]),
  );

const OWNER_ROUTES = [
  ['patch', '/groups/{groupId}'],
  ['post', '/groups/{groupId}/invite-code'],
  ['delete', '/groups/{groupId}/members/{memberId}'],
  ['post', '/groups/{groupId}/challenges'],
  ['delete', '/groups/{groupId}/challenges/{challengeId}'],
];

/** Valid for every route, so that only the access check can reject it. */
const REQUEST_BODY = {
  ...buildChallengeRequest(),
  name: 'Runners',
  text: 'Hello',
  reason: 'spam',
  shareFlags: {},
};

function sendRequest(user, method, template) {
  const url = template
    .replace('{groupId}', group.id)
    .replace('{type}', 'fire')
    .replace(/\{\w+\}/, randomUUID());
  return user.api[method](url).send(REQUEST_BODY);
}

it('finds the group routes in the OpenAPI document', () => {
  expect(GROUP_ROUTES).toEqual(expect.arrayContaining(OWNER_ROUTES));
});

it.each(GROUP_ROUTES)(
  'answers %s %s with 404 for a non-member',
  async (method, template) => {
    expect((await sendRequest(nonMember, method, template)).body).toMatchObject(
      { statusCode: 404, code: 'group_not_found' },
    );
  },
);

it.each(GROUP_ROUTES)(
  'answers %s %s with 404 for a removed member',
  async (method, template) => {
    expect(
      (await sendRequest(removedMember, method, template)).body,
    ).toMatchObject({ statusCode: 404, code: 'group_not_found' });
  },
);

it.each(OWNER_ROUTES)(
  'answers %s %s with 403 for a member',
  async (method, template) => {
    expect((await sendRequest(member, method, template)).status).toBe(403);
  },
);
