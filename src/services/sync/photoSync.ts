import { hasErrorKind } from '../../api/backupApiError';
import {
  findPhotoUri,
  getPhotoFileName,
  removePhotoFiles,
} from '../photoService';
import type { ServiceContext } from '../serviceContext';
import { sendCancellable, type CycleContext } from './cycleContext';

export interface PhotoStatus {
  id: string;
  dirty: boolean;
  hasFile: boolean;
  /** The phone has the file, and the server is not known to have it. */
  needsUpload: boolean;
}

/** Lists the live photos, hens' portraits first and newest first. */
export async function listPhotoStatuses({
  database,
  photoFiles,
}: ServiceContext): Promise<PhotoStatus[]> {
  const photos = await database
    .selectFrom('photo')
    .select(['id', 'dirty', 'remoteId'])
    .orderBy('ownerType')
    .orderBy('takenAt', 'desc')
    .execute();
  const fileNames = new Set(await photoFiles.listFileNames());
  return photos.map(({ id, dirty, remoteId }) => {
    const hasFile = fileNames.has(getPhotoFileName(id));
    return { id, dirty, hasFile, needsUpload: hasFile && remoteId === null };
  });
}

/** Leaves `updatedAt` and `dirty` unchanged. Resolves to false if the photo has been deleted. */
async function storeRemoteId(
  { database }: ServiceContext,
  photoId: string,
  remoteId: string,
): Promise<boolean> {
  const rows = await database
    .updateTable('photo')
    .set({ remoteId })
    .where('id', '=', photoId)
    .returning('id')
    .execute();
  return rows.length > 0;
}

async function uploadPhoto(
  context: CycleContext,
  photoId: string,
): Promise<void> {
  const fileUri = await findPhotoUri(context, photoId);
  if (fileUri !== null) {
    const remoteId = await sendCancellable(context, options =>
      context.backupApi.uploadPhoto(photoId, fileUri, options),
    );
    await storeRemoteId(context, photoId, remoteId);
  }
}

/** A photo that the server refuses is skipped until the next cycle. */
export async function uploadPhotos(
  context: CycleContext,
): Promise<{ isPhotoQuotaExceeded: boolean }> {
  // The server takes a file only after its record, so a dirty photo waits for the next push.
  const photos = (await listPhotoStatuses(context)).filter(
    photo => photo.needsUpload && !photo.dirty,
  );
  for (const { id } of photos) {
    try {
      await uploadPhoto(context, id);
    } catch (error) {
      if (!hasErrorKind(error, 'notFound', 'rejected')) {
        throw error;
      }
      if (error.code === 'photo_quota_exceeded') {
        return { isPhotoQuotaExceeded: true };
      }
    }
  }
  return { isPhotoQuotaExceeded: false };
}

async function downloadPhoto(
  context: CycleContext,
  photoId: string,
): Promise<void> {
  const { backupApi, photoFiles } = context;
  const temporaryUri = await sendCancellable(
    context,
    options => backupApi.downloadPhoto(photoId, options),
    lateUri => photoFiles.removeTemporary(lateUri),
  );
  try {
    await photoFiles.moveIn(temporaryUri, getPhotoFileName(photoId));
  } catch (error) {
    await photoFiles.removeTemporary(temporaryUri);
    throw error;
  }
  // The server addresses a file by its photo's id.
  if (await storeRemoteId(context, photoId, photoId)) {
    context.onDataChanged();
  } else {
    await removePhotoFiles(context, [photoId]);
  }
}

/** A photo whose file the server lacks is skipped until the next cycle. */
export async function downloadPhotos(context: CycleContext): Promise<void> {
  const photos = await listPhotoStatuses(context);
  const missingPhotos = photos.filter(photo => !photo.hasFile);
  for (const [index, { id }] of missingPhotos.entries()) {
    context.onProgress?.({
      phase: 'photos',
      completedCount: photos.length - missingPhotos.length + index,
      totalCount: photos.length,
    });
    try {
      await downloadPhoto(context, id);
    } catch (error) {
      if (!hasErrorKind(error, 'notFound')) {
        throw error;
      }
    }
  }
}
