import { getYearRange, listMonths } from '../domain/dates';
import { colors } from '../theme';
import { buildEggChart } from './eggChart';
import { createTimeAxis } from './timeAxis';

const axis = createTimeAxis(getYearRange(2026), 365);

function buildMonths(counts, year = 2026) {
  return listMonths(year).map((month, index) => ({
    month,
    count: counts[index] ?? null,
  }));
}

function listBars(data) {
  return buildEggChart(axis, data).barShapes.filter(
    shape => shape.kind === 'rect',
  );
}

test('a year without eggs has no bars, says so and keeps its moult band', () => {
  const chart = buildEggChart(axis, {
    months: buildMonths([]),
    moultBands: [{ start: '2026-02-01', end: '2026-02-28', isOpen: false }],
  });

  expect(chart.barShapes).toEqual([]);
  expect(chart.shapes).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ text: 'No eggs recorded' }),
      expect.objectContaining({ x: 31, width: 28, fill: colors.moultSurface }),
    ]),
  );
});

test('a single egg stands in the middle of its month', () => {
  const [bar] = listBars({ months: buildMonths([null, 1]) });

  expect(bar.x + bar.width / 2).toBeCloseTo(31 + 14);
});

test('a single egg does not fill the plot', () => {
  const [singleBar] = listBars({ months: buildMonths([1]) });
  const [fullBar] = listBars({ months: buildMonths([30]) });

  expect(singleBar.height).toBeCloseTo(fullBar.height / 10);
});

test('bar heights are proportional over a year of 300 eggs', () => {
  const counts = [10, 20, 30, 30, 31, 30, 31, 31, 30, 27, 20, 10];

  const bars = listBars({ months: buildMonths(counts) });

  expect(
    bars.map(bar => Math.round((bar.height / bars[0].height) * 10)),
  ).toEqual(counts);
});

test('a month of zero is labelled and a month without records is blank', () => {
  const { barShapes } = buildEggChart(axis, {
    months: buildMonths([null, 4, 0]),
  });

  expect(barShapes.flatMap(shape => shape.text ?? [])).toEqual(['4', '0']);
});

test('the year before shares the scale', () => {
  const [comparisonBar, bar] = listBars({
    months: buildMonths([15]),
    comparisonMonths: buildMonths([30], 2025),
  });

  expect(comparisonBar.height).toBeCloseTo(bar.height * 2);
});
