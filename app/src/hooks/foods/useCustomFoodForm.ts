import { zodResolver } from '@hookform/resolvers/zod';
import { formatBarcode } from '@sorrel/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import {
  convertNutrientTexts,
  createCustomFoodSchema,
  type CustomFoodTexts,
  type CustomFoodValues,
  getInitialFoodTexts,
  type LabelBasis,
} from '../../helpers/customFoodForm.helper';
import type { MainStackParams } from '../../types/routes/main.type';

type CustomFoodForm = {
  form: UseFormReturn<CustomFoodTexts, unknown, CustomFoodValues>;
  changeBasis: (changes: Partial<LabelBasis>) => void;
};

export function useCustomFoodForm(
  { food, name, barcode }: MainStackParams['CustomFoodEditor'],
  isPerServing?: boolean,
): CustomFoodForm {
  const { t } = useTranslation();
  const context = { food, formatter: useFormat(), t };
  const form = useForm<CustomFoodTexts, unknown, CustomFoodValues>({
    defaultValues: {
      ...getInitialFoodTexts(context, isPerServing),
      ...(name && { name }),
      ...(barcode && { barcode: formatBarcode(barcode) }),
    },
    resolver: (texts, ...options) =>
      zodResolver(createCustomFoodSchema(texts, context))(texts, ...options),
  });

  function changeBasis(changes: Partial<LabelBasis>): void {
    const texts = form.getValues();
    const nutrients = convertNutrientTexts(texts, changes, context);
    form.reset(
      { ...texts, ...changes, nutrients },
      { keepDefaultValues: true },
    );
  }

  return { form, changeBasis };
}
