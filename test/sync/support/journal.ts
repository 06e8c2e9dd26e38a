import { RECORD_TYPES } from '../../../src/domain/records';

const MAX_ROUND_COUNT = 6;

function sortByKey(records) {
  return records.sort((left, right) =>
    left.type + left.id < right.type + right.id ? -1 : 1,
  );
}

export function readRows(phone, table) {
  return phone.database.selectFrom(table).selectAll().execute();
}

function toWireRecord(type, { id, updatedAt, ...columns }, deleted) {
  delete columns.dirty;
  delete columns.remoteId;
  return {
    type,
    id,
    updatedAt: new Date(updatedAt).toISOString(),
    deleted,
    data: deleted ? null : columns,
  };
}

/** Reads every record and tombstone in the wire format, without using the sync code. */
export async function readRecords(phone) {
  const tombstones = await readRows(phone, 'tombstone');
  const records = tombstones.map(row => toWireRecord(row.type, row, true));
  for (const type of RECORD_TYPES) {
    const rows = await readRows(phone, type);
    records.push(...rows.map(row => toWireRecord(type, row, false)));
  }
  return sortByKey(records);
}

/** Returns the photo directory's contents by photo id. */
export function readPhotoFiles({ files }) {
  return Object.fromEntries(
    [...files.contents]
      .filter(([uri]) => uri.startsWith(files.directory))
      .map(([uri, base64]) => [
        uri.slice(files.directory.length, -'.jpg'.length),
        base64,
      ]),
  );
}

/** Syncs each phone in turn until a round leaves the account unchanged and no phone with records to send. */
export async function syncUntilSettled(account, phones) {
  const serialiseAccount = () =>
    JSON.stringify([account.listRecords(), [...account.photos.keys()]]);
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const accountBefore = serialiseAccount();
    let waitingCount = 0;
    for (const phone of phones) {
      await phone.sync();
      waitingCount += (await phone.backup.countPending()).waitingRecordCount;
    }
    if (waitingCount === 0 && serialiseAccount() === accountBefore) {
      return;
    }
  }
  throw new Error(`Sync did not settle in ${MAX_ROUND_COUNT} rounds`);
}

/** Every phone holds exactly the account's records and photos, and has nothing left to send. */
export async function expectConverged(account, phones) {
  for (const phone of phones) {
    expect(await readRecords(phone)).toEqual(sortByKey(account.listRecords()));
    expect(readPhotoFiles(phone)).toEqual(Object.fromEntries(account.photos));
    expect(await phone.backup.countPending()).toEqual({
      waitingRecordCount: 0,
      waitingPhotoCount: 0,
      invalidRecordCount: 0,
    });
  }
}
