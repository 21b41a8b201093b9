import { getWeekRange, listDates } from '@sorrel/domain';
import { useFormat } from '../../context/FormatContext';
import { useToday } from '../useClock';

type WeekdayName = { long: string; short: string };

/** Monday first. */
export function useWeekdayNames(): WeekdayName[] {
  const { formatDate } = useFormat();
  return listDates(getWeekRange(useToday())).map(date => ({
    long: formatDate(date, 'weekday'),
    short: formatDate(date, 'shortWeekday'),
  }));
}
