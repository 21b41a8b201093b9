import {
  convertToMetric,
  type FoodUnit,
  normalizeBarcode,
} from '@sorrel/domain';
import { z } from 'zod';
import type { ParsedNutrients, ParsedRow } from '../parsedFood.ts';
import { normalizeUsBarcode, subtractFiber } from './values.ts';

/** Labels in these countries include fiber in carbohydrate. */
const NORTH_AMERICAN_COUNTRIES = new Set(['en:united-states', 'en:canada']);
const UPC_PREFIX = '00';
const LOCALIZED_NAME_PATTERN = /^product_name_([a-z]{2})$/;

// Contributors' data holds any type in any field, so a field of the wrong type is unknown.
const textSchema = z.string().default('').catch('');
const numberSchema = z
  .union([z.number(), z.string().trim().min(1).pipe(z.coerce.number())])
  .optional()
  .catch(undefined);
const fieldsSchema = z
  .custom<Record<string, unknown>>(value => typeof value === 'object')
  .nullish()
  .catch(undefined);
const nutrientSchema = z
  .object({ value: numberSchema, source: textSchema })
  .optional()
  .catch(undefined);

const productSchema = z.object({
  code: textSchema,
  product_name: textSchema,
  brands: textSchema,
  countries_tags: z.array(z.string()).default([]).catch([]),
  pnns_groups_2: textSchema,
  unique_scans_n: numberSchema.pipe(z.int32().min(0).default(0)).catch(0),
  serving_size: textSchema,
  serving_quantity: numberSchema,
  serving_quantity_unit: textSchema,
  product_quantity: numberSchema,
  product_quantity_unit: textSchema,
  nutriments: fieldsSchema,
  nutrition: z
    .object({
      aggregated_set: z
        .object({
          per: textSchema,
          preparation: textSchema,
          nutrients: fieldsSchema,
        })
        .optional(),
    })
    .optional()
    .catch(undefined),
});

type Product = z.infer<typeof productSchema>;

/** Reads the current layout, `nutrition`, or else the older `nutriments`. Estimates and values after preparation are unknown. */
function getNutrient(
  { nutrition, nutriments }: Product,
  name: string,
): number | undefined {
  const set = nutrition?.aggregated_set;
  if (!set) {
    return numberSchema.parse(nutriments?.[`${name}_100g`]);
  }
  const nutrient = nutrientSchema.parse(set.nutrients?.[name]);
  const isDeclared =
    /^100(g|ml)$/.test(set.per) &&
    set.preparation !== 'prepared' &&
    nutrient?.source !== 'estimate';
  return isDeclared ? nutrient?.value : undefined;
}

function hasNorthAmericanLabel({
  code,
  countries_tags: countries,
}: Product): boolean {
  const isNorthAmerican = (country: string): boolean =>
    NORTH_AMERICAN_COUNTRIES.has(country);
  return (
    countries.some(isNorthAmerican) &&
    (countries.every(isNorthAmerican) ||
      code.padStart(14, '0').startsWith(UPC_PREFIX))
  );
}

function getAvailableCarbs(product: Product, fiberG = 0): number | undefined {
  const totalCarbsG = getNutrient(product, 'carbohydrates-total');
  if (totalCarbsG !== undefined) {
    return subtractFiber(totalCarbsG, fiberG);
  }
  const carbsG = getNutrient(product, 'carbohydrates');
  const includesFiber =
    carbsG !== undefined && carbsG >= fiberG && hasNorthAmericanLabel(product);
  return includesFiber ? subtractFiber(carbsG, fiberG) : carbsG;
}

function parseNutrients(product: Product): ParsedNutrients {
  const kilojoules =
    getNutrient(product, 'energy-kj') ?? getNutrient(product, 'energy');
  const fiberPer100 = getNutrient(product, 'fiber');
  return {
    kcalPer100:
      getNutrient(product, 'energy-kcal') ??
      (kilojoules && convertToMetric(kilojoules, 'kj')),
    proteinPer100: getNutrient(product, 'proteins'),
    carbsPer100: getAvailableCarbs(product, fiberPer100),
    fatPer100: getNutrient(product, 'fat'),
    fiberPer100,
    sugarsPer100: getNutrient(product, 'sugars'),
    saturatedFatPer100: getNutrient(product, 'saturated-fat'),
    saltPer100: getNutrient(product, 'salt'),
  };
}

/** "100g" also stands for 100 ml when the product is sold or served by volume. */
function getUnit(product: Product): FoodUnit {
  const isByVolume =
    product.nutrition?.aggregated_set?.per === '100ml' ||
    (product.serving_quantity_unit ||
      parseServingSize(product)?.unit ||
      product.product_quantity_unit) === 'ml';
  return isByVolume ? 'ml' : 'g';
}

/** Reads the metric amount of a text such as "0.25 cup (28 g)". */
function parseServingSize(
  product: Product,
): { amount: number; unit: string } | undefined {
  const [, amount, unit] =
    /(\d+(?:[.,]\d+)?) ?(g|ml)(?:r|rams?)?\b/.exec(
      product.serving_size.toLowerCase(),
    ) ?? [];
  return amount && unit
    ? { amount: Number(amount.replace(',', '.')), unit }
    : undefined;
}

function parseLocalizedNames(
  fields: Record<string, unknown>,
): Record<string, string> {
  const names: Record<string, string> = {};
  for (const key of Object.keys(fields)) {
    const language = LOCALIZED_NAME_PATTERN.exec(key)?.[1];
    if (language) {
      names[language] = textSchema.parse(fields[key]);
    }
  }
  return names;
}

/** Reads only the fields that describe the product, never those about contributors. */
export function parseProduct(fields: Record<string, unknown>): ParsedRow {
  const product = productSchema.parse(fields);
  const barcode = hasNorthAmericanLabel(product)
    ? normalizeUsBarcode(product.code)
    : normalizeBarcode(product.code);
  if (!barcode) {
    return 'invalid barcode';
  }
  const localizedNames = parseLocalizedNames(fields);
  const servingG =
    parseServingSize(product)?.amount ?? product.serving_quantity;
  return {
    stableKey: barcode,
    sourceRef: product.code,
    kind: 'product',
    name:
      [
        localizedNames.en,
        product.product_name,
        ...Object.values(localizedNames),
      ].find(name => name?.trim()) ?? '',
    localizedNames,
    category: product.pnns_groups_2,
    brand: product.brands.split(',')[0],
    barcode,
    unit: getUnit(product),
    nutrients: parseNutrients(product),
    servingG,
    portions: [
      { name: 'serving', amount: servingG ?? 0 },
      { name: 'pack', amount: product.product_quantity ?? 0 },
    ],
    popularity: product.unique_scans_n,
  };
}
