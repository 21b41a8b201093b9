import {
  FOOD_PUBLISHERS,
  type NutrientsPer100,
  nutrientsPer100Schema,
  roundTo,
  selectFoodPicture,
} from '@sorrel/domain';
import { mapValues, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { CatalogFood } from '../catalogFood.ts';
import { listRegionalNames } from '../search/regionalNames.ts';
import {
  COMMON_FOOD_ROWS,
  type CommonFoodRow,
  STAPLE_SLUGS,
} from './commonFoods.data.ts';

export type CommonFood = {
  slug: string;
  sourceFoodId: string;
  /** The mass of one g or ml. */
  gramsPerUnit: number;
  details: Omit<CatalogFood, keyof NutrientsPer100>;
};

const sourceFoodIdSchema = z.tuple([z.enum(FOOD_PUBLISHERS), z.string()]);

function parseCommonFood(row: CommonFoodRow): CommonFood {
  const [slug, sourceFoodId, name, de, fr, synonyms, amounts, densityGPerMl] =
    row;
  const [publisher, sourceRef] = sourceFoodIdSchema.parse(
    sourceFoodId.split(':'),
  );
  const portions = Object.entries(amounts).map(([portionName, amount]) => ({
    name: portionName,
    amount,
  }));
  return {
    slug,
    sourceFoodId,
    gramsPerUnit: densityGPerMl ?? 1,
    details: {
      id: `common:${slug}`,
      kind: 'common',
      publisher,
      sourceRef,
      name,
      localizedNames: { de, fr },
      synonyms: uniq([
        ...synonyms,
        ...[name, ...synonyms].flatMap(listRegionalNames),
      ]),
      brand: null,
      barcode: null,
      unit: densityGPerMl ? 'ml' : 'g',
      servingG: portions[0]?.amount ?? null,
      portions,
      picture: selectFoodPicture(name),
      popularity: STAPLE_SLUGS.toReversed().indexOf(slug) + 1,
    },
  };
}

export const COMMON_FOODS = COMMON_FOOD_ROWS.map(parseCommonFood);

/** Combines a common food with its source food's values, converted to per 100 ml for a liquid. */
export function resolveCommonFood(
  { details, gramsPerUnit }: CommonFood,
  sourceFood: CatalogFood,
): CatalogFood {
  const nutrients = mapValues(nutrientsPer100Schema.parse(sourceFood), value =>
    value === null ? null : roundTo(value * gramsPerUnit, 2),
  );
  return { ...details, ...nutrientsPer100Schema.parse(nutrients) };
}
