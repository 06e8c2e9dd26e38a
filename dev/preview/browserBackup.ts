import { del, get, set } from 'idb-keyval';
import { createHttpBackupApi } from '../../src/api/httpBackupApi';
import type { AppPlatform } from '../../src/platform/appPlatform';
import { createFetchPhotoTransfer } from '../standIns/fetchPhotoTransfer';
import { readBase64 } from './browserPhotos';
import { withNetworkFailures } from './networkFailures';
import {
  getPreviewSettings,
  subscribeToPreviewSettings,
} from './previewSettings';

const TOKEN_KEY = 'token';

const photoTransfer = createFetchPhotoTransfer({
  readBase64,
  writeTemporary: base64 => `data:image/jpeg;base64,${base64}`,
});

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
