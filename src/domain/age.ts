import { differenceInMonths } from 'date-fns/differenceInMonths';
import { countDaysBetween, parseLocalDate, type LocalDate } from './dates';
import { formatCount } from './numbers';
import type { Hen } from './records';

export function countWeeksOfAge(hatchDate: LocalDate, date: LocalDate): number {
  return Math.floor(countDaysBetween(hatchDate, date) / 7);
}

/** Weeks under one year, then years and months. */
export function formatAge(
  hatchDate: LocalDate | null,
  date: LocalDate,
): string {
  if (hatchDate === null) {
    return 'Age not known';
  }
  const monthCount = differenceInMonths(
    parseLocalDate(date),
    parseLocalDate(hatchDate),
  );
  if (monthCount < 12) {
    const weekCount = countWeeksOfAge(hatchDate, date);
    return weekCount < 1 ? 'Under a week' : formatCount(weekCount, 'week');
  }
  const years = formatCount(Math.floor(monthCount / 12), 'year');
  return monthCount % 12 === 0
    ? years
    : `${years} ${formatCount(monthCount % 12, 'month')}`;
}

/** An archived hen's age stops on the day she left. */
export function formatHenAge(hen: Hen, today: LocalDate): string {
  return formatAge(hen.hatchDate, hen.statusDate ?? today);
}
