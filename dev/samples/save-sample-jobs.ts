import type { Stores } from '@/db/store-types';
import type { FileService } from '@/lib/services';

import { buildSampleRecord } from './build-sample-record';
import { drawWorkface } from './draw-workface';
import { getSampleScenario } from './sample-scenarios';
import { previewImages } from '../stand-ins/images';

const ACTIVE_JOB_INDEX = 2;
/** This photo has no file, to show the placeholder. */
const MISSING_PHOTO_ID = 'sample-1-photo-1';

async function encodeWorkface(maxSide_px: number): Promise<Uint8Array> {
  const response = await fetch(await previewImages.encodeDataUri(drawWorkface(), maxSide_px));
  return new Uint8Array(await response.arrayBuffer());
}

export async function saveSampleJobs(
  stores: Stores,
  files: FileService,
  jobCount: number,
): Promise<void> {
  if (jobCount === 0) return;
  const records = Array.from({ length: jobCount }, (_, index) =>
    buildSampleRecord(`sample-${index}`, getSampleScenario(index)),
  );

  const [photoBytes, thumbnailBytes] = await Promise.all([
    encodeWorkface(600),
    encodeWorkface(240),
  ]);
  for (const photo of records.flatMap(({ photos }) => photos)) {
    if (photo.id === MISSING_PHOTO_ID) continue;
    await files.writeBytes(photo.fileName, photoBytes);
    await files.writeBytes(photo.thumbnailFileName, thumbnailBytes);
  }

  await stores.bulkStore.saveRecords({
    records,
    equipmentRecords: [],
    settings: {},
    writtenFileNames: [],
  });
  await stores.settingsStore.saveActiveJobId(`sample-${Math.min(ACTIVE_JOB_INDEX, jobCount - 1)}`);
}
