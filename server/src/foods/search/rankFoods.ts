import { type Food, splitSearchWords } from '@sorrel/domain';
import type { CatalogFood, FoodKind } from '../catalogFood.ts';
import { listSignificantWords, scoreName } from './scoreName.ts';
import type { ParsedQuery } from './searchTerms.ts';

const KIND_POINTS: Record<FoodKind, number> = {
  common: 8,
  plain: 0,
  dish: -2,
  product: -32,
};
/** Larger than any other difference, so that logged foods come first. */
const LOGGED_POINTS = 1000;
const NAMED_BRAND_POINTS = 26;
const POINTS_PER_TENFOLD_POPULARITY = 2;
/** For a synonym that shortens the name, as "rice" does "White rice, cooked". */
const SHORT_NAME_PENALTY = 1;
const SYNONYM_PENALTY = 5;
const FOREIGN_NAME_PENALTY = 9;
const DUPLICATE_KCAL_TOLERANCE = { ratio: 0.2, kcal: 10 };

type RankingContext = {
  query: ParsedQuery;
  language: string;
  loggedFoodIds: ReadonlySet<string>;
};

function sortByScore<Item>(
  items: Item[],
  scoreItem: (item: Item) => number,
): Item[] {
  return items
    .map(item => ({ item, score: scoreItem(item) }))
    .filter(({ score }) => score > -Infinity)
    .sort((first, second) => second.score - first.score)
    .map(({ item }) => item);
}

function scoreBestName(
  food: CatalogFood,
  brandWords: string[],
  { query, language }: RankingContext,
): number {
  const nameScore = scoreName(query, food.name, brandWords);
  const synonymPenalty =
    nameScore > -Infinity ? SHORT_NAME_PENALTY : SYNONYM_PENALTY;
  return Math.max(
    nameScore,
    ...food.synonyms.map(
      synonym => scoreName(query, synonym, brandWords) - synonymPenalty,
    ),
    ...Object.entries(food.localizedNames).map(
      ([nameLanguage, name]) =>
        scoreName(query, name, brandWords) -
        (nameLanguage === language ? 0 : FOREIGN_NAME_PENALTY),
    ),
  );
}

function scoreFood(food: CatalogFood, context: RankingContext): number {
  const brandWords = splitSearchWords(food.brand ?? '');
  const queryWords = context.query.flat().map(term => term.word);
  const isBrandNamed =
    brandWords.length > 0 &&
    brandWords.every(word => queryWords.includes(word));
  const isOnlyBrandNamed =
    isBrandNamed &&
    context.query[0]?.every(term => brandWords.includes(term.word));
  return (
    (isOnlyBrandNamed ? 0 : scoreBestName(food, brandWords, context)) +
    KIND_POINTS[food.kind] +
    Math.log10(1 + food.popularity) * POINTS_PER_TENFOLD_POPULARITY +
    (isBrandNamed ? NAMED_BRAND_POINTS : 0) +
    (context.loggedFoodIds.has(food.id) ? LOGGED_POINTS : 0)
  );
}

function hasSimilarEnergy(first: CatalogFood, second: CatalogFood): boolean {
  const { ratio, kcal } = DUPLICATE_KCAL_TOLERANCE;
  return (
    Math.abs(first.kcalPer100 - second.kcalPer100) <=
    Math.max(kcal, ratio * first.kcalPer100)
  );
}

/** Drops the source food of a listed common food, and foods that repeat an earlier one's name and energy. */
function removeDuplicates(foods: CatalogFood[]): CatalogFood[] {
  const listedSourceFoodIds = new Set<string>();
  const listedFoodsByKey = new Map<string, CatalogFood[]>();
  return foods.filter(food => {
    const key =
      listSignificantWords(`${food.name} ${food.brand ?? ''}`).join(' ') ||
      food.name;
    const namesakes = listedFoodsByKey.get(key) ?? [];
    if (food.kind === 'common') {
      listedSourceFoodIds.add(`${food.publisher}:${food.sourceRef}`);
    } else if (
      listedSourceFoodIds.has(food.id) ||
      namesakes.some(namesake => hasSimilarEnergy(namesake, food))
    ) {
      return false;
    }
    listedFoodsByKey.set(key, [...namesakes, food]);
    return true;
  });
}

/** The foods that match the query, best first, without near-duplicates. */
export function rankCatalogFoods(
  foods: CatalogFood[],
  context: RankingContext,
): CatalogFood[] {
  return removeDuplicates(sortByScore(foods, food => scoreFood(food, context)));
}

/** The foods that match the query, best first. */
export function rankCustomFoods(foods: Food[], query: ParsedQuery): Food[] {
  return sortByScore(foods, food =>
    scoreName(query, food.name, splitSearchWords(food.brand ?? '')),
  );
}
