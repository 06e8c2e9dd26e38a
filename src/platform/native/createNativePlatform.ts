import { Linking, Platform } from 'react-native';
import { backupServerUrl } from '../../../app.json';
import { createHttpBackupApi } from '../../api/httpBackupApi';
import type { AppPlatform } from '../appPlatform';
import { systemClock } from '../clock';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { camera } from './camera';
import { imageResizer } from './imageResizer';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createNetworkStatus } from './networkStatus';
import { pdfExporter } from './pdfExporter';
import { photoFiles } from './photoFiles';
import { photoLibrary } from './photoLibrary';
import { photoTransfer } from './photoTransfer';
import { openSqlConnection } from './sqlConnection';
import { tokenStore } from './tokenStore';

export function createNativePlatform(): AppPlatform {
  return {
    openSqlConnection,
    clock: systemClock,
    photoFiles,
    imageResizer,
    camera,
    photoLibrary,
    DateTimePicker:
      Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    openSystemSettings: () => Linking.openSettings(),
    pdfExporter,
    tokenStore,
    networkStatus: createNetworkStatus(),
    backupApi: createHttpBackupApi({ baseUrl: backupServerUrl, photoTransfer }),
  };
}
