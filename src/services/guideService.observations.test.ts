import { createGuideJournal } from '../../test/support/guideJournal';

describe('comb', () => {
  it('names a change of colour', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(9, { combColour: 'pink' });
    await journal.addObservation(5, { weightG: 2000 });
    const id = await journal.addObservation(0, { combColour: 'brightRed' });

    const line = await journal.getComparison(id);
    expect(line.text).toContain(
      'bright red comb today, where last time it was pink',
    );
  });

  it('calls a pale comb normal during a moult', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(9, { moultStage: 'heavy' });
    const id = await journal.addObservation(0, { combColour: 'pale' });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('normal while she moults');
    expect(line.suggestedSymptomCode).toBeNull();
  });

  it('advises on a pale comb outside a moult', async () => {
    const journal = await createGuideJournal();
    const id = await journal.addObservation(0, { combColour: 'pale' });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('If it stays pale, show a vet.');
  });

  it('explains scabs', async () => {
    const journal = await createGuideJournal();
    const id = await journal.addObservation(0, { combColour: 'scabbed' });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('usually a scratch');
  });

  it('advises a vet today for a comb that turned dark', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(9, { combColour: 'brightRed' });
    const id = await journal.addObservation(0, { combColour: 'purpleDark' });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('Marigold should see a vet today.');
    expect(line.suggestedSymptomCode).toBe('darkComb');
  });

  it('calls a dark comb natural in a dark breed', async () => {
    const journal = await createGuideJournal({ breed: 'white silkie' });
    const id = await journal.addObservation(0, { combColour: 'purpleDark' });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('natural in her breed');
  });

  it('compares the weight of a dark breed whose comb is dark as usual', async () => {
    const journal = await createGuideJournal({ breed: 'Silkie' });
    await journal.addObservation(9, {
      combColour: 'purpleDark',
      weightG: 1000,
    });
    const id = await journal.addObservation(0, {
      combColour: 'purpleDark',
      weightG: 1050,
    });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('up 5%');
    expect(line.suggestedSymptomCode).toBeNull();
  });

  it('advises a vet when a red comb turns dark in a dark breed', async () => {
    const journal = await createGuideJournal({ breed: 'Silkie cross' });
    await journal.addObservation(9, { combColour: 'brightRed' });
    const id = await journal.addObservation(0, { combColour: 'purpleDark' });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('Marigold should see a vet today.');
  });

  it('makes the advice conditional for a back-dated dark comb', async () => {
    const journal = await createGuideJournal();
    const id = await journal.addObservation(20, { combColour: 'purpleDark' });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('If it is still that colour');
  });

  it('keeps a dark comb in the line after a later egg', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(0, { combColour: 'purpleDark' });
    await journal.addEggs();

    const line = await journal.getLine();
    expect(line.text).toContain('vet today');
    expect(line.text).toContain('Today’s egg is written down.');
    expect(line.suggestedSymptomCode).toBe('darkComb');
  });

  it('drops a dark comb once a later reading is red', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(1, { combColour: 'purpleDark' });
    await journal.addObservation(0, { combColour: 'brightRed' });

    const line = await journal.getLine();
    expect(line.text).not.toMatch(/vet/);
    expect(line.suggestedSymptomCode).toBeNull();
  });

  it('drops a dark comb once its health entry is resolved', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(1, { combColour: 'purpleDark' });
    await journal.addHealthEntry(1, {
      symptomCode: 'darkComb',
      status: 'resolved',
    });
    await journal.addEggs();

    const line = await journal.getLine();
    expect(line.text).not.toMatch(/vet/);
    expect(line.suggestedSymptomCode).toBeNull();
  });
});

describe('crop', () => {
  it('suggests a health entry for a hard crop in the morning', async () => {
    const journal = await createGuideJournal();
    const id = await journal.addObservation(0, { cropState: 'hard' });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('blockage');
    expect(line.suggestedSymptomCode).toBe('hardCrop');
  });

  it('calls a full crop normal in the evening', async () => {
    const journal = await createGuideJournal();
    const id = await journal.addObservation(0, {
      cropState: 'hard',
      time: '19:00',
    });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('normal by evening');
  });

  it('suggests a health entry for a sour crop', async () => {
    const journal = await createGuideJournal();
    const id = await journal.addObservation(0, { cropState: 'squishySour' });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('worth showing a vet');
    expect(line.suggestedSymptomCode).toBe('sourCrop');
  });

  it('suggests no health entry while one is open', async () => {
    const journal = await createGuideJournal();
    await journal.addHealthEntry(1, { symptomCode: 'sourCrop' });
    const id = await journal.addObservation(0, { cropState: 'squishySour' });

    const line = await journal.getComparison(id);
    expect(line.suggestedSymptomCode).toBeNull();
  });

  it('keeps a flagged weight change beside a crop sign', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(10, { weightG: 2000 });
    await journal.addObservation(0, {
      weightG: 1750,
      cropState: 'squishySour',
    });

    const line = await journal.getLine();
    expect(line.text).toContain('sour crop');
    expect(line.text).toContain('12.5%');
  });

  it('approves an empty crop in the morning', async () => {
    const journal = await createGuideJournal();
    const id = await journal.addObservation(0, { cropState: 'emptyAm' });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('just as it should be');
  });
});

describe('moult', () => {
  it('notes a moult at about the same time as the year before', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(372, { moultStage: 'starting' });
    await journal.addObservation(290, { moultStage: 'none' });
    await journal.addObservation(0, { moultStage: 'starting' });

    const line = await journal.getLine();
    expect(line.text).toContain('same time as the year before, on 3 June');
  });

  it('does not compare moults in different seasons', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(250, { moultStage: 'starting' });
    await journal.addObservation(180, { moultStage: 'none' });
    await journal.addObservation(0, { moultStage: 'starting' });

    const line = await journal.getLine();
    expect(line.text).toContain('starting her moult');
    expect(line.text).not.toMatch(/year before/);
  });

  it('follows the stage of a moult', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(30, { moultStage: 'heavy' });
    await journal.addObservation(0, { moultStage: 'regrowing' });

    const line = await journal.getLine();
    expect(line.text).toContain('growing new feathers');
  });

  it('notes the end of a moult', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(30, { moultStage: 'regrowing' });
    await journal.addObservation(0, { moultStage: 'none' });

    const line = await journal.getLine();
    expect(line.text).toContain('finished her moult');
  });
});

it('answers an observation with only a note without quoting it', async () => {
  const journal = await createGuideJournal();
  const id = await journal.addObservation(0, { note: 'Muddy feet' });

  const line = await journal.getComparison(id);
  expect(line.text).toContain('had a look-over today');
  expect(line.text).not.toMatch(/Muddy/);
});
