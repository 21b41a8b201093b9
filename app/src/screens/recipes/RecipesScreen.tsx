import {
  createEntryContent,
  type Food,
  getDefaultAmount,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { AddFoodButton } from '../../components/food/AddFoodButton';
import { FoodList } from '../../components/food/FoodList';
import { FoodRow } from '../../components/food/FoodRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { sortByName } from '../../helpers/sortByName.helper';
import { useAddedEntries } from '../../hooks/diary/useAddedEntries';
import { useAddEntry } from '../../hooks/diary/useAddEntries';
import { useFoodLibrary } from '../../hooks/foods/useFoodLibrary';
import type { MainScreenProps } from '../../types/routes/main.type';

export function RecipesScreen({
  navigation,
  route,
}: MainScreenProps<'Recipes'>): ReactNode {
  const { t } = useTranslation();
  const target = route.params;
  const { recipeFoods } = useFoodLibrary();
  const addEntry = useAddEntry();
  const addedEntries = useAddedEntries(target.date);
  const createButton = (
    <Button
      label={t('recipes.create')}
      icon="plus"
      onPress={() => navigation.navigate('RecipeEditor', {})}
    />
  );
  const header = <ScreenHeader title={t('logFood.methods.recipes')} />;

  function renderRecipeRow(food: Food): ReactNode {
    const amount = getDefaultAmount(food);
    return (
      <FoodRow
        food={food}
        amount={amount}
        onPress={() =>
          navigation.navigate('RecipeDetail', {
            recipeId: food.sourceRef,
            target,
          })
        }
        trailing={
          <AddFoodButton
            food={food}
            entries={addedEntries}
            onAdd={() => addEntry(createEntryContent({ food, amount }), target)}
          />
        }
      />
    );
  }

  if (recipeFoods.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          picture="panOfFood"
          title={t('recipes.empty.title')}
          message={t('recipes.empty.message')}
        >
          {createButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false} footer={createButton}>
      <FoodList foods={sortByName(recipeFoods)} renderFood={renderRecipeRow} />
    </Screen>
  );
}
