import { millisecondsInDay } from 'date-fns/constants';

/** A calendar date as `YYYY-MM-DD`. It has no time zone and sorts as text. */
export type LocalDate = string;

/** Both ends are inclusive. */
export type DateRange = { start: LocalDate; end: LocalDate };

export const DAYS_PER_WEEK = 7;

// The arithmetic is in UTC, where every day has 24 hours.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay)
    .toISOString()
    .slice(0, 10);
}

export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / millisecondsInDay;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
}

export function getWeekRange(date: LocalDate): DateRange {
  const start = addDays(date, -getWeekdayIndex(date));
  return { start, end: addDays(start, DAYS_PER_WEEK - 1) };
}

export function listDates({ start, end }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(start, end) + 1 }, (_, index) =>
    addDays(start, index),
  );
}

export function calculateAge(birthDate: LocalDate, today: LocalDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}
