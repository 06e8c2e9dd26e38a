import { AppPage } from '../support/AppPage';
import { test as base, expect } from '../support/fixtures';
import { signIn, turnBackupOn } from '../support/mailbox';

const test = base.extend({
  /** A second fresh install, with storage of its own. */
  newPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const phone = new AppPage(await context.newPage());
    await phone.launch();
    await provide(phone);
    await context.close();
  },
});

/** Ends on Hen Detail. */
async function addFirstHenWithPhoto(app, name) {
  await app.tap('Add your first hen');
  await app.fill('Name', name);
  await app.tap('Take a photo');
  await app.tap('Shutter');
  await app.tap('Use photo');
  await app.getByRole('button', 'Remove photo').waitFor();
  await app.tap('Save hen');
  await expect(app.guideLine).toContainText(name);
}

/** Returns the bytes of the first photo on screen. */
async function readVisiblePhoto({ page }) {
  const image = page.locator('img[src^="blob:"]').filter({ visible: true });
  const bytes = await image.first().evaluate(async ({ src }) => {
    const buffer = await (await fetch(src)).arrayBuffer();
    return Array.from(new Uint8Array(buffer));
  });
  return Buffer.from(bytes);
}

function getEggsToday(app, count) {
  return app.getByRole('group', `Eggs today: ${count}`);
}

test('with backup off, a session makes no request and opens no socket', async ({
  app,
  page,
  baseURL,
}) => {
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  page.on('websocket', socket => requestUrls.push(socket.url()));

  await app.installFakeTimers();
  await addFirstHenWithPhoto(app, 'Marigold');
  await app.tap('Egg +1');
  await app.tap('Back');
  await app.tap('Settings');
  await app.tap('lb', 'tab');
  await app.tap(/^Privacy policy/);
  await page.clock.fastForward('30:00');
  await app.restart();
  await expect(getEggsToday(app, 1)).toBeVisible();
  await page.clock.fastForward('30:00');

  // The preview's page and assets are the app itself, and blob and data URLs are its files.
  const networkUrls = requestUrls.filter(
    url =>
      url !== `${baseURL}/` &&
      !url.startsWith(`${baseURL}/assets/`) &&
      !/^(blob|data):/.test(url),
  );
  expect(requestUrls).toContain(`${baseURL}/`);
  expect(networkUrls).toEqual([]);
});

test('check 9: an entry made offline reaches the cloud on reconnect, and lastSyncAt updates', async ({
  app,
  page,
  request,
}) => {
  await app.installFakeTimers();
  await app.addFirstHen('Marigold');
  await app.tap('Back');
  const verifyResponse = page.waitForResponse('**/auth/verify');
  await turnBackupOn(app);
  const { token } = await (await verifyResponse).json();
  async function listServerRecordTypes() {
    const response = await request.get('/sync/pull?since=0', {
      headers: { Authorization: `Bearer ${token}` },
    });
    return (await response.json()).records.map(record => record.type);
  }

  await app.updateSettings({ networkFailure: 'offline' });
  await page.clock.fastForward('10:00');
  await app.tap('Back');
  await app.tap('Egg +1 for Marigold');
  await app.tap('Settings');
  await expect(
    app.getText(/Offline · last backup 1\d minutes ago/),
  ).toBeVisible();
  await expect(app.getText('1 change waiting')).toBeVisible();
  expect(await listServerRecordTypes()).toEqual(['hen']);

  await app.updateSettings({ networkFailure: null });

  await expect(app.getText('Backed up just now')).toBeVisible();
  expect(await listServerRecordTypes()).toEqual(['hen', 'eggRecord']);
});

test('check 11: a new phone restores the hens, entries and photos', async ({
  app,
  page,
  newPhone,
}) => {
  test.slow();
  await addFirstHenWithPhoto(app, 'Marigold');
  await app.tap('Egg +1');
  await app.tap('Observation');
  await app.fill('Weight in grams', '2150');
  await app.tap('Save observation');
  await page.getByRole('dialog').waitFor();
  await app.restart();
  const originalPhoto = await readVisiblePhoto(app);
  const email = await turnBackupOn(app);

  await newPhone.tap('Settings');
  await newPhone.tap(/^Restore/);
  await newPhone.tap('Sign in to restore');
  await signIn(newPhone, email);
  await expect(newPhone.getByRole('group', 'Entries: 2')).toBeVisible();
  await newPhone.tap('See your flock');

  await expect(getEggsToday(newPhone, 1)).toBeVisible();
  expect(originalPhoto.length).toBeGreaterThan(1000);
  expect((await readVisiblePhoto(newPhone)).equals(originalPhoto)).toBe(true);
  await newPhone.tap('Open Marigold');
  await expect(newPhone.getText('2,150 g').first()).toBeVisible();
});

test('an egg added on one phone appears on the other without a tap', async ({
  app,
  newPhone,
}) => {
  test.slow();
  await app.addFirstHen('Marigold');
  await app.tap('Back');
  const email = await turnBackupOn(app);
  await app.tap('Back');
  await turnBackupOn(newPhone, email);
  await newPhone.tap('Back');
  await expect(getEggsToday(newPhone, 0)).toBeVisible();

  await app.tap('Egg +1 for Marigold');

  await expect(getEggsToday(newPhone, 1)).toBeVisible();
});
