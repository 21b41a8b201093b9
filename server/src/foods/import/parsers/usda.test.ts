import { mapKeys, mapValues, omit } from 'es-toolkit';
import { expect, it } from 'vitest';
import { buildZip, createTestCatalog } from '../../../../test/foodImports.ts';

const { importFiles } = await createTestCatalog('usda');

function buildNutrientLines(fdcId, overrides = {}) {
  return Object.entries({
    1008: 180,
    1003: 9,
    1004: 3,
    1005: 30,
    1079: 12,
    ...overrides,
  }).map(([nutrientId, amount]) => `${fdcId},${nutrientId},${amount}`);
}

function joinLines(linesByName) {
  return mapValues(linesByName, lines => lines.join('\n'));
}

function buildFoundationFiles({ fdcId = 11, nutrients = {} } = {}) {
  return joinLines({
    'foundation_food.csv': ['fdc_id,NDB_number', `${fdcId},900`],
    'food.csv': [
      'fdc_id,description',
      `${fdcId},"Beans, striped, raw"`,
      '99,"Laboratory sample"',
    ],
    'food_nutrient.csv': [
      'fdc_id,nutrient_id,amount',
      ...buildNutrientLines(fdcId, nutrients),
      ...buildNutrientLines(99),
    ],
    'measure_unit.csv': ['id,name', '1000,cup', '9999,undetermined'],
    'food_portion.csv': [
      'fdc_id,amount,measure_unit_id,modifier,gram_weight',
      `${fdcId},0.5,1000,chopped,60`,
      `${fdcId},10,9999,pod,45`,
      `${fdcId},3,9999,oz,85`,
    ],
  });
}

function buildBrandedFiles(newestNutrients = {}) {
  return joinLines({
    'branded_food.csv': [
      'fdc_id,brand_owner,gtin_upc,serving_size,serving_size_unit,modified_date',
      '22,BROOKVALE FARMS,00036000291452,240,MLT,2026-03-01',
      '21,BROOKVALE FARMS,036000291452,240,ml,2021-03-01',
    ],
    'food.csv': [
      'fdc_id,description',
      '21,BEAN SHAKE',
      '22,"VANILLA BEAN SHAKE, VANILLA"',
    ],
    'food_nutrient.csv': [
      'fdc_id,nutrient_id,amount',
      ...buildNutrientLines(21, { 1008: 170 }),
      ...buildNutrientLines(22, newestNutrients),
    ],
  });
}

it('imports only the foods in foundation_food.csv', async () => {
  const { foods } = await importFiles({
    'foundation.zip': buildZip(
      mapKeys(buildFoundationFiles(), (_, name) => `release/${name}`),
    ),
  });

  expect(foods).toMatchObject([
    { name: 'Beans, striped, raw', sourceRef: '11', kcalPer100: 180 },
  ]);
});

it('subtracts fiber from carbohydrate', async () => {
  const { foods } = await importFiles(buildFoundationFiles());

  expect(foods[0].carbsPer100).toBe(18);
});

it('raises slightly negative carbohydrate to zero', async () => {
  const { foods } = await importFiles(
    buildFoundationFiles({ nutrients: { 1005: -0.4, 1079: '' } }),
  );

  expect(foods[0].carbsPer100).toBe(0);
});

it('falls back to energy by specific Atwater factors', async () => {
  const { foods } = await importFiles(
    buildFoundationFiles({ nutrients: { 1008: '', 2047: 190, 2048: 185 } }),
  );

  expect(foods[0].kcalPer100).toBe(185);
});

it('converts household portions to one unit', async () => {
  const { foods } = await importFiles(buildFoundationFiles());

  expect(foods[0].portions).toEqual([
    { name: 'cup, chopped', amount: 120 },
    { name: 'pod', amount: 4.5 },
  ]);
});

it('keeps the id when a revision has a new fdc_id', async () => {
  await importFiles(buildFoundationFiles({ fdcId: 11 }));

  const { foods } = await importFiles(buildFoundationFiles({ fdcId: 12 }));

  expect(foods).toMatchObject([{ id: 'usda:foundation-900', sourceRef: '12' }]);
});

it('imports the newest revision of a branded product', async () => {
  const { foods } = await importFiles(buildBrandedFiles());

  expect(foods).toMatchObject([
    {
      kind: 'product',
      name: 'Vanilla bean shake',
      brand: 'Brookvale Farms',
      barcode: '00036000291452',
      unit: 'ml',
      servingG: 240,
      kcalPer100: 180,
    },
  ]);
});

it('imports an older revision when the newest has no energy', async () => {
  const { foods } = await importFiles(buildBrandedFiles({ 1008: '' }));

  expect(foods).toMatchObject([{ sourceRef: '21', kcalPer100: 170 }]);
});

it('rejects a food.csv that lacks a listed food', async () => {
  await expect(
    importFiles({
      ...buildFoundationFiles(),
      'food.csv': 'fdc_id,description\n',
    }),
  ).rejects.toThrow('food.csv is truncated');
});

it('rejects a download of another data type', async () => {
  await expect(
    importFiles(omit(buildFoundationFiles(), ['foundation_food.csv'])),
  ).rejects.toThrow('expected one of foundation_food.csv');
});
