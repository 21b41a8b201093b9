import { expect, it } from 'vitest';
import { buildDiaryEntry } from '../../test/builders.ts';
import { listTopFoods } from './listTopFoods.ts';

const oats = buildDiaryEntry({ name: 'Oats', kcal: 300, protein: 10 });
const skyr = buildDiaryEntry({ name: 'Skyr', kcal: 100, protein: 18, fat: 0 });

function listNames(entries, nutrient) {
  return listTopFoods(entries, nutrient).map(food => food.name);
}

it('ranks foods by the given nutrient', () => {
  expect(listNames([oats, skyr], 'protein')).toEqual(['Skyr', 'Oats']);
});

it('adds up entries whose names differ only in case', () => {
  expect(listTopFoods([oats, { ...oats, name: 'oats' }], 'kcal')).toMatchObject(
    [{ name: 'Oats', entryCount: 2, amount: 600 }],
  );
});

it('counts an unnamed entry in the total only', () => {
  expect(listTopFoods([oats, { ...skyr, name: null }], 'kcal')).toMatchObject([
    { name: 'Oats', share: 0.75 },
  ]);
});

it('omits a food without the nutrient', () => {
  expect(listNames([oats, skyr], 'fat')).toEqual(['Oats']);
});

it('returns at most five foods', () => {
  const entries = [...'ABCDEF'].map(name => buildDiaryEntry({ name }));

  expect(listTopFoods(entries, 'kcal')).toHaveLength(5);
});
