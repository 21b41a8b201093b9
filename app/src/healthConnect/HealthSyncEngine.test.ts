import { HEALTH_DATA_TYPES } from '@sorrel/domain';
import {
  buildDiaryEntry,
  buildWeightEntry,
  buildWorkout,
  TEST_INSTANT,
} from '@sorrel/domain/test';
import { range } from 'es-toolkit';
import {
  buildLoggedFood,
  buildScaleWeight,
  buildWatchEnergy,
  buildWatchRun,
} from '../../dev/standIns/healthConnect/sampleRecords';
import {
  createHealthSyncPhone,
  getPastMs,
  skipTime,
} from '../../test/healthSyncPhone';
import {
  getHealthSync,
  LAST_HEALTH_SYNC_MS,
} from '../storage/healthConnect/healthSettings';

const RECORD_TYPES = ['weight_entry', 'workout', 'diary_entry'];
const LATENCY_MS = 100;
/** Three tokens, three reads, one aggregate and three upserts. */
const FIRST_SYNC_CALL_COUNT = 10;

let phone;

function addOwnRecords() {
  phone.writeRecord(
    'weight_entry',
    '2027-01-07',
    buildWeightEntry({ date: '2027-01-07' }),
  );
  phone.writeRecord(
    'workout',
    'w1',
    buildWorkout({ state: 'done', startedAt: '2027-01-08T07:00:00.000Z' }),
  );
  phone.writeRecord('diary_entry', 'e1', buildDiaryEntry());
}

function addOtherAppRecords() {
  for (const buildRecord of [
    buildScaleWeight,
    buildWatchRun,
    buildWatchEnergy,
    buildLoggedFood,
  ]) {
    phone.datastore.upsertRecord(buildRecord(getPastMs({ hours: 1 })));
  }
}

function listAllRecords() {
  return RECORD_TYPES.flatMap(type => phone.listRecords(type));
}

beforeEach(async () => {
  phone = await createHealthSyncPhone({
    read: HEALTH_DATA_TYPES,
    write: HEALTH_DATA_TYPES,
  });
});

describe('echo', () => {
  it('never writes back an import', async () => {
    addOtherAppRecords();
    await phone.runSync();
    await phone.runSync();

    expect(listAllRecords()).toHaveLength(3);
    expect(phone.listCalledMethods()).not.toContain('upsertRecords');
  });

  it('never writes back an import that the user edited', async () => {
    addOtherAppRecords();
    await phone.runSync();
    const [entry] = phone.listRecords('diary_entry');
    phone.writeRecord('diary_entry', entry.id, { ...entry, kcal: 300 });
    await phone.runSync();

    expect(phone.listExports('nutrition')).toEqual([]);
  });

  it('never imports our own exports from the change log', async () => {
    addOwnRecords();
    const expectedRecords = listAllRecords();
    await phone.runSync();
    await phone.runSync();

    expect(listAllRecords()).toEqual(expectedRecords);
  });

  it('never imports our own exports after a reinstall', async () => {
    addOwnRecords();
    await phone.runSync();
    const { datastore } = phone;
    phone = await createHealthSyncPhone({ read: HEALTH_DATA_TYPES });
    Object.assign(phone.datastore, datastore);
    await phone.runSync();

    expect(listAllRecords()).toEqual([]);
  });

  it('writes nothing on either side when syncing twice with no change', async () => {
    const listRows = () =>
      phone.storage.database.execute('SELECT * FROM records');
    addOwnRecords();
    addOtherAppRecords();
    await phone.runSync();
    const expectedRows = listRows();
    skipTime({ minutes: 5 });
    await phone.runSync();

    expect(listRows()).toEqual(expectedRows);
    expect(
      new Set(phone.listCalledMethods().slice(FIRST_SYNC_CALL_COUNT)),
    ).toEqual(new Set(['getChanges', 'aggregateEnergy']));
  });
});

describe('triggers', () => {
  beforeEach(() => phone.runSync());

  it('syncs on resume', async () => {
    addOtherAppRecords();
    phone.resumeApp();
    await jest.advanceTimersByTimeAsync(0);

    expect(listAllRecords()).toHaveLength(3);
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
    addOwnRecords();
    addOtherAppRecords();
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

describe('when one type fails', () => {
  beforeEach(async () => {
    addOtherAppRecords();
    phone.client.failingTypes = ['weight'];
    await phone.runSync();
  });

  it('syncs the other types', () => {
    expect(listAllRecords().map(record => record.sourceApp)).toEqual([
      'Sport Watch',
      'Meal Log',
    ]);
  });

  it('reports that type', () => {
    expect(phone.engine.getStatus().failures).toEqual([
      { dataType: 'weight', direction: 'read', isRateLimited: false },
    ]);
  });

  it('does not record a last sync time', () => {
    expect(phone.storage.settings.getValue(LAST_HEALTH_SYNC_MS)).toBeNull();
  });

  it('catches up in the next sync', async () => {
    phone.client.failingTypes = [];
    await phone.runSync();

    expect(phone.listRecords('weight_entry')).toHaveLength(1);
  });
});

it('stores the time of a sync that carried a change in the health_sync record', async () => {
  addOtherAppRecords();
  await phone.runSync();

  expect(getHealthSync(phone.storage).lastSyncAt).toBe(TEST_INSTANT);
});
