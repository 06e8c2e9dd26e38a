import {
  createGuideJournal,
  getDateDaysAgo,
} from '../../test/support/guideJournal';

describe('latest entry', () => {
  it('invites a first entry for a new hen', async () => {
    const journal = await createGuideJournal();

    const line = await journal.getLine();
    expect(line.text).toContain('Marigold has a page of her own now.');
    expect(line.suggestedSymptomCode).toBeNull();
  });

  it('suggests a first weight for a growing hen', async () => {
    const journal = await createGuideJournal({
      hatchDate: getDateDaysAgo(21 * 7),
    });

    const line = await journal.getLine();
    expect(line.text).toContain('first weight');
  });

  it('selects the entry with the greatest date', async () => {
    const journal = await createGuideJournal();
    await journal.addCareEntry(0, { type: 'treat' });
    await journal.addEggs(1);

    const line = await journal.getLine();
    expect(line.text).toMatch(/treat|something special/);
    expect(line.text).not.toMatch(/egg/);
  });

  it('selects the entry written last among those of one day', async () => {
    const journal = await createGuideJournal();
    await journal.addCareEntry();
    await journal.addEggs();

    const line = await journal.getLine();
    expect(line.text).toContain('first recorded egg today');
  });

  it('dates an old entry instead of calling it today', async () => {
    const journal = await createGuideJournal();
    await journal.addCareEntry(4);

    const line = await journal.getLine();
    expect(line.text).toContain('on 6 June');
    expect(line.text).not.toMatch(/today/);
  });

  it('invites a new entry after a long gap', async () => {
    const journal = await createGuideJournal();
    await journal.addCareEntry(60);

    const line = await journal.getLine();
    expect(line.text).toContain('nothing written down since 11 April');
  });

  it('comments on an entry dated after today', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs();

    const line = await journal.getLine(getDateDaysAgo(1));
    expect(line.text).toContain('first recorded egg on 10 June');
  });

  it('returns the same line for the same records', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs(1);
    await journal.addEggs();

    expect(await journal.getLine()).toEqual(await journal.getLine());
  });
});

it.each([
  ['feed', /feed|fed|meal|rations/],
  ['treat', /treat|something special/],
  ['dustBath', /dust/],
])('comments on %s care without quoting its item', async (type, expected) => {
  const journal = await createGuideJournal();
  await journal.addCareEntry(0, { type, item: 'Mealworms' });

  const line = await journal.getLine();
  expect(line.text).toMatch(expected);
  expect(line.text).not.toContain('Mealworms');
});

describe('archived hen', () => {
  it('speaks of a deceased hen in the past tense', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs(3, { count: 2 });
    await journal.archive('deceased');

    const line = await journal.getLine();
    expect(line.text).toContain(
      'Marigold died on 10 June 2026. You wrote down 2 eggs',
    );
  });

  it('says that a rehomed hen went to a new home', async () => {
    const journal = await createGuideJournal();
    await journal.archive('rehomed');

    const line = await journal.getLine();
    expect(line.text).toContain('went to a new home');
  });

  it('gives no advice on an open vet flag', async () => {
    const journal = await createGuideJournal();
    await journal.addHealthEntry(1, { symptomCode: 'labouredBreathing' });
    await journal.archive('deceased');

    const line = await journal.getLine();
    expect(line.text).not.toMatch(/vet/);
  });

  it('gives no advice on a corrected observation', async () => {
    const journal = await createGuideJournal();
    const id = await journal.addObservation(1, { combColour: 'purpleDark' });
    await journal.archive('deceased');

    const line = await journal.getComparison(id);
    expect(line.text).not.toMatch(/vet/);
    expect(line.suggestedSymptomCode).toBeNull();
  });
});
