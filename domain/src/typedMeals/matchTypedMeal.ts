import { compact } from 'es-toolkit';
import type { FoodAmount } from '../diary/foodAmount.ts';
import type { Food } from '../foods/food.ts';
import { parseTypedItem, type TypedItem } from './parseTypedItem.ts';
import { resolveTypedAmount } from './resolveTypedAmount.ts';

export type TypedMatch = {
  item: TypedItem;
  food: Food | null;
  amount: FoodAmount | null;
};

/** A comma between two digits is a decimal or grouping separator. */
const LIST_SEPARATOR = /[;\n+]|,(?!\d)|(?<!\d),/;
/** The comma in "rice, cooked" separates nothing. */
const PREPARATION_PATTERN =
  /, ?(raw|(?:un)?cooked|boiled|steamed|fried|grilled|dried|dry|canned|whole|black|white|roh|(?:un)?gekocht|gebraten)(?=$|[,;]| \d)/gi;
/** The sentence around a list, as in "I had toast for breakfast". */
const SENTENCE_PATTERN =
  /^(?:i )?(?:had|ate) | for (?:breakfast|lunch|dinner|a snack)\.?$/gi;

/** Tried in order on text that names no food, because "macaroni and cheese" is one. */
const INNER_SEPARATORS = [
  /(?:^|\s)(?:and|with|on|plus|und|mit|auf|et|avec|sur|&)(?:\s|$)/i,
  // 200g chicken 150g rice
  /(?<=^\d.*\p{L}{2}) (?=\d[^\s%]* (?:\p{L}+ )?\p{L}{3})/u,
  // chicken 200g rice 150g
  /(?<=^\D.*\d ?(?:g|ml|oz)) /i,
];

function splitParts(text: string, separator: RegExp): string[] {
  return compact(text.split(separator).map(part => part.trim()));
}

/** The milk in "tea with milk" is a splash, not its usual glass. */
function applySplash(
  match: TypedMatch,
  previousMatch?: TypedMatch,
): TypedMatch {
  const isAfterHotDrink = previousMatch?.food?.portions.some(
    ({ name }) => name === 'mug',
  );
  const portion = match.food?.portions.find(({ name }) => name === 'splash');
  return isAfterHotDrink && portion && match.item.count === null
    ? { ...match, amount: { count: 1, portion } }
    : match;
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
    const parsedItem = parseTypedItem(itemText, locale);
    const food = findFood(parsedItem.name);
    // The number in "5 bean salad" belongs to the name.
    const item = food?.name.toLowerCase().startsWith(itemText.toLowerCase())
      ? { text: itemText, name: itemText, count: null }
      : parsedItem;
    return { item, food, amount: food && resolveTypedAmount(item, food) };
  }

  function matchParts(
    part: string,
    [separator, ...nextSeparators]: RegExp[],
  ): TypedMatch[] {
    if (separator && !separator.test(part)) {
      return matchParts(part, nextSeparators);
    }
    const match = matchItem(part);
    return match.food || !separator
      ? [match]
      : splitParts(part, separator).flatMap(subpart =>
          matchParts(subpart, nextSeparators),
        );
  }

  const mealText = text
    .trim()
    .replace(SENTENCE_PATTERN, '')
    .replace(PREPARATION_PATTERN, ' $1')
    .replace(/(\d|one|two) and a half /gi, '$1 1/2 ');
  // "Tuna, canned in water" is one food, but "oats, milk" is not oat milk.
  const isSingleFood =
    mealText.includes(',') && matchItem(mealText).food?.name.includes(',');
  const matches = (
    isSingleFood ? [mealText] : splitParts(mealText, LIST_SEPARATOR)
  )
    .flatMap(part => matchParts(part, INNER_SEPARATORS))
    .filter(({ item }) => /\p{L}/u.test(item.name))
    .map((match, index, allMatches) =>
      applySplash(match, allMatches[index - 1]),
    );
  const hasAmount = matches.some(({ item }) => item.count !== null);
  return hasAmount || matches.filter(({ food }) => food).length > 1
    ? matches
    : [];
}
