import { expect, it } from 'vitest';
import {
  buildProductLine,
  createTestCatalog,
} from '../../../../test/foodImports.ts';

const { importFiles } = await createTestCatalog('openfoodfacts');

function importLines(...lines) {
  return importFiles({ 'products.jsonl': lines.join('\n') });
}

async function importProduct(overrides) {
  const { foods } = await importLines(buildProductLine(overrides));
  return foods[0];
}

function buildNutrition(source) {
  const values = { 'energy-kcal': 38, proteins: 0, carbohydrates: 9.3, fat: 0 };
  const nutrients = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, { value, source }]),
  );
  return { aggregated_set: { per: '100ml', nutrients } };
}

it('imports the first brand, names by language and the serving', async () => {
  const food = await importProduct({
    brands: 'Northfield, Northfield Ltd',
    product_name_de: 'Kleieflocken',
    serving_size: '0.75 cup (30 g)',
  });

  expect(food).toMatchObject({
    barcode: '02000000000015',
    brand: 'Northfield',
    localizedNames: { de: 'Kleieflocken' },
    servingG: 30,
  });
});

it('reads the aggregated set per 100 ml', async () => {
  expect(
    await importProduct({ nutrition: buildNutrition('packaging') }),
  ).toMatchObject({ unit: 'ml', kcalPer100: 38 });
});

it('skips a product whose energy is an estimate', async () => {
  const { skippedCounts } = await importLines(
    buildProductLine({ nutrition: buildNutrition('estimate') }),
  );

  expect(skippedCounts).toEqual({ 'no energy': 1 });
});

it('reads energy_100g as kilojoules', async () => {
  const food = await importProduct({
    nutriments: { 'energy-kcal_100g': '', energy_100g: '836.8' },
  });

  expect(food.kcalPer100).toBe(200);
});

it.each([
  ['en:united-states', 18],
  ['en:france', 30],
])(
  'reads carbohydrate by the labeling rules of %s',
  async (country, expectedCarbs) => {
    const food = await importProduct({
      countries_tags: [country],
      nutriments: { fiber_100g: 12 },
    });

    expect(food.carbsPer100).toBe(expectedCarbs);
  },
);

it('expands an American UPC-E code', async () => {
  const food = await importProduct({
    code: '04252614',
    countries_tags: ['en:united-states'],
  });

  expect(food.barcode).toBe('00042100005264');
});

it('keeps a name that contains NUL and a line separator', async () => {
  const food = await importProduct({ product_name: 'Bran\u2028flakes\0' });

  expect(food.name).toBe('Bran flakes');
});

it('ignores fields of the wrong type', async () => {
  const food = await importProduct({
    brands: ['Northfield'],
    unique_scans_n: 'many',
    serving_quantity: null,
    nutrition: [],
  });

  expect(food).toMatchObject({ brand: null, popularity: 0, servingG: null });
});

it('skips a malformed line between products', async () => {
  const result = await importLines(
    buildProductLine(),
    '{"code":',
    buildProductLine({ code: '2000000000022' }),
  );

  expect(result).toMatchObject({
    addedCount: 2,
    skippedCounts: { 'malformed row': 1 },
  });
});

it('rejects a file whose last line is incomplete', async () => {
  await expect(importLines(buildProductLine(), '{"code":')).rejects.toThrow(
    'it is truncated',
  );
});

it('rejects the CSV export', async () => {
  await expect(
    importLines('code\tproduct_name', '2000000000015\tBran flakes'),
  ).rejects.toThrow('line 1 is not a JSON product');
});
