import RNFS from 'react-native-fs';
import {
  directories,
  files,
  resetFileSystem,
  TEMPORARY_DIRECTORY,
} from '../../../test/support/fakeReactNativeFs';
import { photoFiles } from './photoFiles';

jest.mock('react-native-fs', () =>
  require('../../../test/support/fakeReactNativeFs'),
);

const PHOTO_DIRECTORY = `${RNFS.DocumentDirectoryPath}/photos`;

function createFile(path, content = 'jpeg') {
  files.set(path, content);
  return encodeURI(`file://${path}`);
}

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

test('finds a stored photo as a file URI', async () => {
  await photoFiles.moveIn(createFile(`${TEMPORARY_DIRECTORY}/a.jpg`), 'b.jpg');
  expect(await photoFiles.findUri('b.jpg')).toBe(
    `file://${PHOTO_DIRECTORY}/b.jpg`,
  );
});

test('finds no URI for a missing photo', async () => {
  expect(await photoFiles.findUri('missing.jpg')).toBeNull();
});

test('replaces a photo of the same name', async () => {
  createFile(`${PHOTO_DIRECTORY}/b.jpg`, 'old');
  await photoFiles.moveIn(
    createFile(`${TEMPORARY_DIRECTORY}/a.jpg`, 'new'),
    'b.jpg',
  );
  expect([...files]).toEqual([[`${PHOTO_DIRECTORY}/b.jpg`, 'new']]);
});

test('excludes the photo directory from iOS backups', async () => {
  await photoFiles.moveIn(createFile(`${TEMPORARY_DIRECTORY}/a.jpg`), 'b.jpg');
  expect(directories.get(PHOTO_DIRECTORY)).toEqual({
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('lists no files on a fresh install', async () => {
  expect(await photoFiles.listFileNames()).toEqual([]);
});

test('lists the names of stored photos', async () => {
  createFile(`${PHOTO_DIRECTORY}/b.jpg`);
  expect(await photoFiles.listFileNames()).toEqual(['b.jpg']);
});

test('removes a stored photo', async () => {
  createFile(`${PHOTO_DIRECTORY}/b.jpg`);
  await photoFiles.remove('b.jpg');
  expect(files.size).toBe(0);
});

test('resolves when the photo to remove is missing', async () => {
  await expect(photoFiles.remove('missing.jpg')).resolves.toBeUndefined();
});

test('rejects when an existing photo cannot be removed', async () => {
  createFile(`${PHOTO_DIRECTORY}/b.jpg`);
  jest.spyOn(RNFS, 'unlink').mockRejectedValue(new Error('EACCES'));
  await expect(photoFiles.remove('b.jpg')).rejects.toThrow('EACCES');
});

test('reads a percent-encoded URI as base64', async () => {
  const uri = createFile(`${TEMPORARY_DIRECTORY}/my hen.jpg`, 'hen');
  expect(await photoFiles.readBase64(uri)).toBe('aGVu');
});

describe('removeTemporary', () => {
  test.each([
    `file://${TEMPORARY_DIRECTORY}/a.jpg`,
    `file:///private${TEMPORARY_DIRECTORY}/a.jpg`,
    `file://${RNFS.CachesDirectoryPath}/a.jpg`,
  ])('removes %s', async uri => {
    createFile(uri.replace(/^file:\/\/(\/private)?/, ''));
    await photoFiles.removeTemporary(uri);
    expect(files.size).toBe(0);
  });

  test.each([
    'file:///storage/emulated/0/DCIM/Camera/hen.jpg',
    'content://media/picker/0/media/42',
    `file://${PHOTO_DIRECTORY}/b.jpg`,
    `file://${TEMPORARY_DIRECTORY}/`,
    `file://${TEMPORARY_DIRECTORY}-other/hen.jpg`,
    `file://${TEMPORARY_DIRECTORY}/../Documents/photos/b.jpg`,
    `file://${TEMPORARY_DIRECTORY}/%2E%2E/Documents/photos/b.jpg`,
  ])('keeps %s', async uri => {
    const unlink = jest.spyOn(RNFS, 'unlink');
    await photoFiles.removeTemporary(uri);
    expect(unlink).not.toHaveBeenCalled();
  });
});
