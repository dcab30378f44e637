import { useRef, useState, type ReactNode } from 'react';

import type { TemporaryImage } from '@/lib/services';

import { CaptureStage, type CaptureRequest, type PendingCapture } from './CaptureStage';

export interface ViewCapture {
  captureContent: (request: CaptureRequest) => Promise<TemporaryImage>;
  /** Render this in the screen. Nothing of it is visible. */
  captureStages: ReactNode;
}

/** Renders React content to an image file. */
export function useViewCapture(): ViewCapture {
  const nextKey = useRef(0);
  const [captures, setCaptures] = useState<(PendingCapture & { key: number })[]>([]);

  function captureContent(request: CaptureRequest): Promise<TemporaryImage> {
    const key = nextKey.current++;
    return new Promise<TemporaryImage>((resolve, reject) => {
      setCaptures((others) => [...others, { ...request, key, resolve, reject }]);
    }).finally(() => setCaptures((all) => all.filter((capture) => capture.key !== key)));
  }

  return {
    captureContent,
    captureStages: captures.map((capture) => <CaptureStage key={capture.key} capture={capture} />),
  };
}
