import { createTestContext, TODAY } from '../../test/support/createTestContext';
import {
  addHen,
  addObservation,
  buildObservationInput,
  createTestPhoto,
} from '../../test/support/records';
import { getBodySummary } from './bodyService';
import { deleteRecord } from './deletionService';
import { saveObservation, selectObservations } from './observationService';

let context;
let henId;

beforeEach(async () => {
  context = await createTestContext();
  henId = await addHen(context);
});

test('an observation with nothing in it is not saved', async () => {
  await expect(addObservation(context, henId, { note: '   ' })).rejects.toThrow(
    'nothing to save',
  );
});

test('an observation with only a photo can be saved again', async () => {
  const id = await addObservation(context, henId, {
    photo: await createTestPhoto(context),
  });

  await expect(
    saveObservation(context, { henId, id, input: buildObservationInput() }),
  ).resolves.toBe(id);
});

test('removing the only content of an observation is refused', async () => {
  const id = await addObservation(context, henId, {
    photo: await createTestPhoto(context),
  });

  await expect(
    saveObservation(context, {
      henId,
      id,
      input: buildObservationInput(),
      photo: null,
    }),
  ).rejects.toThrow('nothing to save');
});

test('a later time today is rejected', async () => {
  await expect(
    addObservation(context, henId, { time: '12:30', weightG: 2000 }),
  ).rejects.toThrow('That time has not come yet');
});

test('the previous weight is the nearest earlier one, whatever the order of entry', async () => {
  await addObservation(context, henId, { weightG: 1750 });
  await addObservation(context, henId, { date: '2026-06-05', weightG: 2000 });
  await addObservation(context, henId, {
    date: '2026-06-08',
    combColour: 'pink',
  });
  await addObservation(context, henId, { date: '2026-06-01', weightG: 2200 });

  const [latest] = await selectObservations(context.database, henId)
    .orderBy('at', 'desc')
    .execute();

  expect(latest).toMatchObject({
    previousWeightG: 2000,
    previousWeightDate: '2026-06-05',
  });
});

test('deleting an observation removes its photo file', async () => {
  const id = await addObservation(context, henId, {
    photo: await createTestPhoto(context),
  });

  await deleteRecord(context, { type: 'observation', id });

  expect(context.photoFiles.contents.size).toBe(0);
});

test('the body summary takes each finding from the latest observation that has it', async () => {
  await addObservation(context, henId, {
    date: '2026-06-01',
    weightG: 2200,
    combColour: 'pale',
  });
  await addObservation(context, henId, { combColour: 'pink' });

  expect(await getBodySummary(context, henId)).toMatchObject({
    comb: { date: TODAY, value: 'pink' },
    weight: { date: '2026-06-01', value: 2200 },
    moult: null,
  });
});
