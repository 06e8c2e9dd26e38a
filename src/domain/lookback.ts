import {
  formatFullDate,
  formatMonthName,
  formatShortDate,
  getYear,
  type DateRange,
  type LocalDate,
} from './dates';
import type { EggYear } from './eggStatistics';
import type { MoultBand } from './moult';
import { formatCount, formatNumber } from './numbers';
import {
  CARE_TYPES,
  type CareType,
  type CombPhoto,
  type HealthEntry,
  type Hen,
} from './records';
import type { Weighing } from './weight';

/** One calendar year of a hen's journal, for the screen and the PDF. Every list is oldest first. */
export interface Lookback {
  year: number;
  hasEntries: boolean;
  eggs: EggYear;
  previousYearEggs: EggYear;
  /** Of her whole history. */
  firstEggDate: LocalDate | null;
  weighings: Weighing[];
  /** Clipped to `year`. */
  moultBands: MoultBand[];
  combPhotos: CombPhoto[];
  healthEntries: HealthEntry[];
  careCounts: Record<CareType, number>;
}

export interface LookbackYears {
  /** From the current year back to the year of her first entry. */
  years: number[];
  initialYear: number;
  lastEntryYear: number | null;
}

export interface Fact {
  label: string;
  value: string;
}

const CARE_COUNT_LABELS: Record<CareType, string> = {
  feed: 'Feeds',
  treat: 'Treats',
  dustBath: 'Dust baths',
};

/** Oldest first. */
export function listYears({ start, end }: DateRange): number[] {
  return Array.from(
    { length: getYear(end) - getYear(start) + 1 },
    (_, index) => getYear(start) + index,
  );
}

/** @param entryRange The dates of her first and last entries, or null if she has none. */
export function chooseLookbackYears(
  hen: Hen,
  entryRange: DateRange | null,
  today: LocalDate,
): LookbackYears {
  const lastEntryDate = entryRange?.end ?? hen.statusDate ?? today;
  // An entry can be dated after `today` once the phone has changed time zone.
  const dates = [entryRange?.start ?? today, lastEntryDate, today].sort();
  return {
    years: listYears({ start: dates[0], end: dates[2] }).reverse(),
    initialYear: getYear(hen.status === 'active' ? today : lastEntryDate),
    lastEntryYear: entryRange && getYear(entryRange.end),
  };
}

/** "4 Feb to 9 Mar", or "4 Feb" for a single day. */
export function formatShortRange({ start, end }: DateRange): string {
  return start === end
    ? formatShortDate(start)
    : `${formatShortDate(start)} to ${formatShortDate(end)}`;
}

/** Empty for a year without eggs. */
export function listEggFacts({ eggs, firstEggDate }: Lookback): Fact[] {
  const { bestMonth, longestRun } = eggs;
  if (bestMonth === null || longestRun === null || firstEggDate === null) {
    return [];
  }
  const bestCount = formatCount(bestMonth.count ?? 0, 'egg');
  const runLength = formatCount(longestRun.dayCount, 'day');
  return [
    {
      label: 'Best month',
      value: `${formatMonthName(bestMonth.month)}, ${bestCount}`,
    },
    {
      label: 'Longest run',
      value: `${runLength}, ${formatShortRange(longestRun)}`,
    },
    { label: 'First recorded egg', value: formatFullDate(firstEggDate) },
  ];
}

export function listCareFacts({ careCounts }: Lookback): Fact[] {
  return CARE_TYPES.map(type => ({
    label: CARE_COUNT_LABELS[type],
    value: formatNumber(careCounts[type]),
  }));
}

/** Words for a band that is clipped to a year: an end on the year's boundary may lie beyond it. */
function describeMoultInYear(band: MoultBand): string {
  const startsWithYear = band.start.endsWith('-01-01');
  const endsWithYear = band.end.endsWith('-12-31');
  const start = startsWithYear ? 'New Year' : formatShortDate(band.start);
  if (band.isOpen) {
    return `From ${start}, no end recorded`;
  }
  return `${start} to ${
    endsWithYear ? 'the year’s end' : formatShortDate(band.end)
  }`;
}

export function listMoultFacts({ moultBands }: Lookback): Fact[] {
  return moultBands.map(band => ({
    label: 'Moult',
    value: describeMoultInYear(band),
  }));
}
