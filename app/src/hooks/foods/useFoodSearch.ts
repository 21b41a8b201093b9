import { type Food, isCommonFood } from '@sorrel/domain';
import { useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useApi, useUser } from '../../context/SessionContext';
import { getErrorCode } from '../../services/apiClient';
import { searchFoods } from '../../services/food.service';
import { useIsOnline } from '../useIsOnline';
import type { LocalFoods } from './useLocalFoods';

export type FoodSearchState = {
  foods: Food[];
  /** The state of the catalog search on the server. */
  status: 'loading' | 'done' | 'offline' | 'failed';
  retrySearch: () => void;
};

const DEBOUNCE_MS = 300;
const MAX_IMMEDIATE_RESULT_COUNT = 8;
const MAX_OFFLINE_RESULT_COUNT = 40;

function useCatalogSearch(query: string): FoodSearchState {
  const api = useApi();
  const cache = useUser().storage.foods;
  const isOnline = useIsOnline();
  const [debouncedQuery, setDebouncedQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['foods', query],
    enabled: isOnline && query !== '' && query === debouncedQuery,
    staleTime: Infinity,
    async queryFn({ signal }) {
      // The phone has the user's own foods, including changes that have not synced.
      const foods = (await searchFoods(api, query, signal)).filter(
        food => food.source !== 'user',
      );
      cache.storeFoods(foods.filter(food => !isCommonFood(food)));
      return foods;
    },
  });

  function getStatus(): FoodSearchState['status'] {
    if (data || query === '') {
      return 'done';
    }
    if (isOnline && (isFetching || !error)) {
      return 'loading';
    }
    return !isOnline || getErrorCode(error) === 'offline'
      ? 'offline'
      : 'failed';
  }

  return {
    foods: data ?? [],
    status: getStatus(),
    retrySearch: () => void refetch(),
  };
}

/** Certain matches on this phone come at once. The others are appended, so that no visible row moves. */
export function useFoodSearch(
  text: string,
  { library, localSearch }: LocalFoods,
): FoodSearchState {
  const query = text.trim();
  const local = useMemo(
    () => localSearch.searchFoods(query),
    [localSearch, query],
  );
  const catalog = useCatalogSearch(query);

  if (catalog.status === 'offline' || catalog.status === 'failed') {
    return {
      ...catalog,
      foods: local.foods.slice(0, MAX_OFFLINE_RESULT_COUNT),
    };
  }
  const isOwnFood = (food: Food): boolean =>
    library.findOwnFood(food.id) !== null;
  const foods = [
    ...local.certainFoods.filter(
      (food, index) => index < MAX_IMMEDIATE_RESULT_COUNT || isOwnFood(food),
    ),
    ...(local.certainFoods.length === 0 ? local.foods.filter(isOwnFood) : []),
    ...catalog.foods.map(food => library.findOwnFood(food.id) ?? food),
  ];
  return { ...catalog, foods: uniqBy(foods, food => food.id) };
}
