import { expect, it } from 'vitest';
import { calculateNameSimilarity } from './nameSimilarity.ts';
import { parseName } from './parseName.ts';

function compareNames(query, foodName) {
  return calculateNameSimilarity(parseName(query), parseName(foodName));
}

it.each([
  ['Boiled potatoes', 'Potato, boiled'],
  ['Chopped walnuts', 'Walnut'],
  ['Lentils, dried, boiled', 'Boiled lentils'],
  ['Milk, NS as to fat', 'Milk'],
])('rates "%s" and "%s" as the same', (query, foodName) => {
  expect(compareNames(query, foodName)).toBe(1);
});

it.each([
  ['Steamed carrots', 'Carrot, boiled', 'Carrot, raw'],
  ['Apple', 'Apple, green', 'Apple pie'],
  ['Tomato soup', 'Tomato soup, canned', 'Tomato soup, powder'],
  ['Waffles with syrup', 'Waffle', 'Waffle syrup'],
  ['Kale without fat', 'Kale, no added fat', 'Kale, fat added'],
])(
  'rates "%s" closer to "%s" than to "%s"',
  (query, closerName, furtherName) => {
    expect(compareNames(query, closerName)).toBeGreaterThan(
      compareNames(query, furtherName),
    );
  },
);
