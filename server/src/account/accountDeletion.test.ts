import { expect, it } from 'vitest';
import { createGroup, getBody } from '../../test/groups.ts';
import { startTestServer } from '../../test/testServer.ts';
import { SignInService } from '../auth/signIn.service.ts';

const server = await startTestServer();

function createSession(email) {
  return server.app.get(SignInService).createSession(email);
}

function pullRecords({ token }) {
  return server.api
    .post('/sync')
    .auth(token, { type: 'bearer' })
    .send({ cursor: 0, changes: [] });
}

it("revokes the sessions of the user's other devices at once", async () => {
  const user = await server.createUser();
  const otherSession = await createSession(user.email);

  await user.api.delete('/me').expect(204);

  expect((await pullRecords(otherSession)).status).toBe(401);
});

it('leaves a group at once and passes on its ownership', async () => {
  const { owner, member, path } = await createGroup(server);

  await owner.api.delete('/me').expect(204);

  expect(await getBody(member, path)).toMatchObject({
    ownerId: member.userId,
    members: [{ userId: member.userId }],
  });
});

it('gives the same address an empty account before the purge has run', async () => {
  const user = await server.createUser({ profile: {} });
  await user.api.delete('/me').expect(204);

  const response = await pullRecords(await createSession(user.email));

  expect(response.body.records).toEqual([]);
});
