import { expect, it } from 'vitest';
import { buildFood } from '../../test/builders.ts';
import { getTotalAmount } from '../diary/foodAmount.ts';
import { normalizeSearchText } from '../foods/searchText.ts';
import { roundTo } from '../units/roundTo.ts';

import { matchTypedMeal } from './matchTypedMeal.ts';

const FOODS = [
  ['Rice', { bowl: 180 }],
  ['Egg', { medium: 50, large: 60 }],
  ['Banana', { medium: 118 }],
  ['Bread', { slice: 32 }],
  ['Milk', { glass: 250, splash: 30 }],
  ['Tea', { mug: 250 }],
  ['Oats', { serving: 40 }],
  ['Oat milk', { glass: 250 }],
  ['Rice, cooked', { bowl: 180 }],
  ['Avocado', { half: 70 }],
  ['Pizza', { slice: 100, whole: 400 }],
  ['Beans', { 'half can': 200 }],
  ['Chips', { 'medium serving': 120 }],
  ['Erdbeeren', { bowl: 150, strawberry: 12 }, ['Strawberries']],
  ['Olive oil', { tbsp: 14 }],
  ['Almonds', { handful: 30, almond: 1.2 }],
  ['Walnuts', { handful: 30 }],
  ['Cheese', { slice: 20 }],
  ['Macaroni and cheese', { plate: 300 }],
].map(([name, sizes, searchTerms], index) =>
  buildFood({
    id: `common:${index}`,
    name,
    searchTerms,
    servingG: Object.values(sizes)[0],
    portions: Object.entries(sizes).map(([portionName, amount]) => ({
      name: portionName,
      amount,
    })),
  }),
);

function findFood(name) {
  return (
    FOODS.find(
      food => normalizeSearchText(food.name) === normalizeSearchText(name),
    ) ?? null
  );
}

function listRows(text, locale = 'en-GB') {
  return matchTypedMeal(text, locale, findFood).map(({ food, amount }) => [
    food?.name ?? null,
    amount && roundTo(getTotalAmount(amount), 1),
  ]);
}

it('reads a list of foods with their amounts', () => {
  expect(listRows('150 g rice, 2 eggs and a banana')).toEqual([
    ['Rice', 150],
    ['Egg', 100],
    ['Banana', 118],
  ]);
});

it.each([
  ['150g rice', 'Rice', 150],
  ['Rice 150 G', 'Rice', 150],
  ['150 grams of rice', 'Rice', 150],
  ['0,25 l milk', 'Milk', 250],
  ['1,250 g rice', 'Rice', 1250],
  ['4 oz rice', 'Rice', 113.4],
  ['8 fl oz milk', 'Milk', 236.6],
  ['2 slices of bread', 'Bread', 64],
  ['two large eggs', 'Egg', 120],
  ['eggs x2', 'Egg', 100],
  ['2 eggs (110g)', 'Egg', 110],
  ['I had 2 eggs for breakfast', 'Egg', 100],
  ['2x eggs', 'Egg', 100],
  ['half a banana', 'Banana', 59],
  ['½ banana', 'Banana', 59],
  ['1 1/2 tablespoons olive oil', 'Olive oil', 21],
  ['10 almonds', 'Almonds', 12],
  ['5 Erdbeeren', 'Erdbeeren', 60],
  ['half an avocado', 'Avocado', 70],
  ['1 pizza', 'Pizza', 400],
  ['a can of beans', 'Beans', 400],
  ['one and a half bananas', 'Banana', 177],
  ['a couple of eggs', 'Egg', 100],
  ['slice of bread', 'Bread', 32],
  ['about 100g rice', 'Rice', 100],
  ['banana (120g)', 'Banana', 120],
  ['2 x 30g cheese', 'Cheese', 60],
  ['a bowl of oats', 'Oats', 40],
  ['2 Stück Pizza', 'Pizza', 200],
  ['eine halbe Pizza', 'Pizza', 200],
  ['une part de pizza', 'Pizza', 100],
  ['300 g macaroni and cheese', 'Macaroni and cheese', 300],
])('reads %j as %s, %d g', (text, expectedName, expectedGrams) => {
  expect(listRows(text)).toEqual([[expectedName, expectedGrams]]);
});

it.each(['200g cheese 150 g rice', 'cheese 200g rice 150 g'])(
  'splits %j at its amounts',
  text => {
    expect(listRows(text)).toEqual([
      ['Cheese', 200],
      ['Rice', 150],
    ]);
  },
);

it('does not join two listed foods into the name of a third', () => {
  expect(listRows('40 g oats, milk')).toEqual([
    ['Oats', 40],
    ['Milk', 250],
  ]);
});

it('keeps a preparation after a comma with its food', () => {
  expect(listRows('150 g rice, cooked, 2 eggs')).toEqual([
    ['Rice, cooked', 150],
    ['Egg', 100],
  ]);
});

it('reads the milk in a hot drink as a splash', () => {
  expect(listRows('tea with milk')).toEqual([
    ['Tea', 250],
    ['Milk', 30],
  ]);
});

it('does not count by a number that belongs to the name', () => {
  const salad = buildFood({ name: '5 bean salad' });

  expect(matchTypedMeal('5 bean salad', 'en-GB', () => salad)).toEqual([]);
});

it('splits at a comma without a space', () => {
  expect(listRows('rice,2 eggs')).toEqual([
    ['Rice', 180],
    ['Egg', 100],
  ]);
});

it('keeps an unknown food as unmatched', () => {
  expect(listRows('2 eggs, dragon stew')).toEqual([
    ['Egg', 100],
    [null, null],
  ]);
});

it.each([
  '2 cups rice',
  '150 rice',
  '6 kg rice',
  '0 g rice',
  '3 walnuts',
  '4 chips',
  '2 large slices of bread',
])('does not guess the amount of %j', text => {
  expect(listRows(text)).toEqual([[expect.any(String), null]]);
});

it.each([
  'banana',
  'macaroni and cheese',
  '2% milk',
  '12% milk',
  'rice, wild',
  '150 g',
  '',
])('treats %j as an ordinary query', text => {
  expect(listRows(text)).toEqual([]);
});
