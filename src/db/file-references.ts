import type { AccessTag, JobRecord, PhotoDraft, WorkfacePhoto } from '@/domain/record-types';

export function listPhotoFileNames(photo: WorkfacePhoto): string[] {
  return [photo.fileName, photo.thumbnailFileName];
}

export function listPhotoDraftFileNames(draft: PhotoDraft | null): string[] {
  return draft?.source ? [draft.source.fileName] : [];
}

export function listTagFileNames(tag: AccessTag | null): string[] {
  return tag && tag.imageFileName !== null ? [tag.imageFileName] : [];
}

export function listRecordFileNames(record: JobRecord): string[] {
  return [...record.photos.flatMap(listPhotoFileNames), ...listTagFileNames(record.tag)];
}
