import { countWeeksOfAge } from '../domain/age';
import { countDaysBetween, shiftDate, type LocalDate } from '../domain/dates';
import { findMoultBands } from '../domain/moult';
import type { Hen } from '../domain/records';
import type { HenFacts, ObservationReading } from './facts';

const GROWTH_AGE_WEEKS = 26;

/** A typical moult lasts up to four months, so an older stage says nothing about the present. */
const MOULT_STAGE_VALID_DAYS = 120;

const SAME_SEASON_TOLERANCE_DAYS = 28;

export function isGrowing({ hatchDate }: Hen, date: LocalDate): boolean {
  return (
    hatchDate !== null && countWeeksOfAge(hatchDate, date) < GROWTH_AGE_WEEKS
  );
}

/** Returns the observations before `reading`, newest first. */
export function listEarlierReadings(
  { observations }: HenFacts,
  reading: ObservationReading,
): ObservationReading[] {
  return observations.filter(({ at }) => at < reading.at);
}

/** @param observations Newest first. */
export function isMoulting(
  observations: ObservationReading[],
  date: LocalDate,
): boolean {
  const latest = observations.find(
    reading => reading.moultStage !== null && reading.date <= date,
  );
  return (
    latest !== undefined &&
    latest.moultStage !== 'none' &&
    countDaysBetween(latest.date, date) <= MOULT_STAGE_VALID_DAYS
  );
}

/** Returns the start of a moult that began about one year before `date`. */
export function findLastYearMoultStart(
  { observations }: HenFacts,
  date: LocalDate,
): LocalDate | undefined {
  const anniversary = shiftDate(date, -365);
  return findMoultBands([...observations].reverse()).find(
    ({ start }) =>
      Math.abs(countDaysBetween(anniversary, start)) <=
      SAME_SEASON_TOLERANCE_DAYS,
  )?.start;
}

export function hasOpenSymptom(
  { healthEntries }: HenFacts,
  symptomCode: string,
): boolean {
  return healthEntries.some(
    entry => entry.status === 'open' && entry.symptomCode === symptomCode,
  );
}

export function wasBroodySince(
  { healthEntries, today }: HenFacts,
  date: LocalDate,
): boolean {
  return healthEntries.some(
    ({ symptomCode, resolvedAt }) =>
      symptomCode === 'broody' && (resolvedAt ?? today) >= date,
  );
}
