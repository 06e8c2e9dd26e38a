import { countDaysBetween, type LocalDate } from './dates';
import { formatNumber } from './numbers';
import type { ObservationDetail } from './records';

export type WeightUnit = 'g' | 'lb';

export const MIN_WEIGHT_G = 20;
export const MAX_WEIGHT_G = 10000;
export const GRAMS_PER_OUNCE = 28.349523125;
export const OUNCES_PER_POUND = 16;

const COMPARISON_WINDOW_DAYS = 30;
const FLAGGED_CHANGE_PERCENT = 10;

export interface Weighing {
  date: LocalDate;
  weightG: number;
}

export interface PoundsAndOunces {
  pounds: number;
  /** Rounded to one decimal. */
  ounces: number;
}

export function toPoundsAndOunces(weightG: number): PoundsAndOunces {
  const ounceTenths = Math.round((weightG / GRAMS_PER_OUNCE) * 10);
  const tenthsPerPound = OUNCES_PER_POUND * 10;
  return {
    pounds: Math.floor(ounceTenths / tenthsPerPound),
    ounces: (ounceTenths % tenthsPerPound) / 10,
  };
}

/** "2,495 g" or "5 lb 8 oz" */
export function formatWeight(weightG: number, unit: WeightUnit): string {
  if (unit === 'g') {
    return `${formatNumber(weightG)} g`;
  }
  const { pounds, ounces } = toPoundsAndOunces(weightG);
  return [pounds > 0 && `${pounds} lb`, ounces > 0 && `${ounces} oz`]
    .filter(Boolean)
    .join(' ');
}

export interface WeightChange {
  /** Rounded to one decimal; negative for a loss. */
  percent: number;
  dayCount: number;
  isFlagged: boolean;
}

/** Returns null unless both weighings exist and lie within 30 days of each other. */
export function getWeightChange({
  date,
  weightG,
  previousWeightG,
  previousWeightDate,
}: Pick<
  ObservationDetail,
  'date' | 'weightG' | 'previousWeightG' | 'previousWeightDate'
>): WeightChange | null {
  if (
    weightG === null ||
    previousWeightG === null ||
    previousWeightDate === null
  ) {
    return null;
  }
  const dayCount = countDaysBetween(previousWeightDate, date);
  if (dayCount > COMPARISON_WINDOW_DAYS) {
    return null;
  }
  // The magnitude is rounded, so that a loss and a gain of the same size round alike.
  const magnitude =
    Math.round((Math.abs(weightG - previousWeightG) * 1000) / previousWeightG) /
    10;
  return {
    percent:
      weightG < previousWeightG && magnitude > 0 ? -magnitude : magnitude,
    dayCount,
    isFlagged: magnitude >= FLAGGED_CHANGE_PERCENT,
  };
}

/** `weighings` must not be empty. */
export function findWeightExtremes(weighings: Weighing[]): {
  lightestG: number;
  heaviestG: number;
} {
  const weights = weighings.map(weighing => weighing.weightG);
  return { lightestG: Math.min(...weights), heaviestG: Math.max(...weights) };
}
