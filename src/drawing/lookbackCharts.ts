import type { Lookback } from '../domain/lookback';
import { hasRecordedMonth, type EggChartData } from './eggChart';
import type { LegendItem } from './timeAxis';

export function hasEggChart({ eggs, moultBands }: Lookback): boolean {
  return hasRecordedMonth(eggs.months) || moultBands.length > 0;
}

export function hasWeightChart({ weighings, moultBands }: Lookback): boolean {
  return weighings.length > 0 || moultBands.length > 0;
}

export function getEggChartData({
  eggs,
  previousYearEggs,
  moultBands,
}: Lookback): EggChartData {
  return {
    months: eggs.months,
    comparisonMonths: previousYearEggs.months,
    highlightedMonth: eggs.bestMonth?.month,
    moultBands,
  };
}

export function listEggLegendItems({
  year,
  previousYearEggs,
  moultBands,
}: Lookback): LegendItem[] {
  const items: LegendItem[] = [];
  if (hasRecordedMonth(previousYearEggs.months)) {
    items.push(
      { label: String(year), color: 'primary' },
      { label: String(year - 1), color: 'emptyEgg' },
    );
  }
  if (moultBands.length > 0) {
    items.push({ label: 'Moult', color: 'moultSurface' });
  }
  return items;
}
