import { FlashList } from '@shopify/flash-list';
import {
  convertRecipeToFood,
  createEntryContent,
  getDefaultAmount,
} from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { AddFoodButton } from '../../components/food/AddFoodButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { RecipeCard } from '../../components/recipes/RecipeCard';
import { EmptyState } from '../../components/states/EmptyState';
import { PAGE_PADDING } from '../../constants/layout';
import { sortByName } from '../../helpers/sortByName.helper';
import { useAddedEntries } from '../../hooks/diary/useAddedEntries';
import { useAddEntry } from '../../hooks/diary/useAddEntries';
import { useRecords } from '../../hooks/useRecords';
import type { StoredRecord } from '../../storage/RecordStore';
import type { MainScreenProps } from '../../types/routes/main.type';

export function RecipesScreen({
  navigation,
  route,
}: MainScreenProps<'Recipes'>): ReactNode {
  const { t } = useTranslation();
  const target = route.params;
  const recipes = useRecords('recipe');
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

  function renderRecipeCard(recipe: StoredRecord<'recipe'>): ReactElement {
    const food = convertRecipeToFood(recipe.id, recipe);
    const serving = { food, amount: getDefaultAmount(food) };
    const addButton = (
      <AddFoodButton
        food={food}
        entries={addedEntries}
        onAdd={() => addEntry(createEntryContent(serving), target)}
      />
    );
    return (
      <RecipeCard
        recipe={recipe}
        food={food}
        trailing={food.servingG !== null && addButton}
        onPress={() =>
          navigation.navigate('RecipeDetail', { recipeId: recipe.id, target })
        }
      />
    );
  }

  if (recipes.length === 0) {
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
      <FlashList
        data={sortByName(recipes)}
        keyExtractor={recipe => recipe.id}
        renderItem={({ item }) => renderRecipeCard(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: PAGE_PADDING, paddingTop: 4 },
});
