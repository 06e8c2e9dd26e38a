import { test } from '../support/fixtures';
import {
  createUniqueEmail,
  requestCode,
  signIn,
  turnBackupOn,
} from '../support/mailbox';

const KEYBOARD_HEIGHT = 260;

/** Leaves the photo records without their files, as on a phone whose restore has only begun. */
function removePhotoFiles(page) {
  return page.evaluate(
    () =>
      new Promise(resolve => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () => {
          request.result
            .transaction('keyval', 'readwrite')
            .objectStore('keyval')
            .delete(IDBKeyRange.bound('photo:', 'photo;')).onsuccess = () =>
            resolve(null);
        };
      }),
  );
}

test('settings with backup off', async ({ app, capture }) => {
  await app.tap('Settings');
  await capture('settings');
  await app.tap(/^Delete all data/);
  await capture('delete-all-signed-out');
  await app.tap('Cancel');
  await app.tap(/^Privacy policy/);
  await capture('privacy-policy');
  await app.scrollBy(5000);
  await capture('privacy-policy-end');
});

test('sign-in', async ({ app, page, capture }) => {
  await app.installFakeTimers();
  await app.tap('Settings');
  await app.tap('Cloud backup', 'switch');
  await capture('sign-in-email');
  await app.fill('E-mail address', 'keeper@example');
  await app.tap('Send code');
  await app.getText('does not look right').waitFor();
  await capture('sign-in-email-error');
  await requestCode(app, createUniqueEmail());
  await app.fill('Six-digit code', '481');
  await capture('sign-in-code');
  await app.updateSettings({ networkFailure: 'offline' });
  await app.fill('Six-digit code', '481 516');
  await page.clock.fastForward('01:00');
  await capture('sign-in-code-error');
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await capture('sign-in-keyboard');
});

test('backup status', async ({ app, capture }) => {
  await app.addFirstHen('Marigold');
  await app.tap('Back');
  await turnBackupOn(app);
  await capture('settings-backed-up');
  await app.updateSettings({ networkFailure: 'offline' });
  await app.tap('Back');
  await app.tap('Egg +1 for Marigold');
  await app.restart();
  await app.tap('Settings');
  await capture('settings-offline');
  await app.tap(/^Sign out/);
  await capture('sign-out');
  await app.tap('Cancel');
  await app.updateSettings({ networkFailure: 'server' });
  await capture('settings-failed');
  await app.updateSettings({ networkFailure: 'unauthorised' });
  await capture('settings-sign-in-again');
});

test('a record that the server refuses', async ({ app, page, capture }) => {
  await turnBackupOn(app);
  // The app's forms accept nothing that the server refuses, so the request is altered.
  await page.route('**/sync/push', route =>
    route.continue({
      postData: route.request().postData().replace('"Marigold"', 'null'),
    }),
  );
  await app.tap('Back');
  await app.addFirstHen('Marigold');
  await app.tap('Back');
  await app.tap('Settings');
  await app.getText('did not accept 1 record').waitFor();
  await capture('settings-refused');
});

test('delete all when signed in', async ({ app, capture }) => {
  await turnBackupOn(app);
  await app.tap(/^Delete all data/);
  await capture('delete-all');
  await app.tap('Continue');
  await capture('delete-all-backup');
  await app.updateSettings({ networkFailure: 'offline' });
  await app.tap('Delete everything');
  await capture('delete-all-failed');
  await app.updateSettings({ networkFailure: 'unauthorised' });
  await app.tap('Try again');
  await capture('delete-all-sign-in-again');
});

test('delete all on a slow network', async ({ app, page, capture }) => {
  await turnBackupOn(app);
  await app.tap(/^Delete all data/);
  await app.tap('Continue');
  await page.route('**/account/data', () => {});
  await app.tap('Delete everything');
  // `capture` waits for two identical frames, which the spinner would prevent.
  await page.addStyleTag({
    content: '[role=progressbar] * { animation: none !important }',
  });
  await capture('delete-all-deleting');
});

test('after signing out', async ({ app, capture }) => {
  await turnBackupOn(app);
  await app.tap(/^Sign out/);
  await app.page.getByRole('dialog').getByLabel('Sign out').click();
  await app.tap(/^Delete all data/);
  await capture('delete-all-backup-stays');
  await app.tap('Sign in first');
  await signIn(app, createUniqueEmail());
  await app.getText('Use a different account?').waitFor();
  await capture('sign-in-other-account');
});

test('restore of an empty backup', async ({ app, capture }) => {
  await app.tap('Settings');
  await app.tap(/^Restore/);
  await capture('restore');
  await app.tap('Sign in to restore');
  await signIn(app, createUniqueEmail());
  await app.getText('This backup is empty').waitFor();
  await capture('restore-empty');
});

test('restore', async ({ app, page, capture }) => {
  await app.loadDemoFlock({ yearCount: 1 });
  await turnBackupOn(app);
  await app.updateSettings({ networkFailure: 'offline' });
  await removePhotoFiles(page);
  await app.tap(/^Restore/);
  await app.tap('Restore now');
  await capture('restore-paused');
  await app.updateSettings({ networkFailure: 'slow' });
  await app.getText(/^1 of \d+$/).waitFor({ timeout: 40_000 });
  await capture('restore-progress');
  await app.updateSettings({ networkFailure: null });
  await app.getText('Restore finished').waitFor({ timeout: 40_000 });
  await capture('restore-summary');
});
