import { test } from '../support/fixtures';

test('coop without logs', async ({ app, capture }) => {
  await app.tap('Coop', 'tab');
  await capture('coop-empty');
  await app.tap('Every 7 days');
  await capture('coop-interval');
});

test('coop with history', async ({ app, capture }) => {
  await app.loadDemoFlock();
  await app.tap('Coop', 'tab');
  await capture('coop');
  await app
    .getByRole('group', 'Bedding change')
    .getByRole('button', { name: 'Done today' })
    .click();
  await capture('coop-done');
  await app
    .getByRole('button', /Latch tightened/)
    .first()
    .click();
  await capture('coop-log-form');
});
