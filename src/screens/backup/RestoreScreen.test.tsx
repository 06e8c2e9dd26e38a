import { screen } from '@testing-library/react-native';
import {
  createOtherPhone,
  EMAIL,
  signIn,
  storeAccount,
} from '../../../test/support/backupAccount';
import {
  addEggs,
  addHen,
  createTestPhoto,
} from '../../../test/support/records';
import {
  createTestPlatform,
  press,
  renderApp,
} from '../../../test/support/renderApp';

let platform;

async function openRestore() {
  await renderApp(platform);
  await press('Settings');
  await press(/^Restore/);
}

async function signInAndRestore(email = EMAIL) {
  await openRestore();
  await press('Sign in to restore');
  await signIn(platform, email);
}

async function startRestoreWithFailure(failure) {
  await storeAccount(platform);
  platform.backupApi.setFailure(failure);
  await openRestore();
  await press('Restore now');
  await screen.findByText('The restore is paused');
  platform.backupApi.setFailure(null);
}

beforeEach(async () => {
  platform = await createTestPlatform();
  const oldPhone = await createOtherPhone(platform);
  const photo = await createTestPhoto(oldPhone);
  const henId = await addHen(oldPhone, { photo });
  await addEggs(oldPhone, henId);
  await addEggs(oldPhone, henId);
  await oldPhone.sync();
});

test('ends with a summary of what the phone holds', async () => {
  await signInAndRestore();

  expect(await screen.findByLabelText('Hen: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entries: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo: 1')).toBeOnTheScreen();
});

test('keeps the hens that were already on the phone', async () => {
  await addHen(platform, { name: 'Pepper' });
  await signInAndRestore();

  await press('See your flock');

  expect(await screen.findByText('Marigold')).toBeOnTheScreen();
  expect(screen.getByText('Pepper')).toBeOnTheScreen();
});

test('shows how many photos have arrived', async () => {
  platform.backupApi.downloadPhoto = () => new Promise(() => {});

  await signInAndRestore();

  expect(await screen.findByLabelText('Photos: 0 of 1')).toBeOnTheScreen();
});

test('counts the photos that the backup lacks', async () => {
  platform.backupApi.server.findAccount(EMAIL).photos.clear();

  await signInAndRestore();

  expect(await screen.findByText(/does not have 1 photo/)).toBeOnTheScreen();
});

test('an empty backup offers another address', async () => {
  await signInAndRestore('other@example.com');

  await press('Try another address');

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('');
});

test('the summary is shown once', async () => {
  await signInAndRestore();
  await screen.findByText('Restore finished');
  await press('Back');

  await press(/^Restore/);

  expect(screen.getByRole('button', { name: 'Restore now' })).toBeOnTheScreen();
});

test('Try again finishes a restore that failed', async () => {
  await startRestoreWithFailure('server');

  await press('Try again');

  expect(await screen.findByText('Restore finished')).toBeOnTheScreen();
});

test('a restore that met a 401 finishes after a new sign-in', async () => {
  await startRestoreWithFailure('unauthorised');

  await press('Sign in again');
  await signIn(platform);

  expect(await screen.findByText('Restore finished')).toBeOnTheScreen();
});

test('an interrupted restore finishes after a restart', async () => {
  await startRestoreWithFailure('offline');
  screen.unmount();

  await openRestore();

  expect(await screen.findByLabelText('Hen: 1')).toBeOnTheScreen();
});
