import fc from 'fast-check';
import { TODAY } from '../../test/support/createTestContext';
import {
  createGuideJournal,
  getDateDaysAgo,
} from '../../test/support/guideJournal';
import { SYMPTOMS } from '../constants/symptoms';
import { shiftDate } from '../domain/dates';
import {
  ARCHIVE_STATUSES,
  CARE_TYPES,
  COMB_COLOURS,
  CROP_STATES,
  HEALTH_STATUSES,
  MOULT_STAGES,
} from '../domain/records';
import { RuleError } from '../domain/ruleError';

const FREE_TEXT = 'URGENT free text!';
const FORBIDDEN_TEXT =
  /!|urgent|emergency|immediate|danger|alarm|warning|critical|panic|free text|[{}$]|undefined|null|NaN|false|Infinity|\[object| {2}| [,.]/i;

const createOptional = values =>
  fc.option(fc.constantFrom(...values), { freq: 2 });
const createEntry = (method, fields) =>
  fc.record({
    method: fc.constant(method),
    daysAgo: fc.oneof(fc.nat(3), fc.nat(20), fc.nat(400)),
    fields: fc.record(fields, { noNullPrototype: true }),
  });

const entryArbitrary = fc.oneof(
  createEntry('addEggs', {
    count: fc.integer({ min: 1, max: 3 }),
    softShell: fc.boolean(),
    doubleYolk: fc.boolean(),
    abnormal: fc.boolean(),
    note: fc.constant(FREE_TEXT),
  }),
  createEntry('addObservation', {
    time: fc.constantFrom('06:30', '19:00'),
    combColour: createOptional(COMB_COLOURS),
    weightG: fc.option(fc.integer({ min: 20, max: 10000 }), { freq: 2 }),
    moultStage: createOptional(MOULT_STAGES),
    cropState: createOptional(CROP_STATES),
    note: fc.constant(FREE_TEXT),
  }),
  createEntry('addHealthEntry', {
    symptomCode: createOptional(SYMPTOMS.map(({ code }) => code)),
    status: fc.constantFrom(...HEALTH_STATUSES),
    text: fc.constant(FREE_TEXT),
  }),
  createEntry('addCareEntry', {
    type: fc.constantFrom(...CARE_TYPES),
    item: fc.constant(FREE_TEXT),
  }),
);

const historyArbitrary = fc.record({
  name: fc.constantFrom('Marigold', 'dot & <Pip>', 'Bess', '小花'),
  breed: createOptional(['Silkie', FREE_TEXT]),
  hatchDate: createOptional([100, 401, 2000].map(getDateDaysAgo)),
  unit: fc.constantFrom('g', 'lb'),
  entries: fc.array(entryArbitrary, { maxLength: 12, size: 'max' }),
  elapsedDays: fc.constantFrom(-1, 1, 8, 60, 500),
  archiveStatus: fc.constantFrom(...ARCHIVE_STATUSES),
});

/** Resolves to the entry's id, or to null if the daily limit or her hatch date refuses it. */
async function tryAddEntry(journal, { method, daysAgo, fields }) {
  try {
    return await journal[method](daysAgo, fields);
  } catch (error) {
    if (error instanceof RuleError) {
      return null;
    }
    throw error;
  }
}

async function collectLines(history) {
  const { name, breed, hatchDate, unit } = history;
  const journal = await createGuideJournal({ name, breed, hatchDate });
  const lines = [await journal.getLine(TODAY, unit)];
  for (const entry of history.entries) {
    const id = await tryAddEntry(journal, entry);
    lines.push(await journal.getLine(TODAY, unit));
    if (id !== null && entry.method === 'addObservation') {
      lines.push(await journal.getComparison(id, unit));
    }
  }
  lines.push(
    await journal.getLine(shiftDate(TODAY, history.elapsedDays), unit),
  );
  await journal.archive(history.archiveStatus);
  lines.push(await journal.getLine(TODAY, unit));
  return lines;
}

it('starts every line with her name and keeps it to three calm, complete sentences', async () => {
  await fc.assert(
    fc.asyncProperty(historyArbitrary, async history => {
      for (const { text } of await collectLines(history)) {
        expect(text.slice(0, history.name.length)).toBe(history.name);
        expect(text).not.toMatch(FORBIDDEN_TEXT);
        expect(text).toMatch(/\.$/);
        expect(text.split('. ').length).toBeLessThanOrEqual(3);
      }
    }),
    { seed: 20260610, numRuns: 60 },
  );
});
