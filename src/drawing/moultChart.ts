import { getYear, getYearRange } from '../domain/dates';
import type { MoultBand } from '../domain/moult';
import { colors } from '../theme';
import type { Shape } from './shapes';
import {
  AXIS_HEIGHT,
  buildMonthLabels,
  buildMoultBands,
  createTimeAxis,
  type Chart,
} from './timeAxis';

export const MOULT_ROW_HEIGHT = 26;
const TRACK_HEIGHT = 16;

export interface MoultChart extends Chart {
  /** The year of each row, newest first. */
  years: number[];
}

/**
 * Draws one row for each year on a shared January-to-December axis.
 * @param bands At least one, oldest first.
 */
export function buildMoultChart(bands: MoultBand[], width: number): MoultChart {
  const firstYear = getYear(bands[0].start);
  const lastYear = getYear(bands[bands.length - 1].end);
  const years = Array.from(
    { length: lastYear - firstYear + 1 },
    (_, index) => lastYear - index,
  );
  const axes = years.map(year => createTimeAxis(getYearRange(year), width));
  const height = years.length * MOULT_ROW_HEIGHT + AXIS_HEIGHT;
  const rows = axes.flatMap((axis, index): Shape[] => {
    const y = (index + 0.5) * MOULT_ROW_HEIGHT - TRACK_HEIGHT / 2;
    return [
      {
        kind: 'rect',
        x: 0,
        y,
        width,
        height: TRACK_HEIGHT,
        rx: 6,
        fill: colors.tile,
      },
      ...buildMoultBands(axis, bands, y, TRACK_HEIGHT, colors.moult),
    ];
  });
  return {
    width,
    height,
    years,
    shapes: [...rows, ...buildMonthLabels(axes[0], height)],
  };
}
