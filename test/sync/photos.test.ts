import { deleteRecord } from '../../src/services/deletionService';
import { addHen, createTestPhoto } from '../support/records';
import { failWith, runBeforeResponse } from './support/faults';
import {
  listRequestNames,
  replaceHenPhoto,
  setUpSyncFixture,
} from './support/fixture';
import { readPhotoFiles, readRows } from './support/journal';

const fixture = setUpSyncFixture();
const CONTENT = 'Y29tYg==';

async function addPairWithPhoto() {
  const pair = await fixture.addPhonePair();
  const photoId = await replaceHenPhoto(pair.first, pair.henId, CONTENT);
  return { ...pair, photoId };
}

test('a photo reaches the other phone with the same content', async () => {
  const { second, photoId } = await addPairWithPhoto();

  await fixture.syncAndExpectConverged();

  expect(readPhotoFiles(second)).toEqual({ [photoId]: CONTENT });
});

test('an upload sets remoteId and leaves updatedAt unchanged', async () => {
  const { first, photoId } = await addPairWithPhoto();
  const [{ updatedAt }] = await readRows(first, 'photo');

  await first.sync();

  expect(await readRows(first, 'photo')).toMatchObject([
    { remoteId: photoId, updatedAt, dirty: false },
  ]);
});

test('a photo is uploaded once, and not by the phone that downloaded it', async () => {
  const { first, second } = await addPairWithPhoto();

  await fixture.syncAndExpectConverged();

  const names = [first, second].flatMap(listRequestNames);
  expect(names.filter(name => name === 'uploadPhoto')).toHaveLength(1);
});

test('a photo counts as waiting until its upload succeeds', async () => {
  const { first } = await addPairWithPhoto();
  first.interceptNext('uploadPhoto', failWith('offline'));

  await first.sync();

  expect(await first.backup.countPending()).toMatchObject({
    waitingRecordCount: 0,
    waitingPhotoCount: 1,
  });
});

test('a photo whose file is missing fails no cycle and is not waiting', async () => {
  const { first, photoId } = await addPairWithPhoto();
  await first.files.remove(`${photoId}.jpg`);

  await first.sync();

  expect(first.getState().status).toBe('idle');
  expect((await first.backup.countPending()).waitingPhotoCount).toBe(0);
});

test('a photo that the server lacks is downloaded in a later cycle', async () => {
  const { first, second, photoId } = await addPairWithPhoto();
  first.interceptNext('uploadPhoto', failWith('offline'));
  await first.sync();
  await second.sync();
  expect(second.getState().status).toBe('idle');

  await first.sync();
  await second.sync();

  expect(readPhotoFiles(second)).toEqual({ [photoId]: CONTENT });
});

test.each(['rejected', 'notFound'])(
  'an upload that fails as %s does not block the next photo',
  async kind => {
    const { first } = await addPairWithPhoto();
    await addHen(first, { photo: await createTestPhoto(first) });
    first.interceptNext('uploadPhoto', failWith(kind));

    await first.sync();

    expect(fixture.getAccount().photos.size).toBe(1);
  },
);

test('an exceeded photo quota ends the uploads and is reported', async () => {
  const { first } = await addPairWithPhoto();
  await addHen(first, { photo: await createTestPhoto(first) });
  first.interceptNext(
    'uploadPhoto',
    failWith('rejected', { code: 'photo_quota_exceeded' }),
  );

  await first.sync();

  expect(first.getState().isPhotoQuotaExceeded).toBe(true);
  expect((await first.backup.countPending()).waitingPhotoCount).toBe(2);
});

test('a replaced photo is removed from the server and the other phone', async () => {
  const { first, second, henId } = await addPairWithPhoto();
  await fixture.syncAndExpectConverged();
  const newId = await replaceHenPhoto(first, henId);

  await fixture.syncAndExpectConverged();

  expect(Object.keys(readPhotoFiles(second))).toEqual([newId]);
});

test('a photo deleted during its download leaves no file', async () => {
  const { first, second, henId } = await addPairWithPhoto();
  await first.sync();
  second.interceptNext(
    'downloadPhoto',
    runBeforeResponse(() => deleteRecord(second, { type: 'hen', id: henId })),
  );

  await second.sync();

  expect(second.files.contents.size).toBe(0);
});

test("a cycle that deletes photos keeps an open form's draft", async () => {
  const { first, second, henId } = await addPairWithPhoto();
  await fixture.syncAndExpectConverged();
  const draft = await createTestPhoto(second);
  await deleteRecord(first, { type: 'hen', id: henId });
  await first.sync();

  await second.sync();

  expect(Object.keys(readPhotoFiles(second))).toEqual([draft.id]);
});
