import { createGuideJournal } from '../../test/support/guideJournal';
import { SYMPTOMS } from '../constants/symptoms';

it.each(SYMPTOMS)(
  'gives the verdict of $code',
  async ({ code, vetWorthy, sameDay }) => {
    const journal = await createGuideJournal();
    await journal.addHealthEntry(0, { symptomCode: code });

    const { text } = await journal.getLine();
    expect(text.startsWith('Marigold should see a vet today')).toBe(sameDay);
    expect(text.includes('I would show a vet')).toBe(vetWorthy && !sameDay);
    expect(text).not.toContain('the trouble');
  },
);

it('names the condition that makes lameness a same-day sign', async () => {
  const journal = await createGuideJournal();
  await journal.addHealthEntry(0, { symptomCode: 'lameness' });

  const line = await journal.getLine();
  expect(line.text).toContain('today if she cannot stand');
});

it('keeps an open vet flag in the line and acknowledges a later egg', async () => {
  const journal = await createGuideJournal();
  await journal.addHealthEntry(2, { symptomCode: 'sourCrop' });
  await journal.addEggs();

  const line = await journal.getLine();
  expect(line.text).toContain('sour crop you found on 8 June');
  expect(line.text).toContain('vet');
  expect(line.text).toContain('Today’s egg is written down.');
});

it('acknowledges a second egg beside an open vet flag', async () => {
  const journal = await createGuideJournal();
  await journal.addHealthEntry(2, { symptomCode: 'sourCrop' });
  await journal.addEggs();
  await journal.addEggs();

  const line = await journal.getLine();
  expect(line.text).toContain('Today’s 2 eggs');
});

it('leads with a same-day sign over a newer flag', async () => {
  const journal = await createGuideJournal();
  await journal.addHealthEntry(1, { symptomCode: 'labouredBreathing' });
  await journal.addHealthEntry(0, { symptomCode: 'sourCrop' });

  const line = await journal.getLine();
  expect(line.text).toMatch(
    /^Marigold should see a vet today about the laboured breathing/,
  );
  expect(line.text).toContain('sour crop');
});

it('answers the resolution of an earlier entry', async () => {
  const journal = await createGuideJournal();
  const id = await journal.addHealthEntry(5, { symptomCode: 'sourCrop' });
  await journal.addEggs(1);
  await journal.resolveHealthEntry(id, 5, 'sourCrop');

  const line = await journal.getLine();
  expect(line.text).toContain('sour crop was marked resolved today');
  expect(line.text).not.toMatch(/\bvet\b/);
});

it('answers an entry with no symptom without quoting it', async () => {
  const journal = await createGuideJournal();
  await journal.addHealthEntry(0, { text: 'Off colour' });

  const line = await journal.getLine();
  expect(line.text).toContain('open health note');
  expect(line.text).not.toMatch(/Off colour/);
});
