import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { normalizeBarcode } from '@sorrel/domain';
import { buildDiaryEntry } from '@sorrel/domain/test';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import {
  buildProductLine,
  createTestCatalog,
} from '../../../test/foodImports.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { formatImportReport } from './formatImportReport.ts';

const { databaseUrl, importFiles, listFoods } =
  await createTestCatalog('openfoodfacts');
const server = await startTestServer({
  environment: { DATABASE_URL: databaseUrl },
});

const FOOD_ID = 'openfoodfacts:02000000000015';
const FIRST_EDITION = buildProductLine();
const SECOND_EDITION = buildProductLine({
  product_name: 'Wheat flakes',
  nutriments: { 'energy-kcal_100g': 210 },
});
const LARGE_EXPORT = range(2_100_000_000_000, 2_100_000_025_000)
  .filter(code => normalizeBarcode(String(code)))
  .map(code => buildProductLine({ code: String(code) }))
  .join('\n');

it('updates a food in place from a newer edition', async () => {
  await importFiles({ 'products.jsonl': FIRST_EDITION });

  const result = await importFiles({ 'products.jsonl': SECOND_EDITION });

  expect(result).toMatchObject({
    addedCount: 0,
    updatedCount: 1,
    foods: [{ id: FOOD_ID, kcalPer100: 210 }],
  });
});

it('counts a repeated import as unchanged', async () => {
  await importFiles({ 'products.jsonl': FIRST_EDITION });

  const result = await importFiles({ 'products.jsonl': FIRST_EDITION });

  expect(result).toMatchObject({
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 1,
  });
});

it('applies the files of a directory in name order', async () => {
  const { foods } = await importFiles({
    '2.json': SECOND_EDITION,
    '1.json': FIRST_EDITION,
  });

  expect(foods).toMatchObject([{ kcalPer100: 210 }]);
});

it('keeps a food whose newer row is invalid', async () => {
  await importFiles({ 'products.jsonl': FIRST_EDITION });

  const { foods } = await importFiles({
    'products.jsonl': buildProductLine({
      nutriments: { 'energy-kcal_100g': undefined },
    }),
  });

  expect(foods).toMatchObject([{ kcalPer100: 200 }]);
});

it('finds an updated food by its new name', async () => {
  const user = await server.createUser();
  await importFiles({ 'products.jsonl': FIRST_EDITION });

  await importFiles({ 'products.jsonl': SECOND_EDITION });

  expect((await user.api.get('/foods?q=wheat')).body).toMatchObject([
    { id: FOOD_ID },
  ]);
});

it('leaves diary entries of an updated food unchanged', async () => {
  const user = await server.createUser();
  const entry = buildDiaryEntry({ foodId: FOOD_ID });
  await importFiles({ 'products.jsonl': FIRST_EDITION });
  await user.storeRecords([
    { type: 'diary_entry', id: randomUUID(), data: entry },
  ]);

  await importFiles({ 'products.jsonl': SECOND_EDITION });

  const { body } = await user.api
    .post('/sync')
    .send({ cursor: 0, changes: [] });
  expect(body.records).toMatchObject([{ data: entry }]);
});

it('imports a gzip file of several batches', async () => {
  const { addedCount } = await importFiles({
    'products.jsonl.gz': gzipSync(LARGE_EXPORT),
  });

  expect(addedCount).toBe(2500);
});

it('stores nothing when a later file is truncated', async () => {
  const files = {
    '1.jsonl': LARGE_EXPORT,
    '2.jsonl.gz': gzipSync(FIRST_EDITION).subarray(0, -20),
  };

  await expect(importFiles(files)).rejects.toThrow(
    /2\.jsonl\.gz: unexpected end of file/,
  );

  expect(await listFoods()).toEqual([]);
});

it('rejects an empty file', async () => {
  await expect(importFiles({ 'products.jsonl': '' })).rejects.toThrow(
    'found no rows',
  );
});

it('ignores hidden files', async () => {
  const { addedCount } = await importFiles({
    '.DS_Store': '\0',
    'products.jsonl': FIRST_EDITION,
  });

  expect(addedCount).toBe(1);
});

it('reports skipped rows by reason', async () => {
  const lines = [
    FIRST_EDITION,
    buildProductLine({ code: '12' }),
    buildProductLine({ code: '34' }),
    buildProductLine({ product_name: '' }),
  ];

  const report = await importFiles({ 'products.jsonl': lines.join('\n') });

  expect(formatImportReport(report)).toBe(
    '4 rows: 1 added, 0 updated, 0 unchanged, 3 skipped\n  invalid barcode: 2\n  no name: 1',
  );
});
