import {
  applyAmount,
  type Food,
  getDefaultAmount,
  getLoggedFood,
  type IdentifiedEntry,
  listRecentEntries,
  type MeasuredFood,
} from '@sorrel/domain';
import { compact, uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useUser } from '../../context/SessionContext';
import { sortByName } from '../../helpers/sortByName.helper';
import { FoodLibrary } from '../../storage/foods/FoodLibrary';
import { LocalFoodSearch } from '../../storage/foods/LocalFoodSearch';
import { useRecords } from '../useRecords';
import { useFoodLibrary } from './useFoodLibrary';

export type LocalFoods = {
  library: FoodLibrary;
  localSearch: LocalFoodSearch;
  /** As of mounting, so that logging a food does not reorder the list. */
  recentFoods: MeasuredFood[];
  favoriteFoods: Food[];
  /** Pairs a food with its latest amount in `newEntries` or the recent foods, or else its usual portion. */
  measureFood: (food: Food, newEntries?: IdentifiedEntry[]) => MeasuredFood;
};

const RECENT_ENTRY_COUNT = 300;

export function useLocalFoods(): LocalFoods {
  const { records } = useUser().storage;
  const library = useFoodLibrary();
  const favorites = useRecords('favorite_food');
  const [recentEntries] = useState(() =>
    listRecentEntries(
      records.listRecords('diary_entry', {
        isNewestFirst: true,
        limit: RECENT_ENTRY_COUNT,
      }),
    ),
  );

  return useMemo(() => {
    const recentFoods = library.listRepeatableFoods(recentEntries);
    const favoriteFoods = uniqBy(
      compact(favorites.map(({ food }) => library.findCurrentFood(food))),
      food => food.id,
    );
    return {
      library,
      localSearch: new LocalFoodSearch(library, [
        ...recentFoods.map(({ food }) => food),
        ...favoriteFoods,
      ]),
      recentFoods,
      favoriteFoods: sortByName(favoriteFoods),
      measureFood(food, newEntries = []) {
        const latest = [
          ...listRecentEntries(newEntries).map(getLoggedFood),
          ...recentFoods,
        ].find(logged => logged?.food.id === food.id);
        return applyAmount(food, latest?.amount ?? getDefaultAmount(food));
      },
    };
  }, [library, recentEntries, favorites]);
}
