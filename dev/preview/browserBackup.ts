import { del, get, set } from 'idb-keyval';
import { createHttpBackupApi } from '../../src/api/httpBackupApi';
import type { AppPlatform } from '../../src/platform/appPlatform';
import type { PhotoTransfer } from '../../src/platform/photoTransfer';
import { readBlob } from './browserPhotos';
import { withNetworkFailures } from './networkFailures';
import {
  getPreviewSettings,
  subscribeToPreviewSettings,
} from './previewSettings';

const TOKEN_KEY = 'token';

const photoTransfer: PhotoTransfer = {
  async upload({ url, headers, timeoutMs }, fileUri) {
    const response = await fetch(url, {
      method: 'PUT',
      headers,
      body: await readBlob(fileUri),
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: response.status, body: await response.text() };
  },
  async download({ url, headers, timeoutMs }) {
    const response = await fetch(url, {
      headers,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return {
      status: response.status,
      temporaryUri: response.ok
        ? URL.createObjectURL(await response.blob())
        : null,
    };
  },
};

/** Talks to the real server through the preview's proxy. */
export function createBrowserBackup(): Pick<
  AppPlatform,
  'backupApi' | 'tokenStore' | 'networkStatus'
> {
  return {
    backupApi: withNetworkFailures(
      createHttpBackupApi({ baseUrl: window.location.origin, photoTransfer }),
    ),
    tokenStore: {
      readToken: async () => (await get<string>(TOKEN_KEY)) ?? null,
      writeToken: token => set(TOKEN_KEY, token),
      deleteToken: () => del(TOKEN_KEY),
    },
    networkStatus: {
      subscribe: listener =>
        subscribeToPreviewSettings(() =>
          listener(getPreviewSettings().networkFailure !== 'offline'),
        ),
    },
  };
}
