import type { ComponentType } from 'react';
import type { BackupApi } from '../api/backupApi';
import type { CameraAdapter } from './camera';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './dateTimePicker';
import type { ImageResizer } from './imageResizer';
import type { NetworkStatus } from './networkStatus';
import type { PdfExporter } from './pdfExporter';
import type { PhotoFiles } from './photoFiles';
import type { PhotoLibrary } from './photoLibrary';
import type { SqlConnection } from './sqlConnection';
import type { TokenStore } from './tokenStore';

/** Every device capability that the app uses. The entry point hands it to `App`. */
export interface AppPlatform {
  openSqlConnection(): Promise<SqlConnection>;
  clock: Clock;
  photoFiles: PhotoFiles;
  imageResizer: ImageResizer;
  camera: CameraAdapter;
  photoLibrary: PhotoLibrary;
  /** Opens when mounted and calls exactly one of `onConfirm` and `onDismiss`. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  openSystemSettings(): Promise<void>;
  pdfExporter: PdfExporter;
  tokenStore: TokenStore;
  networkStatus: NetworkStatus;
  backupApi: BackupApi;
}
