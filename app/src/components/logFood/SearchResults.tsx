import { type Food, matchTypedMeal } from '@sorrel/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useFoodSearch } from '../../hooks/foods/useFoodSearch';
import type { LocalFoods } from '../../hooks/foods/useLocalFoods';
import type { LogTarget } from '../../types/routes/main.type';
import { Button } from '../Button';
import { FoodList } from '../food/FoodList';
import { FoodSearchStatus } from '../food/FoodSearchStatus';
import { CreateFoodButton } from './CreateFoodButton';
import { TypedMeal } from './TypedMeal';

type Props = {
  query: string;
  target: LogTarget;
  localFoods: LocalFoods;
  renderFood: (food: Food) => ReactNode;
  onChangeQuery: (query: string) => void;
};

export function SearchResults({
  query,
  target,
  localFoods,
  renderFood,
  onChangeQuery,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { localSearch } = localFoods;
  const [literalQuery, setLiteralQuery] = useState<string | null>(null);
  const typedMatches = useMemo(
    () =>
      query === literalQuery
        ? []
        : matchTypedMeal(query, locale, name =>
            localSearch.findNamedFood(name),
          ),
    [query, literalQuery, locale, localSearch],
  );
  // Without an amount, "chicken and rice" may also be the name of a dish.
  const isTypedMealOnly = typedMatches.some(({ item }) => item.count !== null);
  const search = useFoodSearch(isTypedMealOnly ? '' : query, localFoods);

  return (
    <FoodList
      foods={search.foods}
      renderFood={renderFood}
      header={
        typedMatches.length > 0 && (
          <TypedMeal
            key={query}
            matches={typedMatches}
            target={target}
            onAdded={onChangeQuery}
          />
        )
      }
      footer={
        isTypedMealOnly ? (
          <Button
            label={t('logFood.typedMeal.searchText')}
            variant="text"
            onPress={() => setLiteralQuery(query)}
          />
        ) : (
          <FoodSearchStatus search={search}>
            <CreateFoodButton target={target} name={query} />
          </FoodSearchStatus>
        )
      }
    />
  );
}
