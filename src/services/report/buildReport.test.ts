import { createTestContext } from '../../../test/support/createTestContext';
import {
  addCareEntry,
  addEggs,
  addHen,
  addHealthEntry,
  addObservation,
  createTestPhoto,
} from '../../../test/support/records';
import { insertRecord } from '../../database/recordStore';
import { archiveHen, findHen } from '../henService';
import { getPhotoFileName } from '../photoService';
import { setWeightUnit } from '../settingsService';
import { buildReport } from './buildReport';
import { buildBaseName } from './fileName';
import { choosePhotoEdge, PIXEL_BUDGET } from './photos';

const JOURNAL = { kind: 'journal' };

let context;

async function buildYear(henId, year = 2026) {
  const hen = await findHen(context, henId);
  return buildReport(context, { kind: 'year', hen, year });
}

async function addCombPhoto(henId) {
  const photo = await createTestPhoto(context);
  await addObservation(context, henId, { photo });
  return photo.id;
}

function addCoopLog(fields) {
  const log = { id: fields.date, kind: 'bedding', note: null, ...fields };
  return insertRecord(context.database, 'coopLog', log, context.clock.now());
}

function countMatches(text, substring) {
  return text.split(substring).length - 1;
}

function listHeadings(html) {
  return [...html.matchAll(/<h2>(.*?)<\/h2>/g)].map(match => match[1]);
}

beforeEach(async () => {
  context = {
    ...(await createTestContext()),
    pdfExporter: { readFontBase64: async () => 'Zm9udA==' },
  };
});

describe('a hen named Dot & <Pip>/2 with 2 photos and 1 missing file', () => {
  let report;

  beforeEach(async () => {
    const henId = await addHen(context, { name: 'Dot & <Pip>/2' });
    await addCombPhoto(henId);
    await addCombPhoto(henId);
    await context.photoFiles.remove(
      getPhotoFileName(await addCombPhoto(henId)),
    );
    report = await buildYear(henId);
  });

  test('has her name as typed', () => {
    expect(report.html).toContain('<h1>Dot &amp; &lt;Pip&gt;/2</h1>');
    expect(report.html).not.toContain('<Pip>');
  });

  test('has 2 embedded images and 1 placeholder', () => {
    expect(countMatches(report.html, 'src="data:image/jpeg;base64,')).toBe(2);
    expect(countMatches(report.html, 'Photo missing')).toBe(1);
  });

  test('has a valid file name', () => {
    expect(report.baseName).toBe('Hen Record - Dot & Pip 2 2026');
  });

  test('leaves no temporary file', () => {
    expect(context.photoFiles.contents.size).toBe(2);
  });
});

test.each([
  ['../a\\b 2026', 'Hen Record - .. a b 2026'],
  ['100%? #1: "*|" 2026', 'Hen Record - 100 1 2026'],
  ['花子 🐔 2026', 'Hen Record - 花子 🐔 2026'],
])('the subject %s gives the file name %s', (subject, expected) => {
  expect(buildBaseName(subject)).toBe(expected);
});

test('every text of the keeper is printed, as text', async () => {
  const texts = [];
  const createText = () => {
    texts.push(`&lt;em&gt;${texts.length}.`);
    return `<em>${texts.length - 1}.`;
  };
  const henId = await addHen(context, {
    breed: createText(),
    temperamentNote: createText(),
    note: createText(),
  });
  await addEggs(context, henId, { note: createText() });
  await addObservation(context, henId, {
    combNote: createText(),
    note: createText(),
  });
  await addHealthEntry(context, henId, { text: createText() });
  await addCareEntry(context, henId, {
    item: createText(),
    amount: createText(),
  });
  await addCoopLog({ date: '2026-03-01', note: createText() });

  const { html } = await buildReport(context, JOURNAL);

  expect(texts.filter(text => !html.includes(text))).toEqual([]);
  expect(html).not.toContain('<em>');
});

test('the journal has each year with entries of every hen, then the coop', async () => {
  const pearlId = await addHen(context, { name: 'Pearl' });
  await addEggs(context, pearlId, { date: '2023-05-01' });
  await addEggs(context, pearlId, { date: '2025-05-01' });
  await archiveHen(context, {
    id: pearlId,
    input: { status: 'rehomed', date: '2025-06-01' },
  });
  await addEggs(context, await addHen(context));
  await addCoopLog({ date: '2024-03-01' });

  const { html } = await buildReport(context, JOURNAL);

  expect(listHeadings(html)).toEqual([
    'Pearl in 2023',
    'Pearl in 2025',
    'Marigold in 2026',
    'The coop in 2024',
  ]);
});

test('the report of one year leaves out other years and the coop', async () => {
  const henId = await addHen(context);
  await addEggs(context, henId, { date: '2025-05-01' });
  await addEggs(context, henId);
  await addCoopLog({ date: '2025-03-01' });

  const { html } = await buildYear(henId, 2025);

  expect(listHeadings(html)).toEqual(['Marigold in 2025']);
});

test('a hen without entries keeps her profile', async () => {
  await addHen(context);

  const { html } = await buildReport(context, JOURNAL);

  expect(html).toContain('<h1>Marigold</h1>');
});

test('the coop history lists the days of each chore', async () => {
  await addCoopLog({ date: '2026-03-15' });
  await addCoopLog({ date: '2026-03-01' });

  const { html } = await buildReport(context, JOURNAL);

  expect(html).toContain('<td>March</td><td></td><td>1, 15</td><td></td>');
});

test('weights are printed in the keeper’s unit', async () => {
  const henId = await addHen(context);
  await addObservation(context, henId, { weightG: 2495 });
  await setWeightUnit(context, 'lb');

  expect((await buildYear(henId)).html).toContain('<td>5 lb 8 oz</td>');
});

test('an observation with only a photo says so in its row', async () => {
  const henId = await addHen(context);
  await addCombPhoto(henId);

  expect((await buildYear(henId)).html).toContain('<td>Photo only</td>');
});

test('a photo that cannot be decoded becomes a placeholder', async () => {
  const henId = await addHen(context);
  await addCombPhoto(henId);
  context.imageResizer.resize = () => Promise.reject(new Error('Invalid JPEG'));

  expect((await buildYear(henId)).html).toContain('Photo missing');
});

test('photos are downscaled by the count of portraits and comb photos', async () => {
  const henId = await addHen(context, {
    photo: await createTestPhoto(context),
  });
  for (let index = 0; index < 119; index++) {
    await addCombPhoto(henId);
  }
  const resize = jest.spyOn(context.imageResizer, 'resize');

  await buildReport(context, JOURNAL);

  expect(resize.mock.calls.map(([, options]) => options.maxEdge)).toEqual(
    Array(120).fill(500),
  );
});

test.each([1, 500, 5000])('%i photos stay within the pixel budget', count => {
  expect(count * choosePhotoEdge(count) ** 2).toBeLessThanOrEqual(PIXEL_BUDGET);
});
