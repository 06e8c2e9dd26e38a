import type { PhotoTransfer } from '../../src/platform/photoTransfer';
import type { MemoryPhotoFiles } from './memoryPhotoFiles';

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(base64), character => character.charCodeAt(0));
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

/** Transfers stand-in photo files with `fetch`, in a browser or in Node. */
export function createFetchPhotoTransfer(
  photoFiles: Pick<MemoryPhotoFiles, 'readBase64' | 'writeTemporary'>,
): PhotoTransfer {
  return {
    async upload({ url, headers, timeoutMs }, fileUri) {
      const response = await fetch(url, {
        method: 'PUT',
        headers,
        body: decodeBase64(await photoFiles.readBase64(fileUri)),
        signal: AbortSignal.timeout(timeoutMs),
      });
      return { status: response.status, body: await response.text() };
    },

    async download({ url, headers, timeoutMs }) {
      const response = await fetch(url, {
        headers,
        signal: AbortSignal.timeout(timeoutMs),
      });
      const { status } = response;
      const bytes = new Uint8Array(await response.arrayBuffer());
      return {
        status,
        temporaryUri:
          status === 200
            ? photoFiles.writeTemporary(encodeBase64(bytes))
            : null,
      };
    },
  };
}
