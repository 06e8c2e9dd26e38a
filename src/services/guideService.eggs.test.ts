import {
  createGuideJournal,
  getDateDaysAgo,
} from '../../test/support/guideJournal';

describe('eggs', () => {
  it('marks the first recorded egg with her age', async () => {
    const journal = await createGuideJournal({
      hatchDate: getDateDaysAgo(21 * 7),
    });
    await journal.addEggs();

    const line = await journal.getLine();
    expect(line.text).toContain(
      'first recorded egg today. She was 21 weeks old',
    );
  });

  it('stops calling an egg the first once an earlier one is back-filled', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs();
    await journal.addEggs(2);

    const line = await journal.getLine();
    expect(line.text).not.toMatch(/first recorded/);
  });

  it('marks a round number that a record of several eggs passes', async () => {
    const journal = await createGuideJournal();
    for (const daysAgo of [3, 2, 1, 0]) {
      await journal.addEggs(daysAgo, { count: 3 });
    }

    const line = await journal.getLine();
    expect(line.text).toContain('10th recorded egg');
  });

  it('marks the 100th egg', async () => {
    const journal = await createGuideJournal();
    for (let daysAgo = 33; daysAgo > 0; daysAgo -= 1) {
      await journal.addEggs(daysAgo, { count: 3 });
    }
    await journal.addEggs();

    const line = await journal.getLine();
    expect(line.text).toContain('100th recorded egg');
  });

  it('counts a second egg on the same day', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs();
    await journal.addEggs();

    const line = await journal.getLine();
    expect(line.text).toContain('2 eggs written down today');
  });

  it.each([
    ['softShell', 'soft-shelled'],
    ['doubleYolk', 'double-yolked'],
    ['abnormal', 'odd-looking'],
  ])(
    'names a single %s egg without suggesting a vet',
    async (flag, expected) => {
      const journal = await createGuideJournal();
      await journal.addEggs(1);
      await journal.addEggs(0, { [flag]: true });

      const line = await journal.getLine();
      expect(line.text).toContain(expected);
      expect(line.text).not.toMatch(/\bvet\b/);
    },
  );

  it('suggests a vet for three soft shells in 14 days', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs(13, { softShell: true });
    await journal.addEggs(5, { softShell: true });
    await journal.addEggs(0, { softShell: true });

    const line = await journal.getLine();
    expect(line.text).toContain('3 in a fortnight');
    expect(line.text).toContain('worth showing a vet');
    expect(line.suggestedSymptomCode).toBe('repeatedSoftShells');
  });

  it('ignores a soft shell from 14 days ago', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs(14, { softShell: true });
    await journal.addEggs(5, { softShell: true });
    await journal.addEggs(0, { softShell: true });

    const line = await journal.getLine();
    expect(line.suggestedSymptomCode).toBeNull();
  });

  it('varies the line over 14 laying days', async () => {
    const journal = await createGuideJournal();
    const texts = new Set();
    for (let daysAgo = 13; daysAgo >= 0; daysAgo -= 1) {
      await journal.addEggs(daysAgo);
      texts.add((await journal.getLine(getDateDaysAgo(daysAgo))).text);
    }

    expect(texts.size).toBeGreaterThanOrEqual(12);
  });
});

describe('laying pause', () => {
  it('does not call six days a pause', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs(6);

    const line = await journal.getLine();
    expect(line.text).not.toMatch(/no egg/);
  });

  it('allows that eggs may not have been recorded', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs(7);

    const line = await journal.getLine();
    expect(line.text).toContain('no egg recorded since 3 June');
    expect(line.text).toMatch(/not written down/);
  });

  it('attributes a pause to her moult', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs(20);
    await journal.addObservation(10, { moultStage: 'heavy' });
    await journal.addCareEntry();

    const line = await journal.getLine();
    expect(line.text).toContain('last recorded egg was on 21 May');
    expect(line.text).toMatch(/(they|a|her) moult/i);
    expect(line.text).not.toContain('if she has stopped');
  });

  it('attributes a pause to broodiness', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs(20);
    await journal.addHealthEntry(10, { symptomCode: 'broody' });
    await journal.addCareEntry();

    const line = await journal.getLine();
    expect(line.text).toContain('broody');
  });

  it('ignores a moult stage that was never updated', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(200, { moultStage: 'heavy' });
    await journal.addEggs(10);

    const line = await journal.getLine();
    expect(line.text).toMatch(/not written down/);
  });

  it('does not mention eggs for a hen who stopped long ago', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs(300);
    await journal.addCareEntry();

    const line = await journal.getLine();
    expect(line.text).not.toMatch(/recorded/);
  });

  it('marks the first egg after a pause', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs(50);
    await journal.addEggs();

    const line = await journal.getLine();
    expect(line.text).toContain('first time on record since 21 April');
  });

  it('links resumed laying to her moult', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs(90);
    await journal.addObservation(80, { moultStage: 'heavy' });
    await journal.addObservation(5, { moultStage: 'none' });
    await journal.addEggs();

    const line = await journal.getLine();
    expect(line.text).toContain('after the moult');
  });

  it('links resumed laying to a broody spell', async () => {
    const journal = await createGuideJournal();
    await journal.addEggs(30);
    await journal.addHealthEntry(28, {
      symptomCode: 'broody',
      status: 'resolved',
    });
    await journal.addEggs();

    const line = await journal.getLine();
    expect(line.text).toContain('broody spell');
  });
});
