import {
  AMOUNT_RANGE,
  type FoodPublisher,
  idSchema,
  isInRange,
  MAX_PORTION_COUNT,
  type Portion,
  roundTo,
  selectFoodPicture,
} from '@sorrel/domain';
import { uniqBy } from 'es-toolkit';
import type { CatalogFood } from '../catalogFood.ts';
import { listRegionalNames } from '../search/regionalNames.ts';
import { cleanBrand, cleanFoodName, cleanText } from './cleanText.ts';
import type { ParsedFood, SkipReason } from './parsedFood.ts';
import { validateNutrients } from './validateNutrients.ts';

function cleanPortions(portions: Portion[]): Portion[] {
  const validPortions = portions
    .map(({ name, amount }) => ({
      name: cleanText(name),
      amount: roundTo(amount, 1),
    }))
    .filter(
      ({ name, amount }) =>
        name !== '' && amount > 0 && amount <= AMOUNT_RANGE.max,
    );
  return uniqBy(validPortions, portion => portion.name).slice(
    0,
    MAX_PORTION_COUNT,
  );
}

function cleanLocalizedNames(
  localizedNames: Record<string, string>,
  defaultName: string,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(localizedNames)
      .map(([language, name]) => [language, cleanFoodName(name)] as const)
      .filter(([, name]) => name !== '' && name !== defaultName),
  );
}

/** Returns the row to store, or the reason to skip `food`. */
export function validateFood(
  publisher: FoodPublisher,
  food: ParsedFood,
): CatalogFood | SkipReason {
  const { sourceRef, stableKey = sourceRef, servingG = 0 } = food;
  const name = cleanFoodName(food.name);
  const nutrients = validateNutrients(food);
  if (!idSchema.safeParse(stableKey).success) {
    return 'malformed row';
  }
  if (!/[\p{L}\p{N}]/u.test(name)) {
    return 'no name';
  }
  if (typeof nutrients === 'string') {
    return nutrients;
  }
  return {
    id: `${publisher}:${stableKey}`,
    kind: food.kind,
    publisher,
    sourceRef,
    name,
    localizedNames: cleanLocalizedNames(food.localizedNames ?? {}, name),
    synonyms: listRegionalNames(name),
    brand: cleanBrand(food.brand ?? '') || null,
    barcode: food.barcode ?? null,
    unit: food.unit ?? 'g',
    ...nutrients,
    servingG: isInRange(servingG, AMOUNT_RANGE) ? roundTo(servingG, 1) : null,
    portions: cleanPortions(food.portions ?? []),
    picture: selectFoodPicture(`${name}, ${food.category ?? ''}`),
    popularity: food.popularity ?? 0,
  };
}
