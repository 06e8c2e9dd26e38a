import { doesPhoneCopyWin } from './precedence';

test.each([
  ['hen', false],
  ['photo', false],
  ['eggRecord', true],
])(
  'a later live %s on the phone wins over the server’s tombstone: %s',
  (type, expected) => {
    const phoneCopy = {
      type,
      id: 'id',
      updatedAt: '2026-06-10T12:00:00.000Z',
      deleted: false,
    };
    const serverCopy = {
      type,
      id: 'id',
      updatedAt: '2026-06-10T11:00:00.000Z',
      deleted: true,
    };

    expect(doesPhoneCopyWin(phoneCopy, serverCopy)).toBe(expected);
  },
);
