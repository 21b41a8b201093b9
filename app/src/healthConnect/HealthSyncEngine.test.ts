import { HEALTH_DATA_TYPES } from '@sorrel/domain';
import { buildDiaryEntry, TEST_INSTANT } from '@sorrel/domain/test';
import { range } from 'es-toolkit';
import { buildScaleWeight } from '../../dev/standIns/healthConnect/sampleRecords';
import {
  addOtherAppRecords,
  addOwnRecords,
  createHealthSyncPhone,
  getPastMs,
  listAllRecords,
} from '../../test/healthSyncPhone';
import { getHealthSync } from '../storage/healthConnect/healthSettings';

const LATENCY_MS = 100;
/** Three tokens, three reads, one aggregate and three upserts. */
const FIRST_SYNC_CALL_COUNT = 10;

let phone;

beforeEach(async () => {
  phone = await createHealthSyncPhone({
    read: HEALTH_DATA_TYPES,
    write: HEALTH_DATA_TYPES,
  });
});

describe('triggers', () => {
  beforeEach(() => phone.runSync());

  it('syncs on resume', async () => {
    addOtherAppRecords(phone);
    phone.resumeApp();
    await jest.advanceTimersByTimeAsync(0);

    expect(listAllRecords(phone)).toHaveLength(3);
  });

  it('exports a food two seconds after it is logged', async () => {
    phone.writeRecord(
      'diary_entry',
      'e1',
      buildDiaryEntry({ meal: 'snacks', createdAt: TEST_INSTANT }),
    );
    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.listExports('nutrition')).toHaveLength(1);
  });

  it('runs once more for a request made during a run', async () => {
    phone.client.latencyMs = LATENCY_MS;
    await phone.runSync();
    await jest.advanceTimersByTimeAsync(LATENCY_MS);
    phone.datastore.upsertRecord(buildScaleWeight(Date.now()));
    await phone.runSync();
    await jest.advanceTimersByTimeAsync(10 * LATENCY_MS);

    expect(phone.listRecords('weight_entry')).toHaveLength(1);
  });
});

describe('switching off', () => {
  async function startSlowSync(callCount) {
    addOwnRecords(phone);
    addOtherAppRecords(phone);
    phone.client.latencyMs = LATENCY_MS;
    await phone.runSync();
    await jest.advanceTimersByTimeAsync((callCount - 1) * LATENCY_MS);
  }

  it.each(range(1, FIRST_SYNC_CALL_COUNT + 1))(
    'during call %i stops the sync before the next call',
    async callCount => {
      await startSlowSync(callCount);
      phone.engine.setEnabled(false);
      await jest.advanceTimersByTimeAsync(10_000);

      expect(phone.client.dataCalls).toHaveLength(callCount);
    },
  );

  it('stops between the pages of a read', async () => {
    phone.client.pageSize = 1;
    phone.datastore.upsertRecord(buildScaleWeight(getPastMs({ days: 3 })));
    await startSlowSync(2);
    phone.engine.setEnabled(false);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(phone.listCalledMethods()).toEqual([
      'getChangesToken',
      'readRecords',
    ]);
  });

  it('drops the result of the running call', async () => {
    await startSlowSync(2);
    phone.engine.setEnabled(false);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(phone.listRecords('weight_entry')).toMatchObject([
      { origin: 'manual' },
    ]);
  });

  it('one toggle lets the others finish', async () => {
    await startSlowSync(1);
    await phone.engine.setToggle(
      { dataType: 'weight', direction: 'write' },
      false,
    );
    await jest.advanceTimersByTimeAsync(10_000);

    expect(phone.listExports('weight')).toEqual([]);
    expect(phone.listExports('nutrition')).toHaveLength(1);
  });

  it('by signing out stops the sync before the next call', async () => {
    await startSlowSync(1);
    phone.engine.stop();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(phone.client.dataCalls).toHaveLength(1);
  });
});

it('stores the time of a sync that carried a change in the health_sync record', async () => {
  addOtherAppRecords(phone);
  await phone.runSync();

  expect(getHealthSync(phone.storage).lastSyncAt).toBe(TEST_INSTANT);
});
