import { buildLoggedFood } from '../../dev/standIns/healthConnect/sampleRecords';
import {
  createHealthSyncPhone,
  getPastMs,
  skipTime,
} from '../../test/healthSyncPhone';
import { clearHealthImports } from '../storage/healthConnect/HealthImportStore';

let phone;
let food;

async function syncEntries() {
  await phone.runSync();
  return phone.listRecords('diary_entry');
}

beforeEach(async () => {
  phone = await createHealthSyncPhone({ read: ['nutrition'] });
  food = { ...buildLoggedFood(getPastMs({ hours: 3 })), id: 'sandwich' };
  phone.datastore.upsertRecord(food);
});

describe('identity', () => {
  it('imports a food as an entry without an amount', async () => {
    expect(await syncEntries()).toMatchObject([
      {
        name: 'Chicken sandwich',
        meal: 'lunch',
        kcal: 420,
        grams: null,
        ml: null,
        origin: 'health_connect',
        sourceApp: 'Meal Log',
      },
    ]);
  });

  it('pushes the same change from two phones whose record ids differ', async () => {
    const otherPhone = await createHealthSyncPhone({ read: ['nutrition'] });
    otherPhone.datastore.upsertRecord({ ...food, id: 'other-id' });
    const entries = await syncEntries();
    skipTime({ hours: 1 });
    await otherPhone.runSync();

    expect(otherPhone.listRecords('diary_entry')).toEqual([entries[0]]);
  });

  it('keeps different foods with the same start time apart', async () => {
    phone.datastore.upsertRecord({ ...food, id: 'apple', name: 'Apple' });

    expect(await syncEntries()).toHaveLength(2);
  });

  it('sums a food that was logged twice at the same time', async () => {
    phone.datastore.upsertRecord({ ...food, id: 'second-sandwich' });

    expect(await syncEntries()).toMatchObject([{ kcal: 840 }]);
  });

  it('keeps one entry when the source deletes a record and writes it anew', async () => {
    await phone.runSync();
    phone.datastore.deleteRecord(food.id);
    await phone.runSync();
    phone.datastore.upsertRecord({ ...food, id: 'rewritten', kcal: 450 });

    expect(await syncEntries()).toMatchObject([{ kcal: 450 }]);
  });

  it('keeps a record that one page reports as deleted and as written', async () => {
    await phone.runSync();
    phone.datastore.deleteRecord(food.id);
    phone.datastore.upsertRecord({ ...food, kcal: 450 });

    expect(await syncEntries()).toMatchObject([{ kcal: 450 }]);
  });
});

describe('paging', () => {
  function addFoods() {
    ['Apple', 'Pear', 'Plum', 'Fig'].forEach(name =>
      phone.datastore.upsertRecord({ ...food, id: name, name }),
    );
  }

  beforeEach(() => {
    phone.client.pageSize = 2;
  });

  it('reads every page of records', async () => {
    addFoods();

    expect(await syncEntries()).toHaveLength(5);
  });

  it('reads every page of changes', async () => {
    await phone.runSync();
    addFoods();

    expect(await syncEntries()).toHaveLength(5);
  });

  it('completes a read that a rate limit interrupted', async () => {
    addFoods();
    phone.client.maxCallsPerWindow = 2;
    await phone.runSync();
    phone.client.maxCallsPerWindow = 1000;

    expect(await syncEntries()).toHaveLength(5);
  });
});

describe('after the changes token expired', () => {
  let importedEntry;

  beforeEach(async () => {
    [importedEntry] = await syncEntries();
    skipTime({ days: 45 });
  });

  it('neither duplicates nor rewrites an import', async () => {
    expect(await syncEntries()).toEqual([importedEntry]);
  });

  it('imports the whole gap, also beyond 30 days', async () => {
    phone.datastore.upsertRecord(buildLoggedFood(getPastMs({ days: 40 })));

    expect(await syncEntries()).toHaveLength(2);
  });

  it('does not treat absence from the read as a deletion', async () => {
    phone.datastore.deleteRecord(food.id);

    expect(await syncEntries()).toEqual([importedEntry]);
  });

  it('keeps an import deleted after the user deleted it', async () => {
    phone.writeRecord('diary_entry', importedEntry.id, null);

    expect(await syncEntries()).toEqual([]);
  });
});

it('reads everything again when a reset made the token unknown', async () => {
  phone.datastore.upsertRecord(food);
  await phone.runSync();
  Object.assign(phone.datastore, { recordsById: {}, changeLog: [] });
  phone.datastore.upsertRecord({ ...food, name: 'Apple' });

  expect(await syncEntries()).toHaveLength(2);
});

it('follows deletions again after signing out cleared the import store', async () => {
  await phone.runSync();
  clearHealthImports(phone.storage.database);
  await phone.runSync();
  phone.datastore.deleteRecord(food.id);

  expect(await syncEntries()).toEqual([]);
});
