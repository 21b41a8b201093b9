import { compact } from 'es-toolkit';
import type { Food, Portion } from '../foods/food.ts';
import { splitSearchWords } from '../foods/searchText.ts';
import {
  type FoodAmount,
  getDefaultAmount,
  isValidAmount,
  listPortions,
} from './foodAmount.ts';
import type { TypedItem } from './parseTypedItem.ts';

/** Portions that hold many pieces: "3 almonds" is not three of these. */
const BULK_PORTION_PATTERN = /handful|bag|tbsp|tsp/;

/** Above this, a bare number such as in "150 rice" is unlikely to count portions. */
const MAX_BARE_COUNT = 6;

function findPortion(food: Food, words: string[]): Portion | undefined {
  return compact([getDefaultAmount(food).portion, ...listPortions(food)]).find(
    portion =>
      splitSearchWords(portion.name).some(word => words.includes(word)),
  );
}

function findCountedPortion(
  { name, count, portionWords }: TypedItem,
  food: Food,
): Portion | undefined {
  if (portionWords) {
    return findPortion(food, portionWords);
  }
  const { portion } = getDefaultAmount(food);
  const isDefaultCountable =
    portion &&
    !BULK_PORTION_PATTERN.test(portion.name) &&
    (count ?? 1) <= MAX_BARE_COUNT;
  return (
    findPortion(food, [...splitSearchWords(name), 'piece']) ??
    (isDefaultCountable ? portion : undefined)
  );
}

/** Returns `null` instead of guessing when `food` lacks the typed portion. One ml counts as one g. */
export function resolveTypedAmount(
  item: TypedItem,
  food: Food,
): FoodAmount | null {
  if (item.count === null) {
    return getDefaultAmount(food);
  }
  const portion =
    item.unitSize === null ? findCountedPortion(item, food) : null;
  if (portion === undefined) {
    return null;
  }
  const amount = { count: item.count * (item.unitSize ?? 1), portion };
  return isValidAmount(amount) ? amount : null;
}
