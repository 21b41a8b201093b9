import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildWorkoutRecord,
  createGroup,
  createPost,
  getBody,
  listFeedItems,
} from '../../../test/groups.ts';
import { startTestServer } from '../../../test/testServer.ts';

const server = await startTestServer();
let path, owner, member;

beforeEach(async () => {
  ({ path, owner, member } = await createGroup(server));
});

describe('posts', () => {
  it('lists the newest post first', async () => {
    await createPost(owner, path, 'First');
    server.clock.advanceBy({ minutes: 1 });
    await createPost(member, path, 'Second');

    expect(await listFeedItems(owner, path)).toMatchObject([
      { kind: 'encouragement', displayName: 'Mika', text: 'Second' },
      { kind: 'encouragement', displayName: 'Alex', text: 'First' },
    ]);
  });

  it.each([
    [0, 400],
    [140, 204],
    [141, 400],
  ])(
    'answers a text of %i characters with %i',
    async (length, expectedStatus) => {
      const response = await member.api
        .post(`${path}/feed`)
        .send({ text: 'a'.repeat(length) });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('stores a repeated request once', async () => {
    const request = { id: randomUUID(), text: 'Hello' };

    await Promise.all(
      range(2).map(() => member.api.post(`${path}/feed`).send(request)),
    );

    expect(await listFeedItems(owner, path)).toHaveLength(1);
  });

  it('lets the author delete a post', async () => {
    await member.api.delete(await createPost(member, path));

    expect(await listFeedItems(owner, path)).toEqual([]);
  });

  it('lets the owner delete a member’s post', async () => {
    await owner.api.delete(await createPost(member, path));

    expect(await listFeedItems(member, path)).toEqual([]);
  });

  it('forbids a member to delete another’s post', async () => {
    expect(
      (await member.api.delete(await createPost(owner, path))).status,
    ).toBe(403);
  });
});

describe('paging', () => {
  it('returns each item once when items share an instant and a post arrives between pages', async () => {
    await member.storeRecords(
      range(15).map(() =>
        buildWorkoutRecord({ startedAt: '2027-01-08T14:35:00Z' }),
      ),
    );
    await Promise.all(range(15).map(() => createPost(member, path)));

    const firstPage = await getBody(owner, `${path}/feed`);
    server.clock.advanceBy({ minutes: 1 });
    await createPost(member, path);
    const lastPage = await getBody(
      owner,
      `${path}/feed?cursor=${firstPage.nextCursor}`,
    );

    const ids = [...firstPage.items, ...lastPage.items].map(item => item.id);
    expect([ids.length, new Set(ids).size, lastPage.nextCursor]).toEqual([
      30,
      30,
      null,
    ]);
  });

  it('rejects a malformed cursor', async () => {
    expect((await owner.api.get(`${path}/feed?cursor=next`)).status).toBe(400);
  });
});

describe('reactions', () => {
  it('counts each member once for each type', async () => {
    const postPath = await createPost(member, path);

    await owner.api.put(`${postPath}/reactions/fire`);
    await owner.api.put(`${postPath}/reactions/fire`);
    await member.api.put(`${postPath}/reactions/fire`);
    await member.api.put(`${postPath}/reactions/clap`);

    expect((await listFeedItems(owner, path))[0].reactions).toEqual([
      { type: 'fire', count: 2, hasReacted: true },
      { type: 'clap', count: 1, hasReacted: false },
    ]);
  });

  it('removes a reaction', async () => {
    const reactionPath = `${await createPost(member, path)}/reactions/fire`;
    await owner.api.put(reactionPath).expect(204);

    await owner.api.delete(reactionPath);

    expect((await listFeedItems(owner, path))[0].reactions).toEqual([]);
  });

  it('rejects a reaction to an item that is no longer shared', async () => {
    await member.storeRecords([buildWorkoutRecord()]);
    const [item] = await listFeedItems(owner, path);
    await member.api
      .patch(`${path}/membership`)
      .send({ shareFlags: { workouts: false } });

    const response = await owner.api.put(
      `${path}/feed/${item.id}/reactions/fire`,
    );

    expect(response.body.code).toBe('feed_item_not_found');
  });
});

describe('reports', () => {
  it('hides the post from the reporter only', async () => {
    await owner.api
      .post(`${await createPost(member, path)}/reports`)
      .send({ reason: 'spam' });

    expect(await listFeedItems(owner, path)).toHaveLength(0);
    expect(await listFeedItems(member, path)).toHaveLength(1);
  });

  it('keeps the reported text after the post is deleted', async () => {
    const postPath = await createPost(member, path, 'Buy my pills');
    await owner.api.post(`${postPath}/reports`).send({ reason: 'spam' });

    await member.api.delete(postPath).expect(204);

    expect(
      await server.database.query(
        'SELECT text, reason FROM group_reports WHERE author_id = $1',
        [member.userId],
      ),
    ).toEqual([{ text: 'Buy my pills', reason: 'spam' }]);
  });
});

describe('blocks', () => {
  beforeEach(async () => {
    await member.api.put(`${await createPost(owner, path)}/reactions/fire`);
    await createPost(member, path);
    await member.storeRecords([buildWorkoutRecord()]);
    await owner.api.put(`${path}/members/${member.userId}/block`).expect(204);
  });

  it('hides the blocked member’s posts, progress and reactions', async () => {
    expect(await listFeedItems(owner, path)).toMatchObject([
      { displayName: 'Alex', reactions: [] },
    ]);
  });

  it('hides the blocking member from the blocked one', async () => {
    expect(await listFeedItems(member, path)).toMatchObject([
      { displayName: 'Mika' },
      { displayName: 'Mika' },
    ]);
  });

  it('restores the items when the block is removed', async () => {
    await owner.api.delete(`${path}/members/${member.userId}/block`);

    expect(await listFeedItems(owner, path)).toHaveLength(3);
  });
});
