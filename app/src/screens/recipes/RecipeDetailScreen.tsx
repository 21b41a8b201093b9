import { convertRecipeToFood, getDefaultAmount } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PortionSheet } from '../../components/portion/PortionSheet';
import { RecipeOverview } from '../../components/recipes/RecipeOverview';
import { EmptyState } from '../../components/states/EmptyState';
import { useRecord } from '../../hooks/useRecords';
import { useWriteRecords } from '../../hooks/useWriteRecords';
import type { MainScreenProps } from '../../types/routes/main.type';

export function RecipeDetailScreen({
  navigation,
  route,
}: MainScreenProps<'RecipeDetail'>): ReactNode {
  const { t } = useTranslation();
  const { recipeId, target } = route.params;
  const recipe = useRecord('recipe', recipeId);
  const writeRecords = useWriteRecords();
  const [isLogging, setIsLogging] = useState(false);

  if (!recipe) {
    return (
      <Screen header={<ScreenHeader title={t('recipes.recipe')} />}>
        <EmptyState
          picture="wastebasket"
          title={t('recipes.deleted.title')}
          message={t('recipes.deleted.message')}
        />
      </Screen>
    );
  }

  const food = convertRecipeToFood(recipeId, recipe);
  const hasIngredients = recipe.ingredients.length > 0;
  const openEditor = (): void =>
    navigation.navigate('RecipeEditor', { recipeId });

  function deleteRecipe(): void {
    if (
      writeRecords([{ type: 'recipe', id: recipeId, data: null }], {
        undoMessage: t('diary.deleted', { name: food.name }),
      })
    ) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('recipes.recipe')}>
          <IconButton
            icon="trash-can-outline"
            label={t('recipes.delete')}
            onPress={deleteRecipe}
          />
          <IconButton
            icon="pencil-outline"
            label={t('recipes.edit')}
            onPress={openEditor}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          label={t(hasIngredients ? 'recipes.log' : 'recipes.addIngredients')}
          icon="plus"
          onPress={hasIngredients ? () => setIsLogging(true) : openEditor}
        />
      }
    >
      <RecipeOverview recipe={recipe} food={food} />
      {isLogging && (
        <PortionSheet
          measuredFood={{ food, amount: getDefaultAmount(food) }}
          target={target}
          hasOwnUndo
          onAdded={entryTarget => navigation.popTo('LogFood', entryTarget)}
          onClose={() => setIsLogging(false)}
        />
      )}
    </Screen>
  );
}
