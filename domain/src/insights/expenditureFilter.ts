import { KCAL_PER_KG } from '../nutrition/calculateTargets.ts';

// A Kalman filter over body weight and daily expenditure; see docs/calculations.md.
// `SD` is a standard deviation.

const FORMULA_SD_KCAL = 350;
const DAILY_DRIFT_SD_KCAL = 6;
/** Above a scale's daily scatter of about 0.5 kg, because consecutive readings are correlated. */
const SCALE_SD_KG = 0.8;
const UNKNOWN_WEIGHT_SD_KG = 10_000;

export type FilterState = {
  weightKg: number;
  /** Excludes workouts. */
  expenditureKcal: number;
  weightVariance: number;
  expenditureVariance: number;
  covariance: number;
};

export function createFilterState(formulaKcal: number): FilterState {
  return {
    weightKg: 0,
    expenditureKcal: formulaKcal,
    weightVariance: UNKNOWN_WEIGHT_SD_KG ** 2,
    expenditureVariance: FORMULA_SD_KCAL ** 2,
    covariance: 0,
  };
}

/** Advances by one day. `gainKg` is that day's weight change before expenditure is subtracted. */
export function predictNextDay(
  state: FilterState,
  gainKg: number,
  gainVariance: number,
): FilterState {
  return {
    weightKg: state.weightKg + gainKg - state.expenditureKcal / KCAL_PER_KG,
    expenditureKcal: state.expenditureKcal,
    weightVariance:
      state.weightVariance +
      gainVariance +
      state.expenditureVariance / KCAL_PER_KG ** 2 -
      (2 * state.covariance) / KCAL_PER_KG,
    expenditureVariance: state.expenditureVariance + DAILY_DRIFT_SD_KCAL ** 2,
    covariance: state.covariance - state.expenditureVariance / KCAL_PER_KG,
  };
}

/** Corrects both values by the difference between `scaleKg` and the predicted weight. */
export function applyWeighIn(state: FilterState, scaleKg: number): FilterState {
  const residualKg = scaleKg - state.weightKg;
  const residualVariance = state.weightVariance + SCALE_SD_KG ** 2;
  const weightFactor = state.weightVariance / residualVariance;
  const expenditureFactor = state.covariance / residualVariance;
  return {
    weightKg: state.weightKg + weightFactor * residualKg,
    expenditureKcal: state.expenditureKcal + expenditureFactor * residualKg,
    weightVariance: (1 - weightFactor) * state.weightVariance,
    expenditureVariance:
      state.expenditureVariance - expenditureFactor * state.covariance,
    covariance: (1 - weightFactor) * state.covariance,
  };
}
