import { findPhotoUri } from '../photoService';
import type { ReportJob } from './reportContext';

/** All the photos of one report together hold at most this many pixels. */
export const PIXEL_BUDGET = 30_000_000;
/** Over 300 dpi at the largest printed size. */
const MAX_EDGE = 600;
const JPEG_QUALITY = 60;

export function choosePhotoEdge(photoCount: number): number {
  return Math.min(MAX_EDGE, Math.floor(Math.sqrt(PIXEL_BUDGET / photoCount)));
}

/** Resolves to a downscaled copy, or to null if the photo's file is missing or cannot be decoded. */
export async function readPhotoDataUri(
  job: ReportJob,
  photoId: string,
): Promise<string | null> {
  const sourceUri = await findPhotoUri(job, photoId);
  if (sourceUri === null) {
    return null;
  }
  const resized = await job.imageResizer
    .resize(sourceUri, { maxEdge: job.photoEdge, quality: JPEG_QUALITY })
    .catch(() => null);
  if (resized === null) {
    return null;
  }
  const { uri } = resized;
  try {
    return `data:image/jpeg;base64,${await job.photoFiles.readBase64(uri)}`;
  } finally {
    await job.photoFiles.removeTemporary(uri);
  }
}
