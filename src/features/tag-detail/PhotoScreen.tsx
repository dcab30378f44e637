import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { QueryFallbackScreen } from '@/components/QueryFallback';
import { useConfirm } from '@/components/ui/DialogHost';
import { IconButton } from '@/components/ui/IconButton';
import { TrashIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnknownRoute } from '@/components/UnknownRoute';
import { ACCESS_METHODS, getMethod } from '@/domain/catalogue';
import { joinParts } from '@/domain/format';
import { formatDateTime } from '@/domain/format-date';
import { formatPhotoCaveats } from '@/domain/photo';
import type { Job, WorkfacePhoto } from '@/domain/record-types';
import { navigateBack } from '@/lib/navigation';
import { useServices } from '@/lib/services-context';
import { useCommand } from '@/lib/use-command';
import { useActions } from '@/state/hooks/use-app-store';
import { useInitialJobRecord } from '@/state/hooks/use-job-record';

function PhotoViewer({ photo, job }: { photo: WorkfacePhoto; job: Job }): ReactNode {
  const { files } = useServices();
  const { deletePhoto } = useActions();
  const requestConfirmation = useConfirm();
  const methodName = getMethod(ACCESS_METHODS, photo.methodId).name;

  const deleteCommand = useCommand(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this photo?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      confirmVariant: 'danger',
    });
    if (!isConfirmed) return;
    await deletePhoto(photo);
    navigateBack();
  }, 'Could not delete the photo. Try again.');

  const header = (
    <ScreenHeader
      exit="close"
      title={methodName}
      subtitle={joinParts([formatDateTime(photo.createdAt), formatPhotoCaveats(photo, job)])}
    >
      {job.status !== 'Tagged' && (
        <IconButton icon={TrashIcon} label="Delete photo" onPress={deleteCommand.run} />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <Image
        accessible
        aria-label={`The workface with the outline of ${methodName}`}
        source={{ uri: files.getUri(photo.fileName) }}
        resizeMode="contain"
        className="flex-1"
      />
    </Screen>
  );
}

export function PhotoScreen(): ReactNode {
  const { jobId, photoId } = useLocalSearchParams<{ jobId: string; photoId: string }>();
  const query = useInitialJobRecord(jobId);
  if (!query.data) return <QueryFallbackScreen title="Photo" query={query} />;
  const photo = query.data.photos.find(({ id }) => id === photoId);
  return photo ? <PhotoViewer photo={photo} job={query.data.job} /> : <UnknownRoute />;
}
