import { noop, range } from 'es-toolkit';
import { createMemoryStorage } from '../../test/memoryStorage';
import { buildWaterWrite } from '../../test/syncBuilders';
import { runInTransaction } from './runInTransaction';

let nowMs;
let database;
let records;

beforeEach(async () => {
  nowMs = 1000;
  ({ database, records } = await createMemoryStorage(() => nowMs));
});
afterEach(() => jest.restoreAllMocks());

function listIds(options) {
  return records.listRecords('water_log', options).map(record => record.id);
}

describe('writing', () => {
  it('stores a record as local at the current time', () => {
    records.writeRecords([buildWaterWrite()]);

    expect(records.getRecord('water_log', 'w1')).toMatchObject({
      ml: 250,
      updatedAt: 1000,
      syncState: 'local',
    });
  });

  it('increases updatedAt after the clock was set back', () => {
    records.writeRecords([buildWaterWrite()]);
    nowMs = 500;

    records.writeRecords([buildWaterWrite()]);

    expect(records.getUpdatedAt('water_log', 'w1')).toBe(1001);
  });

  it('gives a new generated record the lowest updatedAt', () => {
    records.writeGeneratedRecords([buildWaterWrite()]);

    expect(records.getUpdatedAt('water_log', 'w1')).toBe(1);
  });

  it('keeps a deleted record as a hidden tombstone', () => {
    records.writeRecords([buildWaterWrite()]);

    records.writeRecords([{ ...buildWaterWrite(), data: null }]);

    expect([listIds(), records.getUpdatedAt('water_log', 'w1')]).toEqual([
      [],
      1001,
    ]);
  });

  it('notifies once for several writes', () => {
    const listener = jest.fn();
    records.changes.subscribe(listener);

    records.writeRecords([buildWaterWrite('w1'), buildWaterWrite('w2')]);

    expect(listener.mock.calls).toEqual([
      [{ types: new Set(['water_log']), isLocal: true }],
    ]);
  });
});

describe('failed writes', () => {
  function writeToFullDisk() {
    jest.spyOn(console, 'warn').mockImplementation(noop);
    database.execute('PRAGMA max_page_count = 1');
    records.writeRecords(range(500).map(index => buildWaterWrite(`w${index}`)));
  }

  it('stores nothing when one write is invalid', () => {
    const invalidWrite = { type: 'water_log', id: 'w2', data: { ml: 1 } };

    expect(() =>
      records.writeRecords([buildWaterWrite(), invalidWrite]),
    ).toThrow('invalid water_log record');
    expect(listIds()).toEqual([]);
  });

  it('reports a full disk and stores nothing', () => {
    expect(writeToFullDisk).toThrow('disk is full');
    expect(listIds()).toEqual([]);
  });

  it('stores again once the disk has space', () => {
    expect(writeToFullDisk).toThrow();
    database.execute('PRAGMA max_page_count = 1000');

    records.writeRecords([buildWaterWrite()]);

    expect(listIds()).toEqual(['w1']);
  });

  it('refuses a write that a transaction left open would never commit', () => {
    database.execute('BEGIN');

    expect(() => records.writeRecords([buildWaterWrite()])).toThrow(
      'within a transaction',
    );
  });

  it('notifies only after an enclosing transaction has committed', () => {
    const events = [];
    records.changes.subscribe(() => events.push('notification'));

    runInTransaction(database, () => {
      records.writeRecords([buildWaterWrite()]);
      events.push('last statement');
    });

    expect(events).toEqual(['last statement', 'notification']);
  });

  it('rolls back with an enclosing transaction', () => {
    expect(() =>
      runInTransaction(database, () => {
        records.writeRecords([buildWaterWrite()]);
        throw new Error('operation failed');
      }),
    ).toThrow('operation failed');
    expect(listIds()).toEqual([]);
  });
});

describe('listing', () => {
  beforeEach(() => {
    records.writeRecords([
      buildWaterWrite('a', { date: '2027-01-03' }),
      buildWaterWrite('b', { date: '2027-01-02', ml: 500 }),
      buildWaterWrite('c', { date: '2027-01-01' }),
    ]);
  });

  it.each([
    ['by date', {}, ['c', 'b', 'a']],
    [
      'an inclusive range',
      { range: { start: '2027-01-02', end: '2027-01-03' } },
      ['b', 'a'],
    ],
    ['by a field value', { where: { ml: 500 } }, ['b']],
    ['the newest record', { isNewestFirst: true, limit: 1 }, ['a']],
  ])('lists %s', (_description, options, expectedIds) => {
    expect(listIds(options)).toEqual(expectedIds);
  });
});
