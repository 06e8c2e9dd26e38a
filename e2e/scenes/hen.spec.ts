import { test } from '../support/fixtures';

test('hen form', async ({ app, capture }) => {
  await app.tap('Add your first hen');
  await capture('hen-form');
  await app.fill('Breed', 'suss');
  await app.tap('Save hen');
  await capture('hen-form-error');
  await app.tap('Show the built-in list');
  await capture('hen-form-breeds');
  await app.tap('Australorp');
  await app.tap('Close');
  await capture('form-leave');
});

test('camera', async ({ app, capture }) => {
  await app.tap('Add your first hen');
  await app.tap('Take a photo');
  await capture('camera');
  await app.tap('Shutter');
  await capture('camera-review');
  await app.tap('Use photo');
  await app.getByRole('button', 'Remove photo').waitFor();
  await capture('hen-form-photo');
});

test('camera and library denied', async ({ app, capture }) => {
  await app.updateSettings({ isCameraDenied: true, isLibraryDenied: true });
  await app.tap('Add your first hen');
  await app.tap('Take a photo');
  await capture('hen-form-camera-denied');
  await app.tap('Choose from library');
  await capture('hen-form-both-denied');
});

test('hen menu', async ({ app, capture }) => {
  await app.loadDemoFlock();
  await app.tap('Open Marigold');
  await capture('hen-timeline');
  await app.tap('More options');
  await capture('hen-menu');
  await app.tap(/^Delete/);
  await capture('hen-delete');
  await app.tap('Archive instead');
  await capture('hen-archive');
});
