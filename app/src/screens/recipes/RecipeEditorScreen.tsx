import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { IngredientsEditor } from '../../components/recipes/IngredientsEditor';
import { RecipeBasics } from '../../components/recipes/RecipeBasics';
import { StepsEditor } from '../../components/recipes/StepsEditor';
import { useToast } from '../../context/ToastContext';
import { useRecipeForm } from '../../hooks/recipes/useRecipeForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecord } from '../../hooks/useRecords';
import { useWriteRecords } from '../../hooks/useWriteRecords';
import type { MainScreenProps } from '../../types/routes/main.type';

const DEFAULT_SERVINGS = 4;

export function RecipeEditorScreen({
  route,
}: MainScreenProps<'RecipeEditor'>): ReactNode {
  const { t } = useTranslation();
  const { recipeId, ingredients } = route.params;
  const writeRecords = useWriteRecords();
  const showToast = useToast();
  const storedRecipe = useRecord('recipe', recipeId);
  const [id] = useState(() => recipeId ?? createUuid());
  const form = useRecipeForm(
    storedRecipe ?? {
      name: '',
      // Ingredients come from a diary meal, which one person ate.
      servings: ingredients ? 1 : DEFAULT_SERVINGS,
      ingredients: ingredients ?? [],
      steps: [],
      cookedWeightG: null,
    },
  );
  const { isDirty } = form.formState;
  const leaveScreen = useLeaveGuard(isDirty);

  const saveRecipe = form.handleSubmit(
    data => {
      if (storedRecipe && storedRecipe.syncState !== 'conflict' && !isDirty) {
        leaveScreen();
      } else if (writeRecords([{ type: 'recipe', id, data }])) {
        showToast({ message: t('recipes.saved', { name: data.name }) });
        leaveScreen();
      }
    },
    // Unlike a text field, the servings control is not scrolled into view by its error.
    ({ servings }) =>
      servings?.message && showToast({ message: servings.message }),
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t(recipeId ? 'recipes.edit' : 'recipes.create')}>
          <Button label={t('common.save')} isCompact onPress={saveRecipe} />
        </ScreenHeader>
      }
    >
      <FormProvider {...form}>
        <StepsEditor
          header={
            <>
              <RecipeBasics />
              <IngredientsEditor />
            </>
          }
        />
      </FormProvider>
    </Screen>
  );
}
