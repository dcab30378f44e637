import { router } from 'expo-router';
import { useEffect } from 'react';

import { getWorkfaceRoute } from '@/lib/routes';
import { useErrorToast } from '@/lib/use-error-toast';
import type { AppActions } from '@/state/app-actions';
import { useActions } from '@/state/hooks/use-app-store';

/** The tabs mount again after a render error, which the recovered photo may itself have caused. */
const recoveredApps = new WeakSet<AppActions>();

/** At start-up, reopens the photo that was being worked on when the app was killed. */
export function usePhotoRecovery(): void {
  const actions = useActions();
  const showError = useErrorToast('Your last photo could not be recovered. Take it again.');

  useEffect(() => {
    if (recoveredApps.has(actions)) return;
    recoveredApps.add(actions);
    actions.recoverPhotoDraft().then((draft) => {
      if (draft === null) return;
      const { jobId, methodId, replacedPhotoId } = draft;
      router.navigate(
        getWorkfaceRoute({ jobId, methodId, replacedPhotoId: replacedPhotoId ?? undefined }),
      );
    }, showError);
  }, [actions, showError]);
}
