import { test } from '../support/fixtures';

const LONG_NAME_SUFFIX = ' Henrietta von Cluckington the Third';

test('fresh install', async ({ capture }) => {
  await capture('flock-empty');
});

test('database unavailable', async ({ app, page, capture }) => {
  await app.updateSettings({ isDatabaseUnavailable: true });
  await page.reload();
  await app.getByRole('button', 'Retry').waitFor();
  await capture('database-unavailable');
});

test('demo flock', async ({ app, capture }) => {
  await app.loadDemoFlock();
  await capture('flock');
  await app.tap('Egg +1 for Marigold');
  await capture('flock-undo');
  await app.scrollBy(5000);
  await app.tap('Show archived hens', 'switch');
  await app.scrollBy(5000);
  await capture('flock-archived');
  await app.tap('Open Pearl');
  await capture('hen-archived');
});

test('20 hens with 40-character names', async ({ app, capture }) => {
  await app.loadDemoFlock({
    henCount: 20,
    yearCount: 1,
    nameSuffix: LONG_NAME_SUFFIX,
  });
  await capture('flock-long-names');
  await app.tap(/^Open Marigold/);
  await capture('hen-long-name');
  await app.tap('More options');
  await app.tap(/^Delete/);
  await capture('hen-long-name-delete');
});

test('one new hen', async ({ app, capture }) => {
  await app.addFirstHen('Marigold');
  await capture('hen-new');
  for (const tab of ['Eggs', 'Body', 'Health', 'Care']) {
    await app.tap(tab, 'tab');
    await capture(`hen-new-${tab.toLowerCase()}`);
  }
  await app.tap('Back');
  await capture('flock-one-hen');
});
