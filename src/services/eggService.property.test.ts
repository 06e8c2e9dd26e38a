import fc from 'fast-check';
import { createTestContext, TODAY } from '../../test/support/createTestContext';
import { addHen, buildEggInput } from '../../test/support/records';
import { RuleError } from '../domain/ruleError';
import { deleteRecord } from './deletionService';
import {
  addEggToday,
  countEggsOnDay,
  getEggTotals,
  getEggYear,
  saveEggRecord,
} from './eggService';
import { getFlock } from './flockService';
import { findHen } from './henService';

const DATES = ['2025-12-31', '2026-01-01', '2026-06-03', '2026-06-04', TODAY];

const operationArbitrary = fc.record({
  kind: fc.constantFrom('addOne', 'add', 'edit', 'move', 'undo', 'delete'),
  henIndex: fc.nat(1),
  recordIndex: fc.nat(),
  date: fc.constantFrom(...DATES),
  count: fc.integer({ min: 1, max: 3 }),
  softShell: fc.boolean(),
});

const sumCounts = records =>
  records.reduce((total, record) => total + record.count, 0);

/** Applies `operation` to the database and to `model`, a plain array, and returns the new model. */
async function applyOperation(
  context,
  henId,
  model,
  { kind, recordIndex, date, count, softShell },
) {
  const henRecords = model.filter(record => record.henId === henId);
  const target =
    kind === 'undo'
      ? henRecords.at(-1)
      : henRecords[recordIndex % henRecords.length];
  const isNew = kind === 'addOne' || kind === 'add';
  if (!isNew && !target) {
    return model;
  }
  const others = isNew ? model : model.filter(record => record !== target);
  if (kind === 'undo' || kind === 'delete') {
    await deleteRecord(context, { type: 'eggRecord', id: target.id });
    return others;
  }
  const record = {
    addOne: { henId, date: TODAY, count: 1, softShell: false },
    add: { henId, date, count, softShell },
    edit: { ...target, count, softShell },
    move: { ...target, date },
  }[kind];
  const write =
    kind === 'addOne'
      ? addEggToday(context, henId)
      : saveEggRecord(context, {
          henId,
          id: record.id,
          input: buildEggInput(record),
        });
  const sameDay = others.filter(
    other => other.henId === henId && other.date === record.date,
  );
  if (sumCounts(sameDay) + record.count > 3) {
    await expect(write).rejects.toThrow(RuleError);
    return model;
  }
  return [...others, { ...record, id: await write }];
}

async function expectRecount(context, henId, records) {
  const sumFrom = start =>
    sumCounts(records.filter(record => record.date >= start));
  for (const date of DATES) {
    expect(
      await countEggsOnDay(context.database, henId, date),
    ).toBeLessThanOrEqual(3);
  }
  expect(await getEggTotals(context, henId, TODAY)).toMatchObject({
    todayCount: sumFrom(TODAY),
    lastSevenDaysCount: sumFrom('2026-06-04'),
    thisYearCount: sumFrom('2026-01-01'),
    lifetimeCount: sumCounts(records),
    softShellCount: sumCounts(records.filter(record => record.softShell)),
  });
  const { months } = await getEggYear(
    context,
    await findHen(context, henId),
    2026,
    TODAY,
  );
  for (const { month, count } of months) {
    expect(count ?? 0).toBe(
      sumCounts(records.filter(record => record.date.startsWith(month))),
    );
  }
}

test('after any sequence of writes no day exceeds 3 and every total equals a recount', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { maxLength: 40, size: 'max' }),
    async operations => {
      const context = await createTestContext();
      const henIds = [
        await addHen(context),
        await addHen(context, { name: 'Pepper' }),
      ];
      let model = [];
      for (const operation of operations) {
        model = await applyOperation(
          context,
          henIds[operation.henIndex],
          model,
          operation,
        );
      }

      for (const henId of henIds) {
        await expectRecount(
          context,
          henId,
          model.filter(record => record.henId === henId),
        );
      }
      const { dailyEggCounts } = await getFlock(context, TODAY);
      expect(dailyEggCounts[6]).toBe(
        sumCounts(model.filter(record => record.date === TODAY)),
      );
    },
  );

  await fc.assert(property, { seed: 20260610, numRuns: 100 });
});
