import { getMethod } from '@/domain/catalogue';
import type { AccessMethod } from '@/domain/catalogue-types';
import type { Job, PhotoDraft, PhotoTarget, StoredImage } from '@/domain/record-types';
import { RuleError } from '@/domain/rule-error';

import type { ActionContext } from '../app-state';
import { deletePendingFiles, storeFilesWithRow } from '../file-storage';
import { loadTargetRecord } from './photo-actions';

const MAX_PHOTO_SIDE_PX = 2000;

export interface OpenedPhotoDraft {
  target: PhotoTarget;
  job: Job;
  method: AccessMethod;
  /** The unsaved photo, if there is one. */
  source: StoredImage | null;
}

/** The unsaved photo of `target`, unless its file is missing. Never one taken for another target. */
async function getPhotoSource(
  { services, stores }: ActionContext,
  target: PhotoTarget,
): Promise<StoredImage | null> {
  const draft = await stores.jobStore.getPhotoDraft();
  const isSameTarget =
    draft?.jobId === target.jobId &&
    draft.methodId === target.methodId &&
    draft.replacedPhotoId === target.replacedPhotoId;
  if (!isSameTarget || draft.source === null) return null;
  return (await services.files.getSize(draft.source.fileName)) > 0 ? draft.source : null;
}

/** Rejects if the job cannot take the photo, before the user has spent any effort on it. */
export async function openPhotoDraft(
  context: ActionContext,
  target: PhotoTarget,
): Promise<OpenedPhotoDraft> {
  const { job, tag } = await loadTargetRecord(context, target);
  const taggedMethod = tag?.setDownSnapshot.method;
  const method =
    taggedMethod?.id === target.methodId
      ? taggedMethod
      : getMethod(context.state.getState().methods, target.methodId);
  return { target, job, method, source: await getPhotoSource(context, target) };
}

/** Stores a camera or picker result as the photo draft, upright and without metadata. */
export async function importPhotoSource(
  context: ActionContext,
  target: PhotoTarget,
  uri: string,
): Promise<StoredImage> {
  const { services, stores } = context;
  await loadTargetRecord(context, target);
  const { uri: sourceUri, ...size } = await services.images.resizeImage(uri, MAX_PHOTO_SIDE_PX);
  const source = { fileName: `${services.generateId()}.jpg`, ...size };
  await storeFilesWithRow(context, [{ sourceUri, fileName: source.fileName }], () =>
    stores.jobStore.savePhotoDraft({ ...target, source }),
  );
  return source;
}

/** Call before opening the picker: Android may kill the app while it is open. */
export async function savePhotoTarget(context: ActionContext, target: PhotoTarget): Promise<void> {
  await loadTargetRecord(context, target);
  const source = await getPhotoSource(context, target);
  await context.stores.jobStore.savePhotoDraft({ ...target, source });
  await deletePendingFiles(context);
}

export async function discardPhotoDraft(context: ActionContext): Promise<void> {
  await context.stores.jobStore.savePhotoDraft(null);
  await deletePendingFiles(context);
}

/** The photo that was being worked on when the app was killed, if there is one. */
export async function recoverPhotoDraft(context: ActionContext): Promise<PhotoDraft | null> {
  const draft = await context.stores.jobStore.getPhotoDraft();
  if (draft === null) return null;
  try {
    await loadTargetRecord(context, draft);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    // The job no longer accepts the photo, so the draft would open an error at every start-up.
    await discardPhotoDraft(context);
    return null;
  }
  const pendingUri = await context.services.photoPicker.getPendingPhoto();
  const source = pendingUri
    ? await importPhotoSource(context, draft, pendingUri)
    : await getPhotoSource(context, draft);
  return source ? { ...draft, source } : null;
}
