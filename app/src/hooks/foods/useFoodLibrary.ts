import { useMemo } from 'react';
import { useUser } from '../../context/SessionContext';
import { FoodLibrary } from '../../storage/foods/FoodLibrary';
import { useRecords } from '../useRecords';

export function useFoodLibrary(): FoodLibrary {
  const cache = useUser().storage.foods;
  const customFoods = useRecords('custom_food');
  const recipes = useRecords('recipe');
  return useMemo(
    () => new FoodLibrary({ customFoods, recipes }, cache),
    [customFoods, recipes, cache],
  );
}
