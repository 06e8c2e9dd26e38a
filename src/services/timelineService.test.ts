import { createTestContext, TODAY } from '../../test/support/createTestContext';
import {
  addCareEntry,
  addEggs,
  addHealthEntry,
  addHen,
  addObservation,
} from '../../test/support/records';
import { listDates } from '../domain/dates';
import { getTimelinePage } from './timelineService';

let context;
let henId;

const listTypes = page =>
  page.days.flatMap(day => day.entries.map(entry => entry.type));

beforeEach(async () => {
  context = await createTestContext();
  henId = await addHen(context);
});

test('a day lists every type of entry, latest first', async () => {
  await addCareEntry(context, henId);
  await addEggs(context, henId);
  await addHealthEntry(context, henId);
  await addObservation(context, henId, { time: '07:20', weightG: 2000 });

  expect(listTypes(await getTimelinePage(context, { henId }))).toEqual([
    'healthEntry',
    'eggRecord',
    'careEntry',
    'observation',
  ]);
});

test('types limits the page to those types', async () => {
  await addCareEntry(context, henId, { date: '2026-01-01' });
  await addEggs(context, henId);

  expect(
    listTypes(await getTimelinePage(context, { henId, types: ['careEntry'] })),
  ).toEqual(['careEntry']);
});

test('consecutive pages hold every day once, newest first', async () => {
  const dates = listDates({ start: '2026-05-02', end: TODAY });
  for (const [index, date] of dates.entries()) {
    await (index % 3 === 0 ? addCareEntry : addEggs)(context, henId, { date });
  }

  const pagedDates = [];
  let before;
  do {
    const page = await getTimelinePage(context, { henId, before });
    pagedDates.push(...page.days.map(day => day.date));
    before = page.nextCursor;
  } while (before !== null);

  expect(pagedDates).toEqual(dates.reverse());
});
