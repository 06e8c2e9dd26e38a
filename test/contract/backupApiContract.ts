import { createMemoryPhotoFiles } from '../../dev/standIns/memoryPhotoFiles';
import { createRecordId } from '../../src/database/recordStore';
import { RECORD_TYPES } from '../../src/domain/records';
import { connectSocket } from './connectSocket';
import {
  buildRecord,
  EARLIER,
  editRecord,
  JPEG_BASE64,
  LATER,
  toTombstone,
} from './wireRecords';

/** Declares the tests that every `BackupApi` must pass. `createApi(photoFiles)` returns one phone's client of a shared server. */
export function describeBackupApiContract({ createApi, readCode }) {
  let photoFiles;
  let api;
  let options;
  let cleanups;

  function createEmail() {
    return `${createRecordId()}@example.com`;
  }

  async function verifyCode(email, code) {
    const { token } = await api.verifyCode(email, code);
    cleanups.push(() => api.deleteAccountData({ token }));
    return { token };
  }

  async function requestCode(email = createEmail()) {
    await api.requestCode(email);
    return { email, code: await readCode(email) };
  }

  async function signInNewUser() {
    const { email, code } = await requestCode();
    return verifyCode(email, code);
  }

  async function pushRecords(...records) {
    const results = await api.pushRecords(records, options);
    return results.map(result => result.status);
  }

  async function pullRecords(cursor = 0) {
    return (await api.pullRecords(cursor, options)).records;
  }

  function uploadPhoto(photoId) {
    return api.uploadPhoto(
      photoId,
      photoFiles.writeTemporary(JPEG_BASE64),
      options,
    );
  }

  async function addUploadedPhoto() {
    const photo = buildRecord('photo');
    await pushRecords(photo);
    await uploadPhoto(photo.id);
    return photo;
  }

  beforeEach(async () => {
    cleanups = [];
    photoFiles = createMemoryPhotoFiles();
    api = createApi(photoFiles);
    options = await signInNewUser();
  });

  afterEach(() => Promise.all(cleanups.map(cleanup => cleanup())));

  describe('sign-in', () => {
    test('an address and a code are accepted as people type them', async () => {
      const { email, code } = await requestCode();

      const typedOptions = await verifyCode(
        ` ${email.toUpperCase()} `,
        `${code.slice(0, 3)} ${code.slice(3)}`,
      );

      expect(await api.pushRecords([], typedOptions)).toEqual([]);
    });

    test('a malformed address is rejected with a message', async () => {
      await expect(api.requestCode('keeper')).rejects.toMatchObject({
        kind: 'rejected',
        code: 'invalid_email',
        serverMessage: expect.any(String),
      });
    });

    test('a wrong code is unauthorised', async () => {
      const { email, code } = await requestCode();

      await expect(
        api.verifyCode(email, code === '000000' ? '000001' : '000000'),
      ).rejects.toMatchObject({ kind: 'unauthorised', code: 'wrong_code' });
    });

    test('a code is single use', async () => {
      const { email, code } = await requestCode();
      await verifyCode(email, code);

      await expect(api.verifyCode(email, code)).rejects.toMatchObject({
        kind: 'unauthorised',
        code: 'code_expired',
      });
    });

    test('a second code within a minute is rate limited, with its wait', async () => {
      const { email } = await requestCode();

      await expect(api.requestCode(email)).rejects.toMatchObject({
        kind: 'rateLimited',
        retryAfterSeconds: expect.any(Number),
      });
    });

    test('a bad token is unauthorised', async () => {
      await expect(api.pullRecords(0, { token: 'bad' })).rejects.toMatchObject({
        kind: 'unauthorised',
      });
    });
  });

  describe('records', () => {
    test('a record of every type is pulled as it was pushed', async () => {
      const records = RECORD_TYPES.map(type => buildRecord(type));

      await pushRecords(...records);

      expect(await pullRecords()).toEqual(records);
    });

    test('a later version is applied', async () => {
      const hen = buildRecord('hen');
      const edited = editRecord(hen, LATER, { name: 'Clover' });
      await pushRecords(hen);

      expect(await pushRecords(edited)).toEqual(['applied']);
      expect(await pullRecords()).toEqual([edited]);
    });

    test.each([
      ['earlier', EARLIER],
      ['simultaneous', LATER],
    ])(
      'a version that is %s is stale, and the winner is pulled again',
      async (_, updatedAt) => {
        const hen = editRecord(buildRecord('hen'), LATER);
        await pushRecords(hen);
        const { cursor } = await api.pullRecords(0, options);

        expect(
          await pushRecords(editRecord(hen, updatedAt, { name: 'Clover' })),
        ).toEqual(['stale']);
        expect(await pullRecords(cursor)).toEqual([hen]);
      },
    );

    test('a repeated push gives the next pull nothing', async () => {
      const hen = buildRecord('hen');
      await pushRecords(hen);
      const { cursor } = await api.pullRecords(0, options);

      await pushRecords(hen);

      expect(await api.pullRecords(cursor, options)).toEqual({
        records: [],
        cursor,
        hasMore: false,
      });
    });

    test.each([
      ['hen', 'stale'],
      ['photo', 'stale'],
      ['eggRecord', 'applied'],
    ])('a later edit of a deleted %s is %s', async (type, status) => {
      const record = buildRecord(type);
      await pushRecords(toTombstone(record, EARLIER));

      expect(await pushRecords(editRecord(record, LATER))).toEqual([status]);
    });

    test("a hen's tombstone is applied over a later edit", async () => {
      const hen = editRecord(buildRecord('hen'), LATER);
      await pushRecords(hen);

      expect(await pushRecords(toTombstone(hen, EARLIER))).toEqual(['applied']);
    });

    test.each([
      ['a NUL character', 'a\u0000b'],
      ['an unpaired surrogate', 'a\ud800b'],
      ['more than 16 KB', 'a'.repeat(17_000)],
    ])('a record with %s is invalid and blocks no other', async (_, note) => {
      const hen = buildRecord('hen');

      expect(await pushRecords(buildRecord('hen', { note }), hen)).toEqual([
        'invalid',
        'applied',
      ]);
      expect(await pullRecords()).toEqual([hen]);
    });

    test('a push of more than 500 records is rejected', async () => {
      const records = Array.from({ length: 501 }, () => buildRecord('hen'));

      await expect(pushRecords(...records)).rejects.toMatchObject({
        kind: 'rejected',
      });
    });

    test('a page holds 2,000 records, and its cursor leads to the rest', async () => {
      for (const length of [500, 500, 500, 500, 1]) {
        await pushRecords(
          ...Array.from({ length }, () => buildRecord('coopLog')),
        );
      }

      const page = await api.pullRecords(0, options);

      expect([page.records.length, page.hasMore]).toEqual([2000, true]);
      expect(await pullRecords(page.cursor)).toHaveLength(1);
    });
  });

  describe('photos', () => {
    test('a photo is downloaded byte for byte', async () => {
      const { id } = await addUploadedPhoto();

      const uri = await api.downloadPhoto(id, options);

      expect(await photoFiles.readBase64(uri)).toBe(JPEG_BASE64);
    });

    test("the remoteId is the photo's id", async () => {
      const photo = buildRecord('photo');
      await pushRecords(photo);

      expect(await uploadPhoto(photo.id)).toBe(photo.id);
    });

    test('an upload without a photo record is not found', async () => {
      await expect(uploadPhoto(createRecordId())).rejects.toMatchObject({
        kind: 'notFound',
      });
    });

    test("a photo's tombstone deletes its file", async () => {
      const photo = await addUploadedPhoto();

      await pushRecords(toTombstone(photo, LATER));

      await expect(api.downloadPhoto(photo.id, options)).rejects.toMatchObject({
        kind: 'notFound',
      });
    });
  });

  describe('accounts', () => {
    test("a user sees none of another's records and photos", async () => {
      const { id } = await addUploadedPhoto();

      options = await signInNewUser();

      expect(await pullRecords()).toEqual([]);
      await expect(api.downloadPhoto(id, options)).rejects.toMatchObject({
        kind: 'notFound',
      });
    });

    test("a deleted user's token can only repeat the deletion", async () => {
      await api.deleteAccountData(options);

      await expect(api.deleteAccountData(options)).resolves.toBeUndefined();
      await expect(pullRecords()).rejects.toMatchObject({
        kind: 'unauthorised',
      });
    });
  });

  test("a push notifies the user's other phone and not its sender", async () => {
    const otherApi = createApi(createMemoryPhotoFiles());
    const socket = await connectSocket(api, options.token);
    const otherSocket = await connectSocket(otherApi, options.token);
    cleanups.push(socket.close, otherSocket.close);

    await pushRecords(buildRecord('hen'));
    await otherSocket.firstEvent;
    // The round trip gives an event to the sender time to arrive.
    await pullRecords();

    expect([socket.eventCount, otherSocket.eventCount]).toEqual([0, 1]);
  });
}
