import type { Food } from '@sorrel/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../context/SessionContext';
import { getFoodByBarcode } from '../../services/food.service';
import { useFoodLibrary } from '../foods/useFoodLibrary';

type BarcodeLookup = {
  food: Food | null;
  error: unknown;
  retryLookup: () => void;
};

/** A food on this phone answers at once, while the server's answer refreshes the cache for next time. */
export function useBarcodeLookup(gtin: string): BarcodeLookup {
  const api = useApi();
  const library = useFoodLibrary();
  const [localFood] = useState(() => library.findByBarcode(gtin));
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['barcode', gtin],
    enabled: localFood?.source !== 'user',
    gcTime: 0,
    async queryFn({ signal }) {
      const food = await getFoodByBarcode(api, gtin, signal);
      if (food.source !== 'user') {
        library.cache.storeFoods([food]);
      }
      return food;
    },
  });
  const food = localFood ?? data;
  return {
    food: food ? (library.findOwnFood(food.id) ?? food) : null,
    error: isFetching ? null : error,
    retryLookup: () => void refetch(),
  };
}
