import type { Food } from '@sorrel/domain';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GAP } from '../../constants/layout';
import { useFoodSearch } from '../../hooks/foods/useFoodSearch';
import { useLocalFoods } from '../../hooks/foods/useLocalFoods';
import { AppText } from '../AppText';
import { ListCard } from '../layout/ListCard';
import { Column } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';
import { EmptyState } from '../states/EmptyState';
import { FoodRow } from './FoodRow';
import { FoodSearchField } from './FoodSearchField';
import { FoodSearchStatus } from './FoodSearchStatus';

type Props = {
  title: string;
  initialQuery?: string;
  /** Runs after `onClose`. */
  onSelect: (food: Food) => void;
  onClose: () => void;
  footer?: ReactNode;
};

const MAX_ROW_COUNT = 25;

/** Searches for one food, offering the recent ones until something is typed. */
export function FoodPickerSheet({
  title,
  initialQuery = '',
  onSelect,
  onClose,
  footer,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  const deferredQuery = useDeferredValue(query);
  const localFoods = useLocalFoods();
  const search = useFoodSearch(deferredQuery, localFoods);
  const isSearching = deferredQuery.trim() !== '';
  const foods = isSearching
    ? search.foods
    : localFoods.recentFoods.map(({ food }) => food);

  function selectFood(food: Food): void {
    onClose();
    onSelect(food);
  }

  return (
    <Sheet
      title={title}
      isFullHeight
      footer={footer}
      onClose={onClose}
      header={
        <Column gap={GAP}>
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
          <FoodSearchField autoFocus query={query} onChangeQuery={setQuery} />
        </Column>
      }
    >
      {foods.length > 0 && (
        <ListCard key={deferredQuery}>
          {foods.slice(0, MAX_ROW_COUNT).map(food => (
            <FoodRow
              key={food.id}
              food={food}
              hasEnergyDensity
              onPress={() => selectFood(food)}
            />
          ))}
        </ListCard>
      )}
      {isSearching && <FoodSearchStatus search={search} />}
      {!isSearching && foods.length === 0 && (
        <EmptyState
          isCompact
          picture="magnifier"
          title={t('logFood.search.start.title')}
          message={t('logFood.search.start.message')}
        />
      )}
    </Sheet>
  );
}
