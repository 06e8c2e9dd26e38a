import { createTestContext, TODAY } from '../../test/support/createTestContext';
import { addCareEntry, addHen } from '../../test/support/records';
import { listCareSummaries } from './careService';

let context;
let henId;

beforeEach(async () => {
  context = await createTestContext();
  henId = await addHen(context);
  await addCareEntry(context, henId, {
    item: 'Sweetcorn',
    amount: 'A handful',
  });
  await addCareEntry(context, henId, {
    date: '2026-06-01',
    item: 'sweetcorn ',
  });
  await addCareEntry(context, henId, { date: '2026-06-02', item: 'Kale' });
});

test('each type reports when it was last given', async () => {
  const summaries = await listCareSummaries(context, henId);

  expect(summaries.map(({ type, latest }) => [type, latest?.date])).toEqual([
    ['feed', undefined],
    ['treat', TODAY],
    ['dustBath', undefined],
  ]);
});

test('recent items are distinct regardless of letter case, newest first', async () => {
  const [, treats] = await listCareSummaries(context, henId);

  expect(treats.recentItems).toEqual([
    { item: 'Sweetcorn', amount: 'A handful' },
    { item: 'Kale', amount: null },
  ]);
});
