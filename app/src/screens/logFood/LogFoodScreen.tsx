import { type Food, getEntryFoodId, type MeasuredFood } from '@sorrel/domain';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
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
import type { MainScreenProps } from '../../types/routes/main.type';

type SheetsProps = MainScreenProps<'LogFood'> & {
  measureFood: (food: Food) => MeasuredFood;
  onPortionAdded: () => void;
};

/** The route's parameters open these, so that other screens can too. */
function LogFoodSheets({
  navigation,
  route,
  measureFood,
  onPortionAdded,
}: SheetsProps): ReactNode {
  const { initialAction, selectedFood, origin, ...target } = route.params;
  const closeSheet = (): void => navigation.replaceParams(target);

  if (initialAction === 'quickAdd') {
    return <QuickAddSheet target={target} onClose={closeSheet} />;
  }
  return (
    selectedFood && (
      <PortionSheet
        measuredFood={measureFood(selectedFood)}
        target={target}
        origin={origin}
        hasOwnUndo
        onAdded={entryTarget => {
          // The screen follows the entry, so that its check mark and Undo are in view.
          navigation.setParams(entryTarget);
          onPortionAdded();
        }}
        onClose={closeSheet}
      />
    )
  );
}

export function LogFoodScreen({
  navigation,
  route,
}: MainScreenProps<'LogFood'>): ReactNode {
  const { date, meal } = route.params;
  const target = { date, meal };
  const localFoods = useLocalFoods();
  const addedEntries = useAddedEntries(date);
  const mealEntries = addedEntries.filter(entry => entry.meal === meal);
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();

  const measureFood = (food: Food): MeasuredFood =>
    localFoods.measureFood(food, addedEntries);
  const selectFood = useCallback(
    (food: Food) => navigation.setParams({ selectedFood: food }),
    [navigation],
  );

  function renderFood(food: Food): ReactNode {
    return (
      <LogFoodRow
        measuredFood={measureFood(food)}
        target={target}
        addedEntries={mealEntries.filter(
          entry => getEntryFoodId(entry) === food.id,
        )}
        hasEnergyDensity={query !== ''}
        onSelect={selectFood}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      hasFooterBar
      header={
        <LogFoodHeader
          navigation={navigation}
          route={route}
          query={text}
          onChangeQuery={setText}
        />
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
      <LogFoodSheets
        navigation={navigation}
        route={route}
        measureFood={measureFood}
        onPortionAdded={() => setText('')}
      />
    </Screen>
  );
}
