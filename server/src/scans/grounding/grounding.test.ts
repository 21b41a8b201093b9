import { describe, expect, it } from 'vitest';
import { getSeededFood, seedFoods } from '../../../dev/seed/seedFoods.ts';
import { buildRecognizedItem } from '../../../test/scans.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { GroundingService } from './grounding.service.ts';

const server = await startTestServer();
await seedFoods(server.app);

async function groundItem(overrides) {
  const [item] = await server.app
    .get(GroundingService)
    .groundItems([buildRecognizedItem(overrides)]);
  return item;
}

describe('an item with a close match', () => {
  it('has the official values times its grams', async () => {
    const item = await groundItem({ name: 'White rice', grams: 200 });

    expect(item.kcal).toBe(2 * getSeededFood('white-rice').kcalPer100);
  });

  it('keeps the confidence', async () => {
    expect((await groundItem({ confidencePercent: 83 })).confidence).toBe(0.83);
  });

  it.each([
    [140, 30, 'white-rice'],
    [350, 78, 'dry-rice'],
  ])(
    'with an estimate of %i kcal and %i g of carbs is %s',
    async (kcalPer100, carbsPer100, expectedSlug) => {
      const item = await groundItem({
        name: 'White rice',
        kcalPer100,
        carbsPer100,
      });

      expect(item.food.id).toBe(getSeededFood(expectedSlug).id);
    },
  );

  it.each([
    ['Sliced ripe avocado', 'avocado'],
    ['Pan-seared turkey breast', 'turkey-breast'],
    ['Couscous with parsley', 'couscous'],
    ['Banana, not peeled', 'banana'],
  ])('named "%s" is %s', async (name, expectedSlug) => {
    const expectedFood = getSeededFood(expectedSlug);
    const item = await groundItem({ ...expectedFood, name });

    expect(item.food.id).toBe(expectedFood.id);
  });

  it('converts the values of a liquid from 100 ml to 100 g', async () => {
    // 100 ml of milk weigh 103 g.
    const item = await groundItem({
      name: 'Semi-skimmed milk',
      grams: 103,
      kcalPer100: 45,
      carbsPer100: 5,
    });

    expect(item.kcal).toBe(getSeededFood('semi-skimmed-milk').kcalPer100);
  });
});

describe('an item without a close match', () => {
  it('keeps the estimated values', async () => {
    const item = await groundItem({
      name: 'Khachapuri',
      grams: 200,
      kcalPer100: 290,
    });

    expect(item).toMatchObject({ food: null, kcal: 580 });
  });

  it('has a lower confidence', async () => {
    const item = await groundItem({
      name: 'Khachapuri',
      confidencePercent: 80,
    });

    expect(item.confidence).toBe(0.48);
  });

  it('is not matched by name to a food of far different energy', async () => {
    expect(
      (await groundItem({ name: 'Banana', kcalPer100: 520 })).food,
    ).toBeNull();
  });

  it('is not reduced to its first part when the rest adds energy', async () => {
    const item = await groundItem({
      name: 'White rice with ghee',
      kcalPer100: 210,
    });

    expect(item.food).toBeNull();
  });
});

describe('alternatives', () => {
  it('carry their own official values', async () => {
    const { alternatives } = await groundItem({ alternatives: ['Couscous'] });

    expect(alternatives).toMatchObject([
      {
        name: 'Couscous',
        per100: { kcalPer100: getSeededFood('couscous').kcalPer100 },
      },
    ]);
  });

  it.each([
    ['has no match', 'Khachapuri'],
    ['repeats the item', 'white rice'],
  ])('omit a name that %s', async (_description, name) => {
    const item = await groundItem({ name: 'White rice', alternatives: [name] });

    expect(item.alternatives).toEqual([]);
  });
});
