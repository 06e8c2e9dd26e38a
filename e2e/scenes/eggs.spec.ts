import { test } from '../support/fixtures';

test('eggs tab', async ({ app, capture }) => {
  await app.loadDemoFlock();
  await app.tap('Open Marigold');
  await app.tap('Eggs', 'tab');
  await capture('eggs');
  await app.tap(/^May 2026/);
  await app.scrollBy(500);
  await capture('eggs-calendar');
  await app.scrollBy(450);
  await capture('eggs-records');
  await app
    .getByRole('button', /May 2026: 1 egg/)
    .first()
    .click();
  await capture('eggs-day');
});

test('egg form', async ({ app, capture }) => {
  await app.addFirstHen('Marigold');
  await app.tap('Egg +1');
  await app.tap('Egg +1');
  await app.getByRole('button', 'Egg +1').click({ delay: 900 });
  await app.tap('2 eggs', 'radio');
  await app.tap('Double yolk', 'switch');
  await capture('egg-form');
  await app.tap('1 egg', 'radio');
  await app.tap('Save eggs');
  await app.tap('Egg +1');
  await capture('egg-limit');
  await app.tap(/Double yolk/);
  await app.tap('Delete entry');
  await capture('entry-delete');
});
