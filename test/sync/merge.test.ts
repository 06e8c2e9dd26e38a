import { insertRecord } from '../../src/database/recordStore';
import { deleteRecord } from '../../src/services/deletionService';
import {
  addEggToday,
  countEggsOnDay,
  saveEggRecord,
} from '../../src/services/eggService';
import { findHen } from '../../src/services/henService';
import { TODAY } from '../support/createTestContext';
import {
  addCareEntry,
  addEggs,
  addHealthEntry,
  addHen,
  addObservation,
  buildEggInput,
  createTestPhoto,
} from '../support/records';
import { failWith, passThrough, runBeforeResponse } from './support/faults';
import {
  renameHen,
  replaceHenPhoto,
  setUpSyncFixture,
} from './support/fixture';
import { readRows } from './support/journal';

const fixture = setUpSyncFixture({ pageSize: 3 });
const EARLIER = `${TODAY}T13:00:00`;
const LATER = `${TODAY}T14:00:00`;

test('a record of every type reaches the other phone unchanged', async () => {
  const { first, second, henId } = await fixture.addPhonePair();
  await addEggs(first, henId, { doubleYolk: true, note: 'Große 🥚 "\'; --' });
  await addObservation(first, henId, {
    weightG: 2000,
    photo: await createTestPhoto(first),
  });
  await addHealthEntry(first, henId);
  await addCareEntry(first, henId);
  const now = first.clock.now();
  await insertRecord(
    first.database,
    'coopTask',
    { id: 'bedding', kind: 'bedding', intervalDays: 9 },
    now,
  );
  await insertRecord(
    first.database,
    'coopLog',
    { id: 'log', kind: 'bedding', date: TODAY, note: null },
    now,
  );

  await fixture.syncAndExpectConverged();

  expect(await readRows(second, 'eggRecord')).toEqual(
    await readRows(first, 'eggRecord'),
  );
  expect(fixture.getAccount().listRecords()).toHaveLength(8);
});

test.each(['first', 'second'])(
  'the later edit wins when the %s phone makes it',
  async laterPhone => {
    const { first, second, henId } = await fixture.addPhonePair();
    first.clock.set(laterPhone === 'first' ? LATER : EARLIER);
    second.clock.set(laterPhone === 'second' ? LATER : EARLIER);
    await renameHen(first, henId, 'first');
    await renameHen(second, henId, 'second');

    await fixture.syncAndExpectConverged();

    expect((await findHen(first, henId)).name).toBe(laterPhone);
  },
);

test("a tie goes to the server's copy", async () => {
  const { first, second, henId } = await fixture.addPhonePair();
  first.clock.set(LATER);
  second.clock.set(LATER);
  await renameHen(first, henId, 'Pushed first');
  await renameHen(second, henId, 'Pushed second');

  await fixture.syncAndExpectConverged();

  expect((await findHen(second, henId)).name).toBe('Pushed first');
});

test('an edit on a phone with a slow clock supersedes the version that it edits', async () => {
  const { first, second, henId } = await fixture.addPhonePair();
  second.clock.set('2020-01-01T00:00:00');
  await renameHen(second, henId, 'Clover');

  await fixture.syncAndExpectConverged();

  expect((await findHen(first, henId)).name).toBe('Clover');
});

test('a pulled record does not overwrite a newer edit made during the pull', async () => {
  const { first, second, henId } = await fixture.addPhonePair();
  first.clock.set(EARLIER);
  second.clock.set(LATER);
  await renameHen(first, henId, 'Older');
  await first.sync();
  second.interceptNext(
    'pullRecords',
    runBeforeResponse(() => renameHen(second, henId, 'Newer')),
  );

  await second.sync();

  expect(await findHen(second, henId)).toMatchObject({
    name: 'Newer',
    dirty: true,
  });
});

test("a hen's tombstone wins over a later edit", async () => {
  const { first, second, henId } = await fixture.addPhonePair();
  second.clock.set(LATER);
  await renameHen(second, henId, 'Clover');
  await second.sync();
  await deleteRecord(first, { type: 'hen', id: henId });

  await fixture.syncAndExpectConverged();

  expect(await findHen(second, henId)).toBeNull();
});

test('a hen deleted during a pull is not revived by that pull', async () => {
  const { first, second, henId } = await fixture.addPhonePair();
  first.clock.set(LATER);
  await renameHen(first, henId, 'Clover');
  await first.sync();
  second.interceptNext(
    'pullRecords',
    runBeforeResponse(() => deleteRecord(second, { type: 'hen', id: henId })),
  );

  await second.sync();

  expect(await findHen(second, henId)).toBeNull();
});

test("a later edit wins over an entry's tombstone", async () => {
  const { first, second, henId } = await fixture.addPhonePair();
  const id = await addEggs(first, henId);
  await fixture.syncAndExpectConverged();
  await deleteRecord(first, { type: 'eggRecord', id });
  second.clock.set(LATER);
  await saveEggRecord(second, {
    henId,
    id,
    input: buildEggInput({ count: 2 }),
  });

  await fixture.syncAndExpectConverged();

  expect(await countEggsOnDay(first.database, henId, TODAY)).toBe(2);
});

test('a tombstone carries no content to the server', async () => {
  const { first, henId } = await fixture.addPhonePair();
  await deleteRecord(first, { type: 'hen', id: henId });

  await first.sync();

  expect(fixture.getAccount().listRecords()).toMatchObject([
    { id: henId, deleted: true, data: null },
  ]);
});

test('eggs from two phones are all kept above the daily limit', async () => {
  const { first, second, henId } = await fixture.addPhonePair();
  for (const phone of [first, first, second, second]) {
    await addEggToday(phone, henId);
  }

  await fixture.syncAndExpectConverged();

  expect(await countEggsOnDay(first.database, henId, TODAY)).toBe(4);
});

test('a fresh install overwrites no chore interval', async () => {
  const first = await fixture.addSignedInPhone();
  const task = { id: 'bedding', kind: 'bedding', intervalDays: 9 };
  await insertRecord(first.database, 'coopTask', task, first.clock.now());
  await first.sync();

  const second = await fixture.addSignedInPhone();

  expect(await readRows(second, 'coopTask')).toMatchObject([task]);
});

test('two phones that each set a photo both show the newer one', async () => {
  const { first, second, henId } = await fixture.addPhonePair();
  await replaceHenPhoto(first, henId);
  second.clock.set(LATER);
  const newerId = await replaceHenPhoto(second, henId);

  await fixture.syncAndExpectConverged();

  expect((await findHen(first, henId)).photoId).toBe(newerId);
  expect((await findHen(second, henId)).photoId).toBe(newerId);
});

test("a later edit of a hen does not undo the other phone's photo", async () => {
  const { first, second, henId } = await fixture.addPhonePair();
  const photoId = await replaceHenPhoto(first, henId);
  second.clock.set(LATER);
  await renameHen(second, henId, 'Clover');

  await fixture.syncAndExpectConverged();

  expect(await findHen(second, henId)).toMatchObject({
    name: 'Clover',
    photoId,
  });
});

test("a pulled hen's tombstone deletes the entries and photos that this phone added", async () => {
  const { first, second, henId } = await fixture.addPhonePair();
  await deleteRecord(first, { type: 'hen', id: henId });
  await addObservation(second, henId, { photo: await createTestPhoto(second) });

  await fixture.syncAndExpectConverged();

  expect(
    fixture
      .getAccount()
      .listRecords()
      .map(record => record.deleted),
  ).toEqual([true, true, true]);
});

test('entries that arrive a page before their hen are kept', async () => {
  const first = await fixture.addSignedInPhone();
  const henId = await addHen(first);
  for (let index = 0; index < 3; index++) {
    await addEggToday(first, henId);
  }
  await first.sync();
  await renameHen(first, henId, 'Clover');
  await first.sync();
  const second = await fixture.addPhone();
  second.interceptNext('pullRecords', passThrough);
  second.interceptNext('pullRecords', failWith('offline'));

  await second.backup.completeSignIn(await second.verify());
  await jest.advanceTimersByTimeAsync(0);

  expect(await readRows(second, 'hen')).toHaveLength(0);
  expect(await readRows(second, 'eggRecord')).toHaveLength(3);
});

test('a record type or field from a newer app does not stop the pull', async () => {
  const { second, henId } = await fixture.addPhonePair();
  const [hen] = fixture.getAccount().listRecords();
  fixture.getAccount().mergeRecords([
    { ...hen, type: 'rooster' },
    {
      ...hen,
      updatedAt: '2027-01-01T00:00:00.000Z',
      data: { ...hen.data, name: 'Clover', ringColour: 'blue' },
    },
  ]);

  await second.sync();

  expect((await findHen(second, henId)).name).toBe('Clover');
});
