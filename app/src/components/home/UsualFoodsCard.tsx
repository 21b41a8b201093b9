import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  createEntryContent,
  getComingMeal,
  listUsualEntries,
} from '@sorrel/domain';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAddEntry } from '../../hooks/diary/useAddEntries';
import { useDiaryEntries } from '../../hooks/diary/useDiaryEntries';
import { useFoodLibrary } from '../../hooks/foods/useFoodLibrary';
import { useLocalTime, useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';
import { AppText } from '../AppText';
import { CARD_PADDING } from '../Card';
import { AddFoodButton } from '../food/AddFoodButton';
import { FoodRow } from '../food/FoodRow';
import { MEAL_PICTURES } from '../food/MealMenuSheet';
import { StreakBadge } from '../insights/StreakBadge';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { Row } from '../layout/Stack';
import { Tile } from '../Picture';

const HISTORY_DAY_COUNT = 28;
const MAX_FOOD_COUNT = 4;

export function UsualFoodsCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const library = useFoodLibrary();
  const addEntry = useAddEntry();
  const date = useToday();
  const meal = getComingMeal(useLocalTime());
  const mealName = t(`diary.mealsInSentence.${meal}`);
  const mealEntries = useDiaryEntries(date).filter(
    entry => entry.meal === meal,
  );
  // The history ends yesterday, so that logging a food does not reorder the rows.
  const history = useRecords('diary_entry', {
    range: { start: addDays(date, -HISTORY_DAY_COUNT), end: addDays(date, -1) },
    where: { meal },
  });
  const usualFoods = useMemo(
    () =>
      library
        .listRepeatableFoods(listUsualEntries(history))
        .slice(0, MAX_FOOD_COUNT),
    [library, history],
  );

  return (
    <ListCard key={meal}>
      <Row justify="space-between" isWrapping style={styles.header}>
        <AppText role="heading" variant="button" weight="bold">
          {t('logFood.usual.title', { meal: mealName })}
        </AppText>
        <StreakBadge />
      </Row>
      {usualFoods.map(({ food, amount }) => (
        <FoodRow
          key={food.id}
          food={food}
          amount={amount}
          onPress={() =>
            navigation.navigate('LogFood', { date, meal, selectedFood: food })
          }
          trailing={
            <AddFoodButton
              food={food}
              entries={mealEntries}
              onAdd={() =>
                addEntry(createEntryContent({ food, amount }), { date, meal })
              }
            />
          }
        />
      ))}
      {usualFoods.length === 0 && (
        <ListRow
          leading={<Tile picture={MEAL_PICTURES[meal]} />}
          title={t('logFood.usual.emptyTitle', { meal: mealName })}
          subtitle={t('logFood.usual.emptyMessage')}
          onPress={() => navigation.navigate('LogFood', { date, meal })}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
});
