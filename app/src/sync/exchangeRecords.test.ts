import { MAX_SYNC_CHANGE_COUNT } from '@sorrel/domain';
import { range } from 'es-toolkit';
import { acknowledgeChanges } from '../../test/FakeServer';
import { createMemoryStorage } from '../../test/memoryStorage';
import { buildSyncResponse, buildWaterWrite } from '../../test/syncBuilders';
import { exchangeRecords } from './exchangeRecords';

let storage;
let sendRequest;

beforeEach(async () => {
  storage = await createMemoryStorage();
  storage.records.writeRecords([buildWaterWrite()]);
  sendRequest = jest.fn(acknowledgeChanges);
});

const runExchange = () =>
  exchangeRecords(storage.sync, sendRequest, new AbortController().signal);
const listChangeCounts = () =>
  sendRequest.mock.calls.map(([request]) => request.changes.length);

it('pushes a backlog in batches', async () => {
  storage.records.writeRecords(
    range(MAX_SYNC_CHANGE_COUNT).map(index => buildWaterWrite(`x${index}`)),
  );

  await runExchange();

  expect(listChangeCounts()).toEqual([MAX_SYNC_CHANGE_COUNT, 1]);
});

it('pulls further pages without repeating the push', async () => {
  sendRequest
    .mockReturnValueOnce(buildSyncResponse({ hasMore: true }))
    .mockReturnValueOnce(
      buildSyncResponse({ cursor: 2, records: storage.sync.listNextChanges() }),
    );

  await runExchange();

  expect(listChangeCounts()).toEqual([1, 0]);
});

it('pushes an edit that was made during a push', async () => {
  const exchange = runExchange();
  storage.records.writeRecords([buildWaterWrite('w1', { ml: 500 })]);

  await exchange;

  expect(storage.records.getRecord('water_log', 'w1')).toMatchObject({
    ml: 500,
    syncState: 'synced',
  });
});

it('fails instead of looping when a change is never acknowledged', async () => {
  sendRequest.mockReturnValue(buildSyncResponse());

  await expect(runExchange()).rejects.toThrow('no progress');
});
