import {
  type DetailedNutrients,
  ENTRY_KCAL_RANGE,
  ENTRY_MACRO_G_RANGE,
  GRAMS_PER_100_RANGE,
  KCAL_PER_100_RANGE,
  type Macro,
  type Nutrients,
  type OptionalNutrient,
} from '@sorrel/domain';
import { mapValues } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { createNumberField, type NumberField } from './numberField.helper';
import type { QuantityFormatter } from './quantityFormat.helper';

export type NutrientName = keyof Nutrients | OptionalNutrient;

export type NutrientTexts = Record<NutrientName, string>;

type NutrientFieldOptions = {
  /** The g or ml that the values are for, which limits them. `null` when unknown. */
  amount: number | null;
  initialValues?: DetailedNutrients;
};

export type NutrientFields = {
  initialTexts: NutrientTexts;
  schema: z.ZodType<DetailedNutrients, NutrientTexts>;
};

/** The rules of a form's nutrient fields. An empty macro is 0, and an empty optional nutrient is unknown. */
export function createNutrientFields(
  { amount, initialValues }: NutrientFieldOptions,
  formatter: QuantityFormatter,
  t: TFunction,
): NutrientFields {
  function createField(name: NutrientName): NumberField {
    const [per100Range, entryRange] =
      name === 'kcal'
        ? [KCAL_PER_100_RANGE, ENTRY_KCAL_RANGE]
        : [GRAMS_PER_100_RANGE, ENTRY_MACRO_G_RANGE];
    return createNumberField(
      {
        quantity: name === 'kcal' ? 'energy' : 'g',
        range:
          amount === null
            ? entryRange
            : { min: 0, max: (per100Range.max * amount) / 100 },
        initialValue: initialValues?.[name],
        decimalCount: name === 'salt' ? 2 : 1,
      },
      formatter,
      t,
    );
  }

  const fields = {
    kcal: createField('kcal'),
    protein: createField('protein'),
    carbs: createField('carbs'),
    fat: createField('fat'),
    fiber: createField('fiber'),
    sugars: createField('sugars'),
    saturatedFat: createField('saturatedFat'),
    salt: createField('salt'),
  };
  const createMacroSchema = (macro: Macro): NumberField['schema'] =>
    fields[macro].optionalSchema.transform(grams => grams ?? 0);

  return {
    initialTexts: mapValues(fields, field => field.initialText),
    schema: z.object({
      ...mapValues(fields, field => field.optionalSchema),
      kcal: fields.kcal.schema,
      protein: createMacroSchema('protein'),
      carbs: createMacroSchema('carbs'),
      fat: createMacroSchema('fat'),
    }),
  };
}
