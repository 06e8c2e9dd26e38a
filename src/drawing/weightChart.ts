import { formatFullDate } from '../domain/dates';
import type { MoultBand } from '../domain/moult';
import { formatCount } from '../domain/numbers';
import {
  findWeightExtremes,
  formatWeight,
  type Weighing,
  type WeightUnit,
} from '../domain/weight';
import { colors } from '../theme';
import type { Shape } from './shapes';
import {
  AXIS_HEIGHT,
  buildEmptyLabel,
  buildLabel,
  buildMonthLabels,
  buildMoultBands,
  type Chart,
  type TimeAxis,
} from './timeAxis';

const HEIGHT = 150;
const PLOT_HEIGHT = HEIGHT - AXIS_HEIGHT;
/** Space above and below the line for the labels of its extremes. */
const LABEL_MARGIN = 22;
/** The vertical scale spans at least this share of her weight, so that a few grams do not look like a slump. */
const MIN_SCALE_RATIO = 0.15;
/** Above this count, markers would overlap and hide the line. */
const MAX_MARKER_COUNT = 30;
const MARKER_RADIUS = 3.2;
const EMPTY_TEXT = 'No weights recorded';

export interface WeightChartData {
  /** Oldest first, all on the axis. */
  weighings: Weighing[];
  unit: WeightUnit;
  moultBands: MoultBand[];
}

/** @param weighings At least one. */
function buildWeightLine(
  axis: TimeAxis,
  weighings: Weighing[],
  unit: WeightUnit,
): Shape[] {
  const { lightestG, heaviestG } = findWeightExtremes(weighings);
  const scaleG = Math.max(heaviestG - lightestG, heaviestG * MIN_SCALE_RATIO);
  const getY = (weightG: number): number =>
    PLOT_HEIGHT / 2 -
    ((weightG - (lightestG + heaviestG) / 2) / scaleG) *
      (PLOT_HEIGHT - 2 * LABEL_MARGIN);
  const buildGridLine = (weightG: number, labelOffset: number): Shape[] => [
    {
      kind: 'path',
      d: `M0 ${getY(weightG)}H${axis.width}`,
      stroke: colors.divider,
    },
    buildLabel(
      formatWeight(weightG, unit),
      0,
      getY(weightG) + labelOffset,
      'start',
    ),
  ];

  // Markers on the first and last days are kept inside the drawing.
  const inset = MARKER_RADIUS + 1;
  const points = weighings.map(({ date, weightG }) => ({
    x: Math.min(Math.max(axis.getX(date), inset), axis.width - inset),
    y: getY(weightG),
  }));
  const line: Shape = {
    kind: 'path',
    d: `M${points
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L')}`,
    fill: 'none',
    stroke: colors.heading,
    strokeWidth: 2.2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  const markers = (points.length <= MAX_MARKER_COUNT ? points : []).map(
    ({ x, y }): Shape => ({
      kind: 'circle',
      cx: x,
      cy: y,
      r: MARKER_RADIUS,
      fill: colors.card,
      stroke: colors.heading,
      strokeWidth: 1.8,
    }),
  );

  return [
    ...buildGridLine(heaviestG, -8),
    ...(lightestG < heaviestG ? buildGridLine(lightestG, 16) : []),
    line,
    ...markers,
  ];
}

export function buildWeightChart(
  axis: TimeAxis,
  { weighings, unit, moultBands }: WeightChartData,
): Chart {
  return {
    width: axis.width,
    height: HEIGHT,
    shapes: [
      ...buildMoultBands(axis, moultBands, 0, PLOT_HEIGHT),
      ...(weighings.length > 0
        ? buildWeightLine(axis, weighings, unit)
        : [buildEmptyLabel(axis, EMPTY_TEXT, PLOT_HEIGHT)]),
      ...buildMonthLabels(axis, HEIGHT),
    ],
  };
}

/** The chart's content in words, for screen readers. */
export function describeWeightChart({
  weighings,
  unit,
}: WeightChartData): string {
  const describeWeighing = ({ date, weightG }: Weighing): string =>
    `${formatWeight(weightG, unit)} on ${formatFullDate(date)}`;
  if (weighings.length === 0) {
    return EMPTY_TEXT;
  }
  if (weighings.length === 1) {
    return `Weight: ${describeWeighing(weighings[0])}`;
  }
  const { lightestG, heaviestG } = findWeightExtremes(weighings);
  return (
    `Weight: ${formatCount(
      weighings.length,
      'weighing',
    )}, from ${describeWeighing(weighings[0])} to ${describeWeighing(
      weighings[weighings.length - 1],
    )}. ` +
    `Lightest ${formatWeight(lightestG, unit)}, heaviest ${formatWeight(
      heaviestG,
      unit,
    )}.`
  );
}
