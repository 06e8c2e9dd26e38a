import {
  countDaysBetween,
  getYearMonth,
  listMonths,
  type DateRange,
  type LocalDate,
  type YearMonth,
} from './dates';
import { sumValues } from './numbers';
import type { EggFlag } from './records';

/** The number of eggs that carry each flag. */
export type EggFlagCounts = Record<`${EggFlag}Count`, number>;

/** A hen's eggs on one day. */
export interface EggDay extends EggFlagCounts {
  date: LocalDate;
  count: number;
}

export interface EggMonth {
  month: YearMonth;
  /** Null before her first recorded egg, after she left and in the future. */
  count: number | null;
}

export interface LayingRun extends DateRange {
  dayCount: number;
}

export interface EggYear extends EggFlagCounts {
  total: number;
  months: EggMonth[];
  /** The earliest month with the highest count. */
  bestMonth: EggMonth | null;
  /** The earliest of the longest runs of consecutive laying days within the year. */
  longestRun: LayingRun | null;
}

function sumByMonth(
  days: EggDay[],
  year: number,
  recordedRange: DateRange | null,
): EggMonth[] {
  return listMonths(year).map(month => {
    const count = sumValues(
      days.filter(day => day.date.startsWith(month)).map(day => day.count),
    );
    const isRecorded =
      recordedRange !== null &&
      month >= getYearMonth(recordedRange.start) &&
      month <= getYearMonth(recordedRange.end);
    return { month, count: isRecorded || count > 0 ? count : null };
  });
}

function findBestMonth(months: EggMonth[]): EggMonth | null {
  const highestCount = Math.max(...months.map(({ count }) => count ?? 0));
  return (
    months.find(({ count }) => highestCount > 0 && count === highestCount) ??
    null
  );
}

function findLongestRun(days: EggDay[]): LayingRun | null {
  let longest: LayingRun | null = null;
  let current: LayingRun | null = null;
  for (const { date } of days) {
    if (current !== null && countDaysBetween(current.end, date) === 1) {
      current = {
        start: current.start,
        end: date,
        dayCount: current.dayCount + 1,
      };
    } else {
      current = { start: date, end: date, dayCount: 1 };
    }
    if (longest === null || current.dayCount > longest.dayCount) {
      longest = current;
    }
  }
  return longest;
}

/**
 * @param days The laying days of `year`, oldest first.
 * @param recordedRange From her first recorded egg to today, or to the day she left. Null if she has no egg.
 */
export function summariseEggYear(
  days: EggDay[],
  year: number,
  recordedRange: DateRange | null,
): EggYear {
  const sumField = (field: keyof EggFlagCounts | 'count'): number =>
    sumValues(days.map(day => day[field]));
  const months = sumByMonth(days, year, recordedRange);
  return {
    total: sumField('count'),
    months,
    bestMonth: findBestMonth(months),
    longestRun: findLongestRun(days),
    softShellCount: sumField('softShellCount'),
    doubleYolkCount: sumField('doubleYolkCount'),
    abnormalCount: sumField('abnormalCount'),
  };
}
