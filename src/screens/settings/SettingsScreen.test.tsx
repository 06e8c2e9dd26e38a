import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { version } from '../../../package.json';
import {
  advanceTime,
  EMAIL,
  listBackedUpTypes,
  storeAccount,
} from '../../../test/support/backupAccount';
import { addHen } from '../../../test/support/records';
import {
  createTestPlatform,
  press,
  renderApp,
} from '../../../test/support/renderApp';
import { getSettings } from '../../services/settingsService';

let platform;

async function openSettings() {
  await renderApp(platform);
  await press('Settings');
}

beforeEach(async () => {
  platform = await createTestPlatform();
  await addHen(platform);
});

describe('when signed out', () => {
  beforeEach(openSettings);

  test('says that the journal lives only on this phone', () => {
    expect(screen.getByText(/lives only on this phone/)).toBeOnTheScreen();
  });

  test('shows the version of package.json', () => {
    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  test('stores the chosen weight unit', async () => {
    await press('lb', 'tab');

    await screen.findByRole('tab', { name: 'lb', selected: true });
    expect((await getSettings(platform)).unit).toBe('lb');
  });

  test('opens the privacy policy', async () => {
    await press(/Privacy policy/);

    expect(screen.getByText(/never shared and never sold/)).toBeOnTheScreen();
  });
});

describe('when signed in', () => {
  beforeEach(() => storeAccount(platform));

  test('the time since the last backup advances', async () => {
    await openSettings();
    await screen.findByText('Backed up just now');

    await advanceTime(platform, 2 * 60_000);

    expect(screen.getByText('Backed up 2 minutes ago')).toBeOnTheScreen();
  });

  test('shows what is waiting while offline', async () => {
    platform.backupApi.setFailure('offline');

    await openSettings();

    expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
    expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen();
  });

  test('Back up now sends what is waiting', async () => {
    platform.backupApi.setFailure('server');
    await openSettings();
    await screen.findByText(/did not finish/);
    platform.backupApi.setFailure(null);

    await press(/Back up now/);

    expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
    expect(listBackedUpTypes(platform)).toEqual(['hen']);
  });

  test('counts the records that the server refused', async () => {
    await platform.database
      .updateTable('hen')
      .set({ note: 'x'.repeat(20_000) })
      .execute();

    await openSettings();

    expect(await screen.findByText(/not accept 1 record/)).toBeOnTheScreen();
  });

  test('after a 401, Sign in again opens with the stored address', async () => {
    platform.backupApi.server.revokeTokens();
    await openSettings();

    await press('Sign in again');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  test('turning backup off and on needs no new code', async () => {
    await openSettings();
    await press('Cloud backup', 'switch');
    await screen.findByRole('switch', { checked: false });

    await press('Cloud backup', 'switch');

    expect(await screen.findByText('Backed up just now')).toBeOnTheScreen();
  });

  test('signing out deletes the token and turns backup off', async () => {
    await openSettings();
    await press(EMAIL);

    fireEvent.press(await screen.findByLabelText('Sign out'));

    await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
    expect(await platform.tokenStore.readToken()).toBeNull();
  });
});
