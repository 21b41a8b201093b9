import { clamp } from 'es-toolkit';
import { KCAL_PER_GRAM } from './nutrients.ts';
import { TARGET_MACRO_G_RANGE, type Targets } from './targets.ts';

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
  const roundMacro = (grams: number): number =>
    clamp(
      Math.round(grams),
      TARGET_MACRO_G_RANGE.min,
      TARGET_MACRO_G_RANGE.max,
    );
  return {
    ...targets,
    kcal,
    proteinG: roundMacro(proteinG),
    carbsG: roundMacro(carbsKcal / KCAL_PER_GRAM.carbs),
    fatG: roundMacro(fatG),
  };
}
