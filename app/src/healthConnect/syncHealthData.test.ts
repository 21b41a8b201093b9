import { HEALTH_DATA_TYPES } from '@sorrel/domain';
import {
  addOtherAppRecords,
  addOwnRecords,
  createHealthSyncPhone,
  listAllRecords,
  skipTime,
} from '../../test/healthSyncPhone';
import { LAST_HEALTH_SYNC_MS } from '../storage/healthConnect/healthSettings';

let phone;

beforeEach(async () => {
  phone = await createHealthSyncPhone({
    read: HEALTH_DATA_TYPES,
    write: HEALTH_DATA_TYPES,
  });
});

describe('echo', () => {
  it('never writes back an import', async () => {
    addOtherAppRecords(phone);
    await phone.runSync();
    await phone.runSync();

    expect(listAllRecords(phone)).toHaveLength(3);
    expect(phone.listCalledMethods()).not.toContain('upsertRecords');
  });

  it('never writes back an import that the user edited', async () => {
    addOtherAppRecords(phone);
    await phone.runSync();
    const [entry] = phone.listRecords('diary_entry');
    phone.writeRecord('diary_entry', entry.id, { ...entry, kcal: 300 });
    await phone.runSync();

    expect(phone.listExports('nutrition')).toEqual([]);
  });

  it('never imports our own exports from the change log', async () => {
    addOwnRecords(phone);
    const expectedRecords = listAllRecords(phone);
    await phone.runSync();
    await phone.runSync();

    expect(listAllRecords(phone)).toEqual(expectedRecords);
  });

  it('never imports our own exports after a reinstall', async () => {
    addOwnRecords(phone);
    await phone.runSync();
    const { datastore } = phone;
    phone = await createHealthSyncPhone({ read: HEALTH_DATA_TYPES });
    Object.assign(phone.datastore, datastore);
    await phone.runSync();

    expect(listAllRecords(phone)).toEqual([]);
  });

  it('writes nothing on either side when syncing twice with no change', async () => {
    const listRows = () =>
      phone.storage.database.execute('SELECT * FROM records');
    addOwnRecords(phone);
    addOtherAppRecords(phone);
    await phone.runSync();
    const expectedRows = listRows();
    const firstSyncCallCount = phone.client.dataCalls.length;
    skipTime({ minutes: 5 });
    await phone.runSync();

    expect(listRows()).toEqual(expectedRows);
    expect(
      new Set(phone.listCalledMethods().slice(firstSyncCallCount)),
    ).toEqual(new Set(['getChanges', 'aggregateEnergy']));
  });
});

describe('when one type fails', () => {
  beforeEach(async () => {
    addOtherAppRecords(phone);
    phone.client.failingTypes = ['weight'];
    await phone.runSync();
  });

  it('syncs the other types', () => {
    expect(listAllRecords(phone).map(record => record.sourceApp)).toEqual([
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
