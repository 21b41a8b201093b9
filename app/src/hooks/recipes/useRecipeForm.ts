import { zodResolver } from '@hookform/resolvers/zod';
import {
  AMOUNT_RANGE,
  calculateServingWeightG,
  getCookedWeightRange,
  type Ingredient,
  listStepTexts,
  type Recipe,
} from '@sorrel/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '../../context/FormatContext';
import {
  createNumberField,
  type NumberField,
} from '../../helpers/numberField.helper';

export type RecipeDraft = {
  name: string;
  servings: number;
  cookedWeight: string;
  ingredients: Ingredient[];
  steps: { text: string }[];
};

/** The editor's form, which submits a `Recipe`. */
export function useRecipeForm(
  initialRecipe: Recipe,
): UseFormReturn<RecipeDraft, unknown, Recipe> {
  const { t } = useTranslation();
  const formatter = useFormat();
  const createWeightField = (ingredients: Ingredient[]): NumberField =>
    createNumberField(
      {
        quantity: 'g',
        range: getCookedWeightRange(ingredients),
        initialValue: initialRecipe.cookedWeightG,
      },
      formatter,
      t,
    );

  const createSchema = (draft: RecipeDraft): z.ZodType<Recipe, RecipeDraft> =>
    z
      .object({
        name: z.string().trim().min(1, t('common.validation.name')),
        servings: z.number(),
        cookedWeight: createWeightField(draft.ingredients).optionalSchema,
        ingredients: z.custom<Ingredient[]>(),
        steps: z.array(z.object({ text: z.string() })),
      })
      .transform(({ cookedWeight, steps, ...fields }) => ({
        ...fields,
        cookedWeightG: cookedWeight,
        steps: steps.map(({ text }, order) => ({ order, text })),
      }))
      .refine(recipe => calculateServingWeightG(recipe) <= AMOUNT_RANGE.max, {
        path: ['servings'],
        message: t('recipes.servingTooHeavy', {
          amount: formatter.formatQuantity('g', AMOUNT_RANGE.max),
        }),
      });

  return useForm<RecipeDraft, unknown, Recipe>({
    defaultValues: {
      name: initialRecipe.name,
      servings: initialRecipe.servings,
      cookedWeight: createWeightField(initialRecipe.ingredients).initialText,
      ingredients: initialRecipe.ingredients,
      steps: listStepTexts(initialRecipe).map(text => ({ text })),
    },
    resolver: (draft, ...options) =>
      zodResolver(createSchema(draft))(draft, ...options),
  });
}
