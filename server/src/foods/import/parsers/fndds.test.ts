import { expect, it } from 'vitest';
import {
  buildWorkbook,
  createTestCatalog,
} from '../../../../test/foodImports.ts';

const { importFiles } = await createTestCatalog('fndds');

const CELLS_BY_HEADER = {
  'Food code': 99000001,
  'Main food description': 'Bean hotpot, NFS',
  'WWEIA Category number': 3102,
  'WWEIA Category description': 'Bean dishes',
  'Energy (kcal)': 180,
  'Protein (g)': 9,
  'Carbohydrate (g)': 30,
  'Sugars, total\n(g)': 2,
  'Fiber, total dietary (g)': 12,
  'Total Fat (g)': 3,
  'Fatty acids, total saturated (g)': 0.5,
  'Sodium (mg)': 400,
};
const NUTRIENT_WORKBOOK = buildWorkbook([
  ['Title'],
  Object.keys(CELLS_BY_HEADER),
  Object.values(CELLS_BY_HEADER),
]);
const PORTION_WORKBOOK = buildWorkbook([
  ['Title'],
  ['Food code', 'Portion description', 'Portion weight\n(g)'],
  [99000001, '1 cup, NFS', 250],
  [99000001, '1 cubic inch', 17],
  [99000001, 'Quantity not specified', 190],
]);

it('imports a dish with available carbohydrate and salt', async () => {
  const { foods } = await importFiles({ 'nutrients.xlsx': NUTRIENT_WORKBOOK });

  expect(foods).toMatchObject([
    {
      id: 'fndds:99000001',
      kind: 'dish',
      name: 'Bean hotpot',
      kcalPer100: 180,
      carbsPer100: 18,
      saltPer100: 1,
    },
  ]);
});

it('imports household portions and the typical amount', async () => {
  const { foods } = await importFiles({
    'nutrients.xlsx': NUTRIENT_WORKBOOK,
    'portions.xlsx': PORTION_WORKBOOK,
  });

  expect(foods[0]).toMatchObject({
    servingG: 190,
    portions: [{ name: 'cup', amount: 250 }],
  });
});

it('rejects portions without nutrient values', async () => {
  await expect(
    importFiles({ 'portions.xlsx': PORTION_WORKBOOK }),
  ).rejects.toThrow('Nutrient Values workbook is missing');
});
