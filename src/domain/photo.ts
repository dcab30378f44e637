import type { MethodId } from './catalogue-types';
import { formatMetres, joinParts } from './format';
import type { Job, JobRecord, WorkfacePhoto } from './record-types';

/** Per job. A report holds all of its photos in memory at once. */
export const MAX_PHOTO_COUNT = 24;

export function listMethodPhotos(record: JobRecord, methodId: MethodId): WorkfacePhoto[] {
  return record.photos.filter((photo) => photo.methodId === methodId);
}

/** What a reader must know before relying on the photo; '' if nothing. */
export function formatPhotoCaveats(photo: WorkfacePhoto, job: Job): string {
  return joinParts([
    photo.isAddedAfterTagging && 'Added after tagging',
    photo.height_m !== job.height_m && `Drawn for ${formatMetres(photo.height_m)}`,
  ]);
}
