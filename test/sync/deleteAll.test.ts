import { deleteRecord } from '../../src/services/deletionService';
import { getSettings, setWeightUnit } from '../../src/services/settingsService';
import { addEggs, addHen } from '../support/records';
import { loseResponse, startCycleAndHoldResponse } from './support/faults';
import {
  advanceTime,
  replaceHenPhoto,
  setUpSyncFixture,
} from './support/fixture';
import { readRecords } from './support/journal';

const fixture = setUpSyncFixture();

async function fillJournal(phone) {
  const henId = await addHen(phone);
  await replaceHenPhoto(phone, henId);
  await deleteRecord(phone, {
    type: 'eggRecord',
    id: await addEggs(phone, henId),
  });
  await setWeightUnit(phone, 'lb');
  await phone.sync();
  return phone;
}

async function expectFreshInstall(phone) {
  const freshPhone = await fixture.addPhone();
  expect(await readRecords(phone)).toEqual([]);
  expect(await getSettings(phone)).toEqual(await getSettings(freshPhone));
  expect(phone.getState()).toEqual(freshPhone.getState());
  expect(phone.files.contents.size).toBe(0);
  expect(await phone.tokenStore.readToken()).toBeNull();
}

test('it removes the account and wipes the phone', async () => {
  const phone = await fillJournal(await fixture.addSignedInPhone());

  await phone.backup.deleteAllData();

  expect(fixture.getAccount()).toBeUndefined();
  await expectFreshInstall(phone);
});

test('it removes the account when signed in with backup off', async () => {
  const phone = await fillJournal(await fixture.addSignedInPhone());
  await phone.backup.turnBackupOff();

  await phone.backup.deleteAllData();

  expect(fixture.getAccount()).toBeUndefined();
});

test('it wipes a phone that never signed in, with no request', async () => {
  const phone = await fillJournal(await fixture.addPhone());

  await phone.backup.deleteAllData();

  await expectFreshInstall(phone);
  expect(phone.requests).toEqual([]);
});

test('it calls the data listeners', async () => {
  const phone = await fixture.addPhone();
  const listener = jest.fn();
  phone.backup.subscribeToDataChanges(listener);

  await phone.backup.deleteAllData();

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each(['offline', 'server', 'unauthorised'])(
  'nothing is wiped if the remote call fails as %s',
  async kind => {
    const phone = await fillJournal(await fixture.addSignedInPhone());
    const records = await readRecords(phone);
    phone.api.setFailure(kind);

    await expect(phone.backup.deleteAllData()).rejects.toMatchObject({ kind });

    expect(await readRecords(phone)).toEqual(records);
    expect(phone.files.contents.size).toBe(1);
  },
);

test('nothing is wiped if backup is on and the token is lost', async () => {
  const phone = await fillJournal(await fixture.addSignedInPhone());
  await phone.tokenStore.deleteToken();

  await expect(phone.backup.deleteAllData()).rejects.toMatchObject({
    kind: 'unauthorised',
  });

  expect(await readRecords(phone)).not.toEqual([]);
});

test('it can be repeated after a lost response', async () => {
  const phone = await fillJournal(await fixture.addSignedInPhone());
  phone.interceptNext('deleteAccountData', loseResponse);
  await expect(phone.backup.deleteAllData()).rejects.toThrow();
  await advanceTime();

  await phone.backup.deleteAllData();

  await expectFreshInstall(phone);
});

test('another phone keeps its journal and cannot refill the account', async () => {
  const { first, second } = await fixture.addPhonePair();
  await first.backup.deleteAllData();

  await second.sync();

  expect(second.getState().status).toBe('signInRequired');
  expect(await readRecords(second)).toHaveLength(1);
  expect(fixture.getAccount()).toBeUndefined();
});

test('deleting on this phone only leaves the backup unchanged', async () => {
  const phone = await fillJournal(await fixture.addSignedInPhone());
  const records = fixture.getAccount().listRecords();

  await phone.backup.deletePhoneData();
  await advanceTime();

  await expectFreshInstall(phone);
  expect(fixture.getAccount().listRecords()).toEqual(records);
});

test('a download that ends after the wipe leaves no file', async () => {
  const phone = await fixture.addSignedInPhone();
  await fillJournal(await fixture.addSignedInPhone());
  const releaseResponse = await startCycleAndHoldResponse(
    phone,
    'downloadPhoto',
  );

  await phone.backup.deleteAllData();
  releaseResponse();
  await advanceTime();

  await expectFreshInstall(phone);
});
