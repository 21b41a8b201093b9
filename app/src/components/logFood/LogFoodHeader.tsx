import { type ReactNode, useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, PAGE_PADDING } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { useToday } from '../../hooks/useClock';
import type { MainScreenProps } from '../../types/routes/main.type';
import { AppText } from '../AppText';
import { FoodSearchField } from '../food/FoodSearchField';
import { MealChip } from '../food/MealChip';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Column } from '../layout/Stack';

type Props = MainScreenProps<'LogFood'> & {
  query: string;
  onChangeQuery: (query: string) => void;
};

export function LogFoodHeader({
  navigation,
  route,
  ...fieldProps
}: Props): ReactNode {
  const { date, meal, initialAction } = route.params;
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  // Each request mounts the field anew: focus() opens no keyboard while Android has the screen detached.
  const [focusRequestCount, requestFocus] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useEffect(() => {
    if (initialAction === 'search') {
      requestFocus();
      navigation.setParams({ initialAction: undefined });
    }
  }, [initialAction, navigation]);

  return (
    <>
      <ScreenHeader leading="close">
        <Column flex={1}>
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {t('logFood.title')}
          </AppText>
          {date !== today && (
            <AppText variant="caption" weight="semibold" color="warning">
              {formatRelativeDate(date, today)}
            </AppText>
          )}
        </Column>
        <MealChip
          meal={meal}
          onSelect={nextMeal => navigation.setParams({ meal: nextMeal })}
        />
      </ScreenHeader>
      <View style={styles.search}>
        <FoodSearchField
          key={focusRequestCount}
          {...fieldProps}
          autoFocus={focusRequestCount > 0}
          placeholder={t('logFood.search.placeholder')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 4,
    paddingBottom: GAP,
  },
});
