import {
  describeBackupStatus,
  describeWaiting,
  listBackupNotes,
} from './backupStatusText';

const NOW = Date.parse('2026-06-10T12:00:00Z');
const IDLE_STATE = { status: 'idle', lastSyncAt: NOW - 150_000 };
const ZERO_COUNTS = {
  waitingRecordCount: 0,
  waitingPhotoCount: 0,
  invalidRecordCount: 0,
};

test('says "Backed up" when the server holds everything', () => {
  expect(describeBackupStatus(IDLE_STATE, ZERO_COUNTS, NOW)).toBe(
    'Backed up 2 minutes ago',
  );
});

test.each(Object.keys(ZERO_COUNTS))(
  'does not say "Backed up" when %s is above 0',
  countName => {
    const counts = { ...ZERO_COUNTS, [countName]: 1 };

    expect(describeBackupStatus(IDLE_STATE, counts, NOW)).toBe(
      'Last backup 2 minutes ago',
    );
  },
);

test('a lastSyncAt in the future reads "just now"', () => {
  const state = { status: 'idle', lastSyncAt: NOW + 3_600_000 };

  expect(describeBackupStatus(state, ZERO_COUNTS, NOW)).toBe(
    'Backed up just now',
  );
});

test('says "Not backed up yet" until the first push succeeds', () => {
  const state = { status: 'offline', lastSyncAt: null };

  expect(describeBackupStatus(state, ZERO_COUNTS, NOW)).toBe(
    'Not backed up yet',
  );
});

test('counts waiting changes and photos separately', () => {
  expect(
    describeWaiting({
      ...ZERO_COUNTS,
      waitingRecordCount: 1200,
      waitingPhotoCount: 1,
    }),
  ).toBe('1,200 changes and 1 photo waiting');
});

test('notes an exceeded photo quota', () => {
  const state = { ...IDLE_STATE, isPhotoQuotaExceeded: true };

  expect(listBackupNotes(state, ZERO_COUNTS)).toEqual([
    expect.stringContaining('no room for more photos'),
  ]);
});
