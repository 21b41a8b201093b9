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
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { createNumberField } from './numberField.helper';
import {
  createNutrientFields,
  type NutrientTexts,
} from './nutrientFields.helper';
import {
  createQuantityFormatter,
  type QuantityFormatter,
} from './quantityFormat.helper';

export const VALUE_BASES = ['per100', 'perServing'] as const;

export type CustomFoodTexts = {
  name: string;
  brand: string;
  barcode: string;
  unit: FoodUnit;
  basis: (typeof VALUE_BASES)[number];
  energyUnit: Units['energy'];
  serving: string;
  nutrients: NutrientTexts;
  portions: { name: string; amount: string }[];
};

export type CustomFoodValues = Omit<CustomFood, 'correctedFoodId'>;

type FormContext = {
  /** The food that is being edited or corrected. */
  food?: Food;
  formatter: QuantityFormatter;
  t: TFunction;
};

/** Labels round their values, and a syrup weighs up to 1.5 g per ml. */
const MAX_MACRO_GRAMS_PER_UNIT: Record<FoodUnit, number> = { g: 1.05, ml: 1.5 };

export function getInitialFoodTexts({
  food,
  formatter,
  t,
}: FormContext): CustomFoodTexts {
  const initialValues = food && calculateDetailedNutrients(food, 100);
  return {
    name: food?.name ?? '',
    brand: food?.brand ?? '',
    barcode: food?.barcode ? formatBarcode(food.barcode) : '',
    unit: food?.unit ?? 'g',
    basis: 'per100',
    energyUnit: formatter.units.energy,
    serving: food?.servingG
      ? formatter.formatInput('count', food.servingG)
      : '',
    nutrients: createNutrientFields(
      { amount: 100, initialValues },
      formatter,
      t,
    ).initialTexts,
    portions: (food?.portions ?? []).map(({ name, amount }) => ({
      name,
      amount: formatter.formatInput('count', amount),
    })),
  };
}

function createNutrientsSchema(
  { unit, energyUnit }: CustomFoodTexts,
  amount: number | null,
  { food, formatter, t }: FormContext,
): z.ZodType<DetailedNutrients, NutrientTexts> {
  const labelFormatter = createQuantityFormatter(
    formatter.locale,
    { ...formatter.units, energy: energyUnit },
    t,
  );
  const initialValues = food && calculateDetailedNutrients(food, 100);
  const { schema } = createNutrientFields(
    { amount, initialValues },
    labelFormatter,
    t,
  );
  if (amount === null) {
    return schema;
  }
  return schema.refine(
    ({ protein, carbs, fat }) =>
      protein + carbs + fat <= amount * MAX_MACRO_GRAMS_PER_UNIT[unit],
    {
      path: ['carbs'],
      message: t('customFoods.macrosTooHigh', {
        amount: formatter.formatQuantity(unit, amount),
      }),
    },
  );
}

/** The rules depend on the unit, the basis and the serving size in `texts`. */
export function createCustomFoodSchema(
  texts: CustomFoodTexts,
  context: FormContext,
): z.ZodType<CustomFoodValues, CustomFoodTexts> {
  const { food, formatter, t } = context;
  const sizeField = createNumberField(
    { quantity: texts.unit, range: { min: 0.1, max: AMOUNT_RANGE.max } },
    formatter,
    t,
  );
  const isPerServing = texts.basis === 'perServing';
  const basisAmount = isPerServing
    ? (sizeField.schema.safeParse(texts.serving).data ?? null)
    : 100;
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
      basis: z.enum(VALUE_BASES),
      energyUnit: unitsSchema.shape.energy,
      serving: isPerServing ? sizeField.schema : sizeField.optionalSchema,
      nutrients: createNutrientsSchema(texts, basisAmount, context),
      portions: z.array(
        z.object({ name: requiredNameSchema, amount: sizeField.schema }),
      ),
    })
    .transform(
      ({ name, brand, barcode, unit, serving, nutrients, portions }) => ({
        name,
        brand: brand || null,
        barcode: normalizeTypedBarcode(barcode),
        unit,
        ...derivePer100(nutrients, basisAmount ?? 100),
        servingG: serving,
        portions,
        picture: name === food?.name ? food.picture : selectFoodPicture(name),
      }),
    );
}
