import { type Food, getEntryFoodId } from '@sorrel/domain';
import {
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { FoodSearchField } from '../../components/food/FoodSearchField';
import { Screen } from '../../components/layout/Screen';
import { AddedSummary } from '../../components/logFood/AddedSummary';
import { LogFoodHeader } from '../../components/logFood/LogFoodHeader';
import { LogFoodRow } from '../../components/logFood/LogFoodRow';
import { QuickAddSheet } from '../../components/logFood/QuickAddSheet';
import { SavedFoodLists } from '../../components/logFood/SavedFoodLists';
import { SearchResults } from '../../components/logFood/SearchResults';
import { PortionSheet } from '../../components/portion/PortionSheet';
import { useAddedEntries } from '../../hooks/diary/useAddedEntries';
import { useLocalFoods } from '../../hooks/foods/useLocalFoods';
import type { LogTarget, MainScreenProps } from '../../types/routes/main.type';

export function LogFoodScreen({
  navigation,
  route,
}: MainScreenProps<'LogFood'>): ReactNode {
  const { t } = useTranslation();
  const { date, meal, initialAction, selectedFood, origin } = route.params;
  const target = { date, meal };
  const localFoods = useLocalFoods();
  const addedEntries = useAddedEntries(date);
  const mealEntries = addedEntries.filter(entry => entry.meal === meal);
  const searchFieldRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();

  useEffect(() => {
    if (initialAction === 'search') {
      searchFieldRef.current?.focus();
      navigation.setParams({ initialAction: undefined });
    }
  }, [initialAction, navigation]);

  const selectFood = useCallback(
    (food: Food) => navigation.setParams({ selectedFood: food }),
    [navigation],
  );

  function renderFood(food: Food): ReactNode {
    return (
      <LogFoodRow
        measuredFood={localFoods.measureFood(food, addedEntries)}
        target={target}
        addedEntries={mealEntries.filter(
          entry => getEntryFoodId(entry) === food.id,
        )}
        hasEnergyDensity={query !== ''}
        onSelect={selectFood}
      />
    );
  }

  // The screen follows the entry, so that its check mark and Undo are in view.
  function handlePortionAdded(entryTarget: LogTarget): void {
    navigation.setParams(entryTarget);
    setText('');
  }

  const closeSheet = (): void => navigation.replaceParams(target);

  return (
    <Screen
      isScrollable={false}
      hasFooterBar
      header={
        <LogFoodHeader
          target={target}
          onSelectMeal={nextMeal => navigation.setParams({ meal: nextMeal })}
        >
          <FoodSearchField
            ref={searchFieldRef}
            placeholder={t('logFood.search.placeholder')}
            query={text}
            onChangeQuery={setText}
          />
        </LogFoodHeader>
      }
      footer={
        addedEntries.length > 0 && (
          <AddedSummary
            date={date}
            entries={addedEntries}
            onDone={navigation.goBack}
          />
        )
      }
    >
      {query === '' ? (
        <SavedFoodLists
          target={target}
          localFoods={localFoods}
          addedEntries={addedEntries}
          renderFood={renderFood}
          onQuickAdd={() => navigation.setParams({ initialAction: 'quickAdd' })}
        />
      ) : (
        <SearchResults
          query={query}
          target={target}
          localFoods={localFoods}
          renderFood={renderFood}
          onChangeQuery={setText}
        />
      )}
      {selectedFood && (
        <PortionSheet
          measuredFood={localFoods.measureFood(selectedFood, addedEntries)}
          target={target}
          origin={origin}
          onAdded={handlePortionAdded}
          onClose={closeSheet}
        />
      )}
      {initialAction === 'quickAdd' && (
        <QuickAddSheet target={target} onClose={closeSheet} />
      )}
    </Screen>
  );
}
