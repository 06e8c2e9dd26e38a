import { del, get, keys, set } from 'idb-keyval';
import type { ImageResizer } from '../../src/platform/imageResizer';
import type { PhotoFiles } from '../../src/platform/photoFiles';
import type { PhotoLibrary } from '../../src/platform/photoLibrary';
import { encodeBase64 } from '../standIns/fetchPhotoTransfer';
import { getPreviewSettings } from './previewSettings';

const KEY_PREFIX = 'photo:';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function readBase64(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await readBlob(uri)).arrayBuffer());
  return encodeBase64(bytes);
}

/** Photos are blobs in IndexedDB, and temporary files are object URLs. */
export const browserPhotoFiles: PhotoFiles = {
  async findUri(fileName) {
    const blob = await get<Blob>(KEY_PREFIX + fileName);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async listFileNames() {
    return (await keys<string>())
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length));
  },
  async moveIn(temporaryUri, fileName) {
    await set(KEY_PREFIX + fileName, await readBlob(temporaryUri));
    URL.revokeObjectURL(temporaryUri);
  },
  remove: fileName => del(KEY_PREFIX + fileName),
  removeTemporary: async temporaryUri => URL.revokeObjectURL(temporaryUri),
  readBase64,
};

export const browserImageResizer: ImageResizer = {
  async resize(sourceUri, { maxEdge, quality }) {
    const bitmap = await createImageBitmap(await readBlob(sourceUri));
    const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
    const [width, height] = [bitmap.width, bitmap.height].map(length =>
      Math.max(1, Math.round(length * scale)),
    );
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: quality / 100,
    });
    return { uri: URL.createObjectURL(blob), width, height };
  },
};

export const browserPhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    if (getPreviewSettings().isLibraryDenied) {
      return { status: 'denied' };
    }
    return new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
      });
      input.onchange = () =>
        resolve({
          status: 'picked',
          temporaryUri: URL.createObjectURL(input.files![0]),
        });
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.click();
    });
  },
};
