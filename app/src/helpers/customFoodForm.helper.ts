import {
  AMOUNT_RANGE,
  calculateDetailedNutrients,
  type CustomFood,
  derivePer100,
  type DetailedNutrients,
  type Food,
  type FoodUnit,
  formatBarcode,
  normalizeTypedBarcode,
  selectFoodPicture,
  type Units,
  unitsSchema,
} from '@sorrel/domain';
import { mapValues } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { createNumberField, type NumberField } from './numberField.helper';
import {
  createNutrientFields,
  type NutrientFields,
  type NutrientTexts,
} from './nutrientFields.helper';
import {
  createQuantityFormatter,
  type QuantityFormatter,
} from './quantityFormat.helper';

/** What the values of a label refer to. */
export type LabelBasis = {
  unit: FoodUnit;
  isPerServing: boolean;
  serving: string;
  energyUnit: Units['energy'];
};

export type CustomFoodTexts = LabelBasis & {
  name: string;
  brand: string;
  barcode: string;
  nutrients: NutrientTexts;
  portions: { name: string; amount: string }[];
};

export type CustomFoodValues = Omit<CustomFood, 'correctedFoodId'>;

type FoodFormContext = {
  /** The food that is being edited or corrected. */
  food?: Food;
  formatter: QuantityFormatter;
  t: TFunction;
};

/** Labels round their values, and a syrup weighs up to 1.5 g per ml. */
const MAX_MACRO_GRAMS_PER_UNIT: Record<FoodUnit, number> = { g: 1.05, ml: 1.5 };

function createSizeField(
  unit: FoodUnit,
  { formatter, t }: FoodFormContext,
): NumberField {
  return createNumberField(
    { quantity: unit, range: { min: 0.1, max: AMOUNT_RANGE.max } },
    formatter,
    t,
  );
}

/** The g or ml that the values are for, or `null` while the serving size is invalid. */
function getBasisAmount(
  { unit, isPerServing, serving }: LabelBasis,
  context: FoodFormContext,
): number | null {
  return isPerServing
    ? (createSizeField(unit, context).schema.safeParse(serving).data ?? null)
    : 100;
}

function createLabelFields(
  basis: LabelBasis,
  context: FoodFormContext,
): NutrientFields {
  const { food, formatter, t } = context;
  const amount = getBasisAmount(basis, context);
  return createNutrientFields(
    {
      amount,
      initialValues:
        food && amount ? calculateDetailedNutrients(food, amount) : undefined,
    },
    createQuantityFormatter(
      formatter.locale,
      { ...formatter.units, energy: basis.energyUnit },
      t,
    ),
    t,
  );
}

export function getInitialFoodTexts(
  context: FoodFormContext,
  isPerServing = false,
): CustomFoodTexts {
  const { food, formatter } = context;
  const basis = {
    unit: food?.unit ?? 'g',
    isPerServing,
    serving: food?.servingG
      ? formatter.formatInput('count', food.servingG)
      : '',
    energyUnit: formatter.units.energy,
  };
  return {
    ...basis,
    name: food?.name ?? '',
    brand: food?.brand ?? '',
    barcode: food?.barcode ? formatBarcode(food.barcode) : '',
    nutrients: createLabelFields(basis, context).initialTexts,
    portions: (food?.portions ?? []).map(({ name, amount }) => ({
      name,
      amount: formatter.formatInput('count', amount),
    })),
  };
}

/** The nutrient texts after `changes`: the food's own values are converted, and typed ones stay. */
export function convertNutrientTexts(
  texts: CustomFoodTexts,
  changes: Partial<LabelBasis>,
  context: FoodFormContext,
): NutrientTexts {
  const ownTexts = createLabelFields(texts, context).initialTexts;
  const convertedTexts = createLabelFields(
    { ...texts, ...changes },
    context,
  ).initialTexts;
  return mapValues(texts.nutrients, (text, name) =>
    text === ownTexts[name] ? convertedTexts[name] : text,
  );
}

function createNutrientsSchema(
  basis: LabelBasis,
  context: FoodFormContext,
): z.ZodType<DetailedNutrients, NutrientTexts> {
  const { schema } = createLabelFields(basis, context);
  const amount = getBasisAmount(basis, context);
  if (amount === null) {
    return schema;
  }
  return schema.refine(
    ({ protein, carbs, fat }) =>
      protein + carbs + fat <= amount * MAX_MACRO_GRAMS_PER_UNIT[basis.unit],
    {
      path: ['carbs'],
      message: context.t('customFoods.macrosTooHigh', {
        amount: context.formatter.formatQuantity(basis.unit, amount),
      }),
    },
  );
}

export function createCustomFoodSchema(
  basis: LabelBasis,
  context: FoodFormContext,
): z.ZodType<CustomFoodValues, CustomFoodTexts> {
  const { food, t } = context;
  const sizeField = createSizeField(basis.unit, context);
  const requiredNameSchema = z
    .string()
    .trim()
    .min(1, t('common.validation.name'));

  return z
    .object({
      name: requiredNameSchema,
      brand: z.string().trim(),
      barcode: z
        .string()
        .refine(
          code => code.trim() === '' || normalizeTypedBarcode(code) !== null,
          t('barcode.invalid.title'),
        ),
      unit: z.enum(['g', 'ml']),
      isPerServing: z.boolean(),
      energyUnit: unitsSchema.shape.energy,
      serving: basis.isPerServing ? sizeField.schema : sizeField.optionalSchema,
      nutrients: createNutrientsSchema(basis, context),
      portions: z.array(
        z.object({ name: requiredNameSchema, amount: sizeField.schema }),
      ),
    })
    .transform(
      ({
        name,
        brand,
        barcode,
        unit,
        isPerServing,
        serving,
        nutrients,
        portions,
      }) => ({
        name,
        brand: brand || null,
        barcode: normalizeTypedBarcode(barcode),
        unit,
        isPerServing,
        ...derivePer100(nutrients, getBasisAmount(basis, context) ?? 100),
        servingG: serving,
        portions,
        picture: name === food?.name ? food.picture : selectFoodPicture(name),
      }),
    );
}
