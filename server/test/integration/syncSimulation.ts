import {
  buildDiaryEntry,
  buildFood,
  buildWaterLog,
  buildWeightEntry,
  TEST_DATE,
} from '@sorrel/domain/test';
import { range } from 'es-toolkit';
import { createApiClient } from '../../../app/src/services/apiClient.ts';
import { postSync } from '../../../app/src/services/sync.service.ts';
import { exchangeRecords } from '../../../app/src/sync/exchangeRecords.ts';
import { createMemoryStorage } from '../../../app/test/memoryStorage.ts';

export const PHONE_COUNT = 3;

/** Few records, so that phones often change the same one. `buildData` makes each write distinct. */
export const SHARED_RECORDS = [
  {
    type: 'diary_entry',
    id: 'e1',
    buildData: writeCount => buildDiaryEntry({ kcal: writeCount }),
  },
  {
    type: 'water_log',
    id: 'w1',
    buildData: writeCount => buildWaterLog({ ml: 50 + writeCount }),
  },
  {
    type: 'weight_entry',
    id: TEST_DATE,
    buildData: writeCount => buildWeightEntry({ kg: 60 + writeCount / 8 }),
  },
];

export const INVALID_RECORDS = [
  // Refused by validation.
  { type: 'water_log', id: 'invalid', data: { ...buildWaterLog(), ml: 1 } },
  // Refused by PostgreSQL.
  {
    type: 'favorite_food',
    id: 'invalid',
    data: { food: { ...buildFood(), sourceRef: '\0' } },
  },
];

class InjectedNetworkError extends Error {}

function readRows({ database }, condition, values) {
  return database
    .execute(
      `SELECT type, id, updated_at AS updatedAt, data FROM records WHERE ${condition} ORDER BY type, id`,
      values,
    )
    .map(row => ({ ...row, data: JSON.parse(row.data) }));
}

/** Several of the app's stores for one account, on an unreliable network to a real server. */
export class SyncSimulation {
  /** Every valid write, with the record that it replaced on its phone. */
  writes = [];
  deliveredRequests = [];
  clocksMs = range(PHONE_COUNT).map(() => 1_000_000);

  static async create(apiUrl, token) {
    const simulation = new SyncSimulation();
    simulation.api = createApiClient(
      { apiUrl, getLocale: () => 'en-GB' },
      { token },
    );
    simulation.phones = await Promise.all(
      range(PHONE_COUNT).map(index =>
        createMemoryStorage(() => simulation.clocksMs[index]),
      ),
    );
    return simulation;
  }

  /** An operation is `{ method, ...arguments }`. */
  async runOperations(operations) {
    for (const operation of operations) {
      await this[operation.method](operation);
    }
  }

  /** The first round pushes every phone's changes, and the second pulls them to the others. */
  async syncAllPhones() {
    for (const index of range(2 * PHONE_COUNT)) {
      await this.syncPhone({ phoneIndex: index % PHONE_COUNT });
    }
  }

  listRecords(phoneIndex, syncState) {
    return readRows(this.phones[phoneIndex], 'sync_state = ?', [syncState]);
  }

  addRecord({ phoneIndex }) {
    this.writeRecord(phoneIndex, {
      type: 'water_log',
      id: `new${this.writes.length}`,
      data: buildWaterLog(),
    });
  }

  editRecord({ phoneIndex, record: { type, id, buildData } }) {
    this.writeRecord(phoneIndex, {
      type,
      id,
      data: buildData(this.writes.length),
    });
  }

  deleteRecord({ phoneIndex, record: { type, id } }) {
    this.writeRecord(phoneIndex, { type, id, data: null });
  }

  /** Skips the phone's validation, as an app version with other rules would. */
  addInvalidRecord({ phoneIndex, record }) {
    this.phones[phoneIndex].records.replaceRow(
      { ...record, updatedAt: 1 },
      'local',
    );
  }

  skewClock({ phoneIndex, offsetMs }) {
    this.clocksMs[phoneIndex] += offsetMs;
  }

  restartSession({ phoneIndex }) {
    this.phones[phoneIndex].sync.clearSyncedRecords();
  }

  async replayRequest({ requestIndex }) {
    const request =
      this.deliveredRequests[requestIndex % this.deliveredRequests.length];
    if (request) {
      await postSync(this.api, request);
    }
  }

  /** `operationsDuringPush` run after the server has handled the first request and before its response arrives. */
  async syncPhone({ phoneIndex, fault = 'none', operationsDuringPush = [] }) {
    const pendingOperations = [...operationsDuringPush];
    const sendRequest = async request => {
      if (fault === 'lostRequest') {
        throw new InjectedNetworkError();
      }
      this.deliveredRequests.push(request);
      const response = await postSync(this.api, request);
      await this.runOperations(pendingOperations.splice(0));
      if (fault === 'lostResponse') {
        throw new InjectedNetworkError();
      }
      return response;
    };
    try {
      await exchangeRecords(
        this.phones[phoneIndex].sync,
        sendRequest,
        new AbortController().signal,
      );
    } catch (error) {
      if (!(error instanceof InjectedNetworkError)) {
        throw error;
      }
    }
  }

  writeRecord(phoneIndex, write) {
    const phone = this.phones[phoneIndex];
    const [replacedRecord] = readRows(phone, 'type = ? AND id = ?', [
      write.type,
      write.id,
    ]);
    phone.records.writeRecords([write]);
    const updatedAt = phone.records.getUpdatedAt(write.type, write.id);
    this.writes.push({ record: { ...write, updatedAt }, replacedRecord });
  }
}
