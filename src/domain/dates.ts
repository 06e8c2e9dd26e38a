import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** The keeper's local calendar day as `YYYY-MM-DD`. It is never converted between time zones, and sorts as text. */
export type LocalDate = string;

/** A calendar month as `YYYY-MM`. */
export type YearMonth = string;

/** Both ends are included. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** `Date.parse` reads a `LocalDate` as midnight UTC, where every day has this length. */
const DAY_MS = 86_400_000;

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local midnight of `date`. */
export function parseLocalDate(date: LocalDate | YearMonth): Date {
  return parseISO(date);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function shiftMonth(month: YearMonth, monthCount: number): YearMonth {
  return getYearMonth(toLocalDate(addMonths(parseISO(month), monthCount)));
}

export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function getYear(date: LocalDate | YearMonth): number {
  return Number(date.slice(0, 4));
}

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function getYearRange(year: number): DateRange {
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

export function getMonthRange(month: YearMonth): DateRange {
  return {
    start: `${month}-01`,
    end: `${month}-${getDaysInMonth(parseISO(month))}`,
  };
}

export function listMonths(year: number): YearMonth[] {
  return Array.from(
    { length: 12 },
    (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`,
  );
}

export function listDates({ start, end }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(start, end) + 1 }, (_, index) =>
    shiftDate(start, index),
  );
}

/** Returns rows of seven days from Monday. Days outside `month` are null. */
export function listCalendarWeeks(
  month: YearMonth,
): Array<Array<LocalDate | null>> {
  const dates = listDates(getMonthRange(month));
  const leadingCount = getISODay(parseISO(month)) - 1;
  return Array.from(
    { length: Math.ceil((leadingCount + dates.length) / 7) },
    (_week, weekIndex) =>
      Array.from(
        { length: 7 },
        (_day, dayIndex) =>
          dates[weekIndex * 7 + dayIndex - leadingCount] ?? null,
      ),
  );
}

/** The twelve whole months that end with the month of `date`. */
export function getLastTwelveMonths(date: LocalDate): DateRange {
  const month = getYearMonth(date);
  return {
    start: `${shiftMonth(month, -11)}-01`,
    end: getMonthRange(month).end,
  };
}

/** Today and the six days before it. */
export function getLastSevenDays(today: LocalDate): DateRange {
  return { start: shiftDate(today, -6), end: today };
}

/** "4 February 2026" */
export function formatFullDate(date: LocalDate): string {
  return format(parseISO(date), 'd MMMM yyyy');
}

/** "4 Feb" */
export function formatShortDate(date: LocalDate): string {
  return format(parseISO(date), 'd MMM');
}

/** "4 February", with the year if it differs from the year of `today`. */
export function formatDayAndMonth(date: LocalDate, today: LocalDate): string {
  return getYear(date) === getYear(today)
    ? format(parseISO(date), 'd MMMM')
    : formatFullDate(date);
}

/** "Wednesday 4 February", with the year if it differs from the year of `today`. */
export function formatWeekday(date: LocalDate, today: LocalDate): string {
  return `${format(parseISO(date), 'EEEE')} ${formatDayAndMonth(date, today)}`;
}

/** "Today", "Yesterday" or "Wednesday 4 February". */
export function formatDayHeading(date: LocalDate, today: LocalDate): string {
  const daysAgo = countDaysBetween(date, today);
  if (daysAgo === 0) {
    return 'Today';
  }
  return daysAgo === 1 ? 'Yesterday' : formatWeekday(date, today);
}

/** "today", "yesterday" or "on 4 February", for use inside a sentence. */
export function formatDayPhrase(date: LocalDate, today: LocalDate): string {
  const daysAgo = countDaysBetween(date, today);
  return daysAgo === 0 || daysAgo === 1
    ? formatDaysAgo(date, today)
    : `on ${formatDayAndMonth(date, today)}`;
}

/** "today", "yesterday" or "10 days ago". A date after `today`, possible after travel, reads "today". */
export function formatDaysAgo(date: LocalDate, today: LocalDate): string {
  const daysAgo = countDaysBetween(date, today);
  if (daysAgo <= 0) {
    return 'today';
  }
  return daysAgo === 1 ? 'yesterday' : `${daysAgo} days ago`;
}

/** "February" */
export function formatMonthName(month: YearMonth | LocalDate): string {
  return format(parseISO(month), 'MMMM');
}

/** "February 2026" */
export function formatMonthAndYear(month: YearMonth | LocalDate): string {
  return format(parseISO(month), 'MMMM yyyy');
}

/** "7:20" in the phone's current time zone. */
export function formatTime(instant: string): string {
  return lightFormat(parseISO(instant), 'H:mm');
}
