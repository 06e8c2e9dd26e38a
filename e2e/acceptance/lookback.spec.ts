import { expect, test } from '../support/fixtures';

const EGGS = [
  ['2025-12-31', 2],
  ['2026-01-01', 1],
  ['2026-03-31', 3],
  ['2026-04-01', 2],
  ['2026-04-02', 3],
  ['2026-04-20', 1],
  ['2026-12-29', 2],
];
const EXPECTED_MONTH_COUNTS = {
  January: 1,
  February: 0,
  March: 3,
  April: 6,
  May: 0,
  June: 0,
  July: 0,
  August: 0,
  September: 0,
  October: 0,
  November: 0,
  December: 2,
};

// Entered out of date order. One moult spans New Year.
const OBSERVATIONS = [
  ['2026-09-10', 2300, 'Starting'],
  ['2025-11-20', 2150, 'Heavy'],
  ['2026-01-25', 2100, 'None'],
  ['2026-11-05', 2000, 'None'],
  ['2026-05-01', 2400, null],
];
const DAYS_IN_YEAR = 365;
/** The days of 2026 before each weighing, and its height from the lightest (0) to the heaviest (1). */
const EXPECTED_POINTS = [
  [24, 0.25],
  [120, 1],
  [252, 0.75],
  [308, 0],
];
/** The days of 2026 before each band, and its length in days. */
const EXPECTED_BANDS = [
  [0, 25],
  [252, 57],
];

const BAND_SELECTOR = 'rect[fill="#E6EDFB"]';
const BAR_SELECTOR = 'rect[fill="#F9C74F"], rect[fill="#0A285A"]';

async function chooseDate(app, date) {
  await app.tap('Another day', 'radio');
  await app.pickDate(date);
}

async function enterYear(app) {
  await app.addFirstHen('Marigold');
  await app.tap('Eggs', 'tab');
  for (const [date, count] of EGGS) {
    await app.tap('Add eggs with details');
    await chooseDate(app, date);
    await app.tap(new RegExp(`^${count} egg`), 'radio');
    await app.tap('Save eggs');
  }
  for (const [date, weightG, moultStage] of OBSERVATIONS) {
    await app.tap('Observation');
    await chooseDate(app, date);
    await app.fill('Weight in grams', String(weightG));
    if (moultStage) {
      await app.tap(moultStage, 'radio');
    }
    await app.tap('Save observation');
    await app.tap('Done');
  }
}

/** The boxes of the drawn shapes, with `x` and `width` in days of the year. */
async function measureShapes(chart, selector) {
  const chartBox = await chart.boundingBox();
  const dayWidth = chartBox.width / DAYS_IN_YEAR;
  const boxes = await chart
    .locator(selector)
    .evaluateAll(shapes =>
      shapes.map(shape => shape.getBoundingClientRect().toJSON()),
    );
  return boxes.map(({ x, y, width, height }) => ({
    x: (x - chartBox.x) / dayWidth,
    width: width / dayWidth,
    y,
    height,
  }));
}

test('check 7: the weight chart, monthly eggs and moult bands match a year of entries', async ({
  app,
  page,
}) => {
  test.slow();
  await enterYear(app);

  await app.tap('Lookback');
  await app.waitUntilStill();

  await expect(app.getText(/^12 eggs$/)).toBeVisible();
  const eggChart = app
    .getByRole('heading', 'Eggs by month')
    .locator('../..')
    .locator('> div:has(svg)');
  const weightChart = page.getByRole('img', { name: /^Weight:/ });

  await test.step('monthly eggs', async () => {
    for (const [month, count] of Object.entries(EXPECTED_MONTH_COUNTS)) {
      const name = `${month} 2026: ${count} ${count === 1 ? 'egg' : 'eggs'}`;
      await expect(app.getByRole('img', name)).toBeVisible();
    }
    const bars = await measureShapes(eggChart, BAR_SELECTOR);
    const eggHeight = bars[0].height;
    expect(bars.map(bar => Math.round(bar.height / eggHeight))).toEqual(
      Object.values(EXPECTED_MONTH_COUNTS),
    );
  });

  await test.step('weight line', async () => {
    await expect(weightChart).toHaveAccessibleName(
      'Weight: 4 weighings, from 2,100 g on 25 January 2026 to 2,000 g on 5 November 2026. Lightest 2,000 g, heaviest 2,400 g.',
    );
    const markers = await measureShapes(weightChart, 'circle');
    const bottom = Math.max(...markers.map(marker => marker.y));
    const top = Math.min(...markers.map(marker => marker.y));
    expect(
      markers.map(({ x, y, width }) => [
        Math.floor(x + width / 2),
        Number(((bottom - y) / (bottom - top)).toFixed(2)),
      ]),
    ).toEqual(EXPECTED_POINTS);
  });

  await test.step('moult bands behind both charts', async () => {
    for (const chart of [eggChart, weightChart]) {
      const bands = await measureShapes(chart, BAND_SELECTOR);
      expect(
        bands.map(({ x, width }) => [Math.round(x), Math.round(width)]),
      ).toEqual(EXPECTED_BANDS);
    }
  });
});
