import { describe, expect, it } from 'vitest';
import { buildFood, buildScanItem } from '../../test/builders.ts';
import { calculateDetailedNutrients } from '../nutrition/per100.ts';
import {
  calculateDraftNutrients,
  createAddedDraftItem,
  createDraftEntryContent,
  createDraftItem,
  createFoodCandidate,
  setDraftNutrients,
  swapDraftFood,
} from './draftItem.ts';

const rice = createDraftItem('i1', buildScanItem());
const juice = buildFood({
  name: 'Orange juice',
  unit: 'ml',
  kcalPer100: 45,
  servingG: 250,
  portions: [],
});

describe('edited nutrients', () => {
  const editedRice = setDraftNutrients(rice, {
    kcal: 333,
    protein: 6,
    carbs: 56,
    fat: 9,
  });

  it('rescale with the amount', () => {
    expect(calculateDraftNutrients({ ...editedRice, amount: 100 })).toEqual({
      kcal: 166.5,
      protein: 3,
      carbs: 28,
      fat: 4.5,
    });
  });

  it('detach the item from its catalog food', () => {
    expect(editedRice.food).toBeNull();
  });
});

it('keeps the catalog food when the nutrients are unchanged', () => {
  const nutrients = calculateDetailedNutrients(rice.per100, rice.amount);

  expect(setDraftNutrients(rice, nutrients)).toEqual(rice);
});

describe('a swapped food', () => {
  const candidate = createFoodCandidate(juice);
  const swappedItem = swapDraftFood(rice, candidate);

  it('keeps the amount, in the unit of the new food', () => {
    expect(createDraftEntryContent(swappedItem)).toMatchObject({
      grams: null,
      ml: 200,
      kcal: 90,
    });
  });

  it('is listed once, after the earlier candidates', () => {
    const { candidates } = swapDraftFood(swappedItem, candidate);

    expect(candidates.map(({ name }) => name)).toEqual([
      'White rice',
      'Orange juice',
    ]);
  });
});

describe('the diary entry', () => {
  it('of a recognized item has the origin photo and its confidence', () => {
    expect(createDraftEntryContent(rice)).toMatchObject({
      origin: 'photo',
      aiConfidence: 0.9,
    });
  });

  it('of an added food has the origin search and no confidence', () => {
    expect(
      createDraftEntryContent(createAddedDraftItem('i2', juice)),
    ).toMatchObject({ origin: 'search', aiConfidence: null });
  });
});
