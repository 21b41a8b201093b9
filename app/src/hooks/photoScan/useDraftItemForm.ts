import { zodResolver } from '@hookform/resolvers/zod';
import {
  AMOUNT_RANGE,
  calculateDetailedNutrients,
  type DraftCandidate,
  type DraftItem,
  setDraftNutrients,
  swapDraftFood,
} from '@sorrel/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '../../context/FormatContext';
import {
  createNutrientFields,
  type NutrientTexts,
} from '../../helpers/nutrientFields.helper';
import { useNumberFields } from '../useNumberFields';

type FormValues = { name: string; amount: string; nutrients: NutrientTexts };

export type DraftItemForm = {
  form: UseFormReturn<FormValues, unknown, DraftItem>;
  /** The item from which the nutrient fields were last filled. */
  baseItem: DraftItem;
  changeAmount: (text: string) => void;
  swapFood: (candidate: DraftCandidate) => void;
};

/** A form whose nutrient fields follow the amount and the food. */
export function useDraftItemForm(initialItem: DraftItem): DraftItemForm {
  const { t } = useTranslation();
  const formatter = useFormat();
  const [baseItem, setBaseItem] = useState(initialItem);
  const { amountField } = useNumberFields({
    amountField: {
      quantity: baseItem.unit,
      range: AMOUNT_RANGE,
      initialValue: initialItem.amount,
    },
  });
  const createFields = ({
    per100,
    amount,
  }: DraftItem): ReturnType<typeof createNutrientFields> =>
    createNutrientFields(
      { amount, initialValues: calculateDetailedNutrients(per100, amount) },
      formatter,
      t,
    );
  const nutrientFields = createFields(baseItem);

  const form = useForm({
    defaultValues: {
      name: initialItem.name,
      amount: amountField.initialText,
      nutrients: nutrientFields.initialTexts,
    },
    resolver: zodResolver(
      z
        .object({
          name: z.string().trim().min(1, t('common.validation.name')),
          amount: amountField.schema,
          nutrients: nutrientFields.schema,
        })
        .transform(({ name, nutrients }) => ({
          ...setDraftNutrients(baseItem, nutrients),
          name,
        })),
    ),
  });

  function fillNutrientFields(item: DraftItem): void {
    setBaseItem(item);
    form.setValue('nutrients', createFields(item).initialTexts, {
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
