import { getYearRange, shiftDate } from '../domain/dates';
import { colors } from '../theme';
import { createTimeAxis } from './timeAxis';
import { buildWeightChart, describeWeightChart } from './weightChart';

const axis = createTimeAxis(getYearRange(2026), 365);

function buildData(weightsByDate, moultBands = []) {
  const weighings = Object.entries(weightsByDate).map(([date, weightG]) => ({
    date,
    weightG,
  }));
  return { weighings, unit: 'g', moultBands };
}

function listMarkers(data) {
  return buildWeightChart(axis, data).shapes.filter(
    shape => shape.kind === 'circle',
  );
}

test('a year without weighings says so and keeps its moult band', () => {
  const band = { start: '2026-02-01', end: '2026-02-28', isOpen: false };

  const { shapes } = buildWeightChart(axis, buildData({}, [band]));

  expect(shapes.filter(shape => shape.text?.length !== 1)).toMatchObject([
    { x: 31, width: 28, fill: colors.moultSurface },
    { text: 'No weights recorded' },
  ]);
});

test('one weighing is a marker on its day, half-way up the plot', () => {
  expect(listMarkers(buildData({ '2026-02-01': 2000 }))).toMatchObject([
    { cx: 31.5, cy: 64 },
  ]);
});

test('weighings are spaced by time, not by index', () => {
  const markers = listMarkers(
    buildData({ '2026-01-11': 2000, '2026-01-21': 2100, '2026-12-01': 2050 }),
  );

  expect(markers.map(marker => marker.cx)).toEqual([10.5, 20.5, 334.5]);
});

test('height is linear in weight, with the heaviest on top', () => {
  const [light, middle, heavy] = listMarkers(
    buildData({ '2026-02-01': 2000, '2026-03-01': 2100, '2026-04-01': 2400 }),
  );

  expect(heavy.cy).toBeLessThan(light.cy);
  expect((light.cy - middle.cy) / (light.cy - heavy.cy)).toBeCloseTo(0.25);
});

test('300 weighings are one line inside the chart, without markers', () => {
  const data = buildData(
    Object.fromEntries(
      Array.from({ length: 300 }, (_, index) => [
        shiftDate('2026-01-01', index),
        1500 + ((index * 37) % 900),
      ]),
    ),
  );

  const { shapes, width, height } = buildWeightChart(axis, data);

  const points = shapes
    .find(shape => shape.strokeLinejoin)
    .d.slice(1)
    .split('L')
    .map(point => point.split(' ').map(Number));
  expect(
    points.filter(([x, y]) => x > 0 && x < width && y > 0 && y < height),
  ).toHaveLength(300);
  expect(listMarkers(data)).toEqual([]);
});

test.each([
  [{}, 'No weights recorded'],
  [{ '2026-02-01': 2000 }, 'Weight: 2,000 g on 1 February 2026'],
  [
    { '2026-02-01': 2000, '2026-03-01': 1750 },
    'Weight: 2 weighings, from 2,000 g on 1 February 2026 to 1,750 g on 1 March 2026. Lightest 1,750 g, heaviest 2,000 g.',
  ],
])('%j is read out as "%s"', (weightsByDate, expected) => {
  expect(describeWeightChart(buildData(weightsByDate))).toBe(expected);
});
