import type { YearMonth } from '../domain/dates';
import type { EggMonth } from '../domain/eggStatistics';
import type { MoultBand } from '../domain/moult';
import { colors } from '../theme';
import type { Shape } from './shapes';
import {
  AXIS_HEIGHT,
  buildEmptyLabel,
  buildLabel,
  buildMonthLabels,
  buildMoultBands,
  listMonthSpans,
  type Chart,
  type TimeAxis,
} from './timeAxis';

const HEIGHT = 146;
const BASELINE = HEIGHT - AXIS_HEIGHT;
const VALUE_LABEL_HEIGHT = 18;
const MIN_BAR_HEIGHT = 3;
/** Keeps a first egg from filling the whole plot. */
const MIN_SCALE_COUNT = 10;

export interface EggChartData {
  /** One element for each month of the axis. */
  months: EggMonth[];
  /** The same months of the year before, drawn as thin bars. */
  comparisonMonths?: EggMonth[];
  highlightedMonth?: YearMonth;
  moultBands?: MoultBand[];
}

export interface EggChart extends Chart {
  /** The bars and their values, drawn over `shapes`. They stand on `baseline`. */
  barShapes: Shape[];
  baseline: number;
}

export function hasRecordedMonth(months: EggMonth[]): boolean {
  return months.some(({ count }) => count !== null);
}

export function buildEggChart(
  axis: TimeAxis,
  {
    months,
    comparisonMonths = [],
    highlightedMonth,
    moultBands = [],
  }: EggChartData,
): EggChart {
  const scaleCount = Math.max(
    MIN_SCALE_COUNT,
    ...[...months, ...comparisonMonths].map(({ count }) => count ?? 0),
  );
  const hasComparison = hasRecordedMonth(comparisonMonths);

  function getBarHeight(count: number): number {
    return Math.max(
      MIN_BAR_HEIGHT,
      (count / scaleCount) * (BASELINE - VALUE_LABEL_HEIGHT),
    );
  }

  function buildBar(
    count: number,
    centreX: number,
    width: number,
    fill: string,
  ): Shape {
    const height = getBarHeight(count);
    return {
      kind: 'rect',
      x: centreX - width / 2,
      y: BASELINE - height,
      width,
      height,
      rx: Math.min(5, width / 2, height / 2),
      fill,
    };
  }

  const barShapes = listMonthSpans(axis).flatMap(({ x, width }, index) => {
    const { month, count } = months[index];
    const comparisonCount = comparisonMonths[index]?.count ?? null;
    const slotWidth = axis.width / months.length;
    const centreX = x + width / 2 + (hasComparison ? slotWidth * 0.11 : 0);
    const shapes: Shape[] = [];
    if (comparisonCount !== null) {
      shapes.push(
        buildBar(
          comparisonCount,
          centreX - slotWidth * 0.39,
          slotWidth * 0.18,
          colors.emptyEgg,
        ),
      );
    }
    if (count !== null) {
      const fill = month === highlightedMonth ? colors.heading : colors.primary;
      shapes.push(
        buildBar(
          count,
          centreX,
          slotWidth * (hasComparison ? 0.54 : 0.7),
          fill,
        ),
        buildLabel(
          String(count),
          centreX,
          BASELINE - getBarHeight(count) - 5,
          'middle',
          colors.heading,
        ),
      );
    }
    return shapes;
  });

  const baselineRule: Shape = {
    kind: 'path',
    d: `M0 ${BASELINE + 0.5}H${axis.width}`,
    stroke: colors.divider,
  };
  return {
    width: axis.width,
    height: HEIGHT,
    baseline: BASELINE,
    shapes: [
      ...buildMoultBands(axis, moultBands, 0, BASELINE),
      baselineRule,
      ...(hasComparison || hasRecordedMonth(months)
        ? []
        : [buildEmptyLabel(axis, 'No eggs recorded', BASELINE)]),
      ...buildMonthLabels(axis, HEIGHT),
    ],
    barShapes,
  };
}
