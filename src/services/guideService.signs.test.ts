import { createGuideJournal } from '../../test/support/guideJournal';

test('a back-filled resolved entry does not hide today’s dark comb', async () => {
  const journal = await createGuideJournal();
  await journal.addObservation(0, { combColour: 'purpleDark' });

  await journal.addHealthEntry(300, {
    symptomCode: 'darkComb',
    status: 'resolved',
  });

  expect((await journal.getLine()).text).toContain('see a vet today');
});

test('a dark breed’s comb that was red is still a concern at a second dark reading', async () => {
  const journal = await createGuideJournal({ breed: 'Silkie cross' });
  await journal.addObservation(5, { combColour: 'brightRed' });
  await journal.addObservation(0, { combColour: 'purpleDark' });

  await journal.addObservation(0, { time: '12:00', combColour: 'purpleDark' });

  expect((await journal.getLine()).text).toContain('should see a vet today');
});

test('an egg does not hide a sour crop seen in the afternoon', async () => {
  const journal = await createGuideJournal();
  await journal.addObservation(0, { time: '14:00', cropState: 'squishySour' });

  await journal.addEggs();

  expect((await journal.getLine()).suggestedSymptomCode).toBe('sourCrop');
});

test('an egg does not hide a dark comb from last week', async () => {
  const journal = await createGuideJournal();
  await journal.addObservation(7, { combColour: 'purpleDark' });

  await journal.addEggs();

  expect((await journal.getLine()).suggestedSymptomCode).toBe('darkComb');
});

test('a back-filled morning reading does not replace the evening’s', async () => {
  const journal = await createGuideJournal();
  await journal.addObservation(0, { time: '18:00', combColour: 'brightRed' });

  await journal.addObservation(0, { time: '07:00', combColour: 'purpleDark' });

  expect((await journal.getLine()).suggestedSymptomCode).toBeNull();
});

test('the suggested health entry has the date of the sign', async () => {
  const journal = await createGuideJournal();

  await journal.addObservation(1, { cropState: 'squishySour' });

  expect((await journal.getLine()).suggestedDate).toBe('2026-06-09');
});

test('a sign from months ago is not spoken of as current', async () => {
  const journal = await createGuideJournal();

  await journal.addObservation(120, { combColour: 'purpleDark' });

  expect((await journal.getLine()).text).toContain(
    'nothing written down since',
  );
});

test('an implausible weight change asks for the figure to be checked', async () => {
  const journal = await createGuideJournal();
  await journal.addObservation(10, { weightG: 2100 });

  await journal.addObservation(0, { weightG: 210 });

  expect((await journal.getLine()).text).toContain('check the figure');
});

test('a weight drop during a moult mentions the moult', async () => {
  const journal = await createGuideJournal();
  await journal.addObservation(10, { weightG: 2000, moultStage: 'starting' });

  await journal.addObservation(0, { weightG: 1750, moultStage: 'heavy' });

  expect((await journal.getLine()).text).toMatch(/12\.5%.*heavy moult/);
});
