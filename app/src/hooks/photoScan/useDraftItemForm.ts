import { zodResolver } from '@hookform/resolvers/zod';
import {
  AMOUNT_RANGE,
  calculateDetailedNutrients,
  type DraftCandidate,
  type DraftItem,
  setDraftNutrients,
  swapDraftFood,
} from '@sorrel/domain';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type Formatter, useFormat } from '../../context/FormatContext';
import {
  createNumberField,
  type NumberField,
} from '../../helpers/numberField.helper';
import {
  createNutrientFields,
  type NutrientTexts,
} from '../../helpers/nutrientFields.helper';

type FormValues = { name: string; amount: string; nutrients: NutrientTexts };

export type DraftItemForm = {
  form: UseFormReturn<FormValues, unknown, DraftItem>;
  /** The item from which the nutrient fields were last filled. */
  baseItem: DraftItem;
  changeAmount: (text: string) => void;
  swapFood: (candidate: DraftCandidate) => void;
};

type ItemFields = {
  amountField: NumberField;
  nutrientFields: ReturnType<typeof createNutrientFields>;
  defaultValues: FormValues;
  schema: z.ZodType<DraftItem, FormValues>;
};

function createItemFields(
  item: DraftItem,
  formatter: Formatter,
  t: TFunction,
): ItemFields {
  const { amount, per100, unit } = item;
  const amountField = createNumberField(
    { quantity: unit, range: AMOUNT_RANGE, initialValue: amount },
    formatter,
    t,
  );
  const nutrientFields = createNutrientFields(
    { amount, initialValues: calculateDetailedNutrients(per100, amount) },
    formatter,
    t,
  );
  return {
    amountField,
    nutrientFields,
    defaultValues: {
      name: item.name,
      amount: amountField.initialText,
      nutrients: nutrientFields.initialTexts,
    },
    schema: z
      .object({
        name: z.string().trim().min(1, t('common.validation.name')),
        amount: amountField.schema,
        nutrients: nutrientFields.schema,
      })
      .transform(({ name, nutrients }) => ({
        ...setDraftNutrients(item, nutrients),
        name,
      })),
  };
}

/** A form whose nutrient fields follow the amount and the food. */
export function useDraftItemForm(initialItem: DraftItem): DraftItemForm {
  const { t } = useTranslation();
  const formatter = useFormat();
  const [baseItem, setBaseItem] = useState(initialItem);
  const { amountField, nutrientFields, defaultValues, schema } =
    createItemFields(baseItem, formatter, t);

  const form = useForm({
    defaultValues,
    resolver: zodResolver(schema),
  });

  function fillNutrientFields(item: DraftItem): void {
    const { nutrients } = createItemFields(item, formatter, t).defaultValues;
    setBaseItem(item);
    form.setValue('nutrients', nutrients, {
      shouldDirty: true,
    });
    form.clearErrors('nutrients');
  }

  return {
    form,
    baseItem,
    changeAmount(text) {
      form.setValue('amount', text, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
      const amount = amountField.schema.safeParse(text).data;
      const nutrients = nutrientFields.schema.safeParse(
        form.getValues('nutrients'),
      ).data;
      if (amount !== undefined) {
        fillNutrientFields({
          ...(nutrients ? setDraftNutrients(baseItem, nutrients) : baseItem),
          amount,
        });
      }
    },
    swapFood(candidate) {
      form.setValue('name', candidate.name, {
        shouldDirty: true,
        shouldValidate: true,
      });
      fillNutrientFields(swapDraftFood(baseItem, candidate));
    },
  };
}
