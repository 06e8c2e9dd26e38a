import Resizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../imageResizer';

/** Added to the EXIF orientation, which the library applies by itself. */
const ROTATION_DEGREES = 0;
/** Null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
/** Metadata can hold the GPS position of the keeper's home. */
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resize(sourceUri, { maxEdge, quality }) {
    const { uri, width, height } = await Resizer.createResizedImage(
      sourceUri,
      maxEdge,
      maxEdge,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, width, height };
  },
};
