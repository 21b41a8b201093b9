import type { INestApplication } from '@nestjs/common';
import {
  type Food,
  foodDetailsSchema,
  nutrientsPer100Schema,
} from '@sorrel/domain';
import {
  type CatalogFood,
  DEFAULT_LANGUAGE,
  localizeFood,
} from '../../src/foods/catalogFood.ts';
import {
  COMMON_FOODS,
  type CommonFood,
} from '../../src/foods/common/commonFoods.ts';
import { FoodsRepository } from '../../src/foods/foods.repository.ts';
import { SAMPLE_PRODUCTS } from './sampleProducts.data.ts';
import { TYPICAL_NUTRIENTS } from './typicalNutrients.data.ts';

function buildCommonFood({ slug, details }: CommonFood): CatalogFood {
  const [
    kcalPer100,
    proteinPer100,
    carbsPer100,
    fatPer100,
    fiberPer100,
    sugarsPer100,
    saturatedFatPer100,
    saltPer100,
  ] = TYPICAL_NUTRIENTS[slug] ?? [];
  return {
    ...details,
    ...nutrientsPer100Schema.parse({
      kcalPer100,
      proteinPer100,
      carbsPer100,
      fatPer100,
      fiberPer100,
      sugarsPer100,
      saturatedFatPer100,
      saltPer100,
    }),
  };
}

function buildProduct(product: { barcode: string }): CatalogFood {
  const details = foodDetailsSchema.parse(product);
  return {
    ...details,
    id: `openfoodfacts:${details.barcode}`,
    kind: 'product',
    publisher: 'openfoodfacts',
    sourceRef: product.barcode,
    localizedNames: {},
    synonyms: [],
    popularity: 0,
  };
}

const FOODS_BY_SLUG = new Map([
  ...COMMON_FOODS.map(food => [food.slug, buildCommonFood(food)] as const),
  ...Object.entries(SAMPLE_PRODUCTS).map(
    ([slug, product]) => [slug, buildProduct(product)] as const,
  ),
]);

/** A common food with its typical values, or a sample product. */
export function getSeededFood(slug: string): Food {
  const food = FOODS_BY_SLUG.get(slug);
  if (!food) {
    throw new Error(
      `slug must name a common food or a sample product, received "${slug}"`,
    );
  }
  return localizeFood(food, DEFAULT_LANGUAGE);
}

/** Stores the sample products, and the common foods whose source food has not been imported. */
export async function seedFoods(app: INestApplication): Promise<void> {
  const foodsRepository = app.get(FoodsRepository);
  const sourceFoods = await foodsRepository.listFoods(
    COMMON_FOODS.map(food => food.sourceFoodId),
  );
  const importedIds = new Set(sourceFoods.map(food => food.id));
  await foodsRepository.upsertFoods([
    ...COMMON_FOODS.filter(food => !importedIds.has(food.sourceFoodId)).map(
      buildCommonFood,
    ),
    ...Object.values(SAMPLE_PRODUCTS).map(buildProduct),
  ]);
  await foodsRepository.refreshWords();
}
