import { createTestContext, TODAY } from '../../test/support/createTestContext';
import { listDates, toLocalDate } from '../domain/dates';
import { CHORE_KINDS } from '../domain/records';
import {
  getCoopLogPage,
  listChores,
  markChoreDone,
  saveCoopLog,
  setChoreInterval,
} from './coopService';

let context;

const saveLog = (date, { id, kind = 'predatorCheck', note = null } = {}) =>
  saveCoopLog(context, { id, input: { kind, date, note } });
const getPredatorCheck = async () =>
  (await listChores(context, toLocalDate(context.clock.now())))[2];

beforeEach(async () => {
  context = await createTestContext();
});

test('the default intervals are 7, 14 and 1 days', async () => {
  expect(
    (await listChores(context, TODAY)).map(chore => chore.intervalDays),
  ).toEqual([7, 14, 1]);
});

test('a chore without a log is not overdue', async () => {
  expect(await getPredatorCheck()).toMatchObject({
    daysSince: null,
    isOverdue: false,
  });
});

test('a chore is not overdue on the last day of its interval', async () => {
  await saveLog('2026-06-09');

  expect(await getPredatorCheck()).toMatchObject({
    daysSince: 1,
    isOverdue: false,
  });
});

test('a chore is overdue by calendar days just after the clocks go forward', async () => {
  context.clock.set('2026-03-30T00:30:00+01:00');
  await saveLog('2026-03-28');

  expect(await getPredatorCheck()).toMatchObject({
    daysSince: 2,
    isOverdue: true,
  });
});

test('a back-dated log does not replace the last one', async () => {
  await markChoreDone(context, 'predatorCheck');
  await saveLog('2026-06-01');

  expect((await getPredatorCheck()).daysSince).toBe(0);
});

test('marking a chore done twice on one day stores one log', async () => {
  await Promise.allSettled([
    markChoreDone(context, 'bedding'),
    markChoreDone(context, 'bedding'),
  ]);

  expect((await getCoopLogPage(context, null)).logs).toHaveLength(1);
});

test('a log can gain a note', async () => {
  const id = await saveLog(TODAY);

  await saveLog(TODAY, { id, note: 'Latch tightened' });

  expect((await getPredatorCheck()).lastLog.note).toBe('Latch tightened');
});

test('a future log is rejected', async () => {
  await expect(saveLog('2026-06-11')).rejects.toThrow('has not come yet');
});

test('the latest interval applies', async () => {
  await setChoreInterval(context, { kind: 'predatorCheck', intervalDays: 3 });
  await setChoreInterval(context, { kind: 'predatorCheck', intervalDays: 90 });

  expect((await getPredatorCheck()).intervalDays).toBe(90);
});

test('consecutive pages hold every log once when a page ends inside a day', async () => {
  const ids = [await saveLog(TODAY)];
  for (const date of listDates({ start: '2026-05-25', end: '2026-06-09' })) {
    ids.push(
      ...(await Promise.all(CHORE_KINDS.map(kind => saveLog(date, { kind })))),
    );
  }

  const firstPage = await getCoopLogPage(context, null);
  const lastPage = await getCoopLogPage(context, firstPage.nextCursor);

  expect(
    [...firstPage.logs, ...lastPage.logs].map(log => log.id).sort(),
  ).toEqual(ids.sort());
  expect(lastPage.nextCursor).toBeNull();
});
