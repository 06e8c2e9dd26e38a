import { createTestContext, TODAY } from '../../test/support/createTestContext';
import { addEggs, addHen, buildEggInput } from '../../test/support/records';
import { insertRecord } from '../database/recordStore';
import { deleteRecord } from './deletionService';
import {
  addEggToday,
  countEggsOnDay,
  getEggTotals,
  getEggYear,
  saveEggRecord,
} from './eggService';
import { archiveHen, findHen } from './henService';

const YESTERDAY = '2026-06-09';

let context;
let henId;

const countEggs = (date = TODAY) =>
  countEggsOnDay(context.database, henId, date);
const editEggs = (id, fields) =>
  saveEggRecord(context, { henId, id, input: buildEggInput(fields) });
const loadYear = async year =>
  getEggYear(context, await findHen(context, henId), year, TODAY);

beforeEach(async () => {
  context = await createTestContext();
  henId = await addHen(context, { hatchDate: '2024-04-02' });
});

describe('daily limit', () => {
  test('rejects an entry whole and says how many eggs still fit', async () => {
    await addEggs(context, henId, { count: 2 });

    await expect(addEggs(context, henId, { count: 2 })).rejects.toThrow(
      'Marigold already has 2 eggs today, and a day holds 3 at most. There is room for 1 more.',
    );
    expect(await countEggs()).toBe(2);
  });

  test('accepts an entry that reaches the limit', async () => {
    await addEggs(context, henId, { count: 2 });
    await addEggs(context, henId, { count: 1 });

    expect(await countEggs()).toBe(3);
  });

  test('stores 3 of 5 concurrent eggs', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: 5 }, () => addEggToday(context, henId)),
    );

    expect(await countEggs()).toBe(3);
    expect(results[4].reason.message).toContain('a day holds 3 at most');
  });

  test('does not count an edited record against itself', async () => {
    const id = await addEggs(context, henId, { count: 3 });

    await expect(
      editEggs(id, { count: 3, note: 'Under the rosemary' }),
    ).resolves.toBe(id);
  });

  test('rejects a move to a day without room and changes neither day', async () => {
    const id = await addEggs(context, henId, { date: YESTERDAY, count: 2 });
    await addEggs(context, henId, { count: 2 });

    await expect(editEggs(id, { date: TODAY, count: 2 })).rejects.toThrow(
      'room for 1 more',
    );
    expect([await countEggs(YESTERDAY), await countEggs()]).toEqual([2, 2]);
  });

  test('applies to each hen separately', async () => {
    await addEggs(context, await addHen(context, { name: 'Pepper' }), {
      count: 3,
    });
    await addEggToday(context, henId);

    expect(await countEggs()).toBe(1);
  });
});

describe('a day merged above the limit', () => {
  beforeEach(async () => {
    await addEggs(context, henId, { count: 3 });
    const mergedRecord = {
      ...buildEggInput({ count: 2 }),
      id: 'merged',
      henId,
    };
    await insertRecord(
      context.database,
      'eggRecord',
      mergedRecord,
      context.clock.now(),
    );
  });

  test('takes no more eggs', async () => {
    await expect(addEggToday(context, henId)).rejects.toThrow(
      'no room for more',
    );
  });

  test('accepts an edit that lowers the count', async () => {
    await editEggs('merged', { count: 1 });

    expect(await countEggs()).toBe(4);
  });
});

describe('dates', () => {
  test('rejects a future date', async () => {
    await expect(
      addEggs(context, henId, { date: '2026-06-11' }),
    ).rejects.toThrow('has not come yet');
  });

  test('rejects a date before her hatch date and names it', async () => {
    await expect(
      addEggs(context, henId, { date: '2024-04-01' }),
    ).rejects.toThrow('hatched on 2 April 2024');
  });

  test('counts an egg on the evening of 31 December in that local year', async () => {
    setTimeZone('America/Los_Angeles');
    context.clock.set('2026-01-01T04:25:00Z');

    await addEggToday(context, henId);

    expect((await loadYear(2025)).months[11].count).toBe(1);
  });

  describe('after travel to a zone where it is still the day before', () => {
    let id;

    beforeEach(async () => {
      setTimeZone('Asia/Singapore');
      context.clock.set('2026-04-12T00:30:00Z');
      id = await addEggToday(context, henId);
      setTimeZone('America/Los_Angeles');
    });

    test('the record keeps its date and can be edited', async () => {
      await editEggs(id, { date: '2026-04-12', count: 2 });

      expect(await countEggs('2026-04-12')).toBe(2);
    });

    test('the record can be deleted', async () => {
      await deleteRecord(context, { type: 'eggRecord', id });

      expect(await countEggs('2026-04-12')).toBe(0);
    });
  });
});

describe('an archived hen', () => {
  let id;

  beforeEach(async () => {
    id = await addEggs(context, henId, { date: '2026-02-03' });
    await archiveHen(context, {
      id: henId,
      input: { status: 'rehomed', date: '2026-04-20' },
    });
  });

  test('takes no new record', async () => {
    await expect(
      addEggs(context, henId, { date: '2026-02-04' }),
    ).rejects.toThrow('archived');
  });

  test('has records that can be corrected', async () => {
    await editEggs(id, { date: '2026-02-03', count: 2 });

    expect(await countEggs('2026-02-03')).toBe(2);
  });

  test('has no record moved past the day she left', async () => {
    await expect(editEggs(id, { date: '2026-04-21' })).rejects.toThrow(
      'left the flock on 20 April 2026',
    );
  });

  test('has blank months before her first egg and after she left', async () => {
    const { months } = await loadYear(2026);

    expect(months.slice(0, 5).map(month => month.count)).toEqual([
      null,
      1,
      0,
      0,
      null,
    ]);
  });
});

describe('statistics', () => {
  test('totals sum the count of each period', async () => {
    await addEggs(context, henId, { date: '2025-12-31', count: 3 });
    await addEggs(context, henId, { date: '2026-06-03', count: 2 });
    await addEggs(context, henId, { date: '2026-06-04', count: 2 });
    await addEggs(context, henId);

    expect(await getEggTotals(context, henId, TODAY)).toMatchObject({
      todayCount: 1,
      lastSevenDaysCount: 3,
      thisYearCount: 5,
      lifetimeCount: 8,
    });
  });

  test('a flag counts once for each egg of its record', async () => {
    await addEggs(context, henId, { count: 2, softShell: true });

    expect(await loadYear(2026)).toMatchObject({
      total: 2,
      softShellCount: 2,
      doubleYolkCount: 0,
    });
  });

  test('future months are blank', async () => {
    await addEggs(context, henId, { date: '2026-05-01' });

    expect(
      (await loadYear(2026)).months.slice(4, 7).map(month => month.count),
    ).toEqual([1, 0, null]);
  });

  test('the best month is the one with most eggs', async () => {
    await addEggs(context, henId, { date: '2026-03-01' });
    await addEggs(context, henId, { date: '2026-04-01', count: 2 });

    expect((await loadYear(2026)).bestMonth).toEqual({
      month: '2026-04',
      count: 2,
    });
  });

  test('the longest run continues across a daylight saving change', async () => {
    for (const date of [
      '2026-03-20',
      '2026-03-21',
      '2026-03-28',
      '2026-03-29',
      '2026-03-30',
    ]) {
      await addEggs(context, henId, { date });
    }

    expect((await loadYear(2026)).longestRun).toEqual({
      start: '2026-03-28',
      end: '2026-03-30',
      dayCount: 3,
    });
  });
});

test('editing a deleted record is refused', async () => {
  const id = await addEggs(context, henId);
  await deleteRecord(context, { type: 'eggRecord', id });

  await expect(editEggs(id, { count: 2 })).rejects.toThrow(
    'no longer in her journal',
  );
});
