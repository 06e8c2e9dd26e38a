import {
  getLaterDate,
  getYear,
  getYearMonth,
  shiftMonth,
  type LocalDate,
  type YearMonth,
} from '../../domain/dates';
import type { Hen } from '../../domain/records';
import type { EggTotals } from '../../services/eggService';

export interface BrowsableMonths {
  firstMonth: YearMonth;
  lastMonth: YearMonth;
}

export interface MonthSelection extends BrowsableMonths {
  month: YearMonth;
  onSelectMonth(month: YearMonth): void;
}

/** Starts before her first egg, so that missed days can be filled in, but never before she hatched. */
export function getBrowsableMonths(
  hen: Hen,
  { firstDate, lastDate }: EggTotals,
  today: LocalDate,
): BrowsableMonths {
  const lastDay = hen.statusDate ?? today;
  const monthBeforeFirstEgg = shiftMonth(
    getYearMonth(firstDate ?? lastDay),
    -1,
  );
  const earliestDay = `${getYear(monthBeforeFirstEgg)}-01-01`;
  return {
    firstMonth: getYearMonth(
      getLaterDate(earliestDay, hen.hatchDate ?? earliestDay),
    ),
    lastMonth: getYearMonth(getLaterDate(lastDay, lastDate ?? lastDay)),
  };
}

export function clampMonth(
  month: YearMonth,
  { firstMonth, lastMonth }: BrowsableMonths,
): YearMonth {
  if (month < firstMonth) {
    return firstMonth;
  }
  return month > lastMonth ? lastMonth : month;
}
