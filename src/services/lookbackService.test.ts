import { createTestContext, TODAY } from '../../test/support/createTestContext';
import {
  addCareEntry,
  addEggs,
  addHen,
  addHealthEntry,
  addObservation,
  createTestPhoto,
} from '../../test/support/records';
import { listMoultFacts } from '../domain/lookback';
import { findHen } from './henService';
import { getLookback, getLookbackYears } from './lookbackService';

let context;
let henId;

async function readYear(year) {
  return getLookback(context, await findHen(context, henId), year, TODAY);
}

async function readYears(today = TODAY) {
  return getLookbackYears(context, await findHen(context, henId), today);
}

beforeEach(async () => {
  context = await createTestContext();
  henId = await addHen(context);
});

test('the years run from now back to her first entry', async () => {
  await addCareEntry(context, henId, { date: '2024-12-31' });

  expect(await readYears()).toEqual({
    years: [2026, 2025, 2024],
    initialYear: 2026,
    lastEntryYear: 2024,
  });
});

test('an entry in a year that has not begun in this time zone can be reached', async () => {
  await addEggs(context, henId, { date: '2026-01-01' });

  expect((await readYears('2025-12-31')).years).toEqual([2026, 2025]);
});

test.each([
  ['an egg', addEggs, {}],
  ['an observation', addObservation, { note: 'Bright-eyed' }],
  ['a health entry', addHealthEntry, {}],
  ['a care entry', addCareEntry, {}],
])('%s is an entry of its own year only', async (_, addEntry, fields) => {
  await addEntry(context, henId, { date: '2025-12-31', ...fields });

  expect((await readYear(2025)).hasEntries).toBe(true);
  expect((await readYear(2026)).hasEntries).toBe(false);
});

test('comb photos are in date order, whatever the order of entry', async () => {
  for (const date of ['2026-05-01', '2026-02-01', '2025-08-01']) {
    const photo = await createTestPhoto(context);
    await addObservation(context, henId, { date, photo });
  }

  const { combPhotos } = await readYear(2026);

  expect(combPhotos.map(photo => photo.date)).toEqual([
    '2026-02-01',
    '2026-05-01',
  ]);
});

test('care entries are counted by type for this hen', async () => {
  await addCareEntry(context, henId, { type: 'treat' });
  await addCareEntry(context, henId, { type: 'treat' });
  await addCareEntry(context, henId, { type: 'dustBath' });
  await addCareEntry(context, await addHen(context), { type: 'feed' });

  expect((await readYear(2026)).careCounts).toEqual({
    feed: 0,
    treat: 2,
    dustBath: 1,
  });
});

test('a moult over New Year is described in both years', async () => {
  await addObservation(context, henId, {
    date: '2025-11-20',
    moultStage: 'heavy',
  });
  await addObservation(context, henId, {
    date: '2026-01-25',
    moultStage: 'none',
  });

  expect(listMoultFacts(await readYear(2025))).toEqual([
    { label: 'Moult', value: '20 Nov to the year’s end' },
  ]);
  expect(listMoultFacts(await readYear(2026))).toEqual([
    { label: 'Moult', value: 'New Year to 25 Jan' },
  ]);
});
