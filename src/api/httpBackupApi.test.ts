import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { createHttpBackupApi } from './httpBackupApi';

// The contract suite covers the real server's responses. These tests cover proxies and broken connections.

const OPTIONS = { token: 'secret-token' };
const photoTransfer = {
  upload: () => Promise.reject(new Error('Connection lost')),
  download: () => Promise.reject(new Error('Connection lost')),
};

let server;

async function createApi(handleRequest, path = '') {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}${path}`;
  return createHttpBackupApi({ baseUrl, photoTransfer });
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test.each([200, 502])(
  'an HTML page with status %d is a server error',
  async status => {
    const api = await createApi((_, response) =>
      response.writeHead(status).end('<html></html>'),
    );

    await expect(api.pullRecords(0, OPTIONS)).rejects.toMatchObject({
      kind: 'server',
    });
    await expect(api.deleteAccountData(OPTIONS)).rejects.toMatchObject({
      kind: 'server',
    });
  },
);

test('a dropped connection is offline, and the error holds no token', async () => {
  const api = await createApi(request => request.socket.destroy());

  const error = await api.pullRecords(0, OPTIONS).catch(reason => reason);

  expect(error.kind).toBe('offline');
  expect(inspect(error, { depth: null })).not.toContain(OPTIONS.token);
});

test('a request times out after 15 seconds', async () => {
  const api = await createApi(() => jest.advanceTimersByTime(15_000));
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });

  await expect(api.pullRecords(0, OPTIONS)).rejects.toMatchObject({
    kind: 'timeout',
  });
});

test('an aborted request is cancelled', async () => {
  const abortController = new AbortController();
  const api = await createApi(() => abortController.abort());

  await expect(
    api.pullRecords(0, { ...OPTIONS, signal: abortController.signal }),
  ).rejects.toMatchObject({ kind: 'cancelled' });
});

test('a failed photo transfer is offline', async () => {
  const api = await createApi(() => {});

  await expect(api.downloadPhoto('id', OPTIONS)).rejects.toMatchObject({
    kind: 'offline',
  });
});

test('requests keep the path prefix of baseUrl', async () => {
  const api = await createApi(
    (request, response) => response.end(JSON.stringify(request.url)),
    '/backup/',
  );

  expect(await api.pullRecords(7, OPTIONS)).toBe('/backup/sync/pull?since=7');
});

test('the socket keeps the path prefix of baseUrl', async () => {
  const api = await createApi(() => {}, '/backup');
  const unsubscribe = api.subscribeToChanges(OPTIONS.token, () => {});

  const [request, socket] = await once(server, 'upgrade');
  unsubscribe();
  socket.destroy();

  expect(request.url).toMatch(/^\/backup\/socket\.io\/\?/);
});
