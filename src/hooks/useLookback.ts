import { useToday } from '../context/TodayContext';
import type { LocalDate } from '../domain/dates';
import type { Hen } from '../domain/records';
import { getLookback, getLookbackYears } from '../services/lookbackService';
import type { ServiceContext } from '../services/serviceContext';
import { useJournalQuery } from './useJournalQuery';

async function readLookback(
  context: ServiceContext,
  hen: Hen,
  chosenYear: number | null,
  today: LocalDate,
) {
  const { initialYear, ...years } = await getLookbackYears(context, hen, today);
  const year = chosenYear ?? initialYear;
  return { ...years, lookback: await getLookback(context, hen, year, today) };
}

/** @param chosenYear Null until the keeper picks one. */
export function useLookback(hen: Hen, chosenYear: number | null) {
  return useJournalQuery('lookback', readLookback, hen, chosenYear, useToday());
}
