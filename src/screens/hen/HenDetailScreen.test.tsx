import { screen, waitFor } from '@testing-library/react-native';
import {
  addCareEntry,
  addEggs,
  addHealthEntry,
  addHen,
  addObservation,
  buildEggInput,
  createTestPhoto,
} from '../../../test/support/records';
import {
  createTestPlatform,
  enterText,
  openHen,
  press,
} from '../../../test/support/renderApp';
import { insertRecord } from '../../database/recordStore';

let platform;
let henId;

beforeEach(async () => {
  platform = await createTestPlatform();
  henId = await addHen(platform);
});

test('an edited entry shows its change in the timeline', async () => {
  await addCareEntry(platform, henId);
  await openHen(platform);
  await press(/Mealworms/);

  await enterText('What she had', 'Kale');
  await press('Save care entry');

  expect(await screen.findByText('Treat · Kale')).toBeOnTheScreen();
});

test('an entry is deleted after a confirmation', async () => {
  await addEggs(platform, henId);
  await openHen(platform);
  await press('1 egg');

  await press('Delete entry');
  await press('Delete');

  expect(await screen.findByText('A fresh page')).toBeOnTheScreen();
});

test('archiving removes the quick-add bar', async () => {
  await openHen(platform);
  await press('More options');
  await press(/^Archive/);

  await press('Rehomed', 'radio');
  await press('Archive Marigold');

  expect(await screen.findByText('Rehomed 10 June 2026')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Egg +1' })).toBeNull();
});

test('a photo whose file is missing is replaced by her drawing', async () => {
  await addHen(platform, {
    name: 'Pepper',
    photo: await createTestPhoto(platform),
  });
  platform.photoFiles.contents.clear();

  await openHen(platform, 'Pepper');
  await screen.findByText('A fresh page');

  expect(
    screen.queryByTestId('photo', { includeHiddenElements: true }),
  ).toBeNull();
});

describe('Eggs tab', () => {
  beforeEach(() =>
    addEggs(platform, henId, {
      date: '2026-05-04',
      count: 2,
      doubleYolk: true,
    }),
  );

  async function openEggsTab() {
    await openHen(platform);
    await press('Eggs', 'tab');
  }

  test('a tap on a bar shows that month’s calendar', async () => {
    await openEggsTab();

    await press('May 2026: 2 eggs');

    expect(
      await screen.findByRole('button', {
        name: '4 May 2026: 2 eggs, something unusual',
      }),
    ).toBeOnTheScreen();
  });

  test('a tap on an empty day adds eggs on that day', async () => {
    await openEggsTab();

    await press('6 June 2026: 0 eggs');
    await press('Save eggs');

    expect(
      await screen.findByRole('button', { name: '6 June 2026: 1 egg' }),
    ).toBeOnTheScreen();
  });

  test('a future day takes no eggs', async () => {
    await openEggsTab();

    expect(
      await screen.findByRole('button', { name: '11 June 2026: 0 eggs' }),
    ).toBeDisabled();
  });

  test('the days since her last egg are shown', async () => {
    await openEggsTab();

    expect(
      await screen.findByLabelText('Last egg: 37 days ago'),
    ).toBeOnTheScreen();
  });

  test('a day merged above the limit is marked', async () => {
    await addEggs(platform, henId, { count: 3 });
    await insertRecord(
      platform.database,
      'eggRecord',
      { ...buildEggInput(), id: 'merged', henId },
      platform.clock.now(),
    );

    await openEggsTab();

    expect(
      await screen.findByRole('button', {
        name: '10 June 2026: 4 eggs, needs correcting',
      }),
    ).toBeOnTheScreen();
  });
});

test('a resolved health entry loses its banner', async () => {
  await addHealthEntry(platform, henId, { symptomCode: 'lameness' });
  await openHen(platform);
  await press('Health', 'tab');

  await press('Mark resolved');

  expect(await screen.findByText('Nothing open')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByText('Worth showing a vet')).toBeNull(),
  );
});

test('a recent care item fills the form with one tap', async () => {
  await addCareEntry(platform, henId, { item: 'Kale', amount: 'Two leaves' });
  await openHen(platform);
  await press('Care', 'tab');
  await press('Add a treat');

  await press('Kale');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('Two leaves');
});

test('a comb photo opens full screen', async () => {
  await addObservation(platform, henId, {
    photo: await createTestPhoto(platform),
  });
  await openHen(platform);
  await press('Body', 'tab');

  await press('Comb photo, 10 June 2026');

  expect(screen.getByRole('button', { name: 'Close photo' })).toBeOnTheScreen();
});
