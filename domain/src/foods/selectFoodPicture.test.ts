import { expect, it } from 'vitest';
import { selectFoodPicture } from './selectFoodPicture.ts';

it('selects by the last noun of a compound', () => {
  expect(selectFoodPicture('Apple juice')).toBe('juice');
});

it('prefers a two-word keyword to its last word', () => {
  expect(selectFoodPicture('Baked sweet potatoes')).toBe('sweetPotato');
});

it('ignores accompaniments', () => {
  expect(selectFoodPicture('Porridge with banana')).toBe('bowl');
});

it('reads a later clause when the first has no keyword', () => {
  expect(selectFoodPicture('Homemade, lasagne')).toBe('pasta');
});

it('returns the fallback for a name without a keyword', () => {
  expect(selectFoodPicture('Sunday special', 'stew')).toBe('stew');
});
