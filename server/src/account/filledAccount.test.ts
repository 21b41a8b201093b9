import { camelCase, difference } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createFilledAccount,
  OTHER_MEMBER_POST_TEXT,
} from '../../test/fillAccount.ts';
import { startTestServer } from '../../test/testServer.ts';
import { hashText } from '../database/hashText.ts';
import { JobsService } from '../jobs/jobs.service.ts';

const server = await startTestServer();
let user, otherUser;

beforeEach(async () => {
  ({ user, otherUser } = await createFilledAccount(server));
});

async function listTables() {
  const rows = await server.database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  );
  return rows.map(row => row.tablename);
}

async function listUserTables() {
  const rows = await server.database.query(
    `SELECT table_name FROM information_schema.columns
     JOIN pg_tables ON (schemaname, tablename) = (table_schema, table_name)
     WHERE table_schema = 'public' AND column_name = 'user_id' ORDER BY 1`,
  );
  return rows.map(row => row.tableName);
}

/** Searches every column of every table for the id, the address and the address's hash. */
async function listTablesContaining({ userId, email }) {
  const patterns = [userId, email, hashText(email).toString('hex')].map(
    text => `%${text}%`,
  );
  const tables = [];
  for (const table of await listTables()) {
    const rows = await server.database.query(
      `SELECT 1 FROM "${table}" AS whole_row WHERE whole_row::text LIKE ANY ($1)`,
      [patterns],
    );
    if (rows.length > 0) {
      tables.push(table);
    }
  }
  return tables;
}

async function deleteAndPurgeUser() {
  await user.api.delete('/me').expect(204);
  // The fake clock restarts for each test, and so must the job schedule.
  await server.database.query('DELETE FROM job_runs');
  server.clock.advanceBy({ hours: 1 });
  await server.app.get(JobsService).runDueJobs();
}

it('fills every table that has a user_id column', async () => {
  expect(
    difference(await listUserTables(), await listTablesContaining(user)),
  ).toEqual([]);
});

describe('purge', () => {
  it("leaves the user's id and address in no table", async () => {
    await deleteAndPurgeUser();

    expect(await listTablesContaining(user)).toEqual([]);
  });

  it("keeps another member's own records", async () => {
    await deleteAndPurgeUser();

    expect(await listTablesContaining(otherUser)).toEqual([
      'group_posts',
      'memberships',
      'profiles',
      'sessions',
      'sync_records',
      'users',
    ]);
  });
});

describe('export', () => {
  it('has rows from every user table except pending passkey challenges', async () => {
    const { body } = await user.api.get('/me/export');
    const sections = {
      ...body,
      memberships: body.groups.memberships,
      groupPosts: body.groups.posts,
      groupReactions: body.groups.reactions,
      groupReports: body.groups.reports,
      challengeParticipants: body.groups.challenges,
      userBlocks: body.groups.blocks,
    };

    const missingTables = (await listUserTables()).filter(
      table => !sections[camelCase(table)]?.length,
    );

    expect(missingTables).toEqual(['passkey_challenges']);
  });

  it("holds no other member's address, name or post", async () => {
    const { text } = await user.api.get('/me/export');

    expect(
      [otherUser.email, 'Mika', OTHER_MEMBER_POST_TEXT].filter(value =>
        text.includes(value),
      ),
    ).toEqual([]);
  });
});
