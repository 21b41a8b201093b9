import { addDays, calculateWeightTrend } from '@sorrel/domain';
import { buildWeightEntry, TEST_DATE } from '@sorrel/domain/test';
import { range } from 'es-toolkit';
import { createMemoryStorage } from '../../test/memoryStorage';
import { listTrendEntries } from './weightHistory';

const entries = range(400).map(index =>
  buildWeightEntry({
    date: addDays(TEST_DATE, index - 399),
    kg: 120 - index / 10,
  }),
);

it.each([{ limit: 3 }, { start: '2027-01-06' }])(
  'returns the trend of the whole history for %j',
  async query => {
    const { records } = await createMemoryStorage();
    records.writeRecords(
      entries.map(data => ({ type: 'weight_entry', id: data.date, data })),
    );

    const expectedEntries = calculateWeightTrend(entries)
      .slice(-3)
      .map(({ date, trendKg }) => ({
        date,
        trendKg: expect.closeTo(trendKg, 4),
      }));
    expect(listTrendEntries(records, query)).toMatchObject(expectedEntries);
  },
);
