import { sumBy } from 'es-toolkit';
import {
  KCAL_PER_GRAM,
  type Macro,
  MACROS,
  type Nutrients,
} from '../nutrition/nutrients.ts';

/** Fiber and rounding leave a small part of declared energy unexplained by 4/4/9. */
const MAX_IGNORED_REMAINDER_RATIO = 0.1;

/** Divides `kcal` among its sources. `other` is energy without macros, such as alcohol or a quick add. */
export function splitEnergy(
  nutrients: Nutrients,
): Record<Macro | 'other', number> {
  const macroKcal = sumBy(
    MACROS,
    macro => nutrients[macro] * KCAL_PER_GRAM[macro],
  );
  const remainderKcal = nutrients.kcal - macroKcal;
  const otherKcal =
    remainderKcal > nutrients.kcal * MAX_IGNORED_REMAINDER_RATIO
      ? remainderKcal
      : 0;
  const factor = macroKcal > 0 ? (nutrients.kcal - otherKcal) / macroKcal : 0;
  return {
    protein: nutrients.protein * KCAL_PER_GRAM.protein * factor,
    carbs: nutrients.carbs * KCAL_PER_GRAM.carbs * factor,
    fat: nutrients.fat * KCAL_PER_GRAM.fat * factor,
    other: otherKcal,
  };
}
