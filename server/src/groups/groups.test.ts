import { randomUUID } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  createGroup,
  createPost,
  getBody,
  joinGroup,
  listFeedItems,
} from '../../test/groups.ts';
import { startTestServer } from '../../test/testServer.ts';
import { GroupAccountService } from './groupAccount.service.ts';

const server = await startTestServer();

function requestJoin(user, inviteCode) {
  return user.api.post('/groups/join').send({ inviteCode });
}

function findStoredGroup(groupId) {
  return server.database.queryOptional('SELECT id FROM groups WHERE id = $1', [
    groupId,
  ]);
}

describe('creating', () => {
  it('makes the creator the owner, with every share flag off', async () => {
    const user = await server.createUser();

    const { body } = await user.api.post('/groups').send({ name: ' Runners ' });

    expect(body).toMatchObject({
      name: 'Runners',
      ownerId: user.userId,
      inviteCode: expect.stringMatching(/^[^01ILO]{8}$/),
      shareFlags: { weight: false, workouts: false, streak: false },
    });
  });

  it('creates one group for a repeated request', async () => {
    const user = await server.createUser();
    const request = { id: randomUUID(), name: 'Runners' };

    await Promise.all(
      range(2).map(() => user.api.post('/groups').send(request).expect(201)),
    );

    expect(await getBody(user, '/groups')).toHaveLength(1);
  });

  it('applies the share flags of a repeated request', async () => {
    const { group, owner } = await createGroup(server);

    const { body } = await owner.api
      .post('/groups')
      .send({ ...group, shareFlags: { ...group.shareFlags, weight: false } });

    expect(body.shareFlags.weight).toBe(false);
  });

  it('answers 404 for the id of another user’s group', async () => {
    const { group } = await createGroup(server);
    const user = await server.createUser();

    const response = await user.api
      .post('/groups')
      .send({ id: group.id, name: 'Runners' });

    expect(response.status).toBe(404);
  });

  it('rejects a 21st group', async () => {
    const user = await server.createUser();

    const responses = await Promise.all(
      range(21).map(() => user.api.post('/groups').send({ name: 'Runners' })),
    );

    expect(countBy(responses, ({ body }) => body.code ?? 'created')).toEqual({
      created: 20,
      too_many_groups: 1,
    });
  });
});

describe('joining', () => {
  it('accepts the code in lower case with spaces', async () => {
    const { group } = await createGroup(server);

    const { body } = await requestJoin(
      await server.createUser(),
      [...group.inviteCode.toLowerCase()].join(' '),
    );

    expect(body.id).toBe(group.id);
  });

  it('rejects a member of the group', async () => {
    const { group, member } = await createGroup(server);

    expect((await requestJoin(member, group.inviteCode)).body.code).toBe(
      'already_member',
    );
  });

  it('rejects a valid code after 20 wrong ones in an hour', async () => {
    const { group } = await createGroup(server);
    const user = await server.createUser();
    await Promise.all(
      range(20).map(() => requestJoin(user, '00000000').expect(404)),
    );

    expect((await requestJoin(user, group.inviteCode)).status).toBe(429);
  });

  it('leaves exactly 20 members after 30 simultaneous joins', async () => {
    const { group, path, owner } = await createGroup(server);
    const users = await Promise.all(range(30).map(() => server.createUser()));

    const responses = await Promise.all(
      users.map(user => requestJoin(user, group.inviteCode)),
    );

    expect(countBy(responses, ({ body }) => body.code ?? 'joined')).toEqual({
      joined: 18,
      group_full: 12,
    });
    expect((await getBody(owner, path)).members).toHaveLength(20);
  });
});

describe('members', () => {
  it('lists a member without e-mail address, time zone or share flags', async () => {
    const { path, owner, member } = await createGroup(server);

    expect((await getBody(owner, path)).members[1]).toEqual({
      userId: member.userId,
      displayName: 'Mika',
      role: 'member',
      joinedAt: server.clock.getNow().toISOString(),
      isBlocked: false,
    });
  });

  it('keeps the share flags that an update omits', async () => {
    const { path, member } = await createGroup(server);

    await member.api
      .patch(`${path}/membership`)
      .send({ shareFlags: { weight: false } });

    expect((await getBody(member, path)).shareFlags).toEqual({
      weight: false,
      workouts: true,
      streak: true,
    });
  });

  it('shows members the name that the owner set', async () => {
    const { path, owner, member } = await createGroup(server);

    await owner.api.patch(path).send({ name: 'Evening crew' });

    expect((await getBody(member, path)).name).toBe('Evening crew');
  });

  it('invalidates the invite code when the owner replaces it', async () => {
    const { group, path, owner } = await createGroup(server);

    await owner.api.post(`${path}/invite-code`);

    expect(
      (await requestJoin(await server.createUser(), group.inviteCode)).body
        .code,
    ).toBe('unknown_invite_code');
  });

  it('invalidates the invite code when a member is removed', async () => {
    const { group, path, owner, member } = await createGroup(server);

    await owner.api.delete(`${path}/members/${member.userId}`);

    expect((await requestJoin(member, group.inviteCode)).body.code).toBe(
      'unknown_invite_code',
    );
  });
});

it('exports the user’s own group data, and nothing that another member wrote', async () => {
  const { path, owner, member } = await createGroup(server);
  await createPost(member, path, 'Own text');
  await member.api
    .post(`${await createPost(owner, path, 'Other text')}/reports`)
    .send({ reason: 'spam' });

  const groupData = await server.app
    .get(GroupAccountService)
    .exportGroupData(member.userId);

  expect(groupData).toMatchObject({
    memberships: [{ groupName: 'Morning crew' }],
    posts: [{ text: 'Own text' }],
    reports: [{ reason: 'spam' }],
  });
  expect(JSON.stringify(groupData)).not.toMatch(/Other text|Alex/);
});

describe('leaving', () => {
  it('passes ownership to the earliest member', async () => {
    const { group, path, owner, member } = await createGroup(server);
    const laterMember = await joinGroup(server, group);

    await owner.api.delete(`${path}/membership`);

    expect((await getBody(laterMember, path)).ownerId).toBe(member.userId);
  });

  it('deletes the member’s posts', async () => {
    const { path, owner, member } = await createGroup(server);
    await createPost(member, path);

    await member.api.delete(`${path}/membership`);

    expect(await listFeedItems(owner, path)).toEqual([]);
  });

  it('deletes the group when its last members leave simultaneously', async () => {
    const { group, path, owner, member } = await createGroup(server);

    await Promise.all(
      [owner, member].map(user => user.api.delete(`${path}/membership`)),
    );

    expect(await findStoredGroup(group.id)).toBeUndefined();
  });

  it('leaves every group on account deletion', async () => {
    const { path, owner, member } = await createGroup(server);
    const { body: secondGroup } = await owner.api
      .post('/groups')
      .send({ name: 'Runners' });

    await server.app.get(GroupAccountService).leaveAllGroups(owner.userId);

    expect((await getBody(member, path)).ownerId).toBe(member.userId);
    expect(await findStoredGroup(secondGroup.id)).toBeUndefined();
  });
});
