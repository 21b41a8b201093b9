import { SYNC_PAGE_SIZE } from '@sorrel/domain';
import { groupBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { startTestServer } from '../testServer.ts';
import {
  INVALID_RECORDS,
  PHONE_COUNT,
  SHARED_RECORDS,
  SyncSimulation,
} from './syncSimulation.ts';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 60);

const server = await startTestServer();

function buildOperation(method, fields = {}) {
  return fc.record({
    method: fc.constant(method),
    phoneIndex: fc.nat(PHONE_COUNT - 1),
    ...fields,
  });
}

const writeOperation = fc.oneof(
  buildOperation('addRecord'),
  buildOperation('editRecord', { record: fc.constantFrom(...SHARED_RECORDS) }),
  buildOperation('deleteRecord', {
    record: fc.constantFrom(...SHARED_RECORDS),
  }),
);
const syncOperation = buildOperation('syncPhone', {
  fault: fc.constantFrom('none', 'lostRequest', 'lostResponse'),
  operationsDuringPush: fc.array(
    fc.oneof(writeOperation, buildOperation('syncPhone')),
    { maxLength: 4 },
  ),
});
const anyOperation = fc.oneof(
  { arbitrary: writeOperation, weight: 6 },
  { arbitrary: syncOperation, weight: 5 },
  {
    arbitrary: buildOperation('skewClock', {
      offsetMs: fc.integer({ min: -10_000, max: 10_000 }),
    }),
    weight: 2,
  },
  buildOperation('replayRequest', { requestIndex: fc.nat() }),
  buildOperation('addInvalidRecord', {
    record: fc.constantFrom(...INVALID_RECORDS),
  }),
  buildOperation('restartSession'),
);

function expectConvergence(simulation) {
  for (const phoneIndex of range(PHONE_COUNT)) {
    expect(simulation.listRecords(phoneIndex, 'local')).toEqual([]);
    expect(simulation.listRecords(phoneIndex, 'synced')).toEqual(
      simulation.listRecords(0, 'synced'),
    );
  }
}

/** Each record ends as one of its newest writes, and never as a value that a user saw and then changed. */
function expectNoLostWrite(simulation) {
  const recordsById = groupBy(
    simulation.listRecords(0, 'synced'),
    record => record.id,
  );
  const writesById = groupBy(simulation.writes, write => write.record.id);
  expect(Object.keys(recordsById).sort()).toEqual(
    Object.keys(writesById).sort(),
  );

  for (const [id, writes] of Object.entries(writesById)) {
    const [finalRecord] = recordsById[id];
    expect(writes.map(write => write.record)).toContainEqual(finalRecord);
    expect(finalRecord.updatedAt).toBe(
      Math.max(...writes.map(write => write.record.updatedAt)),
    );
    expect(writes.map(write => write.replacedRecord)).not.toContainEqual(
      finalRecord,
    );
  }
}

async function checkScenario(operations) {
  const { token } = await server.createUser();
  const simulation = await SyncSimulation.create(server.url, token);

  await simulation.runOperations(operations);
  await simulation.syncAllPhones();

  expectConvergence(simulation);
  expectNoLostWrite(simulation);
}

it(
  'brings three phones to the same records and loses no write',
  { timeout: RUN_COUNT * 3000 },
  async () => {
    const scenario = fc.array(anyOperation, { maxLength: 50, size: 'max' });

    await fc.assert(fc.asyncProperty(scenario, checkScenario), {
      seed: SEED,
      numRuns: RUN_COUNT,
    });
  },
);

it('converges on backlogs of several batches and pages with lost responses', async () => {
  await checkScenario(
    [0, 1].flatMap(phoneIndex => [
      ...range(SYNC_PAGE_SIZE + 1).map(() => ({
        method: 'addRecord',
        phoneIndex,
      })),
      { method: 'syncPhone', phoneIndex, fault: 'lostResponse' },
    ]),
  );
});

it.each(INVALID_RECORDS)(
  'syncs the rest of a batch with an invalid $type',
  async record => {
    const { token } = await server.createUser();
    const simulation = await SyncSimulation.create(server.url, token);
    simulation.addInvalidRecord({ phoneIndex: 0, record });
    simulation.addRecord({ phoneIndex: 0 });

    await simulation.syncPhone({ phoneIndex: 0 });

    expect(simulation.listRecords(0, 'synced')).toMatchObject([{ id: 'new0' }]);
    expect(simulation.listRecords(0, 'conflict')).toMatchObject([record]);
  },
);
