import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorText } from '@/components/ui/ErrorText';
import { FooterNote } from '@/components/ui/FooterNote';
import { PhotoIcon } from '@/components/ui/icons';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import type { PhotoTarget, StoredImage } from '@/domain/record-types';
import type { CameraHandle, PermissionResult } from '@/lib/services';
import { useServices } from '@/lib/services-context';
import { useCommand } from '@/lib/use-command';
import { useActions } from '@/state/hooks/use-app-store';

import { CameraUnavailable } from './CameraUnavailable';
import { FittedFrame } from './FittedFrame';

type CameraState = 'requesting' | PermissionResult | 'ready' | 'failed';

/** The sensor's proportions: iOS crops the photo to the preview, and Android does not. */
const PREVIEW_SIZE = { width_px: 3, height_px: 4 };

interface PhotoStepProps {
  header: ReactNode;
  target: PhotoTarget;
  onPhoto: (source: StoredImage) => void;
}

export function PhotoStep({ header, target, onPhoto }: PhotoStepProps): ReactNode {
  const { camera, photoPicker } = useServices();
  const { importPhotoSource, savePhotoTarget } = useActions();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<CameraState>('requesting');

  const handleReady = useCallback(() => setCameraState('ready'), []);
  const handleError = useCallback(() => setCameraState('failed'), []);
  const requestCamera = useCallback((): void => {
    camera.requestPermission().then(setCameraState, handleError);
  }, [camera, handleError]);
  useEffect(requestCamera, [requestCamera]);

  const importCommand = useCommand(async (origin: 'camera' | 'library') => {
    if (origin === 'library') await savePhotoTarget(target);
    const uri = await (origin === 'library'
      ? photoPicker.pickPhoto()
      : cameraRef.current?.takePhoto());
    if (uri) onPhoto(await importPhotoSource(target, uri));
  }, 'Could not use that photo. Check that the phone has space, or try another.');

  const errorText = <ErrorText message={importCommand.errorMessage} />;

  if (cameraState === 'denied' || cameraState === 'blocked' || cameraState === 'failed') {
    return (
      <Screen
        header={header}
        footer={
          <>
            {errorText}
            <Button
              variant="primary"
              icon={PhotoIcon}
              label="Choose from library"
              isPending={importCommand.isPending}
              onPress={() => importCommand.run('library')}
            />
          </>
        }
      >
        <CameraUnavailable cause={cameraState} onRetry={requestCamera} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <>
          <FooterNote>
            Stand square on. Include the ground and something of known size, like a door.
          </FooterNote>
          {errorText}
          <ButtonRow>
            <Button label="Library" onPress={() => importCommand.run('library')} />
            <Button
              variant="primary"
              label="Take photo"
              isDisabled={cameraState !== 'ready'}
              isPending={importCommand.isPending}
              onPress={() => importCommand.run('camera')}
            />
          </ButtonRow>
        </>
      }
    >
      <FittedFrame contentSize={PREVIEW_SIZE}>
        {() => (
          <View className="flex-1 bg-card">
            {cameraState === 'requesting' ? (
              <LoadingState />
            ) : (
              <camera.CameraView ref={cameraRef} onReady={handleReady} onError={handleError} />
            )}
          </View>
        )}
      </FittedFrame>
    </Screen>
  );
}
