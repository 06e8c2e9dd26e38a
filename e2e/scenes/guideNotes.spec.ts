import { test } from '../support/fixtures';

test('guide notes', async ({ app, page, capture }) => {
  await app.tap('Guide Notes');
  await app.getByRole('tab', 'Comb').waitFor();
  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
    await capture(`guide-notes-${(await tab.textContent()).toLowerCase()}`);
  }
});
