import {
  countDaysBetween,
  type LocalDate,
  type LocalTime,
} from '@sorrel/domain';
import { memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';

const DATE_STYLES = {
  /** Friday 8 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 8 January 2027 */
  withYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 8 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 8 Jan */
  dayShortMonth: { day: 'numeric', month: 'short' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export type DateFormatter = {
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** "Today", "Yesterday" or "Tomorrow", or else the date, with its year when that differs. */
  formatRelativeDate: (date: LocalDate, today: LocalDate) => string;
  formatTime: (time: LocalTime) => string;
};

export function createDateFormatter(
  locale: string,
  t: TFunction,
): DateFormatter {
  // Local dates and times have no zone, so they are parsed and formatted as UTC.
  const getFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      }),
  );
  const formatDate: DateFormatter['formatDate'] = (date, style) =>
    getFormat(style).format(new Date(date));

  return {
    formatDate,
    formatRelativeDate(date, today) {
      const relativeName = [
        t('common.yesterday'),
        t('common.today'),
        t('common.tomorrow'),
      ][countDaysBetween(today, date) + 1];
      const isSameYear = date.slice(0, 4) === today.slice(0, 4);
      return relativeName ?? formatDate(date, isSameYear ? 'full' : 'withYear');
    },
    formatTime: time =>
      getFormat('time').format(new Date(`1970-01-01T${time}:00Z`)),
  };
}
