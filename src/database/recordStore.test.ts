import { createTestContext } from '../../test/support/createTestContext';
import { addHen, buildHenInput } from '../../test/support/records';
import { deleteRecord } from '../services/deletionService';
import { saveHen } from '../services/henService';

let context;
let id;
let insertedAt;

const readSyncColumns = table =>
  context.database
    .selectFrom(table)
    .select(['updatedAt', 'dirty'])
    .executeTakeFirst();

beforeEach(async () => {
  context = await createTestContext();
  id = await addHen(context);
  insertedAt = (await readSyncColumns('hen')).updatedAt;
  await context.database.updateTable('hen').set({ dirty: false }).execute();
  context.clock.set('2026-06-01T00:00:00');
});

test('an update supersedes the stored version after the clock moves back', async () => {
  await saveHen(context, { id, input: buildHenInput() });

  expect(await readSyncColumns('hen')).toEqual({
    updatedAt: insertedAt + 1,
    dirty: true,
  });
});

test('a tombstone supersedes the stored version after the clock moves back', async () => {
  await deleteRecord(context, { type: 'hen', id });

  expect(await readSyncColumns('tombstone')).toEqual({
    updatedAt: insertedAt + 1,
    dirty: true,
  });
});
