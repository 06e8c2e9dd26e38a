import { FIRST_RETRY_DELAY_MS } from '../../src/services/sync/cycleScheduler';
import {
  addCareEntry,
  addEggs,
  addHen,
  addObservation,
  createTestPhoto,
} from '../support/records';
import { failWith, passThrough } from './support/faults';
import { advanceTime, setUpSyncFixture } from './support/fixture';

const fixture = setUpSyncFixture({ pageSize: 4 });
const SUMMARY = {
  henCount: 1,
  entryCount: 3,
  photoCount: 2,
  unavailablePhotoCount: 0,
};

/** Backs up 6 records and 2 files, and returns an empty phone that is signed in with backup off. */
async function addPhoneWithBackup() {
  const newPhone = await fixture.addSignedInPhone();
  await newPhone.backup.turnBackupOff();
  const oldPhone = await fixture.addPhone();
  const henId = await addHen(oldPhone, {
    photo: await createTestPhoto(oldPhone),
  });
  await addEggs(oldPhone, henId);
  await addCareEntry(oldPhone, henId);
  await addObservation(oldPhone, henId, {
    photo: await createTestPhoto(oldPhone),
  });
  await oldPhone.signIn();
  return newPhone;
}

async function runRestore(phone) {
  await phone.backup.restore();
  await advanceTime();
}

async function interruptRestore(phone) {
  phone.interceptNext('pullRecords', passThrough);
  phone.interceptNext('pullRecords', failWith('offline'));
  await runRestore(phone);
}

test('it brings back every record and photo', async () => {
  const phone = await addPhoneWithBackup();

  await runRestore(phone);

  expect(phone.getState().restore).toEqual({
    phase: 'complete',
    summary: SUMMARY,
  });
  await fixture.syncAndExpectConverged();
});

test('it reports each page and each photo', async () => {
  const phone = await addPhoneWithBackup();
  const states = new Set();
  phone.backup.subscribe(() => states.add(phone.getState().restore));

  await runRestore(phone);

  expect([...states]).toEqual([
    { phase: 'records', recordCount: 0 },
    { phase: 'records', recordCount: 4 },
    { phase: 'records', recordCount: 6 },
    { phase: 'photos', completedCount: 0, totalCount: 2 },
    { phase: 'photos', completedCount: 1, totalCount: 2 },
    { phase: 'complete', summary: SUMMARY },
  ]);
});

test('it keeps what the phone already holds', async () => {
  const phone = await addPhoneWithBackup();
  await addHen(phone, { name: 'Clover' });

  await runRestore(phone);

  expect(phone.getState().restore.summary.henCount).toBe(2);
});

test('its summary counts the photos that the server lacks', async () => {
  const phone = await addPhoneWithBackup();
  phone.interceptNext('downloadPhoto', failWith('notFound'));

  await runRestore(phone);

  expect(phone.getState().restore.summary).toMatchObject({
    photoCount: 1,
    unavailablePhotoCount: 1,
  });
});

test('it resumes by itself after an interruption', async () => {
  const phone = await addPhoneWithBackup();
  await interruptRestore(phone);
  expect(phone.getState()).toMatchObject({
    status: 'offline',
    restore: { phase: 'records', recordCount: 4 },
  });

  await advanceTime(FIRST_RETRY_DELAY_MS);

  expect(phone.getState().restore.summary).toEqual(SUMMARY);
});

test('it resumes after a restart', async () => {
  const phone = await addPhoneWithBackup();
  await interruptRestore(phone);

  await phone.restart();
  await advanceTime();

  expect(phone.getState().restore.summary).toEqual(SUMMARY);
});

test('turning backup off abandons it', async () => {
  const phone = await addPhoneWithBackup();
  await interruptRestore(phone);

  await phone.backup.turnBackupOff();

  expect(phone.getState().restore).toBeNull();
});

test('a dismissed summary does not return with the next cycle', async () => {
  const phone = await addPhoneWithBackup();
  await runRestore(phone);

  phone.backup.dismissRestoreSummary();
  await phone.sync();

  expect(phone.getState().restore).toBeNull();
});

test('it requires a sign-in', async () => {
  const phone = await fixture.addPhone();

  expect(await phone.backup.restore()).toBe('signInRequired');
  expect(phone.getState()).toMatchObject({ status: 'off', restore: null });
});
