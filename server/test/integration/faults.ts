import { once } from 'node:events';
import { createServer } from 'node:net';
import { buildWaterLog } from '@sorrel/domain/test';
import { noop } from 'es-toolkit';
import { afterAll, onTestFinished, vi } from 'vitest';
import { connectClient } from '../../src/database/connectClient.ts';
import { WAIT_OPTIONS } from '../scans.ts';

/** Opens a connection of the test's own to a test database, from which it injects faults. */
export async function connectFaultInjector(databaseUrl) {
  const client = await connectClient(databaseUrl);
  onTestFinished(() => client.end());

  return {
    /** Blocking a record table holds a sync between its ledger write and its data write. */
    blockWrites: table =>
      client.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`),
    waitForBlockedWrite: () =>
      vi.waitUntil(async () => {
        const { rowCount } = await client.query(
          'SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
        );
        return rowCount > 0;
      }, WAIT_OPTIONS),
    unblockWrites: () => client.query('COMMIT'),
    /** Ends every other connection to this database, and no connection to any other. */
    cutConnections: () =>
      client.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'`,
      ),
  };
}

/** Sends the request at once, unlike a supertest request that nothing awaits yet. */
export async function pushWaterLog(user, id) {
  const changes = [
    { type: 'water_log', id, updatedAt: 1, data: buildWaterLog() },
  ];
  return user.api.post('/sync').send({ cursor: 0, changes });
}

/** Lists `null` for a ledger entry without its row, and for a row without its ledger entry. */
export async function listStoredWaterLogIds(database, userId) {
  const rows = await database.query(
    `SELECT CASE WHEN ledger.id = water_logs.id THEN id END AS id
     FROM (SELECT * FROM sync_records WHERE type = 'water_log' AND NOT is_deleted) AS ledger
     FULL JOIN water_logs USING (user_id, id)
     WHERE user_id = $1`,
    [userId],
  );
  return rows.map(row => row.id).sort();
}

/** Starts a TCP server on loopback for one test file, and returns its `host:port`. */
export async function startTcpServer(handleSocket) {
  const server = createServer(socket =>
    handleSocket(socket.on('error', noop).resume()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void server.close());
  return `127.0.0.1:${server.address().port}`;
}
