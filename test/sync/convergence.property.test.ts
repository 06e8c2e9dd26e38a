import fc from 'fast-check';
import { createMemoryBackupServer } from '../../dev/standIns/memoryBackupServer';
import { expectConverged, syncUntilSettled } from './support/journal';
import { createHistory, runStep, stepArbitrary } from './support/scheduleSteps';
import { createSimulatedPhone, EMAIL } from './support/simulatedPhone';
import { addHen } from '../support/records';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 20260610);
const TIMEOUT_PER_SCHEDULE_MS = 2000;

const scheduleArbitrary = fc.record({
  phoneCount: fc.integer({ min: 2, max: 3 }),
  pageSize: fc.constantFrom(1, 3, 2000),
  steps: fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
});

async function signInIfRequired(phone) {
  if (phone.getState().status === 'signInRequired') {
    await phone.signIn();
  }
}

function listLiveIds(account, type) {
  return account
    .listRecords()
    .filter(record => record.type === type && !record.deleted)
    .map(record => record.id)
    .sort();
}

function expectExactlyTheUndeletedHens(account, { henIds, deletedIds }) {
  const expectedIds = henIds.filter(id => !deletedIds.has(id));
  expect(listLiveIds(account, 'hen')).toEqual(expectedIds.sort());
}

function expectNoEggLostOrOrphaned(account, { eggs, deletedIds }) {
  const liveIds = listLiveIds(account, 'eggRecord');
  for (const { id, henId } of eggs) {
    if (deletedIds.has(henId)) {
      expect(liveIds).not.toContain(id);
    } else if (!deletedIds.has(id)) {
      expect(liveIds).toContain(id);
    }
  }
}

function expectExactlyTheUndeletedPhotos(account, { photos, deletedIds }) {
  const expectedPhotos = photos.filter(({ id, ownerIds }) =>
    [id, ...ownerIds].every(recordId => !deletedIds.has(recordId)),
  );
  expect(Object.fromEntries(account.photos)).toEqual(
    Object.fromEntries(expectedPhotos.map(({ id, base64 }) => [id, base64])),
  );
}

async function runSchedule({ phoneCount, pageSize, steps }) {
  const server = createMemoryBackupServer({ pageSize, codeIntervalSeconds: 0 });
  const history = createHistory();
  const phones = [];
  try {
    for (let index = 0; index < phoneCount; index++) {
      const phone = await createSimulatedPhone(server);
      phones.push(phone);
      history.henIds.push(await addHen(phone));
      await phone.signIn();
    }
    for (const step of steps) {
      await runStep(step, phones, history);
    }
    for (const phone of phones) {
      await signInIfRequired(phone);
    }
    const account = server.findAccount(EMAIL);
    await syncUntilSettled(account, phones);

    await expectConverged(account, phones);
    expectExactlyTheUndeletedHens(account, history);
    expectNoEggLostOrOrphaned(account, history);
    expectExactlyTheUndeletedPhotos(account, history);
  } finally {
    await Promise.all(phones.map(phone => phone.close()));
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test(
  'phones converge, lose no egg or photo, and revive no hen',
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, runSchedule), {
      numRuns: SCHEDULE_COUNT,
      seed: SEED,
    }),
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
