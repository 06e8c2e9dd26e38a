import {
  createGuideJournal,
  getDateDaysAgo,
} from '../../test/support/guideJournal';

describe('weight', () => {
  it('notes a 12.5% drop', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(10, { weightG: 2000 });
    await journal.addObservation(0, { weightG: 1750 });

    const line = await journal.getLine();
    expect(line.text).toContain(
      'Marigold weighed 1,750 g today, down 12.5% in 10 days.',
    );
    expect(line.text).toContain('show a vet');
  });

  it('uses the chosen unit', async () => {
    const journal = await createGuideJournal();
    const id = await journal.addObservation(0, { weightG: 2495 });

    const line = await journal.getComparison(id, 'lb');
    expect(line.text).toContain('5 lb 8 oz');
  });

  it('gives no advice on a change under 10%', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(10, { weightG: 2000 });
    const id = await journal.addObservation(0, { weightG: 1900 });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('down 5%');
    expect(line.text).not.toMatch(/vet/);
  });

  it('gives no percentage after more than 30 days', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(31, { weightG: 2000 });
    const id = await journal.addObservation(0, { weightG: 1500 });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('2,000 g on 10 May');
    expect(line.text).not.toMatch(/%/);
  });

  it('describes a gain under 26 weeks as growth', async () => {
    const journal = await createGuideJournal({
      hatchDate: getDateDaysAgo(21 * 7),
    });
    await journal.addObservation(10, { weightG: 1200 });
    const id = await journal.addObservation(0, { weightG: 1500 });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('growth');
    expect(line.text).not.toMatch(/vet/);
  });

  it('does not describe an adult gain as growth', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(10, { weightG: 2000 });
    const id = await journal.addObservation(0, { weightG: 2400 });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('up 20%');
    expect(line.text).not.toMatch(/growth/);
  });

  it('compares a back-dated weighing with the one before it', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(20, { weightG: 2000 });
    await journal.addObservation(0, { weightG: 3000 });
    const id = await journal.addObservation(10, { weightG: 1750 });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('on 31 May, down 12.5%');
  });

  it('mentions a new moult beside a flagged change', async () => {
    const journal = await createGuideJournal();
    await journal.addObservation(10, { weightG: 2000 });
    const id = await journal.addObservation(0, {
      weightG: 1750,
      moultStage: 'starting',
    });

    const line = await journal.getComparison(id);
    expect(line.text).toContain('12.5%');
    expect(line.text).toContain('begun to moult');
  });
});
