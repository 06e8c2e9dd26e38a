import {
  formatMonthName,
  getYear,
  getYearMonth,
  getYearRange,
  type LocalDate,
} from '../domain/dates';
import type { EggMonth, EggYear } from '../domain/eggStatistics';
import { compactList } from '../domain/lists';
import type { MoultBand } from '../domain/moult';
import { formatCount, formatNumber, sumValues } from '../domain/numbers';
import type { Hen } from '../domain/records';
import {
  findWeightExtremes,
  formatWeight,
  type WeightUnit,
} from '../domain/weight';
import { joinClauses, joinSentences } from './phrasing';

export interface YearFacts {
  hen: Hen;
  year: number;
  today: LocalDate;
  unit: WeightUnit;
  eggs: EggYear;
  previousYearEggs: EggYear;
  /** Clipped to `year`. */
  moultBands: MoultBand[];
  /** Oldest first. */
  weighings: { date: LocalDate; weightG: number }[];
  healthEntryCount: number;
}

function isYearInProgress({ hen, year, today }: YearFacts): boolean {
  return hen.status === 'active' && year >= getYear(today);
}

function describeEggs(facts: YearFacts): string {
  const { hen, year, eggs } = facts;
  const isInProgress = isYearInProgress(facts);
  if (eggs.bestMonth === null) {
    return isInProgress
      ? `${hen.name} has no eggs written down for ${year} so far.`
      : `${hen.name} had no eggs written down in ${year}.`;
  }
  const total = formatCount(eggs.total, 'egg');
  const month = formatMonthName(eggs.bestMonth.month);
  const monthPhrase =
    eggs.bestMonth.count === eggs.total
      ? `${eggs.total > 1 ? 'all ' : ''}in ${month}`
      : `with ${month} her best month`;
  return isInProgress
    ? `${hen.name} has laid ${total} so far in ${year}, ${monthPhrase}.`
    : `${hen.name} laid ${total} in ${year}, ${monthPhrase}.`;
}

function sumMonths(months: EggMonth[]): number {
  return sumValues(months.map(({ count }) => count ?? 0));
}

/** Compares finished months only, and only if the previous year was recorded from January. */
function compareEggYears({
  hen,
  year,
  today,
  eggs,
  previousYearEggs,
}: YearFacts): string | null {
  const unfinishedMonth = getYearMonth(hen.statusDate ?? today);
  const months = eggs.months.filter(({ month }) => month < unfinishedMonth);
  const count = sumMonths(months);
  const previousCount = sumMonths(
    previousYearEggs.months.slice(0, months.length),
  );
  if (
    previousYearEggs.months[0].count === null ||
    count === 0 ||
    previousCount === 0
  ) {
    return null;
  }
  const difference =
    count === previousCount
      ? 'just as many as'
      : `${formatNumber(Math.abs(count - previousCount))} ${
          count > previousCount ? 'more' : 'fewer'
        } than`;
  if (months.length === eggs.months.length) {
    return `That was ${difference} in ${year - 1}.`;
  }
  const lastMonth = formatMonthName(months[months.length - 1].month);
  return `By the end of ${lastMonth} she had laid ${difference} by then in ${
    year - 1
  }.`;
}

function describeMoult({ year, moultBands }: YearFacts): string | null {
  const band = moultBands.at(-1);
  if (band === undefined) {
    return null;
  }
  const range = getYearRange(year);
  const startMonth = formatMonthName(band.start);
  const endMonth = formatMonthName(band.end);
  if (band.start === range.start) {
    return 'she began the year in moult';
  }
  if (band.isOpen || band.end === range.end) {
    return `she went into moult in ${startMonth}`;
  }
  return startMonth === endMonth
    ? `she moulted in ${startMonth}`
    : `she moulted from ${startMonth} to ${endMonth}`;
}

function describeWeight({ weighings, unit }: YearFacts): string | null {
  if (weighings.length === 0) {
    return null;
  }
  const { lightestG, heaviestG } = findWeightExtremes(weighings);
  const lowest = formatWeight(lightestG, unit);
  const highest = formatWeight(heaviestG, unit);
  return lowest === highest
    ? `she weighed ${lowest}`
    : `her weight ranged from ${lowest} to ${highest}`;
}

function describeHealth({ healthEntryCount }: YearFacts): string | null {
  return healthEntryCount > 0
    ? `you made ${formatCount(healthEntryCount, 'health note')}`
    : null;
}

function describeQuietYear(facts: YearFacts): string {
  const { hen, year, eggs } = facts;
  if (hen.hatchDate !== null && year < getYear(hen.hatchDate)) {
    return `She did not hatch until ${getYear(hen.hatchDate)}.`;
  }
  if (hen.statusDate !== null && year > getYear(hen.statusDate)) {
    return `She left the flock in ${getYear(hen.statusDate)}.`;
  }
  if (isYearInProgress(facts)) {
    return eggs.total > 0
      ? 'There are no health notes so far.'
      : 'This page will fill as you write.';
  }
  return eggs.total > 0
    ? 'You made no health notes that year.'
    : 'It was a quiet year in her journal.';
}

/** Returns two or three sentences that start with the hen's name. */
export function describeYear(facts: YearFacts): string {
  const details = compactList([
    compareEggYears(facts),
    joinClauses([describeMoult(facts), describeWeight(facts)]),
    joinClauses([describeHealth(facts)]),
  ]).slice(0, 2);
  return joinSentences([
    describeEggs(facts),
    ...(details.length > 0 ? details : [describeQuietYear(facts)]),
  ]);
}
