import { test } from '../support/fixtures';

test('a full year', async ({ app, capture }) => {
  await app.loadDemoFlock();
  await app.tap('Open Marigold');
  await app.tap('Lookback');
  await capture('lookback');
  await app.scrollBy(520);
  await capture('lookback-middle');
  await app.scrollBy(4000);
  await capture('lookback-end');
  await app.scrollBy(-8000);
  await app.tap('Year: 2026');
  await capture('lookback-year-picker');
  await app.tap('2024');
  await capture('lookback-earlier-year');
});

test('a long name and an open vet flag', async ({ app, capture }) => {
  await app.loadDemoFlock({
    nameSuffix: ' Featherstonehaugh of the Long Meadow',
  });
  await app.tap(/^Open Pepper/);
  await app.tap('Lookback');
  await capture('lookback-long-name');
  await app.scrollBy(4000);
  await capture('lookback-vet');
});

test('an empty year, then one egg', async ({ app, capture }) => {
  await app.addFirstHen('Marigold');
  await app.tap('Lookback');
  await capture('lookback-empty');
  await app.tap('Back');
  await app.tap('Egg +1');
  await app.tap('Lookback');
  await capture('lookback-one-egg');
});

test('one weighing in a moult, without eggs', async ({ app, capture }) => {
  await app.addFirstHen('Marigold');
  await app.tap('Observation');
  await app.fill('Weight in grams', '2600');
  await app.tap('Heavy', 'radio');
  await app.tap('Save observation');
  await app.tap('Done');
  await app.tap('Lookback');
  await capture('lookback-one-weighing');
});
