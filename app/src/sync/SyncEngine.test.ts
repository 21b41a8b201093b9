import { milliseconds } from 'date-fns/milliseconds';
import { FakeConnectivity } from '../../dev/standIns/FakeConnectivity';
import { acknowledgeChanges } from '../../test/FakeServer';
import { createMemoryStorage } from '../../test/memoryStorage';
import { buildWaterWrite, createDeferred } from '../../test/syncBuilders';
import { createEmitter } from '../helpers/emitter.helper';
import { SyncEngine } from './SyncEngine';

const networkError = new Error('Network Error');
let storage;
let sendRequest;
let connectivity;
let resumes;
let engine;

const advanceClock = (duration = {}) =>
  jest.advanceTimersByTimeAsync(milliseconds(duration));
const addWaterLog = id => storage.records.writeRecords([buildWaterWrite(id)]);
const countLocalRecords = () => storage.sync.countUnsyncedRecords().localCount;

beforeEach(async () => {
  storage = await createMemoryStorage();
  // Removes the jitter from retry delays.
  jest.spyOn(Math, 'random').mockReturnValue(0);
  sendRequest = jest.fn(acknowledgeChanges);
  connectivity = new FakeConnectivity();
  resumes = createEmitter();
  engine = new SyncEngine(storage, sendRequest, {
    connectivity,
    subscribeToResume: resumes.subscribe,
  });
  engine.start();
  await advanceClock();
  sendRequest.mockClear();
});
afterEach(() => jest.restoreAllMocks());

describe('triggers', () => {
  it('sends writes in quick succession as one request', async () => {
    addWaterLog('w1');
    await advanceClock({ seconds: 0.2 });
    addWaterLog('w2');

    await advanceClock({ seconds: 1 });

    expect(
      sendRequest.mock.calls.map(([request]) => request.changes.length),
    ).toEqual([2]);
  });

  it('polls once a minute', async () => {
    await advanceClock({ minutes: 3 });

    expect(sendRequest).toHaveBeenCalledTimes(3);
  });

  it('sends nothing while offline', async () => {
    connectivity.setOnline(false);
    addWaterLog();

    await advanceClock({ minutes: 10 });

    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('pushes offline writes on reconnect', async () => {
    connectivity.setOnline(false);
    addWaterLog();
    await advanceClock({ minutes: 10 });

    connectivity.setOnline(true);
    await advanceClock();

    expect(countLocalRecords()).toBe(0);
  });

  it('syncs on resume', () => {
    resumes.emit();

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it('has one request pending at a time', async () => {
    sendRequest.mockReturnValue(createDeferred().promise);

    resumes.emit();
    addWaterLog();
    await advanceClock({ seconds: 1 });

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it('sends nothing once stopped', async () => {
    engine.stop();

    addWaterLog();
    resumes.emit();
    await advanceClock({ minutes: 10 });

    expect(sendRequest).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  it('doubles the retry delay from 2 seconds up to 5 minutes', async () => {
    const delaysSeconds = [];
    let previousMs = Date.now();
    sendRequest.mockImplementation(async () => {
      delaysSeconds.push((Date.now() - previousMs) / 1000);
      previousMs = Date.now();
      throw networkError;
    });

    await engine.syncNow();
    await advanceClock({ minutes: 20 });

    expect(delaysSeconds).toEqual([0, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  it('reports the error of a failed attempt', async () => {
    sendRequest.mockRejectedValue(networkError);

    await engine.syncNow();

    expect(engine.getStatus()).toEqual({
      isSyncing: false,
      error: networkError,
    });
  });

  it('recovers by itself after a failed push', async () => {
    sendRequest.mockRejectedValueOnce(networkError);
    addWaterLog();

    await advanceClock({ seconds: 3 });

    expect([countLocalRecords(), engine.getStatus().error]).toEqual([0, null]);
  });

  it('resets the retry delay on reconnect', async () => {
    sendRequest.mockRejectedValue(networkError);
    await advanceClock({ minutes: 20 });
    sendRequest.mockClear();

    connectivity.setOnline(true);
    await advanceClock({ seconds: 2 });

    expect(sendRequest).toHaveBeenCalledTimes(2);
  });
});
