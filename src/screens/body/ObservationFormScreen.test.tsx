import { screen } from '@testing-library/react-native';
import { addHen, addObservation } from '../../../test/support/records';
import {
  confirmPicker,
  createTestPlatform,
  enterText,
  openHen,
  press,
} from '../../../test/support/renderApp';
import { selectObservations } from '../../services/observationService';
import { setWeightUnit } from '../../services/settingsService';

let platform;
let henId;

async function saveAndRead() {
  await press('Save observation');
  await screen.findByText('Written down');
  return selectObservations(platform.database, henId).executeTakeFirst();
}

async function openNewObservation() {
  await openHen(platform);
  await press('Observation');
}

beforeEach(async () => {
  platform = await createTestPlatform();
  henId = await addHen(platform);
});

test('a bad weight is explained and stays in the field', async () => {
  await openNewObservation();
  await enterText('Weight in grams', '2.1');

  await press('Save observation');

  expect(
    await screen.findByText(/Enter her weight in grams/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight in grams')).toHaveDisplayValue('2.1');
});

test('an empty observation is explained', async () => {
  await openNewObservation();

  await press('Save observation');

  expect(await screen.findByText(/nothing to save/)).toBeOnTheScreen();
});

test('the chosen day and time are stored as a local date and an instant', async () => {
  await openNewObservation();
  await press('Yesterday', 'radio');
  await press(/^Time/);
  confirmPicker(platform, '2026-06-09T00:30');
  await press('Pink', 'radio');

  expect(await saveAndRead()).toMatchObject({
    date: '2026-06-09',
    at: '2026-06-08T23:30:00.000Z',
  });
});

test('4 lb 6 oz and then 3 lb 15 oz is a 10% drop', async () => {
  await setWeightUnit(platform, 'lb');
  await addObservation(platform, henId, { date: '2026-06-03', weightG: 1984 });
  await openNewObservation();

  await enterText('Pounds', '3');
  await enterText('Ounces', '15');
  await press('Save observation');

  expect(await screen.findByText(/^Marigold.*\b10%/)).toBeOnTheScreen();
});

test('editing only the note in lb keeps the weight and the instant', async () => {
  await setWeightUnit(platform, 'lb');
  await addObservation(platform, henId, { time: '07:20:45', weightG: 2000 });
  await openHen(platform);
  await press(/^4 lb/);

  await enterText('Note', 'Bright and busy');

  expect(await saveAndRead()).toMatchObject({
    weightG: 2000,
    at: '2026-06-10T06:20:45.000Z',
    note: 'Bright and busy',
  });
});

test('a purple comb offers a prefilled health entry', async () => {
  await openNewObservation();
  await press('Purple or dark', 'radio');
  await press('Save observation');

  await press('Add a health entry');

  expect(
    await screen.findByRole('button', { name: 'Symptom: Purple or dark comb' }),
  ).toBeOnTheScreen();
});
