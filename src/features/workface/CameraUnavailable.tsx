import type { ReactNode } from 'react';

import { OpenSettingsButton } from '@/components/OpenSettingsButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState, IconIllustration } from '@/components/ui/EmptyState';
import { CameraIcon } from '@/components/ui/icons';

interface CameraUnavailableProps {
  cause: 'denied' | 'blocked' | 'failed';
  onRetry: () => void;
}

export function CameraUnavailable({ cause, onRetry }: CameraUnavailableProps): ReactNode {
  const hasFailed = cause === 'failed';
  const explanation = hasFailed
    ? 'Another app may be using it.'
    : 'Footing uses the camera only to photograph the workface.';
  return (
    <EmptyState
      illustration={<IconIllustration icon={CameraIcon} />}
      title={hasFailed ? 'The camera did not start' : 'Camera access is off'}
      message={`${explanation} You can use a photo from your library instead.`}
    >
      <ButtonRow>
        {cause === 'blocked' && <OpenSettingsButton />}
        <Button label={cause === 'denied' ? 'Allow camera' : 'Try again'} onPress={onRetry} />
      </ButtonRow>
    </EmptyState>
  );
}
