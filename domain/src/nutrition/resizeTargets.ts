import { clamp } from 'es-toolkit';
import { KCAL_PER_GRAM } from './nutrients.ts';
import { TARGET_MACRO_G_RANGE, type Targets } from './targets.ts';

function roundMacro(grams: number): number {
  return clamp(
    Math.round(grams),
    TARGET_MACRO_G_RANGE.min,
    TARGET_MACRO_G_RANGE.max,
  );
}

/**
 * Starts from the current macros, which the user may have set by hand. Fat keeps its
 * share of energy and carbs take the rest of the change; protein falls only once carbs are 0.
 */
export function resizeTargets(targets: Targets, kcal: number): Targets {
  const fatG = (targets.fatG * kcal) / targets.kcal;
  const remainingChangeKcal =
    kcal - targets.kcal - (fatG - targets.fatG) * KCAL_PER_GRAM.fat;
  const carbsKcal = targets.carbsG * KCAL_PER_GRAM.carbs + remainingChangeKcal;
  const proteinG =
    targets.proteinG + Math.min(0, carbsKcal) / KCAL_PER_GRAM.protein;
  return {
    ...targets,
    kcal,
    proteinG: roundMacro(proteinG),
    carbsG: roundMacro(carbsKcal / KCAL_PER_GRAM.carbs),
    fatG: roundMacro(fatG),
  };
}

/** The carbs target that offsets the energy of new protein and fat targets. */
export function calculateRemainingCarbsG(
  targets: Targets,
  { proteinG = targets.proteinG, fatG = targets.fatG }: Partial<Targets>,
): number {
  const addedKcal =
    (proteinG - targets.proteinG) * KCAL_PER_GRAM.protein +
    (fatG - targets.fatG) * KCAL_PER_GRAM.fat;
  return roundMacro(targets.carbsG - addedKcal / KCAL_PER_GRAM.carbs);
}
