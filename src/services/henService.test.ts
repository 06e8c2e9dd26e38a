import { createTestContext, TODAY } from '../../test/support/createTestContext';
import {
  addCareEntry,
  addEggs,
  addHealthEntry,
  addHen,
  addObservation,
  buildHenInput,
  createTestPhoto,
} from '../../test/support/records';
import { deleteRecord } from './deletionService';
import { getFlock } from './flockService';
import {
  archiveHen,
  countHenContent,
  findEntryRange,
  findHen,
  saveHen,
} from './henService';
import { getTimelinePage } from './timelineService';

let context;

const archive = (id, date = TODAY) =>
  archiveHen(context, { id, input: { status: 'deceased', date } });

beforeEach(async () => {
  context = await createTestContext();
});

describe('names', () => {
  test.each([
    ['  Marigold ', 'Marigold'],
    ['Lady   Cluck', 'Lady Cluck'],
    ['たまご', 'たまご'],
    ['🐔'.repeat(40), '🐔'.repeat(40)],
    ["Dot'); DROP TABLE hen;--", "Dot'); DROP TABLE hen;--"],
    ['Pi\u0000p\ud83d', 'Pip'],
  ])('%j is stored as %j', async (name, expected) => {
    const id = await addHen(context, { name });

    expect((await findHen(context, id)).name).toBe(expected);
  });

  test.each([
    ['   ', 'Give her a name.'],
    ['a'.repeat(41), 'up to 40 characters'],
  ])('%j is rejected', async (name, message) => {
    await expect(addHen(context, { name })).rejects.toThrow(message);
  });

  test('two hens may share a name', async () => {
    await addHen(context);
    await addHen(context);

    expect((await getFlock(context, TODAY)).activeHens).toHaveLength(2);
  });
});

test('a built-in breed is stored in its own spelling', async () => {
  const id = await addHen(context, { breed: ' buff  ORPINGTON' });

  expect((await findHen(context, id)).breed).toBe('Buff Orpington');
});

test('a note over 2,000 characters is rejected', async () => {
  await expect(addHen(context, { note: 'a'.repeat(2001) })).rejects.toThrow(
    'up to 2,000 characters',
  );
});

test('editing a hen keeps the order of the flock', async () => {
  const id = await addHen(context, { name: 'Pepper' });
  await addHen(context, { name: 'Clover' });

  await saveHen(context, { id, input: buildHenInput({ name: 'Zinnia' }) });

  expect(
    (await getFlock(context, TODAY)).activeHens.map(hen => hen.name),
  ).toEqual(['Zinnia', 'Clover']);
});

describe('hatch date', () => {
  test('cannot be in the future', async () => {
    await expect(addHen(context, { hatchDate: '2026-06-11' })).rejects.toThrow(
      'has not come yet',
    );
  });

  test('cannot move past her first entry', async () => {
    const id = await addHen(context);
    await addEggs(context, id, { date: '2026-05-01' });

    await expect(
      saveHen(context, {
        id,
        input: buildHenInput({ hatchDate: '2026-05-02' }),
      }),
    ).rejects.toThrow('begins on 1 May 2026');
  });
});

describe('archiving', () => {
  test('happens only once', async () => {
    const id = await addHen(context);
    await archive(id);

    await expect(archive(id)).rejects.toThrow('already archived');
  });

  test('cannot be dated before her last entry', async () => {
    const id = await addHen(context);
    await addCareEntry(context, id);

    await expect(archive(id, '2026-06-09')).rejects.toThrow(
      'last entry is on 10 June 2026',
    );
  });

  test('clears her vet badge', async () => {
    const id = await addHen(context);
    await addHealthEntry(context, id, { symptomCode: 'sourCrop' });

    await archive(id);

    expect(
      (await getFlock(context, TODAY)).archivedHens[0].hasOpenVetFlag,
    ).toBe(false);
  });
});

test('a hen without entries has no entry range', async () => {
  expect(
    await findEntryRange(context.database, await addHen(context)),
  ).toBeNull();
});

describe('deleting a hen', () => {
  let id;

  beforeEach(async () => {
    id = await addHen(context, { photo: await createTestPhoto(context) });
    await addEggs(context, id);
    await addEggs(context, id, { date: '2026-06-01' });
    await addObservation(context, id, {
      photo: await createTestPhoto(context),
    });
    await addHealthEntry(context, id);
    await addCareEntry(context, id);
  });

  test('is preceded by a count of her entries and photos', async () => {
    expect(await countHenContent(context, id)).toEqual({
      entryCount: 5,
      photoCount: 2,
    });
  });

  test('removes her entries', async () => {
    await deleteRecord(context, { type: 'hen', id });

    expect((await getTimelinePage(context, { henId: id })).days).toEqual([]);
  });

  test('removes her photo files', async () => {
    await deleteRecord(context, { type: 'hen', id });

    expect(context.photoFiles.contents.size).toBe(0);
  });

  test('leaves a dirty tombstone for each record', async () => {
    await deleteRecord(context, { type: 'hen', id });

    const tombstones = await context.database
      .selectFrom('tombstone')
      .select('dirty')
      .execute();
    expect(tombstones).toEqual(Array(8).fill({ dirty: true }));
  });

  test('keeps the entries of other hens', async () => {
    const otherId = await addHen(context, { name: 'Pepper' });
    await addEggs(context, otherId);

    await deleteRecord(context, { type: 'hen', id });

    expect((await countHenContent(context, otherId)).entryCount).toBe(1);
  });
});
