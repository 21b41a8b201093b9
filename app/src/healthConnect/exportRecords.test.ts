import {
  buildDiaryEntry,
  buildFood,
  buildWeightEntry,
  buildWorkout,
  TEST_DATE,
} from '@sorrel/domain/test';
import { range } from 'es-toolkit';
import { createHealthSyncPhone, skipTime } from '../../test/healthSyncPhone';

const finishedWorkout = buildWorkout({
  state: 'done',
  kcalBurned: 410,
  startedAt: '2027-01-08T07:00:00.000Z',
});
// 200 g of sodium is above Health Connect's limit.
const saltEntry = buildDiaryEntry({
  grams: 500,
  per100: buildFood({ saltPer100: 100 }),
});

let phone;

function addEntries(entryCount) {
  phone.storage.records.writeRecords(
    range(entryCount).map(index => ({
      type: 'diary_entry',
      id: `e${index}`,
      data: buildDiaryEntry(),
    })),
  );
}

async function syncExports(recordType) {
  await phone.runSync();
  return phone.listExports(recordType);
}

beforeEach(async () => {
  phone = await createHealthSyncPhone({
    write: ['weight', 'workouts', 'nutrition'],
  });
});

describe('a weight', () => {
  beforeEach(async () => {
    phone.writeRecord('weight_entry', TEST_DATE, buildWeightEntry({ kg: 80 }));
    await phone.runSync();
  });

  it('is created', () => {
    expect(phone.listExports('weight')).toMatchObject([{ kg: 80 }]);
  });

  it('is updated in place', async () => {
    phone.writeRecord('weight_entry', TEST_DATE, buildWeightEntry({ kg: 81 }));
    skipTime({ seconds: 2 });

    expect(await syncExports('weight')).toMatchObject([{ kg: 81 }]);
  });

  it('is deleted', async () => {
    phone.writeRecord('weight_entry', TEST_DATE, null);

    expect(await syncExports('weight')).toEqual([]);
  });

  it('is created again when its deletion is undone', async () => {
    phone.writeRecord('weight_entry', TEST_DATE, null);
    await phone.runSync();
    skipTime({ seconds: 2 });
    phone.writeRecord('weight_entry', TEST_DATE, buildWeightEntry({ kg: 80 }));

    expect(await syncExports('weight')).toHaveLength(1);
  });

  it('stays when signing out removes the local copy', async () => {
    phone.storage.database.execute(
      "DELETE FROM records WHERE type = 'weight_entry'",
    );

    expect(await syncExports('weight')).toHaveLength(1);
  });
});

describe('a workout', () => {
  it('becomes a session and an active energy record', async () => {
    phone.writeRecord('workout', 'w1', finishedWorkout);

    expect(await syncExports('exercise')).toMatchObject([
      { title: 'Upper body' },
    ]);
    expect(phone.listExports('activeEnergy')).toMatchObject([{ kcal: 410 }]);
  });

  it('is deleted with its energy record', async () => {
    phone.writeRecord('workout', 'w1', finishedWorkout);
    await phone.runSync();
    phone.writeRecord('workout', 'w1', null);
    await phone.runSync();

    expect(phone.datastore.recordsById).toEqual({});
  });

  it('is not exported while planned', async () => {
    phone.writeRecord('workout', 'w1', buildWorkout({ state: 'planned' }));

    expect(await syncExports('exercise')).toEqual([]);
  });
});

describe('a future time', () => {
  const tomorrowEntry = buildDiaryEntry({ date: '2027-01-09' });

  it('defers an entry until that time', async () => {
    phone.writeRecord('diary_entry', 'e0', tomorrowEntry);
    expect(await syncExports('nutrition')).toEqual([]);

    skipTime({ days: 1 });
    expect(await syncExports('nutrition')).toHaveLength(1);
  });

  it('removes an exported entry that was moved there', async () => {
    addEntries(1);
    await phone.runSync();
    phone.writeRecord('diary_entry', 'e0', tomorrowEntry);

    expect(await syncExports('nutrition')).toEqual([]);
  });
});

describe('a record that Health Connect rejects', () => {
  beforeEach(async () => {
    addEntries(9);
    phone.writeRecord('diary_entry', 'e4', saltEntry);
    await phone.runSync();
  });

  it('blocks no other record of its batch', () => {
    expect(phone.listExports('nutrition')).toHaveLength(8);
  });

  it('is counted in the status', () => {
    expect(phone.engine.getStatus()).toMatchObject({
      rejectedCount: 1,
      failures: [],
    });
  });

  it('is sent again once edited', async () => {
    phone.writeRecord('diary_entry', 'e4', { ...saltEntry, grams: 5 });

    expect(await syncExports('nutrition')).toHaveLength(9);
  });
});

it('deletes a batch in which one record is already missing', async () => {
  addEntries(3);
  const [firstExport] = await syncExports('nutrition');
  phone.datastore.deleteRecord(firstExport.id);
  range(3).forEach(index =>
    phone.writeRecord('diary_entry', `e${index}`, null),
  );

  expect(await syncExports('nutrition')).toEqual([]);
  expect(phone.engine.getStatus().failures).toEqual([]);
});

it('repeats a deletion that failed because the service was unreachable', async () => {
  addEntries(1);
  await phone.runSync();
  phone.writeRecord('diary_entry', 'e0', null);
  phone.client.latencyMs = 100;
  await phone.runSync();
  phone.client.isReachable = false;
  await jest.advanceTimersByTimeAsync(100);
  Object.assign(phone.client, { isReachable: true, latencyMs: 0 });

  expect(await syncExports('nutrition')).toEqual([]);
});

it('deletes a record whose export was aborted after Health Connect stored it', async () => {
  addEntries(1);
  phone.client.latencyMs = 100;
  await phone.runSync();
  phone.engine.setEnabled(false);
  await jest.advanceTimersByTimeAsync(100);
  expect(phone.listExports('nutrition')).toHaveLength(1);

  phone.writeRecord('diary_entry', 'e0', null);
  phone.engine.setEnabled(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(phone.listExports('nutrition')).toEqual([]);
});

it('continues a history of over 1,000 entries where a rate limit stopped it', async () => {
  addEntries(1100);
  phone.client.maxCallsPerWindow = 3;
  expect(await syncExports('nutrition')).toHaveLength(600);

  skipTime({ minutes: 15 });
  expect(await syncExports('nutrition')).toHaveLength(1100);
});
