import { sql, type RawBuilder } from 'kysely';
import {
  createRecordId,
  insertRecord,
  tombstoneRecords,
} from '../database/recordStore';
import type { Photo } from '../domain/records';
import {
  runWrite,
  type ServiceContext,
  type WriteScope,
} from './serviceContext';

const RESIZE_OPTIONS = { maxEdge: 1600, quality: 80 };

type PhotoOwner = Pick<Photo, 'ownerType' | 'ownerId'>;

/** A file in the photo directory that has no record yet. */
export type DraftPhoto = Omit<Photo, keyof PhotoOwner>;

/** What a form does to its record's photo: a draft replaces it, null removes it, undefined keeps it. */
export type PhotoChange = DraftPhoto | null | undefined;

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

/** Selects the id of the owner's newest photo. */
export function selectPhotoId(
  ownerIdColumn: 'hen.id' | 'observation.id',
): RawBuilder<string | null> {
  return sql`(
    SELECT photo.id FROM photo WHERE photo.ownerId = ${sql.ref(ownerIdColumn)}
    ORDER BY photo.takenAt DESC, photo.id LIMIT 1
  )`;
}

export function findPhotoUri(
  { photoFiles }: ServiceContext,
  photoId: string,
): Promise<string | null> {
  return photoFiles.findUri(getPhotoFileName(photoId));
}

/** Resizes a camera or library image into the photo directory and removes the source file. */
export async function createDraftPhoto(
  { clock, imageResizer, photoFiles }: ServiceContext,
  temporaryUri: string,
): Promise<DraftPhoto> {
  try {
    const { uri, width, height } = await imageResizer.resize(
      temporaryUri,
      RESIZE_OPTIONS,
    );
    const id = createRecordId();
    await photoFiles.moveIn(uri, getPhotoFileName(id));
    return { id, width, height, takenAt: clock.now().toISOString() };
  } finally {
    await photoFiles.removeTemporary(temporaryUri);
  }
}

/** Removes the draft's file unless a save has given it a record. */
export async function discardDraftPhoto(
  context: ServiceContext,
  photoId: string,
): Promise<void> {
  const record = await context.database
    .selectFrom('photo')
    .select('id')
    .where('id', '=', photoId)
    .executeTakeFirst();
  if (!record) {
    await removePhotoFiles(context, [photoId]);
  }
}

/** Never rejects: the records are already deleted, and `removeOrphanedPhotoFiles` retries at the next start. */
export async function removePhotoFiles(
  { photoFiles }: ServiceContext,
  photoIds: string[],
): Promise<void> {
  await Promise.allSettled(
    photoIds.map(id => photoFiles.remove(getPhotoFileName(id))),
  );
}

/** Removes every file without a photo record. That includes drafts, so no form may be open. */
export async function removeOrphanedPhotoFiles({
  database,
  photoFiles,
}: ServiceContext): Promise<void> {
  const fileNames = await photoFiles.listFileNames();
  const photos = await database.selectFrom('photo').select('id').execute();
  const liveFileNames = new Set(
    photos.map(photo => getPhotoFileName(photo.id)),
  );
  await Promise.all(
    fileNames
      .filter(name => !liveFileNames.has(name))
      .map(name => photoFiles.remove(name)),
  );
}

/** Runs `writeOwner`, which returns the owner's id, and applies `change` in the same transaction. */
export async function runWriteWithPhoto(
  context: ServiceContext,
  ownerType: Photo['ownerType'],
  change: PhotoChange,
  writeOwner: (scope: WriteScope) => Promise<string>,
): Promise<string> {
  let replacedPhotoIds: string[] = [];
  const id = await runWrite(context, async scope => {
    const { transaction, now } = scope;
    const ownerId = await writeOwner(scope);
    if (change !== undefined) {
      replacedPhotoIds = await tombstoneRecords(
        transaction,
        'photo',
        sql`ownerId = ${ownerId}`,
        now,
      );
    }
    if (change) {
      await insertRecord(
        transaction,
        'photo',
        { ...change, ownerType, ownerId },
        now,
      );
    }
    return ownerId;
  });
  await removePhotoFiles(context, replacedPhotoIds);
  return id;
}
