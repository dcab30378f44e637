import { APPEARANCES, type Appearance } from '@/domain/settings';

export interface PreviewOptions {
  /** `?appearance=Daylight` */
  appearance: Appearance | undefined;
  /** `?deny=camera`, `?deny=photos` */
  deniedPermissions: string[];
  /** `?fail=write` and `?fail=open` fail once; `?fail=render` makes the camera view throw. */
  failure: string | null;
  /** `?sample=50` loads that many sample jobs, and neither reads nor changes the stored data. */
  sampleJobCount: number;
  isPersistent: boolean;
}

export function parsePreviewOptions(search: string): PreviewOptions {
  const parameters = new URLSearchParams(search);
  return {
    appearance: APPEARANCES.find((appearance) => appearance === parameters.get('appearance')),
    deniedPermissions: parameters.getAll('deny'),
    failure: parameters.get('fail'),
    sampleJobCount: Number(parameters.get('sample')),
    isPersistent: !parameters.has('sample'),
  };
}
