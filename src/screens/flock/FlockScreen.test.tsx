import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../../App';
import { TODAY } from '../../../test/support/createTestContext';
import { addEggs, addHen } from '../../../test/support/records';
import {
  createTestPlatform,
  press,
  renderApp,
} from '../../../test/support/renderApp';
import * as age from '../../domain/age';
import { countEggsOnDay } from '../../services/eggService';
import { archiveHen } from '../../services/henService';

let platform;
let henId;

function resumeApp() {
  act(() =>
    AppState.addEventListener.mock.calls
      .filter(([event]) => event === 'change')
      .forEach(([, listener]) => listener('active')),
  );
}

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  platform = await createTestPlatform();
  henId = await addHen(platform);
});

test('Egg +1 raises the count of eggs today', async () => {
  await renderApp(platform);

  await press('Egg +1 for Marigold');

  expect(await screen.findByLabelText('Eggs today: 1')).toBeOnTheScreen();
});

test('Undo removes the egg', async () => {
  await renderApp(platform);
  await press('Egg +1 for Marigold');
  await screen.findByLabelText('Eggs today: 1');

  await press('Undo');

  expect(await screen.findByLabelText('Eggs today: 0')).toBeOnTheScreen();
});

test('a failed write is explained and takes the egg back', async () => {
  await renderApp(platform);
  await screen.findByLabelText('Eggs today: 0');
  jest
    .spyOn(platform.connection, 'execute')
    .mockRejectedValueOnce(new Error('database or disk is full'));

  await press('Egg +1 for Marigold');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Eggs today: 0')).toBeOnTheScreen();
});

test('five taps before the first write finishes give 3 eggs and the limit message', async () => {
  await renderApp(platform);
  const button = await screen.findByRole('button', {
    name: 'Egg +1 for Marigold',
  });

  for (let tapCount = 0; tapCount < 5; tapCount++) {
    fireEvent.press(button);
  }

  expect(await screen.findByText(/a day holds 3 at most/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Eggs today: 3')).toBeOnTheScreen();
});

test('Egg +1 renders only the card of that hen', async () => {
  await addHen(platform, { name: 'Pepper' });
  await renderApp(platform);
  await screen.findByText('Pepper');
  const formatHenAge = jest.spyOn(age, 'formatHenAge');

  await press('Egg +1 for Pepper');
  await screen.findByLabelText('Eggs today: 1');

  expect(formatHenAge.mock.calls.map(([hen]) => hen.name)).toEqual(['Pepper']);
});

describe('after a night in the background', () => {
  beforeEach(async () => {
    await addEggs(platform, henId, { count: 3 });
    await renderApp(platform);
    await screen.findByLabelText('Eggs today: 3');
    platform.clock.set('2026-06-11T07:00:00');
  });

  test('eggs today is 0 on resume', async () => {
    resumeApp();

    expect(await screen.findByLabelText('Eggs today: 0')).toBeOnTheScreen();
  });

  test('Egg +1 is dated the new day', async () => {
    await press('Egg +1 for Marigold');
    await screen.findByText('One egg for Marigold');

    expect(await countEggsOnDay(platform.database, henId, '2026-06-11')).toBe(
      1,
    );
  });
});

describe('an archived hen', () => {
  beforeEach(async () => {
    await archiveHen(platform, {
      id: henId,
      input: { status: 'rehomed', date: TODAY },
    });
    await renderApp(platform);
    await screen.findByRole('switch', { name: 'Show archived hens' });
  });

  test('is hidden at first', () => {
    expect(screen.queryByRole('button', { name: 'Open Marigold' })).toBeNull();
  });

  test('is shown without Egg +1', async () => {
    await press('Show archived hens', 'switch');

    expect(
      screen.getByRole('button', { name: 'Open Marigold' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Egg \+1/ })).toBeNull();
  });
});

test('Retry opens the same journal after the database failed to open', async () => {
  platform.openSqlConnection.mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App platform={platform} />);

  await press('Retry');

  expect(
    await screen.findByRole('button', { name: 'Open Marigold' }),
  ).toBeOnTheScreen();
});
