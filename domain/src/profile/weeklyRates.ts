import { convertToMetric, type Units } from '../units/units.ts';
import { type Goal, MAX_WEEKLY_RATE_KG } from './profile.ts';

type WeightUnit = Units['weight'];

const RATE_STEPS: Record<WeightUnit, number[]> = {
  kg: [0.25, 0.5, 0.75, 1],
  lb: [0.5, 1, 1.5, 2],
};
const DEFAULT_RATES: Record<WeightUnit, Record<Goal, number>> = {
  kg: { lose: 0.5, keep: 0, gain: 0.25 },
  lb: { lose: 1, keep: 0, gain: 0.5 },
};

/** The rates to offer for `goal`, which are round numbers in `unit`. */
export function listWeeklyRatesKg(goal: Goal, unit: WeightUnit): number[] {
  const maxRateKg = goal === 'keep' ? 0 : MAX_WEEKLY_RATE_KG[goal];
  return RATE_STEPS[unit]
    .map(rate => convertToMetric(rate, unit))
    .filter(rateKg => rateKg <= maxRateKg);
}

export function getDefaultWeeklyRateKg(goal: Goal, unit: WeightUnit): number {
  return convertToMetric(DEFAULT_RATES[unit][goal], unit);
}
