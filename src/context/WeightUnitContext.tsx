import { createContext, type PropsWithChildren } from 'react';
import { QueryView } from '../components/loading/QueryView';
import type { WeightUnit } from '../domain/weight';
import { useSettings } from '../hooks/useSettings';
import { useRequiredContext } from './useRequiredContext';

const WeightUnitContext = createContext<WeightUnit | null>(null);

/** Renders `children` once the unit is known, so that no form starts in the wrong one. */
export function WeightUnitProvider({ children }: PropsWithChildren) {
  const { data, isError, refetch } = useSettings();
  // A failed refetch keeps the last unit, so that it does not unmount every screen.
  const query = { data, refetch, isError: isError && data === undefined };
  return (
    <QueryView query={query} placeholder={null}>
      {({ unit }) => (
        <WeightUnitContext value={unit}>{children}</WeightUnitContext>
      )}
    </QueryView>
  );
}

export function useWeightUnit(): WeightUnit {
  return useRequiredContext(WeightUnitContext, 'WeightUnitContext');
}
