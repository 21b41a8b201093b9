import { buildWeightEntry, TEST_DATE } from '@sorrel/domain/test';
import { buildScaleWeight } from '../../dev/standIns/healthConnect/sampleRecords';
import {
  createHealthSyncPhone,
  getPastMs,
  skipTime,
} from '../../test/healthSyncPhone';

let phone;

function addWeight(duration, overrides = {}) {
  return phone.datastore.upsertRecord({
    ...buildScaleWeight(getPastMs(duration)),
    ...overrides,
  });
}

async function syncWeights() {
  await phone.runSync();
  return phone.listRecords('weight_entry');
}

beforeEach(async () => {
  phone = await createHealthSyncPhone({ read: ['weight'] });
});

it('imports a weight with its origin and source app', async () => {
  addWeight({ hours: 8 });

  expect(await syncWeights()).toMatchObject([
    {
      id: TEST_DATE,
      kg: 79.4,
      origin: 'health_connect',
      sourceApp: 'Smart Scale',
      syncState: 'local',
    },
  ]);
});

it('keeps the latest measurement of a day', async () => {
  addWeight({ hours: 1 }, { kg: 80.2 });
  addWeight({ hours: 8 });

  expect(await syncWeights()).toMatchObject([{ kg: 80.2 }]);
});

it('skips a measurement outside 25–350 kg', async () => {
  addWeight({ hours: 1 }, { kg: 6.5 });
  addWeight({ hours: 8 });

  expect(await syncWeights()).toMatchObject([{ kg: 79.4 }]);
});

it('applies an edit at the source', async () => {
  const id = addWeight({ hours: 8 });
  await phone.runSync();
  addWeight({ hours: 8 }, { id, kg: 78.4 });

  expect(await syncWeights()).toMatchObject([{ kg: 78.4 }]);
});

it('moves the entry when the source changes its date', async () => {
  const id = addWeight({ hours: 8 });
  await phone.runSync();
  addWeight({ days: 1 }, { id });

  expect(await syncWeights()).toMatchObject([{ date: '2027-01-07' }]);
});

it('applies a deletion at the source', async () => {
  const id = addWeight({ hours: 8 });
  await phone.runSync();
  phone.datastore.deleteRecord(id);

  expect(await syncWeights()).toEqual([]);
});

it('falls back to the earlier measurement when the source deletes the latest', async () => {
  addWeight({ hours: 8 });
  const id = addWeight({ hours: 1 }, { kg: 95 });
  await phone.runSync();
  phone.datastore.deleteRecord(id);

  expect(await syncWeights()).toMatchObject([{ kg: 79.4 }]);
});

it('never replaces a manual weight', async () => {
  phone.writeRecord('weight_entry', TEST_DATE, buildWeightEntry({ kg: 80 }));
  skipTime({ hours: 2 });
  addWeight({ hours: 1 });

  expect(await syncWeights()).toMatchObject([{ kg: 80, origin: 'manual' }]);
});

it('loses to a manual weight that this phone had not pulled yet', async () => {
  addWeight({ hours: 1 });
  await phone.runSync();
  const manualWeight = {
    type: 'weight_entry',
    id: TEST_DATE,
    updatedAt: getPastMs({ hours: 8 }),
    data: buildWeightEntry({ kg: 80 }),
  };
  phone.storage.sync.applyResponse(phone.storage.sync.buildRequest([]), {
    records: [manualWeight],
    rejected: [],
    cursor: 1,
    epoch: 'first',
    hasMore: false,
  });

  expect(await syncWeights()).toMatchObject([{ kg: 80, origin: 'manual' }]);
});

it('keeps an import deleted after the user deleted it', async () => {
  const id = addWeight({ hours: 8 });
  await phone.runSync();
  phone.writeRecord('weight_entry', TEST_DATE, null);
  addWeight({ hours: 8 }, { id, kg: 78.4 });

  expect(await syncWeights()).toEqual([]);
});

it('imports a measurement taken after the user deleted that day’s entry', async () => {
  addWeight({ hours: 8 }, { kg: 95 });
  await phone.runSync();
  phone.writeRecord('weight_entry', TEST_DATE, null);
  skipTime({ minutes: 10 });
  addWeight({ minutes: 5 });

  expect(await syncWeights()).toMatchObject([{ kg: 79.4 }]);
});

it('defers a record with a future time until that time', async () => {
  addWeight({ hours: -1 });
  expect(await syncWeights()).toEqual([]);

  skipTime({ hours: 1 });
  expect(await syncWeights()).toHaveLength(1);
});
