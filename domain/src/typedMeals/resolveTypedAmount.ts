import { compact } from 'es-toolkit';
import {
  type FoodAmount,
  getDefaultAmount,
  isValidAmount,
  listPortions,
} from '../diary/foodAmount.ts';
import type { Food, Portion } from '../foods/food.ts';
import { isCommonFood } from '../foods/isCommonFood.ts';
import { splitSearchWords } from '../foods/searchText.ts';
import type { TypedItem } from './parseTypedItem.ts';

/** Portions that hold many pieces: "3 blueberries" is not three of these. */
const BULK_PORTION_PATTERN = /handful|bag|spoon|tbsp|tsp|bowl|half /;
/** Above this, a bare number such as in "150 toast" is unlikely to count portions. */
const MAX_BARE_COUNT = 6;
const FRACTION_PATTERN = /^(half|quarter)$/;

/** A serving of a common food is a heap, as in "4 chips"; a product's or a recipe's can be counted. */
function isBulkPortion({ name }: Portion, food: Food): boolean {
  return (
    BULK_PORTION_PATTERN.test(name) ||
    (isCommonFood(food) && name.includes('serving'))
  );
}

/** The amount that one of the first of `names` is: a whole mango is two of its portion "half". */
function findNamedAmount(
  portions: Portion[],
  names: string[],
): FoodAmount | null {
  for (const name of names) {
    const words = splitSearchWords(name);
    const portion = portions.find(candidate => {
      const portionWords = splitSearchWords(
        candidate.name.replace(FRACTION_PATTERN, 'whole'),
      );
      return words.every(word => portionWords.includes(word));
    });
    if (portion?.name === 'quarter') {
      return { count: 4, portion };
    }
    if (portion) {
      return { count: portion.name.startsWith('half') ? 2 : 1, portion };
    }
  }
  return null;
}

/** The amount of `food` that a count of 1 in `item` stands for. */
function findSingleAmount(
  { name, count, unitSize, portionNames }: TypedItem,
  food: Food,
): FoodAmount | null {
  if (unitSize) {
    return { count: unitSize, portion: null };
  }
  const { portion: usualPortion } = getDefaultAmount(food);
  const portions = compact([usualPortion, ...listPortions(food)]);
  if (portionNames) {
    return findNamedAmount(portions, portionNames);
  }
  const foodWords = [food.name, ...food.searchTerms].flatMap(splitSearchWords);
  const piece = findNamedAmount(
    portions.filter(portion => !isBulkPortion(portion, food)),
    [name, 'medium', 'whole', ...foodWords, 'piece'],
  );
  if (piece || !usualPortion) {
    return piece;
  }
  const maxCount = isBulkPortion(usualPortion, food) ? 1 : MAX_BARE_COUNT;
  return (count ?? 1) <= maxCount ? { count: 1, portion: usualPortion } : null;
}

/** Returns `null` instead of guessing when `food` lacks the typed portion. One ml counts as one g. */
export function resolveTypedAmount(
  item: TypedItem,
  food: Food,
): FoodAmount | null {
  if (item.count === null) {
    return getDefaultAmount(food);
  }
  const singleAmount = findSingleAmount(item, food);
  const amount = singleAmount && {
    ...singleAmount,
    count: item.count * singleAmount.count,
  };
  return amount && isValidAmount(amount) ? amount : null;
}
