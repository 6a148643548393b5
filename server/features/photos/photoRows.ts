import { toPhotoPath, type Photo } from '@domain/photos';
import { ApiError } from '@server/core/apiError';
import type { MemberWriteContext, ReadContext } from '@server/core/context';
import { createNotFoundError } from '@server/core/rowReads';
import { Created } from '@server/core/rowWrites';

export function getPhotoFileName({ db }: ReadContext, id: string): string {
  const fileName = db.queryValue<string>('SELECT file_name FROM photos WHERE id = ?', id);
  if (fileName === undefined) {
    throw createNotFoundError('photos', id);
  }
  return fileName;
}

/** A repeat by the uploader gets the stored photo, and `fileName` stays unreferenced. */
export function insertPhotoOnce(
  { caller, db, now, orgId }: MemberWriteContext,
  id: string,
  fileName: string,
): Created<Photo> | Photo {
  const path = toPhotoPath(id);
  const existingRow = db.queryRow<Omit<Photo, 'path'>>(
    'SELECT id, uploaded_at, uploaded_by FROM photos WHERE id = ?',
    id,
  );
  if (existingRow === undefined) {
    db.execute(
      `INSERT INTO main.photos (id, org_id, file_name, uploaded_by, uploaded_at)
       VALUES (@id, @orgId, @fileName, @memberId, @now)`,
      { fileName, id, memberId: caller.id, now, orgId },
    );
    return new Created({ id, path, uploaded_at: now, uploaded_by: caller.id });
  }
  if (existingRow.uploaded_by !== caller.id) {
    throw new ApiError('id_taken', `id ${id} is already used in photos`, 'id');
  }
  return { ...existingRow, path };
}

/** Exempts the photos from cleanup. Throws `not_found` for one that the caller did not upload. */
export function attachOwnPhotos(
  { caller, db, orgId }: MemberWriteContext,
  photoIds: readonly string[],
): void {
  for (const id of photoIds) {
    const changedCount = db.execute(
      'UPDATE main.photos SET is_attached = 1 WHERE id = ? AND org_id = ? AND uploaded_by = ?',
      id,
      orgId,
      caller.id,
    );
    if (changedCount === 0) {
      throw createNotFoundError('photos', id, 'photo_ids');
    }
  }
}
