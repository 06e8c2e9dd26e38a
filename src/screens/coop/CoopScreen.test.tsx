import { screen, userEvent, within } from '@testing-library/react-native';
import {
  createTestPlatform,
  enterText,
  press,
  renderApp,
} from '../../../test/support/renderApp';

async function pressInBeddingCard(name) {
  const card = await screen.findByLabelText('Bedding change');
  await userEvent.press(within(card).getByRole('button', { name }));
}

beforeEach(async () => {
  await renderApp(await createTestPlatform());
  await press('Coop', 'tab');
});

test('a chore without a log reads "Not yet recorded"', async () => {
  expect(await screen.findAllByText('Not yet recorded')).toHaveLength(3);
});

test('Undo removes the log of Done today', async () => {
  await pressInBeddingCard('Done today');
  await screen.findByText('0 days');

  await press('Undo');

  expect(await screen.findByText(/^Tap Done today/)).toBeOnTheScreen();
});

test('a note after Done today joins that day’s log', async () => {
  await pressInBeddingCard('Done today');
  await screen.findByText('0 days');

  await pressInBeddingCard('Note');
  await enterText('Note', 'Fresh hemp');
  await press('Save chore');

  expect(await screen.findByText('Today · Fresh hemp')).toBeOnTheScreen();
});

test('a changed interval is shown', async () => {
  await pressInBeddingCard('Every 14 days');

  await enterText('Days between', '21');
  await press('Save interval');

  expect(
    await screen.findByRole('button', { name: 'Every 21 days' }),
  ).toBeOnTheScreen();
});
