import { Card } from '../../components/cards/Card';
import { FactRow } from '../../components/cards/FactRow';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { EggBarChart } from '../../components/charts/EggBarChart';
import { WeightLineChart } from '../../components/charts/WeightLineChart';
import { AppText } from '../../components/common/AppText';
import { useWeightUnit } from '../../context/WeightUnitContext';
import { getYearRange } from '../../domain/dates';
import { listMoultFacts, type Lookback } from '../../domain/lookback';
import {
  getEggChartData,
  hasEggChart,
  hasWeightChart,
  listEggLegendItems,
} from '../../drawing/lookbackCharts';

/** The charts are adjacent and share an axis, so that a moult lines up across both. */
export function YearCharts({ lookback }: { lookback: Lookback }) {
  const { year, weighings, moultBands } = lookback;
  const unit = useWeightUnit();
  const legendItems = listEggLegendItems(lookback);
  return (
    <>
      {hasEggChart(lookback) && (
        <Card title="Eggs by month">
          <EggBarChart {...getEggChartData(lookback)} />
          {legendItems.length > 0 && <ChartLegend items={legendItems} />}
        </Card>
      )}
      <Card title="Weight">
        {hasWeightChart(lookback) ? (
          <WeightLineChart
            range={getYearRange(year)}
            weighings={weighings}
            moultBands={moultBands}
            unit={unit}
          />
        ) : (
          <AppText color="textSecondary">
            No weights recorded in {year}.
          </AppText>
        )}
        {listMoultFacts(lookback).map((fact, index) => (
          <FactRow key={index} {...fact} />
        ))}
      </Card>
    </>
  );
}
