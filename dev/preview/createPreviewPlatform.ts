import type { AppPlatform } from '../../src/platform/appPlatform';
import { createBrowserBackup } from './browserBackup';
import { browserCamera } from './browserCamera';
import { openBrowserDatabase } from './browserDatabase';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserPdfExporter } from './browserPdfExporter';
import {
  browserImageResizer,
  browserPhotoFiles,
  browserPhotoLibrary,
} from './browserPhotos';
import { getPreviewSettings, updatePreviewSettings } from './previewSettings';

export function createPreviewPlatform(): AppPlatform {
  return {
    openSqlConnection: openBrowserDatabase,
    clock: {
      now: () => new Date(Date.now() + getPreviewSettings().clockOffsetMs),
    },
    photoFiles: browserPhotoFiles,
    imageResizer: browserImageResizer,
    camera: browserCamera,
    photoLibrary: browserPhotoLibrary,
    DateTimePicker: BrowserDateTimePicker,
    // Stands in for a keeper who grants both permissions in the phone's settings.
    openSystemSettings: async () =>
      updatePreviewSettings({ isCameraDenied: false, isLibraryDenied: false }),
    pdfExporter: browserPdfExporter,
    ...createBrowserBackup(),
  };
}
