import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  formatMonthAndYear,
  getYear,
  getYearRange,
  type YearMonth,
} from '../../domain/dates';
import type { EggMonth } from '../../domain/eggStatistics';
import { formatCount } from '../../domain/numbers';
import { buildEggChart, type EggChartData } from '../../drawing/eggChart';
import { createTimeAxis, listMonthSpans } from '../../drawing/timeAxis';
import { Touchable } from '../buttons/Touchable';
import { useCardContentWidth } from '../cards/Card';
import { ChartSvg } from './ChartSvg';

interface EggBarChartProps extends EggChartData {
  /** Makes a button of each month that `isMonthSelectable` accepts. */
  onSelectMonth?(month: YearMonth): void;
  isMonthSelectable?(month: YearMonth): boolean;
}

function describeMonth({ month, count }: EggMonth): string {
  return `${formatMonthAndYear(month)}: ${
    count === null ? 'no records' : formatCount(count, 'egg')
  }`;
}

function describeComparison(month?: EggMonth): string | undefined {
  return month && month.count !== null ? describeMonth(month) : undefined;
}

/** One calendar year of monthly bars, as wide as a card's content. */
export function EggBarChart({
  onSelectMonth,
  isMonthSelectable,
  ...data
}: EggBarChartProps) {
  const axis = createTimeAxis(
    getYearRange(getYear(data.months[0].month)),
    useCardContentWidth(),
  );
  const chart = buildEggChart(axis, data);
  const growth = useSharedValue(0);
  const growthStyle = useAnimatedStyle(
    () => ({ transform: [{ scaleY: growth.value }] }),
    [growth],
  );
  useEffect(() => {
    growth.value = withTiming(1, { duration: 450 });
  }, [growth]);

  return (
    <View>
      <ChartSvg {...chart} />
      <Animated.View style={[styles.bars, growthStyle]}>
        <ChartSvg
          width={chart.width}
          height={chart.baseline}
          shapes={chart.barShapes}
        />
      </Animated.View>
      <View style={[StyleSheet.absoluteFill, styles.targets]}>
        {listMonthSpans(axis).map(({ month, width }, index) => {
          const targetProps = {
            'aria-label': describeMonth(data.months[index]),
            style: { width },
            accessibilityHint: describeComparison(
              data.comparisonMonths?.[index],
            ),
          };
          return onSelectMonth && isMonthSelectable?.(month) ? (
            <Touchable
              key={month}
              onPress={() => onSelectMonth(month)}
              {...targetProps}
            />
          ) : (
            <View key={month} accessible role="img" {...targetProps} />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { position: 'absolute', transformOrigin: 'bottom' },
  targets: { flexDirection: 'row' },
});
