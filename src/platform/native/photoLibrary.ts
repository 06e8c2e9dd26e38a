import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '../photoLibrary';
import { removeTemporaryFiles } from './fileSystem';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** On Android, the library copies the photo into the cache twice, metadata included, and reports one copy. */
function removeUnreportedCopies(reportedUri: string): Promise<void> {
  return removeTemporaryFiles(
    fileName =>
      fileName.startsWith(ANDROID_COPY_PREFIX) &&
      !reportedUri.endsWith(`/${fileName}`),
  );
}

export const photoLibrary: PhotoLibrary = {
  async pickPhoto() {
    // Without `includeExtra`, the system picker needs no permission.
    const { didCancel, errorCode, errorMessage, assets } =
      await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    const temporaryUri = assets?.[0]?.uri;
    if (!temporaryUri) {
      throw new Error(
        `launchImageLibrary returned no photo: errorCode=${errorCode}, errorMessage=${errorMessage}`,
      );
    }
    await removeUnreportedCopies(temporaryUri);
    return { status: 'picked', temporaryUri };
  },
};
