import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { MAILBOX_DIRECTORY } from './ports';

/** Longer than the server's default `CODE_EMAIL_INTERVAL_SECONDS`. */
const RATE_LIMIT_TIMEOUT_MS = 80_000;

/** The server's database outlives a run, so each test needs an address of its own. */
export function createUniqueEmail() {
  return `keeper.${randomUUID().slice(0, 8)}@example.com`;
}

/** Reads the latest message of the SMTP sink, which stores it before the server answers the request. */
export async function readSignInCode(email) {
  const text = await readFile(`${MAILBOX_DIRECTORY}/${email}.txt`, 'utf8');
  return text.match(/\b\d{6}\b/)[0];
}

/** Goes from the e-mail step to the code step, asking again while the address is rate-limited. */
export async function requestCode(app, email) {
  const codeField = app.getByRole('textbox', 'Six-digit code');
  await app.fill('E-mail address', email);
  await expect(async () => {
    await app.tap('Send code');
    await codeField.or(app.getText('ask for another code')).waitFor();
    expect(await codeField.isVisible()).toBe(true);
  }).toPass({ timeout: RATE_LIMIT_TIMEOUT_MS, intervals: [3000] });
}

/** Completes both steps of the open sign-in screen. */
export async function signIn(app, email) {
  await requestCode(app, email);
  await app.fill('Six-digit code', await readSignInCode(email));
}

/** Goes from Flock to Settings, signs in and waits for the first backup. Resolves to the account's address. */
export async function turnBackupOn(app, email = createUniqueEmail()) {
  await app.tap('Settings');
  await app.tap('Cloud backup', 'switch');
  await signIn(app, email);
  await expect(app.getText('Backed up just now')).toBeVisible({
    timeout: 60_000,
  });
  return email;
}
