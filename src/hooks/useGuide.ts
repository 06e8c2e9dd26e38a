import { useToday } from '../context/TodayContext';
import { useWeightUnit } from '../context/WeightUnitContext';
import type { Hen } from '../domain/records';
import {
  getGuideLine,
  getObservationComparison,
} from '../services/guideService';
import { useJournalQuery } from './useJournalQuery';

export function useGuideLine(hen: Hen) {
  return useJournalQuery(
    'guideLine',
    getGuideLine,
    hen,
    useToday(),
    useWeightUnit(),
  );
}

export function useObservationComparison(hen: Hen, observationId: string) {
  return useJournalQuery(
    'observationComparison',
    getObservationComparison,
    hen,
    observationId,
    useToday(),
    useWeightUnit(),
  );
}
