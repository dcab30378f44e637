import { eq } from 'drizzle-orm';

import type { PhotoDraft, WorkfacePhoto } from '@/domain/record-types';

import { listPhotoDraftFileNames, listPhotoFileNames } from './file-references';
import { addPendingDeletions, replaceFileReferences } from './pending-deletions';
import { getPhotoDraft } from './record-queries';
import { photoDrafts, photos } from './schema/record-tables';
import type { SqlDatabase } from './sql-database';

function listStoredFileNames(database: SqlDatabase, photoId: string): string[] {
  const photo = database.select().from(photos).where(eq(photos.id, photoId)).get();
  return photo ? listPhotoFileNames(photo) : [];
}

export function savePhotoDraft(database: SqlDatabase, draft: PhotoDraft | null): void {
  const oldFileNames = listPhotoDraftFileNames(getPhotoDraft(database));
  database.delete(photoDrafts).run();
  if (draft) database.insert(photoDrafts).values(draft).run();
  replaceFileReferences(database, oldFileNames, listPhotoDraftFileNames(draft));
}

export function savePhoto(database: SqlDatabase, photo: WorkfacePhoto): void {
  savePhotoDraft(database, null);
  const oldFileNames = listStoredFileNames(database, photo.id);
  database.insert(photos).values(photo).onConflictDoUpdate({ target: photos.id, set: photo }).run();
  replaceFileReferences(database, oldFileNames, listPhotoFileNames(photo));
}

export function deletePhoto(database: SqlDatabase, photoId: string): void {
  addPendingDeletions(database, listStoredFileNames(database, photoId));
  database.delete(photos).where(eq(photos.id, photoId)).run();
}
