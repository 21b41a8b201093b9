import { type Food, splitSearchWords } from '@sorrel/domain';
import { type CatalogFood, type FoodKind } from '../catalogFood.ts';
import { listSignificantWords, scoreName } from './scoreName.ts';
import type { SearchTerm } from './searchTerms.ts';

const KIND_POINTS: Record<FoodKind, number> = {
  common: 8,
  plain: 0,
  dish: -2,
  product: -24,
};
/** Larger than any other difference, so that logged foods come first. */
const LOGGED_POINTS = 1000;
const STAPLE_POINTS = 2;
const NAMED_BRAND_POINTS = 12;
const POINTS_PER_TENFOLD_SCANS = 3;
const SYNONYM_PENALTY = 1;
const FOREIGN_NAME_PENALTY = 9;
const DUPLICATE_KCAL_TOLERANCE = { ratio: 0.2, kcal: 10 };

type RankingContext = {
  terms: SearchTerm[];
  language: string;
  loggedFoodIds?: ReadonlySet<string>;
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

function scorePopularity({ kind, popularity }: CatalogFood): number {
  return kind === 'product'
    ? Math.log10(1 + popularity) * POINTS_PER_TENFOLD_SCANS
    : popularity * STAPLE_POINTS;
}

function scoreFood(
  food: CatalogFood,
  { terms, language, loggedFoodIds }: RankingContext,
): number {
  const brandWords = splitSearchWords(food.brand ?? '');
  const nameScore = Math.max(
    scoreName(terms, food.name, brandWords),
    ...food.synonyms.map(
      synonym => scoreName(terms, synonym, brandWords) - SYNONYM_PENALTY,
    ),
    ...Object.entries(food.localizedNames).map(
      ([nameLanguage, name]) =>
        scoreName(terms, name, brandWords) -
        (nameLanguage === language ? 0 : FOREIGN_NAME_PENALTY),
    ),
  );
  const isBrandNamed =
    brandWords.length > 0 &&
    brandWords.every(word => terms.some(term => term.word === word));
  return (
    nameScore +
    KIND_POINTS[food.kind] +
    scorePopularity(food) +
    (isBrandNamed ? NAMED_BRAND_POINTS : 0) +
    (loggedFoodIds?.has(food.id) ? LOGGED_POINTS : 0)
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

/** The foods that match every term, best first, without near-duplicates. */
export function rankCatalogFoods(
  foods: CatalogFood[],
  context: RankingContext,
): CatalogFood[] {
  return removeDuplicates(sortByScore(foods, food => scoreFood(food, context)));
}

/** The foods that match every term, best first. */
export function rankCustomFoods(foods: Food[], terms: SearchTerm[]): Food[] {
  return sortByScore(foods, food =>
    scoreName(terms, food.name, splitSearchWords(food.brand ?? '')),
  );
}
