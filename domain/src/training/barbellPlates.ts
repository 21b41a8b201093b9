import { roundTo } from '../units/roundTo.ts';
import { convertFromMetric, type Units } from '../units/units.ts';
import type { Exercise } from './exercise.ts';

/** Every value is in the unit given to `calculatePlateLoading`. */
type PlateLoading = {
  barWeight: number;
  platesPerSide: number[];
  remainder: number;
};

export const BARBELL_SETS = {
  kg: { barWeight: 20, plates: [25, 20, 15, 10, 5, 2.5, 1.25] },
  lb: { barWeight: 45, plates: [45, 35, 25, 10, 5, 2.5] },
};

/** Loaded at one end only, or on a bar of another weight. */
const SPECIAL_BAR_EXERCISE_IDS = [
  'landmine-press',
  't-bar-row',
  'trap-bar-deadlift',
];

export function hasStandardBar({ id, equipment, measure }: Exercise): boolean {
  return (
    equipment.includes('barbell') &&
    measure === 'load_reps' &&
    !SPECIAL_BAR_EXERCISE_IDS.includes(id)
  );
}

/** The plates for each side of a standard bar, or `null` when `loadKg` is lighter than the bar. */
export function calculatePlateLoading(
  loadKg: number,
  unit: Units['weight'],
): PlateLoading | null {
  const { barWeight, plates } = BARBELL_SETS[unit];
  let remainder = roundTo(convertFromMetric(loadKg, unit), 2) - barWeight;
  if (remainder < 0) {
    return null;
  }
  const platesPerSide: number[] = [];
  for (const plate of plates) {
    while (remainder >= 2 * plate) {
      platesPerSide.push(plate);
      remainder -= 2 * plate;
    }
  }
  return { barWeight, platesPerSide, remainder: roundTo(remainder, 2) };
}
