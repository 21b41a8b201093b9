import { compact } from 'es-toolkit';
import type { Food } from '../foods/food.ts';
import type { FoodAmount } from './foodAmount.ts';
import { parseTypedItem, type TypedItem } from './parseTypedItem.ts';
import { resolveTypedAmount } from './resolveTypedAmount.ts';

export type TypedMatch = {
  item: TypedItem;
  food: Food | null;
  amount: FoodAmount | null;
};

/** A comma between two digits is a decimal or grouping separator. */
const LIST_SEPARATOR = /[;\n+]|,(?!\d)|(?<!\d),/;
const CONJUNCTION = /(?:^|\s)(?:and|with|plus|und|mit|et|avec|&)(?:\s|$)/i;

function splitParts(text: string, separator: RegExp): string[] {
  return compact(text.split(separator).map(part => part.trim()));
}

/**
 * Reads a list such as "150 g rice, 2 eggs and a banana". Returns no matches for
 * text that has neither an amount nor two known foods, which is an ordinary query.
 */
export function matchTypedMeal(
  text: string,
  locale: string,
  findFood: (name: string) => Food | null,
): TypedMatch[] {
  function matchItem(itemText: string): TypedMatch {
    const item = parseTypedItem(itemText, locale);
    const food = findFood(item.name);
    return { item, food, amount: food && resolveTypedAmount(item, food) };
  }

  // "Rice, cooked" and "macaroni and cheese" are single foods, so a known name is not split.
  function matchParts(
    part: string,
    [separator, ...nextSeparators]: RegExp[],
  ): TypedMatch[] {
    const match = matchItem(part);
    return match.food || !separator
      ? [match]
      : splitParts(part, separator).flatMap(subpart =>
          matchParts(subpart, nextSeparators),
        );
  }

  const matches = matchParts(text.trim(), [LIST_SEPARATOR, CONJUNCTION]).filter(
    ({ item }) => /\p{L}/u.test(item.name),
  );
  const hasAmount = matches.some(({ item }) => item.count !== null);
  return hasAmount || matches.filter(({ food }) => food).length > 1
    ? matches
    : [];
}
