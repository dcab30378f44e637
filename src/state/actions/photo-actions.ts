import { MAX_PHOTO_COUNT } from '@/domain/photo';
import type {
  JobRecord,
  OverlayPlacement,
  PhotoTarget,
  WorkfacePhoto,
} from '@/domain/record-types';
import { RuleError } from '@/domain/rule-error';
import type { TemporaryImage } from '@/lib/services';

import type { ActionContext } from '../app-state';
import { deletePendingFiles, storeFilesWithRow } from '../file-storage';
import { loadEditableRecord, loadRecord, publishChanges } from '../record-access';

const MAX_THUMBNAIL_SIDE_PX = 480;

export async function listMissingPhotoIds(
  { services }: Pick<ActionContext, 'services'>,
  photos: WorkfacePhoto[],
): Promise<string[]> {
  const sizes = await Promise.all(photos.map(({ fileName }) => services.files.getSize(fileName)));
  return photos.filter((_, index) => sizes[index] === 0).map(({ id }) => id);
}

/** Retaking a missing photo is the one edit that a Tagged job accepts. */
export async function loadTargetRecord(
  context: ActionContext,
  target: PhotoTarget,
): Promise<JobRecord> {
  const record = await loadRecord(context, target.jobId);
  const missingIds = await listMissingPhotoIds(context, record.photos);
  if (target.replacedPhotoId !== null) {
    if (missingIds.includes(target.replacedPhotoId)) return record;
    throw new RuleError(
      'PhotoNotMissing',
      `job ${target.jobId} has no missing photo ${target.replacedPhotoId}`,
    );
  }
  if (record.photos.length >= MAX_PHOTO_COUNT) {
    throw new RuleError(
      'PhotoLimitReached',
      `job ${target.jobId} has ${record.photos.length} photos`,
    );
  }
  return loadEditableRecord(context, target.jobId);
}

/** `image` is the photo flattened with its outline, which was drawn at `height_m`. */
export async function savePhoto(
  context: ActionContext,
  target: PhotoTarget,
  capture: { image: TemporaryImage; placement: OverlayPlacement; height_m: number },
): Promise<void> {
  const { services, stores } = context;
  const record = await loadTargetRecord(context, target);
  const otherPhotos = record.photos.filter(({ id }) => id !== target.replacedPhotoId);

  const { uri, ...size } = capture.image;
  const thumbnail = await services.images.resizeImage(uri, MAX_THUMBNAIL_SIDE_PX);
  const fileId = services.generateId();
  const photo: WorkfacePhoto = {
    id: target.replacedPhotoId ?? fileId,
    jobId: target.jobId,
    methodId: target.methodId,
    height_m: capture.height_m,
    fileName: `${fileId}.jpg`,
    thumbnailFileName: `${fileId}-thumbnail.jpg`,
    ...size,
    ...capture.placement,
    isAddedAfterTagging: record.job.status === 'Tagged',
    // Strictly increasing even if the clock has been set back: a restore keeps the later copy.
    createdAt: Math.max(services.getCurrentTime(), (record.photos.at(-1)?.createdAt ?? 0) + 1),
  };
  const files = [
    { sourceUri: uri, fileName: photo.fileName },
    { sourceUri: thumbnail.uri, fileName: photo.thumbnailFileName },
  ];
  await storeFilesWithRow(context, files, () => stores.jobStore.savePhoto(photo));
  publishChanges(context, record, { photos: [...otherPhotos, photo] });
}

export async function deletePhoto(context: ActionContext, photo: WorkfacePhoto): Promise<void> {
  const record = await loadEditableRecord(context, photo.jobId);
  await context.stores.jobStore.deletePhoto(photo.id);
  publishChanges(context, record, { photos: record.photos.filter(({ id }) => id !== photo.id) });
  await deletePendingFiles(context);
}
