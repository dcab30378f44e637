import { router } from 'expo-router';
import { useEffect } from 'react';

import { getWorkfaceRoute } from '@/lib/routes';
import { useErrorToast } from '@/lib/use-error-toast';
import { useActions } from '@/state/hooks/use-app-store';

/** At start-up, reopens the photo that was being worked on when the app was killed. */
export function usePhotoRecovery(): void {
  const { recoverPhotoDraft } = useActions();
  const showError = useErrorToast('Your last photo could not be recovered. Take it again.');

  useEffect(() => {
    recoverPhotoDraft().then((draft) => {
      if (draft === null) return;
      const { jobId, methodId, replacedPhotoId } = draft;
      router.navigate(
        getWorkfaceRoute({ jobId, methodId, replacedPhotoId: replacedPhotoId ?? undefined }),
      );
    }, showError);
  }, [recoverPhotoDraft, showError]);
}
