import type { BackupApi } from '../../src/api/backupApi';
import { BackupApiError } from '../../src/api/backupApiError';
import { SLOW_RESPONSE_MS } from '../standIns/memoryBackupApi';
import { createUnauthorisedError } from '../standIns/memoryBackupServer';
import { getPreviewSettings } from './previewSettings';

function wrapRequest<Args extends unknown[], Result>(
  request: (...args: Args) => Promise<Result>,
  { sendsToken } = { sendsToken: true },
): (...args: Args) => Promise<Result> {
  return async (...args) => {
    const { networkFailure } = getPreviewSettings();
    if (networkFailure === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    } else if (networkFailure === 'offline' || networkFailure === 'server') {
      throw new BackupApiError(networkFailure);
    } else if (networkFailure === 'unauthorised' && sendsToken) {
      throw createUnauthorisedError();
    }
    return request(...args);
  };
}

/** Applies the preview setting `networkFailure` to each call of `api`. */
export function withNetworkFailures(api: BackupApi): BackupApi {
  return {
    requestCode: wrapRequest(api.requestCode, { sendsToken: false }),
    verifyCode: wrapRequest(api.verifyCode, { sendsToken: false }),
    pushRecords: wrapRequest(api.pushRecords),
    pullRecords: wrapRequest(api.pullRecords),
    uploadPhoto: wrapRequest(api.uploadPhoto),
    downloadPhoto: wrapRequest(api.downloadPhoto),
    deleteAccountData: wrapRequest(api.deleteAccountData),
    subscribeToChanges: (token, listener) =>
      api.subscribeToChanges(token, () => {
        if (getPreviewSettings().networkFailure !== 'offline') {
          listener();
        }
      }),
  };
}
