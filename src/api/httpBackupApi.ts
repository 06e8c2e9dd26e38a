import type { Socket } from 'socket.io-client';
import type { PhotoTransfer, TransferRequest } from '../platform/photoTransfer';
import type { BackupApi, Credentials, PullPage } from './backupApi';
import { BackupApiError } from './backupApiError';
import {
  assertNoContent,
  createResponseError,
  parseResponse,
  REQUEST_TIMEOUT_MS,
  sendRequest,
} from './httpClient';
import { openLiveSocket } from './liveUpdates';
import type { paths } from './schema.generated';
import type { ServerSchemas } from './syncRecord';

export interface HttpBackupApiOptions {
  /** The server's address, which may end in a path prefix. */
  baseUrl: string;
  photoTransfer: PhotoTransfer;
}

/** `PhotoTransfer` does not distinguish a timeout from a lost connection. */
function throwOfflineError(): never {
  throw new BackupApiError('offline');
}

/** Makes no request and opens no socket until a method is called. */
export function createHttpBackupApi({
  baseUrl,
  photoTransfer,
}: HttpBackupApiOptions): BackupApi {
  const rootUrl = baseUrl.replace(/\/+$/, '');
  let latestSocket: Socket | undefined;

  function buildUrl(path: keyof paths): string {
    return rootUrl + path;
  }

  function buildHeaders(token: string): Record<string, string> {
    // The server sends no `recordsChanged` event to the socket that caused the change.
    const socketId = latestSocket?.id;
    return {
      Authorization: `Bearer ${token}`,
      ...(socketId && { 'X-Socket-Id': socketId }),
    };
  }

  function buildTransfer(photoId: string, token: string): TransferRequest {
    return {
      url: buildUrl('/media/{photoId}').replace(
        '{photoId}',
        encodeURIComponent(photoId),
      ),
      headers: buildHeaders(token),
      timeoutMs: REQUEST_TIMEOUT_MS,
    };
  }

  return {
    async requestCode(email) {
      const response = await sendRequest({
        method: 'POST',
        url: buildUrl('/auth/code'),
        data: { email } satisfies ServerSchemas['CodeRequest'],
      });
      assertNoContent(response);
    },

    async verifyCode(email, code) {
      const response = await sendRequest({
        method: 'POST',
        url: buildUrl('/auth/verify'),
        data: { email, code } satisfies ServerSchemas['VerifyRequest'],
      });
      return parseResponse<Credentials>(response);
    },

    async pushRecords(records, { token, signal }) {
      const response = await sendRequest({
        method: 'POST',
        url: buildUrl('/sync/push'),
        data: { records },
        headers: buildHeaders(token),
        signal,
      });
      return parseResponse<ServerSchemas['PushResponse']>(response).results;
    },

    async pullRecords(cursor, { token, signal }) {
      const response = await sendRequest({
        method: 'GET',
        url: buildUrl('/sync/pull'),
        params: { since: cursor },
        headers: buildHeaders(token),
        signal,
      });
      return parseResponse<PullPage>(response);
    },

    async uploadPhoto(photoId, fileUri, { token }) {
      const request = buildTransfer(photoId, token);
      request.headers['Content-Type'] = 'image/jpeg';
      const response = await photoTransfer
        .upload(request, fileUri)
        .catch(throwOfflineError);
      return parseResponse<ServerSchemas['UploadResponse']>(response).remoteId;
    },

    async downloadPhoto(photoId, { token }) {
      const { status, temporaryUri } = await photoTransfer
        .download(buildTransfer(photoId, token))
        .catch(throwOfflineError);
      if (temporaryUri === null) {
        throw createResponseError({ status });
      }
      return temporaryUri;
    },

    async deleteAccountData({ token, signal }) {
      const response = await sendRequest({
        method: 'DELETE',
        url: buildUrl('/account/data'),
        headers: buildHeaders(token),
        signal,
      });
      assertNoContent(response);
    },

    subscribeToChanges(token, listener) {
      const socket = openLiveSocket(rootUrl, token, listener);
      latestSocket = socket;
      return () => {
        socket.disconnect();
      };
    },
  };
}
