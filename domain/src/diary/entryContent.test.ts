import { describe, expect, it } from 'vitest';
import { buildDiaryEntry, buildFood } from '../../test/builders.ts';
import { getRecipeFoodId } from '../recipes/recipeFood.ts';
import {
  copyEntryContent,
  createEntryContent,
  getLoggedFood,
} from './entryContent.ts';

const twoSlices = { count: 2, portion: { name: 'slice', amount: 32 } };

describe('createEntryContent', () => {
  it('rounds the values to one decimal place', () => {
    const content = createEntryContent({
      food: buildFood(),
      amount: { count: 33, portion: null },
    });

    expect(content).toMatchObject({
      grams: 33,
      kcal: 122.8,
      protein: 4.5,
      carbs: 19.4,
      fat: 2.3,
    });
  });

  it('logs a drink labeled per 100 ml in ml', () => {
    const food = buildFood({ unit: 'ml', kcalPer100: 38 });

    expect(
      createEntryContent({ food, amount: { count: 250, portion: null } }),
    ).toMatchObject({
      grams: null,
      ml: 250,
      kcal: 95,
    });
  });

  it('refers to a recipe by recipeId', () => {
    const food = buildFood({ id: getRecipeFoodId('r1') });

    expect(createEntryContent({ food, amount: twoSlices })).toMatchObject({
      recipeId: 'r1',
      origin: 'recipe',
    });
  });
});

describe('getLoggedFood', () => {
  it('restores the amount as it was entered', () => {
    const entry = buildDiaryEntry(
      createEntryContent({ food: buildFood(), amount: twoSlices }),
    );

    expect(getLoggedFood({ ...entry, id: 'e1' }).amount).toEqual(twoSlices);
  });

  it('derives per-100 values that the entry lacks', () => {
    const entry = buildDiaryEntry({ per100: null, grams: 200, kcal: 300 });

    expect(getLoggedFood({ ...entry, id: 'e1' }).food.kcalPer100).toBe(150);
  });

  it('returns null for a quick-add entry', () => {
    expect(
      getLoggedFood({ ...buildDiaryEntry({ grams: null }), id: 'e1' }),
    ).toBeNull();
  });
});

it('copies a Health Connect import as a manual entry', () => {
  const entry = buildDiaryEntry({
    origin: 'health_connect',
    sourceApp: 'Other app',
  });

  expect(copyEntryContent(entry)).toMatchObject({
    origin: 'manual',
    sourceApp: null,
  });
});
