import BlobUtil from 'react-native-blob-util';
import {
  files,
  resetFileSystem,
} from '../../../test/support/fakeReactNativeFs';
import { convertUriToPath, isTemporaryUri } from './fileSystem';
import { photoTransfer } from './photoTransfer';

jest.mock('react-native-fs', () =>
  require('../../../test/support/fakeReactNativeFs'),
);
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fetch: jest.fn(),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
}));

const REQUEST = {
  url: 'https://backup.example/media/1',
  headers: { Authorization: 'Bearer token' },
  timeoutMs: 15_000,
};

/** Makes the next request return a cancellable task. A download creates its file whatever the outcome. */
function mockTask(outcome) {
  const task = Object.assign(outcome, { cancel: jest.fn() });
  jest.mocked(BlobUtil.fetch).mockReturnValue(task);
  jest.mocked(BlobUtil.config).mockImplementation(({ path }) => {
    files.set(path, 'response body');
    return BlobUtil;
  });
  return task;
}

function mockResponse(status, body = '') {
  mockTask(Promise.resolve({ info: () => ({ status }), text: () => body }));
}

const uploadPhoto = () => photoTransfer.upload(REQUEST, 'file:///photos/1.jpg');
const downloadPhoto = () => photoTransfer.download(REQUEST);

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystem();
});

afterEach(() => jest.useRealTimers());

test('uploads the file as the body of a PUT request', async () => {
  mockResponse(200);
  await uploadPhoto();
  expect(BlobUtil.fetch).toHaveBeenLastCalledWith(
    'PUT',
    REQUEST.url,
    REQUEST.headers,
    'ReactNativeBlobUtil-file:///photos/1.jpg',
  );
});

test.each([200, 401, 500])(
  'returns the upload status %i with its body',
  async status => {
    mockResponse(status, '{}');
    expect(await uploadPhoto()).toEqual({ status, body: '{}' });
  },
);

test('downloads with a GET request', async () => {
  mockResponse(200);
  await downloadPhoto();
  expect(BlobUtil.fetch).toHaveBeenLastCalledWith(
    'GET',
    REQUEST.url,
    REQUEST.headers,
  );
});

test('downloads into a temporary file', async () => {
  mockResponse(200);
  const { temporaryUri } = await downloadPhoto();
  expect(isTemporaryUri(temporaryUri)).toBe(true);
  expect(files.get(convertUriToPath(temporaryUri))).toBe('response body');
});

test('keeps no file for an error status', async () => {
  mockResponse(404);
  expect(await downloadPhoto()).toEqual({ status: 404, temporaryUri: null });
  expect(files.size).toBe(0);
});

test('keeps no file after an interrupted download', async () => {
  mockTask(Promise.reject(new Error('Download interrupted.')));
  await expect(downloadPhoto()).rejects.toThrow('Download interrupted.');
  expect(files.size).toBe(0);
});

test.each([
  ['upload', uploadPhoto],
  ['download', downloadPhoto],
])('cancels a stalled %s at the timeout', async (_name, startTransfer) => {
  const task = mockTask(new Promise(() => {}));
  const result = startTransfer();
  jest.advanceTimersByTime(REQUEST.timeoutMs);
  await expect(result).rejects.toThrow('timed out after 15000 ms');
  expect(task.cancel).toHaveBeenCalledTimes(1);
});
