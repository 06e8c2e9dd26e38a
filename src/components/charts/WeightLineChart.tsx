import { View } from 'react-native';
import type { DateRange } from '../../domain/dates';
import { createTimeAxis } from '../../drawing/timeAxis';
import {
  buildWeightChart,
  describeWeightChart,
  type WeightChartData,
} from '../../drawing/weightChart';
import { useCardContentWidth } from '../cards/Card';
import { ChartSvg } from './ChartSvg';

interface WeightLineChartProps extends WeightChartData {
  range: DateRange;
}

export function WeightLineChart({ range, ...data }: WeightLineChartProps) {
  const axis = createTimeAxis(range, useCardContentWidth());
  return (
    <View accessible role="img" aria-label={describeWeightChart(data)}>
      <ChartSvg {...buildWeightChart(axis, data)} />
    </View>
  );
}
