import { createMemoryBackupServer } from '../../../dev/standIns/memoryBackupServer';
import {
  createRecordId,
  insertRecord,
} from '../../../src/database/recordStore';
import { saveHen } from '../../../src/services/henService';
import {
  addHen,
  buildEggInput,
  buildHenInput,
  createTestPhoto,
} from '../../support/records';
import { expectConverged, syncUntilSettled } from './journal';
import { createSimulatedPhone, EMAIL } from './simulatedPhone';

/** Gives each test of the file a new server and fake timers, and closes its phones afterwards. */
export function setUpSyncFixture(serverOptions = {}) {
  let phones;
  const fixture = {
    getAccount: (email = EMAIL) => fixture.server.findAccount(email),

    async addPhone(options?) {
      const phone = await createSimulatedPhone(fixture.server, options);
      phones.push(phone);
      return phone;
    },

    async addSignedInPhone(options?) {
      const phone = await fixture.addPhone(options);
      await phone.signIn();
      phone.requests.length = 0;
      return phone;
    },

    /** Two phones of one account that both hold one hen. */
    async addPhonePair() {
      const first = await fixture.addSignedInPhone();
      const henId = await addHen(first);
      await first.sync();
      return { first, second: await fixture.addSignedInPhone(), henId };
    },

    async syncAndExpectConverged() {
      await syncUntilSettled(fixture.getAccount(), phones);
      await expectConverged(fixture.getAccount(), phones);
    },
  };

  beforeEach(() => {
    jest.useFakeTimers();
    phones = [];
    fixture.server = createMemoryBackupServer({
      codeIntervalSeconds: 0,
      ...serverOptions,
    });
  });

  afterEach(async () => {
    await Promise.all(phones.map(phone => phone.close()));
    jest.useRealTimers();
  });

  return fixture;
}

export function renameHen(phone, id, name) {
  return saveHen(phone, { id, input: buildHenInput({ name }) });
}

/** Resolves to the new photo's id. */
export async function replaceHenPhoto(phone, id, base64?) {
  const photo = await createTestPhoto(phone, base64);
  await saveHen(phone, { id, input: buildHenInput(), photo });
  return photo.id;
}

/** Bypasses the daily limit and the form's validation. */
export async function insertEggRecords(phone, henId, recordCount, fields = {}) {
  for (let index = 0; index < recordCount; index++) {
    const record = { ...buildEggInput(fields), id: createRecordId(), henId };
    await insertRecord(phone.database, 'eggRecord', record, phone.clock.now());
  }
}

export function listRequestNames(phone) {
  return phone.requests.map(request => request.name);
}

export function listPushedBatches(phone) {
  return phone.requests
    .filter(request => request.name === 'pushRecords')
    .map(request => request.args[0]);
}

/** Runs the timers that are due within `durationMs`, and the work that they start. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
