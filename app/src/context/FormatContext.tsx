import type { Units } from '@sorrel/domain';
import {
  createContext,
  type ReactNode,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  createDateFormatter,
  type DateFormatter,
} from '../helpers/dateFormat.helper';
import {
  createQuantityFormatter,
  type QuantityFormatter,
} from '../helpers/quantityFormat.helper';
import { useDependencies } from './AppContext';
import { useRequiredContext } from './useRequiredContext';

export type Formatter = DateFormatter & QuantityFormatter;
type Props = { units: Units; children: ReactNode };

const FormatContext = createContext<Formatter | null>(null);

export function FormatProvider({ units, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { getLocale, subscribeToResume } = useDependencies();
  const locale = useSyncExternalStore(subscribeToResume, getLocale);
  const formatter = useMemo(
    () => ({
      ...createDateFormatter(locale, t),
      ...createQuantityFormatter(locale, units, t),
    }),
    [locale, units, t],
  );

  return <FormatContext value={formatter}>{children}</FormatContext>;
}

/** Formats stored metric values and dates in the user's units and the device's locale. */
export function useFormat(): Formatter {
  return useRequiredContext(FormatContext, 'FormatContext');
}
