import { screen } from '@testing-library/react-native';
import { SLOW_RESPONSE_MS } from '../../../dev/standIns/memoryBackupApi';
import {
  advanceTime,
  EMAIL,
  enterCode,
  listBackedUpTypes,
  requestCode,
  signIn,
  storeAccount,
} from '../../../test/support/backupAccount';
import { addHen } from '../../../test/support/records';
import {
  createTestPlatform,
  press,
  renderApp,
} from '../../../test/support/renderApp';
import { getSettings } from '../../services/settingsService';
import { storeSignOut } from '../../services/sync/account';

const OTHER_EMAIL = 'other@example.com';

let platform;

async function openSignIn() {
  await renderApp(platform);
  await press('Settings');
  await press('Cloud backup', 'switch');
}

function readCode() {
  return platform.backupApi.server.readCode(EMAIL);
}

function findError(text) {
  return screen.findByRole('alert', { name: text });
}

beforeEach(async () => {
  platform = await createTestPlatform();
  await addHen(platform);
});

describe('the e-mail step', () => {
  beforeEach(openSignIn);

  test.each([
    ['  ', /Enter your e-mail address/],
    ['keeper@example', /does not look right/],
  ])('shows an error for the address %p', async (email, expected) => {
    await requestCode(email);

    expect(await findError(expected)).toBeOnTheScreen();
  });

  test('an unreachable server leaves backup off', async () => {
    platform.backupApi.setFailure('offline');

    await requestCode();

    expect(await findError(/could not be reached/)).toBeOnTheScreen();
    expect((await getSettings(platform)).backupOn).toBe(false);
  });

  test('ignores letter case and spaces in the address', async () => {
    await requestCode(' Keeper@Example.com ');

    expect(
      await screen.findByText(`Enter the code sent to ${EMAIL}.`),
    ).toBeOnTheScreen();
  });

  test('an earlier code can be used while the address is rate-limited', async () => {
    platform.backupApi.server.issueCode(EMAIL);
    await requestCode();

    await press('I already have a code');
    await enterCode(readCode());

    expect(await screen.findByText('Backed up just now')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  beforeEach(async () => {
    await openSignIn();
    await requestCode();
  });

  test('a code pasted with spaces signs in and backs up', async () => {
    await enterCode(readCode().replace(/.../, ' $& '));

    await screen.findByText('Backed up just now');
    expect(listBackedUpTypes(platform)).toEqual(['hen']);
  });

  test('a wrong code is explained and cleared', async () => {
    await enterCode(readCode() === '000000' ? '111111' : '000000');

    expect(await findError(/does not match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('an incomplete code is explained', async () => {
    await enterCode('123');

    await press('Sign in');

    expect(await findError(/all six digits/)).toBeOnTheScreen();
  });

  test('the code is kept after a network failure', async () => {
    platform.backupApi.setFailure('offline');
    await enterCode(readCode());
    await findError(/could not be reached/);
    platform.backupApi.setFailure(null);

    await press('Sign in');

    expect(await screen.findByText('Backed up just now')).toBeOnTheScreen();
  });

  test('the wait for a new code counts down', async () => {
    await advanceTime(platform, 20_000);

    expect(screen.getByText(/new code in 40 seconds/)).toBeOnTheScreen();
  });

  test('a new code can be requested after the wait', async () => {
    await advanceTime(platform, 61_000);

    await press('Send a new code');

    expect(await screen.findByText(/on its way/)).toBeOnTheScreen();
  });

  test('the address can be corrected', async () => {
    await press('Use another address');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  test('closing the screen during verification leaves backup off', async () => {
    platform.backupApi.setFailure('slow');
    await enterCode(readCode());

    await press('Close');
    await advanceTime(platform, SLOW_RESPONSE_MS);

    expect((await getSettings(platform)).backupOn).toBe(false);
  });
});

describe('signing in to another account', () => {
  beforeEach(async () => {
    await storeAccount(platform);
    await storeSignOut(platform);
    await openSignIn();
    await signIn(platform, OTHER_EMAIL);
    await screen.findByText('Use a different account?');
  });

  test('Cancel sends nothing and keeps the stored account', async () => {
    await press('Cancel');

    expect(listBackedUpTypes(platform, OTHER_EMAIL)).toEqual([]);
    expect((await getSettings(platform)).email).toBe(EMAIL);
  });

  test('Continue backs the journal up to the new account', async () => {
    await press('Continue');

    await screen.findByText('Backed up just now');
    expect(listBackedUpTypes(platform, OTHER_EMAIL)).toEqual(['hen']);
  });
});

test('asks first when the account of the same address was deleted', async () => {
  await storeAccount(platform);
  platform.backupApi.server.deleteAccount(
    await platform.tokenStore.readToken(),
  );
  await storeSignOut(platform);
  await openSignIn();

  await signIn(platform);

  expect(await screen.findByText('Start a new backup?')).toBeOnTheScreen();
});
