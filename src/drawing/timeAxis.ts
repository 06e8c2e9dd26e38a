import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import {
  countDaysBetween,
  formatMonthName,
  getMonthRange,
  getYearMonth,
  parseLocalDate,
  toLocalDate,
  type DateRange,
  type LocalDate,
  type YearMonth,
} from '../domain/dates';
import { clipBands, type MoultBand } from '../domain/moult';
import { colors, fonts } from '../theme';
import type { Shape } from './shapes';

/** Space under the plot for the month labels. */
export const AXIS_HEIGHT = 22;
/** A narrower axis has room for initials only. */
const MIN_WIDTH_FOR_MONTH_NAMES = 480;

export interface Span {
  x: number;
  width: number;
}

/** Maps the days of a range of whole months linearly onto a width. */
export interface TimeAxis {
  range: DateRange;
  width: number;
  /** The middle of the day. */
  getX(date: LocalDate): number;
  getSpan(range: DateRange): Span;
}

export interface Chart {
  width: number;
  height: number;
  shapes: Shape[];
}

export interface LegendItem {
  label: string;
  color: keyof typeof colors;
}

export function createTimeAxis(range: DateRange, width: number): TimeAxis {
  const dayWidth = width / (countDaysBetween(range.start, range.end) + 1);
  const getSpan = ({ start, end }: DateRange): Span => ({
    x: countDaysBetween(range.start, start) * dayWidth,
    width: (countDaysBetween(start, end) + 1) * dayWidth,
  });
  return {
    range,
    width,
    getSpan,
    getX: date => (countDaysBetween(range.start, date) + 0.5) * dayWidth,
  };
}

export function listMonthSpans(
  axis: TimeAxis,
): Array<Span & { month: YearMonth }> {
  return eachMonthOfInterval({
    start: parseLocalDate(axis.range.start),
    end: parseLocalDate(axis.range.end),
  })
    .map(firstDay => getYearMonth(toLocalDate(firstDay)))
    .map(month => ({ month, ...axis.getSpan(getMonthRange(month)) }));
}

export function buildLabel(
  text: string,
  x: number,
  y: number,
  textAnchor: 'start' | 'middle' | 'end' = 'middle',
  fill: string = colors.textSecondary,
): Shape {
  return {
    kind: 'text',
    text,
    x,
    y,
    textAnchor,
    fill,
    fontFamily: fonts.bold,
    fontSize: 11,
  };
}

/** Stands in the middle of a plot that has no data. */
export function buildEmptyLabel(
  axis: TimeAxis,
  text: string,
  plotHeight: number,
): Shape {
  return buildLabel(text, axis.width / 2, plotHeight / 2 + 4);
}

export function buildMonthLabels(axis: TimeAxis, chartHeight: number): Shape[] {
  const letterCount = axis.width >= MIN_WIDTH_FOR_MONTH_NAMES ? 3 : 1;
  return listMonthSpans(axis).map(({ month, x, width }) =>
    buildLabel(
      formatMonthName(month).slice(0, letterCount),
      x + width / 2,
      chartHeight - 4,
    ),
  );
}

const MIN_BAND_WIDTH = 4;

/** Draws the part of each band that lies on the axis. An open band ends in a dashed edge. */
export function buildMoultBands(
  axis: TimeAxis,
  bands: MoultBand[],
  y: number,
  height: number,
  fill: string = colors.moultSurface,
): Shape[] {
  return clipBands(bands, axis.range).flatMap(band => {
    const span = axis.getSpan(band);
    const width = Math.max(span.width, MIN_BAND_WIDTH);
    const x = Math.min(span.x, axis.width - width);
    const area: Shape = {
      kind: 'rect',
      x,
      y,
      width,
      height,
      rx: Math.min(6, width / 2),
      fill,
    };
    const openEdge: Shape = {
      kind: 'path',
      d: `M${x + width - 1} ${y}v${height}`,
      stroke: colors.heading,
      strokeWidth: 1.5,
      strokeDasharray: '3 3',
    };
    return band.isOpen ? [area, openEdge] : [area];
  });
}
