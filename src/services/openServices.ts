import { openDatabase } from '../database/openDatabase';
import type { AppPlatform } from '../platform/appPlatform';
import { removeOrphanedPhotoFiles } from './photoService';
import type { ServiceContext } from './serviceContext';

export async function openServices(
  platform: AppPlatform,
): Promise<ServiceContext> {
  const { clock, photoFiles, imageResizer } = platform;
  const database = await openDatabase(await platform.openSqlConnection());
  const context = { database, clock, photoFiles, imageResizer };
  // A failed clean-up must not keep the journal closed. It runs again at the next start.
  await Promise.allSettled([
    removeOrphanedPhotoFiles(context),
    platform.pdfExporter.removePdfs(),
  ]);
  return context;
}
