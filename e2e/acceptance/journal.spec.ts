import { expect, test } from '../support/fixtures';

async function saveWeight(app, grams) {
  await app.fill('Weight in grams', grams);
  await app.tap('Save observation');
}

test('check 1: a fresh install shows the invitation and one add button', async ({
  app,
}) => {
  await expect(app.guideLine).toContainText('Let us begin with just one bird');
  await expect(app.getByRole('button', /^Add/)).toHaveText([
    'Add your first hen',
  ]);
});

test('check 2: a hen without a photo appears on Flock, and the guide names her first', async ({
  app,
}) => {
  await app.addFirstHen('Marigold');
  await expect(app.guideLine).toHaveText(/^Marigold/);

  await app.tap('Back');

  await expect(app.getByRole('button', 'Open Marigold')).toBeVisible();
});

test('check 3: after two eggs, a fourth through the form is rejected', async ({
  app,
}) => {
  await app.addFirstHen('Marigold');
  await app.tap('Egg +1');
  await app.tap('Egg +1');

  await app.getByRole('button', 'Egg +1').click({ delay: 900 });
  await app.tap('2 eggs', 'radio');
  await app.tap('Save eggs');

  await expect(app.getText('Not saved yet')).toBeVisible();
  await expect(
    app.getText('a day holds 3 at most. There is room for 1 more.'),
  ).toBeVisible();
  await app.tap('Close');
  await app.tap('Discard changes');
  await app.tap('Eggs', 'tab');
  await expect(app.getByRole('group', 'Today: 2')).toBeVisible();
});

test('check 4: the guide calmly notes a 12.5% drop in weight', async ({
  app,
}) => {
  await app.addFirstHen('Marigold');
  await app.tap('Observation');
  await app.tap('Another day', 'radio');
  await app.pickDate('2026-12-20');
  await saveWeight(app, '2000');
  await app.tap('Done');

  await app.tap('Observation');
  await saveWeight(app, '1750');

  await expect(app.guideLine).toHaveText(/^Marigold[^!]*12\.5%[^!]*$/);
});

test('check 5: a sour crop shows the vet banner and the Flock badge', async ({
  app,
}) => {
  await app.addFirstHen('Pepper');
  await app.tap('Health');
  await app.tap(/^Symptom/);
  await app.tap('Sour crop');

  await app.tap('Save health entry');

  await expect(app.getByRole('tab', 'Timeline')).toBeVisible();
  await expect(app.getByRole('button', /^Worth showing a vet/)).toBeVisible();
  await app.tap('Back');
  await expect(app.getByRole('button', 'Open Pepper')).toContainText('Vet');
});

test('check 6: an overdue predator check is muted, and Done today resets it', async ({
  app,
}) => {
  await app.tap('Coop', 'tab');
  const card = app.getByRole('group', 'Predator check');
  await card.getByRole('button', { name: 'Note' }).click();
  await app.tap('Another day', 'radio');
  await app.pickDate('2026-12-28');
  await app.tap('Save chore');
  await expect(card).toContainText('2 days');
  await expect(card.getByText('Overdue')).toHaveCSS(
    'color',
    'rgb(122, 90, 38)',
  );

  await card.getByRole('button', { name: 'Done today' }).click();

  await expect(card.getByText('0 days')).toBeVisible();
  await expect(card).not.toContainText('Overdue');
});

test('check 8: with camera and library declined, the hen saves without a photo', async ({
  app,
}) => {
  await app.updateSettings({ isCameraDenied: true, isLibraryDenied: true });
  await app.tap('Add your first hen');
  await app.fill('Name', 'Marigold');

  await app.tap('Take a photo');
  await app.tap('Choose from library');
  await expect(app.getByRole('button', 'Open phone settings')).toBeVisible();
  await app.tap('Save hen');

  await expect(app.guideLine).toHaveText(/^Marigold/);
});

test('check 10: deleting a hen removes her five entries', async ({ app }) => {
  await app.addFirstHen('Marigold');
  await app.tap('Egg +1');
  await app.tap('Egg +1');
  await app.tap('Observation');
  await saveWeight(app, '2000');
  await app.tap('Done');
  await app.tap('Health');
  await app.fill('What you saw', 'Quiet today');
  await app.tap('Save health entry');
  await app.tap('Care');
  await app.tap('Save care entry');
  await app.tap('More options');
  await app.tap(/^Delete/);
  await expect(app.getText('Her 5 entries will go with her')).toBeVisible();

  await app.tap('Delete Marigold');

  await app.addFirstHen('Marigold');
  await expect(app.getText('A fresh page')).toBeVisible();
  await app.tap('Lookback');
  await expect(app.getText(/2 eggs|2,000 g|Quiet today/)).toHaveCount(0);
  await app.restart();
  await expect(app.getByRole('group', 'Eggs today: 0')).toBeVisible();
});

test('hens, eggs and photos are there after a restart', async ({
  app,
  page,
}) => {
  await app.tap('Add your first hen');
  await app.fill('Name', 'Marigold');
  await app.tap('Take a photo');
  await app.tap('Shutter');
  await app.tap('Use photo');
  await app.tap('Save hen');
  await app.tap('Egg +1');
  await app.getByRole('button', '1 egg').waitFor();

  await app.restart();

  await expect(app.getByRole('group', 'Eggs today: 1')).toBeVisible();
  await expect(page.getByTestId('photo')).toBeVisible();
});

test('six hens take six taps from launch', async ({ app }) => {
  await app.loadDemoFlock({ henCount: 6, yearCount: 0 });
  const summary = app.getByRole('group', /^Eggs today/);
  const initialCount = Number(
    (await summary.getAttribute('aria-label')).split(': ')[1],
  );

  for (const name of [
    'Marigold',
    'Pepper',
    'Clover',
    'Ginger',
    'Olive',
    'Violet',
  ]) {
    await app.tap(`Egg +1 for ${name}`);
  }

  await expect(summary).toHaveAccessibleName(`Eggs today: ${initialCount + 6}`);
});
