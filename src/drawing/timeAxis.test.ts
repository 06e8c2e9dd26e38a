import { getYearRange } from '../domain/dates';
import { buildMoultBands, createTimeAxis, listMonthSpans } from './timeAxis';

// One unit of width for each day.
const axis2025 = createTimeAxis(getYearRange(2025), 365);
const axis2026 = createTimeAxis(getYearRange(2026), 365);

test('a month is as wide as its days', () => {
  const leapAxis = createTimeAxis(getYearRange(2024), 366);

  expect(listMonthSpans(leapAxis).map(month => month.width)).toEqual([
    31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31,
  ]);
});

test('a date lies in the middle of its day, also after a clock change', () => {
  const dates = ['2026-01-01', '2026-04-01', '2026-12-31'];

  expect(dates.map(axis2026.getX)).toEqual([0.5, 90.5, 364.5]);
});

test('a band over New Year shows in both years', () => {
  const bands = [{ start: '2025-11-20', end: '2026-01-25', isOpen: false }];

  expect(buildMoultBands(axis2025, bands, 0, 10)).toMatchObject([
    { x: 323, width: 42 },
  ]);
  expect(buildMoultBands(axis2026, bands, 0, 10)).toMatchObject([
    { x: 0, width: 25 },
  ]);
});

test('an open band has a dashed edge only in the year of its end', () => {
  const bands = [{ start: '2025-11-20', end: '2026-01-25', isOpen: true }];
  const countDashedEdges = axis =>
    buildMoultBands(axis, bands, 0, 10).filter(shape => shape.strokeDasharray)
      .length;

  expect([axis2025, axis2026].map(countDashedEdges)).toEqual([0, 1]);
});

test('a band of one day on 31 December is visible and inside the chart', () => {
  const bands = [{ start: '2026-12-31', end: '2026-12-31', isOpen: false }];

  expect(buildMoultBands(axis2026, bands, 0, 10)).toMatchObject([
    { x: 361, width: 4 },
  ]);
});
