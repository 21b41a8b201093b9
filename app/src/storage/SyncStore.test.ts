import {
  MAX_ID_LENGTH,
  MAX_SYNC_BODY_BYTES,
  MAX_SYNC_CHANGE_COUNT,
} from '@sorrel/domain';
import { range } from 'es-toolkit';
import { createMemoryStorage } from '../../test/memoryStorage';
import { buildSyncResponse, buildWaterWrite } from '../../test/syncBuilders';
import { HAS_COMPLETED_PULL } from './SyncStore';

const NOW_MS = 1000;
let records;
let settings;
let sync;

beforeEach(async () => {
  ({ records, settings, sync } = await createMemoryStorage(() => NOW_MS));
  records.writeRecords([buildWaterWrite()]);
});

const getWaterLog = () => records.getRecord('water_log', 'w1');
const listPendingIds = () => sync.listNextChanges().map(change => change.id);
const applyResponse = overrides =>
  sync.applyResponse(sync.buildRequest([]), buildSyncResponse(overrides));
const acknowledgeChanges = () =>
  applyResponse({ records: sync.listNextChanges() });
const rejectChange = () =>
  applyResponse({
    rejected: [
      { type: 'water_log', id: 'w1', updatedAt: NOW_MS, reason: 'invalid' },
    ],
  });

describe('batches', () => {
  it('holds at most the number of changes that the server accepts', () => {
    records.writeRecords(
      range(MAX_SYNC_CHANGE_COUNT).map(index => buildWaterWrite(`x${index}`)),
    );

    expect(sync.listNextChanges()).toHaveLength(MAX_SYNC_CHANGE_COUNT);
  });

  it('stays below the body limit with three-byte characters', () => {
    const steps = range(2).map(order => ({ order, text: '米'.repeat(2000) }));
    records.writeRecords(
      range(MAX_SYNC_CHANGE_COUNT).map(index => ({
        type: 'recipe',
        id: String(index).padStart(MAX_ID_LENGTH, '0'),
        data: { name: 'Rice', servings: 1, ingredients: [], steps },
      })),
    );

    const body = JSON.stringify(sync.buildRequest(sync.listNextChanges()));

    expect(Buffer.byteLength(body)).toBeLessThan(MAX_SYNC_BODY_BYTES);
  });
});

describe('responses', () => {
  it.each([
    ['newer', NOW_MS + 1, { ml: 500, syncState: 'synced' }],
    ['equally new', NOW_MS, { ml: 500, syncState: 'synced' }],
    ['older', NOW_MS - 1, { ml: 250, syncState: 'local' }],
  ])(
    'merges a record that is %s',
    (_description, updatedAt, expectedRecord) => {
      applyResponse({
        records: [{ ...buildWaterWrite('w1', { ml: 500 }), updatedAt }],
      });

      expect(getWaterLog()).toMatchObject(expectedRecord);
    },
  );

  it('keeps a change local until its copy returns', () => {
    applyResponse();

    expect(listPendingIds()).toEqual(['w1']);
  });

  it('keeps a rejected record as a conflict', () => {
    rejectChange();

    expect([getWaterLog().syncState, listPendingIds()]).toEqual([
      'conflict',
      [],
    ]);
  });

  it('pushes a conflict again once it is edited', () => {
    rejectChange();

    records.writeRecords([buildWaterWrite()]);

    expect(listPendingIds()).toEqual(['w1']);
  });

  it('ignores the rejection of a change that was edited since', () => {
    records.writeRecords([buildWaterWrite()]);

    rejectChange();

    expect(listPendingIds()).toEqual(['w1']);
  });

  it('does not take the response to an earlier request for a restore', () => {
    const earlierRequest = sync.buildRequest([]);
    acknowledgeChanges();

    sync.applyResponse(earlierRequest, buildSyncResponse({ cursor: 0 }));

    expect(listPendingIds()).toEqual([]);
  });

  it('keeps the cursor when a record cannot be stored', () => {
    jest.spyOn(records, 'replaceRow').mockImplementation(() => {
      throw new Error('disk I/O error');
    });

    expect(acknowledgeChanges).toThrow('disk I/O error');
    expect(sync.buildRequest([]).cursor).toBe(0);
  });

  it.each([
    [true, false],
    [false, true],
  ])(
    'with hasMore %s sets hasCompletedPull to %s',
    (hasMore, expectedValue) => {
      applyResponse({ hasMore });

      expect(settings.getValue(HAS_COMPLETED_PULL)).toBe(expectedValue);
    },
  );

  it.each([
    ['a new epoch', { epoch: 'second' }],
    ['a lower cursor', { cursor: 0 }],
  ])(
    'pushes and pulls everything again after %s',
    (_description, overrides) => {
      acknowledgeChanges();

      applyResponse(overrides);

      expect(sync.buildRequest(sync.listNextChanges())).toMatchObject({
        cursor: 0,
        changes: [{ id: 'w1', updatedAt: NOW_MS }],
      });
    },
  );
});
