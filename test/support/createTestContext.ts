import initSqlJs from 'sql.js';
import { createMemoryPhotoFiles } from '../../dev/standIns/memoryPhotoFiles';
import { createSqlJsConnection } from '../../dev/standIns/sqlJsConnection';
import { openDatabase } from '../../src/database/openDatabase';

export const TODAY = '2026-06-10';

/** Advances 1 ms on each read, so that consecutive writes have a defined order. */
export function createTestClock(start = `${TODAY}T12:00:00`) {
  let time = new Date(start).getTime();
  return {
    now: () => new Date(time++),
    set(dateTime) {
      time = new Date(dateTime).getTime();
    },
  };
}

export async function createTestConnection() {
  const { Database } = await initSqlJs();
  return createSqlJsConnection(new Database());
}

/** A `ServiceContext` on real, migrated SQLite. `now` is local time unless it has an offset. */
export async function createTestContext(now?) {
  const connection = await createTestConnection();
  const photoFiles = createMemoryPhotoFiles();
  const imageResizer = {
    resize: async sourceUri => ({
      uri: photoFiles.writeTemporary(await photoFiles.readBase64(sourceUri)),
      width: 1600,
      height: 1200,
    }),
  };
  return {
    connection,
    database: await openDatabase(connection),
    clock: createTestClock(now),
    photoFiles,
    imageResizer,
  };
}
