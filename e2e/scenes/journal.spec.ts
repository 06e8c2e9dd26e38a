import { test } from '../support/fixtures';

test.beforeEach(({ app }) => app.loadDemoFlock());

test('body', async ({ app, capture }) => {
  await app.tap('Open Marigold');
  await app.tap('Body', 'tab');
  await capture('body');
  await app.scrollBy(560);
  await capture('body-moults');
  await app
    .getByRole('button', /^Comb photo/)
    .first()
    .click();
  await capture('comb-photo');
});

test('observation form', async ({ app, capture }) => {
  await app.tap('Open Marigold');
  await app.tap('Observation');
  await app.tap('Pink', 'radio');
  await capture('observation-form');
  await app.fill('Weight in grams', '2.1');
  await app.tap('Save observation');
  await capture('observation-form-error');
  await app.fill('Weight in grams', '2600');
  await app.tap('Squishy or sour', 'radio');
  await app.scrollBy(900);
  await capture('observation-form-end');
  await app.tap('Save observation');
  await app.getByRole('button', 'Done').waitFor();
  await capture('observation-saved');
});

test('health', async ({ app, capture }) => {
  await app.tap('Open Pepper');
  await capture('hen-timeline-vet');
  await app.tap('Health', 'tab');
  await app.tap(/^Worth showing a vet/);
  await capture('health');
  await app.tap('Health');
  await capture('health-form');
  await app.tap(/^Symptom/);
  await capture('health-form-symptoms');
  await app.tap('Laboured breathing');
  await capture('health-form-vet');
});

test('care', async ({ app, capture }) => {
  await app.tap('Open Marigold');
  await app.tap('Care', 'tab');
  await capture('care');
  await app.tap('Add a treat');
  await capture('care-form');
});
