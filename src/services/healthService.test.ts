import { createTestContext, TODAY } from '../../test/support/createTestContext';
import {
  addHealthEntry,
  addHen,
  buildHealthInput,
} from '../../test/support/records';
import { getYearRange } from '../domain/dates';
import { getFlock } from './flockService';
import {
  getHealthSummary,
  listHealthEntries,
  saveHealthEntry,
} from './healthService';

let context;
let henId;

const hasBadge = async () =>
  (await getFlock(context, TODAY)).activeHens[0].hasOpenVetFlag;
const setStatus = (id, status) =>
  saveHealthEntry(context, {
    henId,
    id,
    input: buildHealthInput({ symptomCode: 'sourCrop', status }),
  });

beforeEach(async () => {
  context = await createTestContext();
  henId = await addHen(context);
});

test.each([
  'darkComb',
  'sourCrop',
  'hardCrop',
  'labouredBreathing',
  'bloodInDroppings',
  'lameness',
  'swollenAbdomen',
])('%s sets the vet badge', async symptomCode => {
  await addHealthEntry(context, henId, { symptomCode });

  expect(await hasBadge()).toBe(true);
});

test.each(['paleCombMoulting', 'broody', null])(
  '%s sets no vet badge',
  async symptomCode => {
    await addHealthEntry(context, henId, { symptomCode });

    expect(await hasBadge()).toBe(false);
  },
);

test('the badge stays until every flagged entry is resolved', async () => {
  const firstId = await addHealthEntry(context, henId, {
    symptomCode: 'sourCrop',
  });
  const secondId = await addHealthEntry(context, henId, {
    symptomCode: 'sourCrop',
  });

  await setStatus(firstId, 'resolved');
  expect(await hasBadge()).toBe(true);

  await setStatus(secondId, 'resolved');
  expect(await hasBadge()).toBe(false);
});

test('resolving an open entry stores today', async () => {
  const input = buildHealthInput({ date: '2026-06-01' });
  const id = await addHealthEntry(context, henId, input);

  await saveHealthEntry(context, {
    henId,
    id,
    input: { ...input, status: 'resolved' },
  });

  expect(
    await listHealthEntries(context, henId, getYearRange(2026)),
  ).toMatchObject([{ resolvedAt: TODAY }]);
});

test('a back-filled resolved entry is resolved on its own date', async () => {
  await addHealthEntry(context, henId, {
    date: '2026-02-01',
    status: 'resolved',
  });

  expect(
    await listHealthEntries(context, henId, getYearRange(2026)),
  ).toMatchObject([{ resolvedAt: '2026-02-01' }]);
});

test('a reopened entry is open and has no resolution date', async () => {
  const id = await addHealthEntry(context, henId, {
    symptomCode: 'sourCrop',
    status: 'resolved',
  });

  await setStatus(id, 'open');

  expect((await getHealthSummary(context, henId)).openEntries).toMatchObject([
    { id, resolvedAt: null },
  ]);
});

test('an entry needs a symptom or a description', async () => {
  await expect(addHealthEntry(context, henId, { text: ' ' })).rejects.toThrow(
    'Choose a symptom',
  );
});
