import { type Food, listRecentEntries } from '@sorrel/domain';
import { differenceBy, uniqBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFoods } from '../../hooks/foods/useLocalFoods';
import type { StoredRecord } from '../../storage/RecordStore';
import type { LogTarget } from '../../types/routes/main.type';
import { AppText } from '../AppText';
import { FoodList } from '../food/FoodList';
import { Chip } from '../forms/Chip';
import { Row } from '../layout/Stack';
import { EmptyState } from '../states/EmptyState';
import { CreateFoodButton } from './CreateFoodButton';
import { LogMethods } from './LogMethods';

type Props = {
  target: LogTarget;
  localFoods: LocalFoods;
  addedEntries: StoredRecord<'diary_entry'>[];
  renderFood: (food: Food) => ReactNode;
  onQuickAdd: () => void;
};

const LIST_PICTURES = {
  recent: 'hourglass',
  favorites: 'heart',
  custom: 'label',
} as const;
const POPULAR_FOOD_COUNT = 45;
const LIST_NAMES = ['recent', 'favorites', 'custom'] as const;

/** Starts with what was added before the list appeared. A row that is added afterward stays in place. */
function useRecentList(
  { library, recentFoods }: LocalFoods,
  addedEntries: Props['addedEntries'],
): { recentFoods: Food[]; hasHistory: boolean } {
  const [earlierEntries] = useState(addedEntries);
  const listFoods = (entries: Props['addedEntries']): Food[] =>
    library
      .listRepeatableFoods(listRecentEntries(entries))
      .map(({ food }) => food);
  const listedFoods = uniqBy(
    [
      ...listFoods(earlierEntries),
      ...(recentFoods.length > 0
        ? recentFoods.map(({ food }) => food)
        : library.cache.listPopularFoods(POPULAR_FOOD_COUNT)),
    ],
    food => food.id,
  );
  const newFoods = differenceBy(
    listFoods(addedEntries),
    listedFoods,
    food => food.id,
  );
  return {
    recentFoods: [...newFoods, ...listedFoods],
    hasHistory: recentFoods.length > 0 || earlierEntries.length > 0,
  };
}

/** What Log food shows until something is typed. */
export function SavedFoodLists({
  target,
  localFoods,
  addedEntries,
  renderFood,
  onQuickAdd,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [selectedList, setSelectedList] =
    useState<(typeof LIST_NAMES)[number]>('recent');
  const { library, favoriteFoods } = localFoods;
  const { recentFoods, hasHistory } = useRecentList(localFoods, addedEntries);
  const foods = {
    recent: recentFoods,
    favorites: favoriteFoods,
    custom: library.customFoods,
  }[selectedList];
  const createButton = selectedList === 'custom' && (
    <CreateFoodButton target={target} />
  );

  return (
    <FoodList
      foods={foods}
      renderFood={renderFood}
      header={
        <>
          <LogMethods target={target} onQuickAdd={onQuickAdd} />
          <Row role="radiogroup" isWrapping>
            {LIST_NAMES.map(name => (
              <Chip
                key={name}
                label={t(`logFood.lists.${name}.label`)}
                isSelected={name === selectedList}
                onPress={() => setSelectedList(name)}
              />
            ))}
          </Row>
          {foods.length > 0 && createButton}
          {foods.length > 0 && selectedList === 'recent' && !hasHistory && (
            <AppText variant="small" color="textMuted">
              {t('logFood.lists.recent.popular')}
            </AppText>
          )}
        </>
      }
      footer={
        foods.length === 0 && (
          <EmptyState
            isCompact
            picture={LIST_PICTURES[selectedList]}
            title={t(`logFood.lists.${selectedList}.emptyTitle`)}
            message={t(`logFood.lists.${selectedList}.emptyMessage`)}
          >
            {createButton}
          </EmptyState>
        )
      }
    />
  );
}
