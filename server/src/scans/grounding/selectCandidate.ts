import {
  KCAL_PER_GRAM,
  MACROS,
  type NutrientsPer100,
  type ScanCandidate,
} from '@sorrel/domain';
import { minBy, sumBy } from 'es-toolkit';

/** Keeps a few kcal of difference in a vegetable or a drink from counting as a large ratio. */
const ENERGY_OFFSET_KCAL = 40;
/** The distance that one position in the search results is worth. */
const DISTANCE_PER_RANK = 0.04;

function calculateEnergyRatio(
  first: NutrientsPer100,
  second: NutrientsPer100,
): number {
  const energies = [first, second].map(
    ({ kcalPer100 }) => kcalPer100 + ENERGY_OFFSET_KCAL,
  );
  return Math.max(...energies) / Math.min(...energies);
}

/** The energy that the two attribute to different macros, as a share of the estimate's. */
function calculateMacroDistance(
  per100: NutrientsPer100,
  estimate: NutrientsPer100,
): number {
  const differenceKcal = sumBy(
    MACROS,
    macro =>
      Math.abs(per100[`${macro}Per100`] - estimate[`${macro}Per100`]) *
      KCAL_PER_GRAM[macro],
  );
  return differenceKcal / 2 / (estimate.kcalPer100 + ENERGY_OFFSET_KCAL);
}

/**
 * Of `candidates`, best name match first, selects one whose energy is within
 * `maxEnergyRatio` of `estimate`, weighing its rank against its distance from `estimate`.
 */
export function selectCandidate(
  candidates: ScanCandidate[],
  estimate: NutrientsPer100,
  maxEnergyRatio: number,
): ScanCandidate | undefined {
  return minBy(
    candidates.filter(
      ({ per100 }) => calculateEnergyRatio(per100, estimate) <= maxEnergyRatio,
    ),
    candidate =>
      Math.log(calculateEnergyRatio(candidate.per100, estimate)) +
      calculateMacroDistance(candidate.per100, estimate) +
      candidates.indexOf(candidate) * DISTANCE_PER_RANK,
  );
}
