import { getLocalDate } from '@sorrel/domain';
import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../context/AppContext';
import { useApi, useUser } from '../../context/SessionContext';
import { listCommonFoods } from '../../services/food.service';
import type { Setting } from '../../storage/SettingsStore';

/** The UTC date and the locale of the latest download. */
const COMMON_FOODS_VERSION: Setting<string | null> = {
  key: 'commonFoodsVersion',
  defaultValue: null,
};

/** Keeps the common foods in the cache, downloading them at most once a day. */
export function useCommonFoodsDownload(): void {
  const api = useApi();
  const { foods, settings } = useUser().storage;
  const { clock, getLocale } = useDependencies();

  useQuery({
    queryKey: ['commonFoods'],
    async queryFn({ signal }) {
      const version = `${getLocalDate(clock.getNowMs(), 'UTC')} ${getLocale()}`;
      if (settings.getValue(COMMON_FOODS_VERSION) !== version) {
        const commonFoods = await listCommonFoods(api, signal);
        foods.replaceCommonFoods(commonFoods);
        // The list is empty until the operator's first import.
        settings.setValue(
          COMMON_FOODS_VERSION,
          commonFoods.length > 0 ? version : null,
        );
      }
      return version;
    },
  });
}
