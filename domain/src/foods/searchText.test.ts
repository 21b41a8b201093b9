import { expect, it } from 'vitest';
import { normalizeSearchText, splitSearchWords } from './searchText.ts';

it.each([
  ['Crème Fraîche', 'creme fraiche'],
  ['Œuf', 'oeuf'],
  ['Weißbrot', 'WEISSBROT'],
])('ignores case and accents in %s', (text, plainText) => {
  expect(normalizeSearchText(text)).toBe(normalizeSearchText(plainText));
});

it.each([
  ['eggs', 'egg'],
  ['strawberries', 'strawberry'],
  ['cookies', 'cookie'],
  ['tomatoes', 'tomato'],
  ['peaches', 'peach'],
  ['quiches', 'quiche'],
  ['leaves', 'leaf'],
  ['poireaux', 'poireau'],
  ['Kartoffeln', 'Kartoffel'],
  ['Kirschen', 'Kirsche'],
])('gives %s and %s one stem', (plural, singular) => {
  expect(normalizeSearchText(plural)).toBe(normalizeSearchText(singular));
});

it('splits at punctuation', () => {
  expect(splitSearchWords('Milk, semi-skimmed (2%)')).toEqual([
    'milk',
    'semi',
    'skimmed',
    '2',
  ]);
});

it('keeps words of other scripts', () => {
  expect(splitSearchWords('Φέτα')).toEqual(['φετα']);
});
