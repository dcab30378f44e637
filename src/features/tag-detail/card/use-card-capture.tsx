import type { ReactNode } from 'react';

import { useViewCapture } from '@/components/capture/use-view-capture';
import { listMethodPhotos } from '@/domain/photo';
import type { JobRecord } from '@/domain/record-types';
import { useServices } from '@/lib/services-context';
import { useActions, useAppState } from '@/state/hooks/use-app-store';

import { createCardModel } from './card-model';
import { ExportedCard } from './ExportedCard';

const CARD_WIDTH_PX = 1080;
const MAX_SHOWN_PHOTO_COUNT = 4;

/** `captureCard` renders a job's card as it stands now, and resolves with the PNG's URI. */
export function useCardCapture(): {
  captureCard: (record: JobRecord) => Promise<string>;
  captureStages: ReactNode;
} {
  const { getCurrentTime } = useServices();
  const { listMissingPhotoIds } = useActions();
  const methods = useAppState((state) => state.methods);
  const { captureContent, captureStages } = useViewCapture();

  async function captureCard(record: JobRecord): Promise<string> {
    const { job } = record;
    const methodPhotos = job.chosenMethodId ? listMethodPhotos(record, job.chosenMethodId) : [];
    const missingIds = await listMissingPhotoIds(methodPhotos);
    const existing = methodPhotos.filter(({ id }) => !missingIds.includes(id));
    const shown = existing.slice(-MAX_SHOWN_PHOTO_COUNT);
    const photos = {
      shown,
      omittedCount: existing.length - shown.length,
      missingCount: missingIds.length,
    };
    const model = createCardModel(record, { methods, now: getCurrentTime() });

    const { uri } = await captureContent({
      width_px: CARD_WIDTH_PX,
      format: 'png',
      imageCount: shown.length,
      renderContent: (width) => (
        <ExportedCard model={model} job={job} photos={photos} width={width} />
      ),
    });
    return uri;
  }

  return { captureCard, captureStages };
}
