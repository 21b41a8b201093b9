import { KCAL_PER_GRAM, MACROS, type NutrientsPer100 } from '@sorrel/domain';
import { minBy, sumBy } from 'es-toolkit';
import type { CatalogFood } from '../../foods/catalogFood.ts';

export type NameMatch = {
  food: CatalogFood;
  per100: NutrientsPer100;
  similarity: number;
};

export const MIN_SIMILARITY = 0.4;
/** A less similar name needs closer agreement with the estimate. */
const CLOSE_MATCH_LIMITS = [
  { minSimilarity: 0.75, maxDistance: 0.65 },
  { minSimilarity: MIN_SIMILARITY, maxDistance: 0.25 },
];
const DISTANCE_PER_DISSIMILARITY = 1.5;
/** Favors the food that search also lists first. */
const COMMON_FOOD_DISTANCE_BONUS = 0.1;
/** Keeps a few kcal of difference in a vegetable or a drink from counting as a large ratio. */
const ENERGY_OFFSET_KCAL = 40;
/** A match's weight in the median halves with each such loss of similarity. */
const SIMILARITY_PER_HALVING = 0.06;

/** The logarithm of the energy ratio, plus the share of energy that the two attribute to different macros. */
function calculateDistance(
  per100: NutrientsPer100,
  estimate: NutrientsPer100,
): number {
  const estimateKcal = estimate.kcalPer100 + ENERGY_OFFSET_KCAL;
  const macroDifferenceKcal = sumBy(
    MACROS,
    macro =>
      Math.abs(per100[`${macro}Per100`] - estimate[`${macro}Per100`]) *
      KCAL_PER_GRAM[macro],
  );
  return (
    Math.abs(
      Math.log((per100.kcalPer100 + ENERGY_OFFSET_KCAL) / estimateKcal),
    ) +
    macroDifferenceKcal / 2 / estimateKcal
  );
}

/** Publishers disagree, so this takes the match with the median energy, weighted by similarity. */
export function findTypicalValues(
  matches: NameMatch[],
): NutrientsPer100 | undefined {
  const medianMatch = minBy(matches, ({ per100 }) =>
    sumBy(
      matches,
      other =>
        2 ** (other.similarity / SIMILARITY_PER_HALVING) *
        Math.abs(other.per100.kcalPer100 - per100.kcalPer100),
    ),
  );
  return medianMatch?.per100;
}

/** The match that best combines a similar name with values near `estimate`, if any is close. */
export function selectMatch(
  matches: NameMatch[],
  estimate: NutrientsPer100,
): NameMatch | undefined {
  const closeMatches = matches
    .map(match => ({
      ...match,
      distance: calculateDistance(match.per100, estimate),
    }))
    .filter(({ similarity, distance }) =>
      CLOSE_MATCH_LIMITS.some(
        limit =>
          similarity >= limit.minSimilarity && distance <= limit.maxDistance,
      ),
    );
  return minBy(
    closeMatches,
    ({ food, similarity, distance }) =>
      distance +
      (1 - similarity) * DISTANCE_PER_DISSIMILARITY -
      (food.kind === 'common' ? COMMON_FOOD_DISTANCE_BONUS : 0),
  );
}
