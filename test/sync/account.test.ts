import { createMemoryBackupServer } from '../../dev/standIns/memoryBackupServer';
import { addEggToday } from '../../src/services/eggService';
import { getSettings } from '../../src/services/settingsService';
import { addHen } from '../support/records';
import { startCycleAndHoldResponse } from './support/faults';
import {
  advanceTime,
  replaceHenPhoto,
  setUpSyncFixture,
} from './support/fixture';
import { expectConverged, readRows } from './support/journal';
import { createSimulatedPhone, EMAIL } from './support/simulatedPhone';

const fixture = setUpSyncFixture();
const OTHER_EMAIL = 'other@example.com';

describe('sign-in', () => {
  test('it backs up what was written with backup off', async () => {
    const phone = await fixture.addPhone();
    await replaceHenPhoto(phone, await addHen(phone));

    await phone.signIn(' Keeper@Example.com ');

    await expectConverged(fixture.getAccount(), [phone]);
    expect(phone.getState()).toMatchObject({ status: 'idle', email: EMAIL });
  });

  test('an unreachable server leaves backup off', async () => {
    const phone = await fixture.addPhone();
    phone.setConnected(false);

    await expect(phone.signIn()).rejects.toMatchObject({ kind: 'offline' });

    expect(phone.getState()).toMatchObject({ status: 'off', email: null });
  });

  test('verifying a code of another account names the previous one and stores nothing', async () => {
    const phone = await fixture.addSignedInPhone();
    const settings = await getSettings(phone);
    const token = await phone.tokenStore.readToken();

    const { previousAccount } = await phone.verify(OTHER_EMAIL);

    expect(previousAccount).toEqual({ email: EMAIL });
    expect(await getSettings(phone)).toEqual(settings);
    expect(await phone.tokenStore.readToken()).toBe(token);
  });

  test('a first sign-in and a repeated one name no previous account', async () => {
    const phone = await fixture.addPhone();
    expect((await phone.verify()).previousAccount).toBeNull();
    await phone.signIn();

    expect((await phone.verify()).previousAccount).toBeNull();
  });

  test('another account receives every record and photo, and its own are pulled', async () => {
    const { first, henId } = await fixture.addPhonePair();
    await replaceHenPhoto(first, henId);
    await first.sync();
    const otherPhone = await fixture.addPhone();
    await addHen(otherPhone);
    await otherPhone.signIn(OTHER_EMAIL);

    await first.signIn(OTHER_EMAIL);

    await expectConverged(fixture.getAccount(OTHER_EMAIL), [first]);
    expect(await readRows(first, 'hen')).toHaveLength(2);
  });

  test("a crash at any step never pairs one account's token with another's userId", async () => {
    let hasCrashed = true;
    for (let operationCount = 0; hasCrashed; operationCount++) {
      const server = createMemoryBackupServer({ codeIntervalSeconds: 0 });
      const phone = await createSimulatedPhone(server);
      await phone.signIn();
      const signIn = await phone.verify(OTHER_EMAIL);
      phone.crashAfter(operationCount);
      await phone.backup.completeSignIn(signIn).catch(() => {});
      hasCrashed = phone.hasCrashed();

      await phone.restart();

      const token = await phone.tokenStore.readToken();
      const { userId } = await getSettings(phone);
      if (token === null) {
        expect(phone.getState().status).toBe('signInRequired');
      } else {
        expect(server.requireAccount(token).userId).toBe(userId);
      }
      await phone.close();
    }
  });

  test('signing in again after a 401 loses nothing', async () => {
    const { first, henId } = await fixture.addPhonePair();
    fixture.server.revokeTokens();
    await addEggToday(first, henId);
    await first.sync();
    expect(first.getState()).toMatchObject({
      status: 'signInRequired',
      email: EMAIL,
    });

    await first.signIn();

    expect(fixture.getAccount().listRecords()).toHaveLength(2);
  });

  test('an empty server is refilled and never empties the phone', async () => {
    const { first, second, henId } = await fixture.addPhonePair();
    await replaceHenPhoto(first, henId);
    await first.sync();
    await second.backup.deleteAllData();

    await first.signIn();

    await expectConverged(fixture.getAccount(), [first]);
    expect(fixture.getAccount().photos.size).toBe(1);
  });

  test('a token left by a previous install is discarded', async () => {
    const phone = await fixture.addPhone();
    await phone.tokenStore.writeToken(
      fixture.server.createSession(EMAIL).token,
    );

    await phone.restart();

    expect(await phone.tokenStore.readToken()).toBeNull();
  });

  test('an unreadable token asks for a sign-in', async () => {
    const phone = await fixture.addSignedInPhone();
    jest.spyOn(phone.tokenStore, 'readToken').mockRejectedValue(new Error());

    await phone.restart();

    expect(phone.getState().status).toBe('signInRequired');
  });
});

describe('the backup toggle', () => {
  test('turning it on without a token changes nothing', async () => {
    const phone = await fixture.addPhone();

    expect(await phone.backup.turnBackupOn()).toBe('signInRequired');
    expect(phone.getState().status).toBe('off');
  });

  test('turning it on again sends what was written meanwhile', async () => {
    const phone = await fixture.addSignedInPhone();
    await phone.backup.turnBackupOff();
    await addHen(phone);

    expect(await phone.backup.turnBackupOn()).toBe('enabled');
    await advanceTime();

    expect(fixture.getAccount().listRecords()).toHaveLength(1);
  });

  test('overlapping changes apply in call order', async () => {
    const phone = await fixture.addSignedInPhone();
    const { turnBackupOff, turnBackupOn } = phone.backup;

    await Promise.all([turnBackupOff(), turnBackupOn(), turnBackupOff()]);

    expect(phone.getState().status).toBe('off');
    expect(phone.openSocketCount).toBe(0);
  });
});

describe('sign-out', () => {
  test('it deletes the token and keeps the journal', async () => {
    const { first } = await fixture.addPhonePair();

    await first.backup.signOut();

    expect(first.getState()).toMatchObject({ status: 'off', email: null });
    expect(await first.tokenStore.readToken()).toBeNull();
    expect(await readRows(first, 'hen')).toHaveLength(1);
  });

  test('a later sign-in to another account still names the previous one', async () => {
    const phone = await fixture.addSignedInPhone();
    await phone.backup.signOut();

    expect((await phone.verify(OTHER_EMAIL)).previousAccount).toEqual({
      email: EMAIL,
    });
  });
});

test.each([
  ['sign-in', phone => phone.signIn(OTHER_EMAIL)],
  ['backup-off', phone => phone.backup.turnBackupOff()],
  ['sign-out', phone => phone.backup.signOut()],
  ['delete-all', phone => phone.backup.deleteAllData()],
])(
  '%s cancels the running cycle and discards its response',
  async (_, changeAccount) => {
    const first = await fixture.addSignedInPhone();
    const second = await fixture.addSignedInPhone();
    await addHen(first);
    await first.sync();
    const releaseResponse = await startCycleAndHoldResponse(
      second,
      'pullRecords',
    );

    await changeAccount(second);
    releaseResponse();
    await advanceTime();

    expect(await readRows(second, 'hen')).toEqual([]);
    expect((await getSettings(second)).pullCursor).toBe(0);
  },
);
