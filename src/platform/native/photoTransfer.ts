import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import uuid from 'react-native-uuid';
import type { PhotoTransfer } from '../photoTransfer';
import {
  convertPathToUri,
  convertUriToPath,
  getTemporaryPath,
  removeFile,
} from './fileSystem';
import { applyTimeout } from './timeout';

/** Replaces the library's `timeout` option, which on Android does not apply to reading a download. */
async function waitForResponse(
  task: StatefulPromise<FetchBlobResponse>,
  timeoutMs: number,
): Promise<FetchBlobResponse> {
  try {
    return await applyTimeout(task, timeoutMs, 'Photo transfer');
  } catch (error) {
    task.cancel();
    throw error;
  }
}

export const photoTransfer: PhotoTransfer = {
  async upload({ url, headers, timeoutMs }, fileUri) {
    const body = BlobUtil.wrap(convertUriToPath(fileUri));
    const response = await waitForResponse(
      BlobUtil.fetch('PUT', url, headers, body),
      timeoutMs,
    );
    return { status: response.info().status, body: await response.text() };
  },

  async download({ url, headers, timeoutMs }) {
    // The `fileCache` option would write to the document directory.
    const path = getTemporaryPath(`${uuid.v4()}.jpg`);
    try {
      const response = await waitForResponse(
        BlobUtil.config({ path }).fetch('GET', url, headers),
        timeoutMs,
      );
      const { status } = response.info();
      if (status === 200) {
        return { status, temporaryUri: convertPathToUri(path) };
      }
      await removeFile(path);
      return { status, temporaryUri: null };
    } catch (error) {
      await removeFile(path);
      throw error;
    }
  },
};
