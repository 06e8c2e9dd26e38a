import { execFileSync } from 'node:child_process';
import { expect, test } from '../support/fixtures';

const FONT_URLS = '**/*.ttf';

/** Prints the HTML that the preview has shared to `outputPath`.pdf, with an image of each page beside it. */
async function printReport(page, outputPath) {
  const html = await page
    .getByTitle('Report')
    .evaluate(async frame => (await fetch(frame.src)).text());
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const path = `${outputPath}.pdf`;
  await printPage.pdf({ path, preferCSSPageSize: true });
  execFileSync('pdftoppm', ['-png', '-r', '70', path, outputPath]);
}

async function openLookback(app) {
  await app.loadDemoFlock();
  await app.tap('Open Pepper');
  await app.tap('Lookback');
  await app.waitUntilStill();
}

test('an export that fails, then succeeds', async ({ app, page, capture }) => {
  await openLookback(app);
  // The export waits for its fonts, and fails without them.
  const fontRoutes = [];
  await page.route(FONT_URLS, route => fontRoutes.push(route));
  await app.tap('Export to PDF');
  await expect.poll(() => fontRoutes.length).toBeGreaterThan(0);
  await capture('export-progress');
  await Promise.all(fontRoutes.map(route => route.abort()));
  await page.unroute(FONT_URLS);
  await app.getByRole('button', 'Try again').waitFor();
  await capture('export-failed');
  await app.tap('Try again');
  await app.getByRole('button', 'Share or print').waitFor();
  await capture('export-ready');
});

test('nothing to export', async ({ app, capture }) => {
  await app.tap('Settings');
  await app.tap(/^Export to PDF/);
  await app.getText('Nothing to export yet').waitFor();
  await capture('export-empty');
});

test.describe('printed pages', () => {
  test.skip(
    ({ screenshotDirectory }) => screenshotDirectory !== 'screenshots/390',
    'The pages do not depend on the viewport.',
  );

  test('one year', async ({ app, page }) => {
    await openLookback(app);
    await app.tap('Export to PDF');
    await printReport(page, 'screenshots/report/year');
  });

  test('the whole journal', async ({ app, page }) => {
    await app.loadDemoFlock();
    await app.tap('Settings');
    await app.tap(/^Export to PDF/);
    await printReport(page, 'screenshots/report/journal');
  });
});
