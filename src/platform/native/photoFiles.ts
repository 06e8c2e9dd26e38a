import RNFS from 'react-native-fs';
import type { PhotoFiles } from '../photoFiles';
import {
  convertPathToUri,
  convertUriToPath,
  createPrivateDirectory,
  isTemporaryUri,
  moveFile,
  removeFile,
} from './fileSystem';

const PHOTO_DIRECTORY = `${RNFS.DocumentDirectoryPath}/photos`;

function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

export const photoFiles: PhotoFiles = {
  async findUri(fileName) {
    const path = getPhotoPath(fileName);
    return (await RNFS.exists(path)) ? convertPathToUri(path) : null;
  },

  async listFileNames() {
    await createPrivateDirectory(PHOTO_DIRECTORY);
    const entries = await RNFS.readDir(PHOTO_DIRECTORY);
    return entries.map(entry => entry.name);
  },

  async moveIn(temporaryUri, fileName) {
    await createPrivateDirectory(PHOTO_DIRECTORY);
    await moveFile(convertUriToPath(temporaryUri), getPhotoPath(fileName));
  },

  remove: fileName => removeFile(getPhotoPath(fileName)),

  async removeTemporary(temporaryUri) {
    // On Android, the photo library can return the URI of the keeper's original.
    if (isTemporaryUri(temporaryUri)) {
      await removeFile(convertUriToPath(temporaryUri));
    }
  },

  readBase64: async uri => RNFS.readFile(convertUriToPath(uri), 'base64'),
};
