import {
  DEFAULT_HEALTH_SYNC,
  listActiveToggles,
  OWN_DATA_ORIGIN,
} from '@sorrel/domain';
import {
  buildDiaryEntry,
  buildProfile,
  buildWeightEntry,
  buildWorkout,
} from '@sorrel/domain/test';
import { milliseconds } from 'date-fns/milliseconds';
import { mapValues } from 'es-toolkit';
import { FakeConnectivity } from '../dev/standIns/FakeConnectivity';
import { FakeHealthConnectClient } from '../dev/standIns/FakeHealthConnectClient';
import {
  buildLoggedFood,
  buildScaleWeight,
  buildWatchEnergy,
  buildWatchRun,
} from '../dev/standIns/healthConnect/sampleRecords';
import { listPermissions } from '../src/healthConnect/healthPermissions';
import { HealthSyncEngine } from '../src/healthConnect/HealthSyncEngine';
import { createEmitter } from '../src/helpers/emitter.helper';
import { updateHealthSync } from '../src/storage/healthConnect/healthSettings';
import { createMemoryStorage } from './memoryStorage';

/** Returns the instant that lies a duration such as `{ hours: 2 }` before now. */
export function getPastMs(duration) {
  return Date.now() - milliseconds(duration);
}

/** Moves the clock without firing timers, as for an app in the background. */
export function skipTime(duration) {
  jest.setSystemTime(Date.now() + milliseconds(duration));
}

function buildToggles(dataTypes) {
  return mapValues(DEFAULT_HEALTH_SYNC.read, (_isOn, dataType) =>
    dataTypes.includes(dataType),
  );
}

/** A phone that has the given data types switched on and permitted. Its engine starts with the first `runSync`. */
export async function createHealthSyncPhone({ read = [], write = [] }) {
  const storage = await createMemoryStorage();
  const clock = { getNowMs: () => Date.now() };
  const client = new FakeHealthConnectClient(clock.getNowMs);
  const resumes = createEmitter();
  const engine = new HealthSyncEngine(storage, 'user-1', {
    clock,
    connectivity: new FakeConnectivity(),
    healthConnect: client,
    subscribeToResume: resumes.subscribe,
  });
  const healthSync = {
    enabled: true,
    read: buildToggles(read),
    write: buildToggles(write),
  };
  let isStarted = false;

  storage.records.writeRecords([
    { type: 'profile', id: 'profile', data: buildProfile() },
  ]);
  updateHealthSync(storage, healthSync);
  await client.requestPermissions(
    listActiveToggles(healthSync).flatMap(listPermissions),
  );

  return {
    storage,
    client,
    engine,
    datastore: client.datastore,
    resumeApp: resumes.emit,
    async runSync() {
      if (isStarted) {
        void engine.syncNow();
      } else {
        isStarted = true;
        engine.start();
      }
      await jest.advanceTimersByTimeAsync(0);
    },
    writeRecord: (type, id, data) =>
      storage.records.writeRecords([{ type, id, data }]),
    listRecords: type => storage.records.listRecords(type),
    listExports: type =>
      client.datastore
        .listRecords(type)
        .filter(record => record.dataOrigin === OWN_DATA_ORIGIN),
    listCalledMethods: () => client.dataCalls.map(call => call.method),
  };
}

export function addOwnRecords(phone) {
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

export function addOtherAppRecords(phone) {
  for (const buildRecord of [
    buildScaleWeight,
    buildWatchRun,
    buildWatchEnergy,
    buildLoggedFood,
  ]) {
    phone.datastore.upsertRecord(buildRecord(getPastMs({ hours: 1 })));
  }
}

export function listAllRecords(phone) {
  return ['weight_entry', 'workout', 'diary_entry'].flatMap(type =>
    phone.listRecords(type),
  );
}
