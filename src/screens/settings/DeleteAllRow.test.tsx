import { screen } from '@testing-library/react-native';
import {
  EMAIL,
  listBackedUpTypes,
  signIn,
  storeAccount,
} from '../../../test/support/backupAccount';
import { addHen, createTestPhoto } from '../../../test/support/records';
import {
  createTestPlatform,
  press,
  renderApp,
} from '../../../test/support/renderApp';
import { storeSignOut } from '../../services/sync/account';

let platform;

async function openSettings() {
  await renderApp(platform);
  await press('Settings');
}

async function countHens() {
  return (await platform.database.selectFrom('hen').selectAll().execute())
    .length;
}

function findEmptyFlock() {
  return screen.findByRole('button', { name: 'Add your first hen' });
}

beforeEach(async () => {
  platform = await createTestPlatform();
  await addHen(platform, { photo: await createTestPhoto(platform) });
});

describe('when signed out', () => {
  test('one confirmation removes the rows, photo files and PDFs', async () => {
    await openSettings();
    platform.pdfExporter.removePdfs.mockClear();
    await press(/Delete all data/);

    await press('Delete from this phone');

    await findEmptyFlock();
    expect(await countHens()).toBe(0);
    expect(await platform.photoFiles.listFileNames()).toEqual([]);
    expect(platform.pdfExporter.removePdfs).toHaveBeenCalled();
  });

  test('Cancel deletes nothing', async () => {
    await openSettings();
    await press(/Delete all data/);

    await press('Cancel');

    expect(await countHens()).toBe(1);
  });

  test('says that the backup of the last account will stay', async () => {
    await storeAccount(platform);
    await storeSignOut(platform);
    await openSettings();

    await press(/Delete all data/);

    expect(
      await screen.findByText(new RegExp(`backup for ${EMAIL} will stay`)),
    ).toBeOnTheScreen();
  });

  test('a failure on the phone is shown', async () => {
    await openSettings();
    platform.pdfExporter.removePdfs.mockRejectedValueOnce(new Error('EIO'));
    await press(/Delete all data/);

    await press('Delete from this phone');

    expect(await screen.findByText(/did not finish/)).toBeOnTheScreen();
  });
});

test('the second confirmation names an account that was just signed in to', async () => {
  await openSettings();
  await press('Cloud backup', 'switch');
  await signIn(platform);
  await press(/Delete all data/);

  await press('Continue');

  expect(screen.getByText(new RegExp(`backup for ${EMAIL}`))).toBeOnTheScreen();
});

describe('when signed in', () => {
  beforeEach(async () => {
    await storeAccount(platform);
    await openSettings();
    await screen.findByText('Backed up just now');
    await press(/Delete all data/);
    await press('Continue');
  });

  test('the first confirmation deletes nothing', async () => {
    expect(await countHens()).toBe(1);
    expect(listBackedUpTypes(platform)).toContain('hen');
  });

  test('the second confirmation deletes the account and the journal', async () => {
    await press('Delete everything');

    await findEmptyFlock();
    expect(platform.backupApi.server.findAccount(EMAIL)).toBeUndefined();
  });

  test('the second confirmation can spare the backup', async () => {
    await press('Delete from this phone only');

    await findEmptyFlock();
    expect(listBackedUpTypes(platform)).toContain('hen');
  });

  test('a failed remote call leaves the phone unchanged', async () => {
    platform.backupApi.setFailure('server');

    await press('Delete everything');

    await screen.findByText('This phone is unchanged');
    expect(await countHens()).toBe(1);
  });

  test('after a failed remote call, the phone alone can be wiped', async () => {
    platform.backupApi.setFailure('offline');
    await press('Delete everything');

    await press('Delete from this phone only');

    await findEmptyFlock();
    expect(listBackedUpTypes(platform)).toContain('hen');
  });

  test('a 401 asks for a sign-in', async () => {
    platform.backupApi.setFailure('unauthorised');

    await press('Delete everything');

    expect(await screen.findByText(/once you sign in again/)).toBeOnTheScreen();
  });
});
