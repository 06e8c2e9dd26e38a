import { deleteRecord } from '../../src/services/deletionService';
import { addEggToday } from '../../src/services/eggService';
import { findHen } from '../../src/services/henService';
import { getSettings } from '../../src/services/settingsService';
import { TODAY } from '../support/createTestContext';
import { addHen } from '../support/records';
import {
  failWith,
  loseResponse,
  passThrough,
  runBeforeResponse,
  startCycleAndHoldResponse,
} from './support/faults';
import {
  insertEggRecords,
  listPushedBatches,
  listRequestNames,
  renameHen,
  replaceHenPhoto,
  setUpSyncFixture,
} from './support/fixture';
import { readRows } from './support/journal';

const fixture = setUpSyncFixture({ pageSize: 600 });

test('a cycle pushes, pulls, uploads and downloads, in that order', async () => {
  const { first, second, henId } = await fixture.addPhonePair();
  await replaceHenPhoto(first, henId);
  await first.sync();
  await replaceHenPhoto(second, henId);

  await second.sync();

  expect(listRequestNames(second)).toEqual([
    'pushRecords',
    'pullRecords',
    'uploadPhoto',
    'downloadPhoto',
  ]);
});

test.each(['pushRecords', 'pullRecords'])(
  'a local write completes while %s awaits its response',
  async methodName => {
    const { first, henId } = await fixture.addPhonePair();
    await startCycleAndHoldResponse(first, methodName);

    await addEggToday(first, henId);

    expect(await readRows(first, 'eggRecord')).toHaveLength(1);
  },
);

describe('push', () => {
  test('a batch holds at most 500 records', async () => {
    const { second, henId } = await fixture.addPhonePair();
    await insertEggRecords(second, henId, 501);

    await second.sync();

    expect(listPushedBatches(second).map(batch => batch.length)).toEqual([
      500, 1,
    ]);
  });

  test('a batch stays under 2 MB with multi-byte text', async () => {
    const { second, henId } = await fixture.addPhonePair();
    await insertEggRecords(second, henId, 400, { note: '卵'.repeat(2000) });

    await second.sync();

    const byteCounts = listPushedBatches(second).map(
      records => new TextEncoder().encode(JSON.stringify({ records })).length,
    );
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(2_000_000);
    expect(fixture.getAccount().listRecords()).toHaveLength(401);
  });

  test('an acknowledged record is not sent again', async () => {
    const { first } = await fixture.addPhonePair();

    await first.sync();

    expect(listPushedBatches(first).at(-1)).toEqual([]);
  });

  test.each([
    ['edited', (phone, id) => renameHen(phone, id, 'Pepper')],
    ['deleted', (phone, id) => deleteRecord(phone, { type: 'hen', id })],
  ])('a record %s during its push stays dirty', async (_, change) => {
    const { first, henId } = await fixture.addPhonePair();
    await renameHen(first, henId, 'Clover');
    first.interceptNext(
      'pushRecords',
      runBeforeResponse(() => change(first, henId)),
    );

    await first.sync();

    expect((await first.backup.countPending()).waitingRecordCount).toBe(1);
  });

  test('a push repeated after a lost response duplicates nothing', async () => {
    const { first, second, henId } = await fixture.addPhonePair();
    await addEggToday(first, henId);
    first.interceptNext('pushRecords', loseResponse);

    await fixture.syncAndExpectConverged();

    expect(await readRows(second, 'eggRecord')).toHaveLength(1);
  });

  test.each([
    ['has an unpaired surrogate', 'a\ud800b'.repeat(3000)],
    ['exceeds a whole request', 'a'.repeat(700_000)],
  ])('a record that %s is counted and blocks nothing', async (_, note) => {
    const { first, henId } = await fixture.addPhonePair();
    await insertEggRecords(first, henId, 1, { note, date: '2026-06-01' });
    await addEggToday(first, henId);

    await first.sync();

    expect(fixture.getAccount().listRecords()).toHaveLength(2);
    expect(await first.backup.countPending()).toMatchObject({
      waitingRecordCount: 0,
      invalidRecordCount: 1,
    });
  });

  test('a successful push sets lastSyncAt', async () => {
    const { first, henId } = await fixture.addPhonePair();
    await addEggToday(first, henId);
    first.clock.set(`${TODAY}T15:00:00Z`);

    await first.sync();

    expect(new Date(first.getState().lastSyncAt).toISOString()).toContain(
      'T15:00:00',
    );
  });

  test.each([
    ['offline', 'offline'],
    ['timeout', 'offline'],
    ['server', 'failed'],
    ['unauthorised', 'signInRequired'],
  ])(
    'a push that fails as %s gives status %s and changes nothing',
    async (kind, status) => {
      const { first, henId } = await fixture.addPhonePair();
      const { lastSyncAt } = await getSettings(first);
      await addEggToday(first, henId);
      first.interceptNext('pushRecords', failWith(kind));

      await first.sync();

      expect(first.getState()).toMatchObject({ status, lastSyncAt });
      expect(await getSettings(first)).toMatchObject({ lastSyncAt });
      expect((await first.backup.countPending()).waitingRecordCount).toBe(1);
    },
  );

  test('a failed second batch leaves lastSyncAt unchanged', async () => {
    const { first, henId } = await fixture.addPhonePair();
    const { lastSyncAt } = await getSettings(first);
    await insertEggRecords(first, henId, 501);
    first.interceptNext('pushRecords', passThrough);
    first.interceptNext('pushRecords', failWith('server'));

    await first.sync();

    expect(await getSettings(first)).toMatchObject({ lastSyncAt });
  });
});

describe('pull', () => {
  async function addPairWithBacklog(recordCount) {
    const pair = await fixture.addPhonePair();
    await insertEggRecords(pair.first, pair.henId, recordCount);
    await pair.first.sync();
    return pair;
  }

  test('one cycle pulls every page', async () => {
    const { second } = await addPairWithBacklog(601);

    await second.sync();

    expect(await readRows(second, 'eggRecord')).toHaveLength(601);
  });

  test('an interrupted pull resumes after its last committed page', async () => {
    const { second } = await addPairWithBacklog(601);
    second.interceptNext('pullRecords', passThrough);
    second.interceptNext('pullRecords', failWith('offline'));

    await second.sync();
    await second.sync();

    const pulls = second.requests.filter(({ name }) => name === 'pullRecords');
    expect(pulls.map(({ args }) => args[0])).toEqual([1, 601, 601]);
  });

  test('a crash inside a page skips no record', async () => {
    const { second } = await addPairWithBacklog(600);
    second.interceptNext(
      'pullRecords',
      runBeforeResponse(() => second.crashAfter(20)),
    );
    await second.sync();
    expect(second.hasCrashed()).toBe(true);

    await second.restart();
    await second.sync();

    expect(await readRows(second, 'eggRecord')).toHaveLength(600);
  });

  test('a local write goes ahead of the rest of a page', async () => {
    const { second } = await addPairWithBacklog(600);
    let eggCountAtWrite;
    second.interceptNext(
      'pullRecords',
      runBeforeResponse(() => {
        addHen(second)
          .then(() => addHen(second))
          .then(async () => {
            eggCountAtWrite = (await readRows(second, 'eggRecord')).length;
          });
      }),
    );

    await second.sync();

    expect(eggCountAtWrite).toBeGreaterThan(0);
    expect(eggCountAtWrite).toBeLessThan(600);
  });

  test('a data listener can read the pulled change', async () => {
    const { first, second, henId } = await fixture.addPhonePair();
    await renameHen(first, henId, 'Clover');
    await first.sync();
    const listener = jest.fn(() => findHen(second, henId));
    second.backup.subscribeToDataChanges(listener);

    await second.sync();

    expect((await listener.mock.results[0].value).name).toBe('Clover');
  });

  test("pulling back the phone's own push calls no data listener", async () => {
    const { first, henId } = await fixture.addPhonePair();
    await addEggToday(first, henId);
    const listener = jest.fn();
    first.backup.subscribeToDataChanges(listener);

    await first.sync();

    expect(listener).not.toHaveBeenCalled();
  });
});
