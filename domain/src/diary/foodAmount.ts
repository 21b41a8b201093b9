import type { Food, Portion } from '../foods/food.ts';
import {
  AMOUNT_RANGE,
  calculateNutrients,
  type Nutrients,
} from '../nutrition/nutrients.ts';
import { isInRange } from '../validation/schemas.ts';

/** `count` portions or, without a portion, `count` of the food's unit. */
export type FoodAmount = { count: number; portion: Portion | null };

export type MeasuredFood = { food: Food; amount: FoodAmount };

const SERVING_PORTION_NAME = 'serving';

/** In the food's unit, g or ml. */
export function getTotalAmount({ count, portion }: FoodAmount): number {
  return count * (portion?.amount ?? 1);
}

export function isValidAmount(amount: FoodAmount): boolean {
  return isInRange(getTotalAmount(amount), AMOUNT_RANGE);
}

export function calculateMeasuredNutrients({
  food,
  amount,
}: MeasuredFood): Nutrients {
  return calculateNutrients(food, getTotalAmount(amount));
}

/** The food's named portions, and its serving when none of them has that size. */
export function listPortions({ portions, servingG }: Food): Portion[] {
  const isServingListed = portions.some(
    ({ name, amount }) => amount === servingG || name === SERVING_PORTION_NAME,
  );
  return servingG === null || isServingListed
    ? portions
    : [{ name: SERVING_PORTION_NAME, amount: servingG }, ...portions];
}

/** One usual portion, or 100 g or ml of a food that has none. */
export function getDefaultAmount(food: Food): FoodAmount {
  const portions = listPortions(food).filter(({ amount }) =>
    isInRange(amount, AMOUNT_RANGE),
  );
  const portion =
    portions.find(({ amount }) => amount === food.servingG) ?? portions[0];
  return portion ? { count: 1, portion } : { count: 100, portion: null };
}

/** Applies an earlier amount to `food`, whose portion of that name may have another size by now. */
export function applyAmount(
  food: Food,
  { count, portion }: FoodAmount,
): MeasuredFood {
  const currentPortion = listPortions(food).find(
    ({ name }) => name === portion?.name,
  );
  const amount = { count, portion: currentPortion ?? portion };
  return {
    food,
    amount: isValidAmount(amount) ? amount : getDefaultAmount(food),
  };
}
