import { sql } from 'kysely';
import {
  createTestConnection,
  createTestContext,
} from '../../test/support/createTestContext';
import { addHen } from '../../test/support/records';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';

const listHenNames = async database =>
  (await database.selectFrom('hen').select('name').execute()).map(
    hen => hen.name,
  );

test('reopening keeps the data', async () => {
  const context = await createTestContext();
  await addHen(context);

  expect(await listHenNames(await openDatabase(context.connection))).toEqual([
    'Marigold',
  ]);
});

test('a failed migration is rolled back whole', async () => {
  const context = await createTestContext();
  await addHen(context);
  const failingMigration = {
    async up(database) {
      await sql`DROP TABLE hen`.execute(database);
      throw new Error('migration failed');
    },
  };

  await expect(
    openDatabase(context.connection, {
      ...MIGRATIONS,
      '9999-failing': failingMigration,
    }),
  ).rejects.toThrow('migration failed');

  expect(await listHenNames(await openDatabase(context.connection))).toEqual([
    'Marigold',
  ]);
});

test('a database from a later release is refused', async () => {
  const connection = await createTestConnection();
  await openDatabase(connection, {
    ...MIGRATIONS,
    '9999-later': { up: async () => {} },
  });

  await expect(openDatabase(connection)).rejects.toThrow('9999-later');
});

test('a query does not join a concurrent transaction', async () => {
  const { database } = await createTestContext();
  const rolledBack = database.transaction().execute(async transaction => {
    await transaction.updateTable('settings').set({ pullCursor: 1 }).execute();
    throw new Error('rollback');
  });
  const concurrentWrite = database
    .updateTable('settings')
    .set({ unit: 'lb' })
    .execute();

  await Promise.allSettled([rolledBack, concurrentWrite]);

  expect(
    await database
      .selectFrom('settings')
      .select(['unit', 'pullCursor'])
      .execute(),
  ).toEqual([{ unit: 'lb', pullCursor: 0 }]);
});
