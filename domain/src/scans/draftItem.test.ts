import { describe, expect, it } from 'vitest';
import { buildFood, buildScanItem } from '../../test/builders.ts';
import { getFoodKind } from '../diary/foodKind.ts';
import {
  createAddedDraftItem,
  createDraftEntryContent,
  createDraftItem,
  editDraftFood,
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

it('turns a food with edited values into an estimate', () => {
  const { food } = editDraftFood(rice, { ...rice.food, kcalPer100: 166 });

  expect(getFoodKind(food)).toBe('estimate');
});

it('keeps the catalog food when only the name is edited', () => {
  const { food } = editDraftFood(rice, { ...rice.food, name: 'Pilau rice' });

  expect(food.id).toBe(rice.food.id);
});

describe('a swapped food', () => {
  const swappedItem = swapDraftFood(rice, juice);

  it('keeps the amount, in the unit of the new food', () => {
    expect(createDraftEntryContent(swappedItem)).toMatchObject({
      grams: null,
      ml: 200,
      kcal: 90,
    });
  });

  it('is listed once, after the earlier candidates', () => {
    const { candidates } = swapDraftFood(swappedItem, juice);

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

  it('of an added food has the origin search', () => {
    expect(
      createDraftEntryContent(createAddedDraftItem('i2', juice)),
    ).toMatchObject({ origin: 'search' });
  });
});
