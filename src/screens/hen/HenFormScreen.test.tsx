import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TODAY } from '../../../test/support/createTestContext';
import {
  confirmPicker,
  createTestPlatform,
  enterText,
  press,
  renderApp,
} from '../../../test/support/renderApp';
import { getFlock } from '../../services/flockService';

let platform;

const listHens = async () => (await getFlock(platform, TODAY)).activeHens;
const waitForHenDetail = () => screen.findByRole('button', { name: 'Egg +1' });

async function takePhoto() {
  await press('Take a photo');
  await press('Shutter');
  await press('Use photo');
  await screen.findByRole('button', { name: 'Remove photo' });
}

beforeEach(async () => {
  platform = await createTestPlatform();
  await renderApp(platform);
  await press('Add your first hen');
  await enterText('Name', 'Marigold');
});

test('saves every field', async () => {
  await enterText('Breed', 'buff orp');
  await press('Buff Orpington');
  await press('Choose a day', 'radio');
  confirmPicker(platform, '2024-04-02T00:00');
  await press('Friendly', 'radio');
  await enterText('Her ways, in your words', 'First to the gate');
  await enterText('Note', 'From the farm shop');

  await press('Save hen');
  await waitForHenDetail();

  expect(await listHens()).toMatchObject([
    {
      name: 'Marigold',
      breed: 'Buff Orpington',
      hatchDate: '2024-04-02',
      temperament: 'friendly',
      temperamentNote: 'First to the gate',
      note: 'From the farm shop',
    },
  ]);
});

test('a double tap on Save saves once', async () => {
  const button = screen.getByRole('button', { name: 'Save hen' });

  fireEvent.press(button);
  fireEvent.press(button);
  await waitForHenDetail();

  expect(await listHens()).toHaveLength(1);
});

test('a failed write is explained and keeps the contents', async () => {
  jest
    .spyOn(platform.connection, 'execute')
    .mockRejectedValueOnce(new Error('database or disk is full'));

  await press('Save hen');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marigold');
});

test('a save succeeds after a failed write', async () => {
  jest
    .spyOn(platform.connection, 'execute')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Save hen');
  await screen.findByText(/could not be saved/);

  await press('Save hen');

  expect(await waitForHenDetail()).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await press('Close');
  await press('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marigold');
});

test('a camera photo is saved with the hen', async () => {
  await takePhoto();

  await press('Save hen');
  await waitForHenDetail();

  const [{ photoId }] = await listHens();
  expect(await platform.photoFiles.listFileNames()).toEqual([`${photoId}.jpg`]);
});

test('a retaken or replaced photo leaves no file', async () => {
  await takePhoto();
  await press('Take a photo');
  await press('Shutter');
  await press('Retake');
  await press('Close camera');
  await press('Choose a photo');

  await press('Save hen');
  await waitForHenDetail();

  await waitFor(() => expect(platform.photoFiles.contents.size).toBe(1));
});

test('a discarded form leaves no photo file', async () => {
  await takePhoto();

  await press('Close');
  await press('Discard changes');

  await waitFor(() => expect(platform.photoFiles.contents.size).toBe(0));
});

test('cancelling the library after a camera denial offers the phone’s settings', async () => {
  platform.camera.requestPermission.mockResolvedValue(false);
  platform.photoLibrary.pickPhoto.mockResolvedValue({ status: 'cancelled' });
  await press('Take a photo');
  await press('Choose from library');

  await press('Open phone settings');

  expect(platform.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('an unreadable photo is explained', async () => {
  jest
    .spyOn(platform.imageResizer, 'resize')
    .mockRejectedValue(new Error('decode failed'));

  await press('Choose a photo');

  expect(await screen.findByText(/could not be read/)).toBeOnTheScreen();
});
