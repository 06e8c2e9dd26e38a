import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  advanceTime,
  createOtherPhone,
  EMAIL,
  listBackedUpTypes,
  storeAccount,
} from '../../test/support/backupAccount';
import { addHen } from '../../test/support/records';
import {
  createTestPlatform,
  press,
  renderApp,
} from '../../test/support/renderApp';
import * as appText from '../components/common/AppText';
import { WRITE_DEBOUNCE_MS } from '../services/sync/cycleScheduler';

let platform;

function setAppState(state) {
  return act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([event]) => event === 'change')
      .forEach(([, listener]) => listener(state)),
  );
}

function countSockets() {
  return platform.backupApi.server.findAccount(EMAIL).listeners.size;
}

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  platform = await createTestPlatform();
  await addHen(platform);
  await storeAccount(platform);
  await renderApp(platform);
  await waitFor(() => expect(listBackedUpTypes(platform)).toEqual(['hen']));
});

test('a write reaches the backup after the debounce', async () => {
  await press('Egg +1 for Marigold');
  await screen.findByLabelText('Eggs today: 1');

  await advanceTime(platform, WRITE_DEBOUNCE_MS);

  await waitFor(() =>
    expect(listBackedUpTypes(platform)).toEqual(['hen', 'eggRecord']),
  );
});

test('a hen from another phone appears on Flock', async () => {
  const otherPhone = await createOtherPhone(platform);
  await addHen(otherPhone, { name: 'Pepper' });

  await act(otherPhone.sync);

  expect(await screen.findByText('Pepper')).toBeOnTheScreen();
});

test('the socket closes in the background', async () => {
  expect(countSockets()).toBe(1);

  await setAppState('background');

  expect(countSockets()).toBe(0);
});

test('the socket closes when the app unmounts', () => {
  screen.unmount();

  expect(countSockets()).toBe(0);
});

test('a cycle without changes renders nothing on Flock or Hen Detail', async () => {
  await press('Open Marigold');
  await screen.findByTestId('guide-line');
  await advanceTime(platform, WRITE_DEBOUNCE_MS);
  const pullRecords = jest.spyOn(platform.backupApi, 'pullRecords');
  // Any render of either screen creates `AppText` elements, which reads this export.
  const renderText = jest.spyOn(appText, 'AppText');
  const [reportConnectivity] = platform.networkStatus.subscribe.mock.lastCall;

  await act(async () => reportConnectivity(true));
  await advanceTime(platform, WRITE_DEBOUNCE_MS);

  expect(pullRecords).toHaveBeenCalled();
  expect(renderText).not.toHaveBeenCalled();
});
