import { buildTargets } from '@sorrel/domain/test';
import { createMemoryStorage } from '../../test/memoryStorage';
import { listTargetsHistory } from './targetsHistory';

async function listIds(start, end) {
  const { database, records } = await createMemoryStorage();
  records.writeRecords([
    ...['2026-01-01', '2026-02-01', '2026-03-01', '2026-04-01'].map(id => ({
      type: 'targets',
      id,
      data: buildTargets(),
    })),
    { type: 'targets', id: '2026-05-01', data: null },
  ]);
  return listTargetsHistory(database, { start, end }).map(
    targets => targets.id,
  );
}

it('returns the record in effect at the start and those within the range', async () => {
  expect(await listIds('2026-02-15', '2026-03-15')).toEqual([
    '2026-02-01',
    '2026-03-01',
  ]);
});

it('returns the first record for a range before it', async () => {
  expect(await listIds('2025-01-01', '2025-01-07')).toEqual(['2026-01-01']);
});

it('skips a deleted record', async () => {
  expect(await listIds('2026-06-01', '2026-06-07')).toEqual(['2026-04-01']);
});
