import { SLOW_RESPONSE_MS } from '../../dev/standIns/memoryBackupApi';
import { deleteRecord } from '../../src/services/deletionService';
import { addEggToday } from '../../src/services/eggService';
import {
  FIRST_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
  WRITE_DEBOUNCE_MS,
} from '../../src/services/sync/cycleScheduler';
import { addHen } from '../support/records';
import { failWith, startCycleAndHoldResponse } from './support/faults';
import {
  advanceTime,
  listPushedBatches,
  setUpSyncFixture,
} from './support/fixture';
import { readRows } from './support/journal';

const fixture = setUpSyncFixture();

function countCycles(phone) {
  return listPushedBatches(phone).length;
}

async function expectNextCycleAfter(phone, delayMs) {
  const cycleCount = countCycles(phone);
  await advanceTime(delayMs - 1);
  expect(countCycles(phone)).toBe(cycleCount);
  await advanceTime(1);
  expect(countCycles(phone)).toBe(cycleCount + 1);
}

describe('triggers', () => {
  test('writes in quick succession share one cycle', async () => {
    const phone = await fixture.addSignedInPhone();
    phone.backup.notifyLocalWrite();
    await advanceTime(WRITE_DEBOUNCE_MS - 1);
    phone.backup.notifyLocalWrite();

    await expectNextCycleAfter(phone, WRITE_DEBOUNCE_MS);
  });

  test('leaving the app sends a debounced write at once', async () => {
    const phone = await fixture.addSignedInPhone();
    phone.backup.notifyLocalWrite();

    phone.backup.setForeground(false);
    await advanceTime();

    expect(countCycles(phone)).toBe(1);
  });

  test('launching the app runs a cycle', async () => {
    const phone = await fixture.addSignedInPhone();

    await phone.restart();
    await advanceTime();

    expect(countCycles(phone)).toBe(1);
  });

  test('returning to the foreground runs a cycle', async () => {
    const phone = await fixture.addSignedInPhone();
    phone.backup.setForeground(false);

    phone.backup.setForeground(true);
    await advanceTime();

    expect(countCycles(phone)).toBe(1);
  });

  test('reconnecting sends what was written offline', async () => {
    const phone = await fixture.addSignedInPhone();
    phone.setConnected(false);
    await addHen(phone);
    expect(phone.getState().status).toBe('offline');

    phone.setConnected(true);
    await advanceTime();

    expect(fixture.getAccount().listRecords()).toHaveLength(1);
    expect(phone.getState().status).toBe('idle');
  });

  test("another phone's push runs a cycle", async () => {
    const first = await fixture.addSignedInPhone();
    const second = await fixture.addSignedInPhone({ hasLiveUpdates: true });
    await addHen(first);

    await first.sync();
    await advanceTime();

    expect(await readRows(second, 'hen')).toHaveLength(1);
  });

  test('tombstones that a pull creates are pushed without another trigger', async () => {
    const { first, second, henId } = await fixture.addPhonePair();
    await deleteRecord(first, { type: 'hen', id: henId });
    await first.sync();
    await addEggToday(second, henId);
    await second.sync();

    await advanceTime(WRITE_DEBOUNCE_MS);

    expect(
      fixture
        .getAccount()
        .listRecords()
        .map(record => record.deleted),
    ).toEqual([true, true]);
  });

  test('triggers during a cycle queue exactly one more', async () => {
    const phone = await fixture.addSignedInPhone();
    const releaseResponse = await startCycleAndHoldResponse(
      phone,
      'pullRecords',
    );
    phone.sync();
    phone.sync();
    await advanceTime();
    expect(countCycles(phone)).toBe(1);

    releaseResponse();
    await advanceTime();

    expect(countCycles(phone)).toBe(2);
  });

  test('an idle phone has no timer', async () => {
    await fixture.addPhonePair();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('retries', () => {
  async function addFailingPhone(failure) {
    const phone = await fixture.addSignedInPhone();
    phone.api.setFailure(failure);
    await phone.sync();
    return phone;
  }

  test('the delay doubles after each failure', async () => {
    const phone = await addFailingPhone('server');

    for (const factor of [1, 2, 4]) {
      await expectNextCycleAfter(phone, factor * FIRST_RETRY_DELAY_MS);
    }
  });

  test('the delay has a maximum', async () => {
    const phone = await addFailingPhone('offline');
    for (let attempt = 0; attempt < 12; attempt++) {
      await phone.sync();
    }

    await expectNextCycleAfter(phone, MAX_RETRY_DELAY_MS);
  });

  test('a success resets the delay', async () => {
    const phone = await addFailingPhone('server');
    phone.api.setFailure(null);
    await phone.sync();
    phone.api.setFailure('server');
    await phone.sync();

    await expectNextCycleAfter(phone, FIRST_RETRY_DELAY_MS);
  });

  test('a retry waits for Retry-After', async () => {
    const phone = await fixture.addSignedInPhone();
    phone.interceptNext(
      'pushRecords',
      failWith('rateLimited', { retryAfterSeconds: 90 }),
    );
    await phone.sync();

    await expectNextCycleAfter(phone, 90_000);
  });

  test('a 401 stops all requests and closes the socket', async () => {
    const phone = await addFailingPhone('unauthorised');

    phone.backup.notifyLocalWrite();
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(countCycles(phone)).toBe(1);
    expect(phone.openSocketCount).toBe(0);
  });

  test('stop leaves no timer and no socket', async () => {
    const phone = await addFailingPhone('server');
    phone.backup.notifyLocalWrite();

    await phone.backup.stop();

    expect(jest.getTimerCount()).toBe(0);
    expect(phone.openSocketCount).toBe(0);
  });
});

test('the status is syncing until a slow server has answered', async () => {
  const phone = await fixture.addSignedInPhone();
  const statuses = [];
  phone.backup.subscribe(() => statuses.push(phone.getState().status));
  phone.api.setFailure('slow');

  phone.sync();
  await advanceTime(SLOW_RESPONSE_MS);
  expect(statuses.at(-1)).toBe('syncing');
  await advanceTime(SLOW_RESPONSE_MS);

  expect(statuses.at(-1)).toBe('idle');
});

test('the socket is open in the foreground only', async () => {
  const phone = await fixture.addSignedInPhone();

  phone.backup.setForeground(false);
  expect(phone.openSocketCount).toBe(0);
  phone.backup.setForeground(true);
  expect(phone.openSocketCount).toBe(1);
});

test.each([
  ['never signed in', async () => {}],
  ['signed in', phone => phone.signIn().then(phone.backup.turnBackupOff)],
])(
  'with backup off, a phone that has %s makes no request',
  async (_, setUp) => {
    const phone = await fixture.addPhone();
    await setUp(phone);
    phone.requests.length = 0;

    await phone.restart();
    phone.backup.notifyLocalWrite();
    phone.setConnected(true);
    phone.backup.setForeground(false);
    phone.backup.setForeground(true);
    await phone.sync();
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(phone.requests).toEqual([]);
    expect(phone.openSocketCount).toBe(0);
    expect(phone.getState().status).toBe('off');
  },
);
