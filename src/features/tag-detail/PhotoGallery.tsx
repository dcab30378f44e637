import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { CameraIcon, MissingPhotoIcon } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ACCESS_METHODS, getMethod } from '@/domain/catalogue';
import { joinParts } from '@/domain/format';
import { formatPhotoCaveats } from '@/domain/photo';
import type { Job, JobRecord, WorkfacePhoto } from '@/domain/record-types';
import { getPhotoRoute, getWorkfaceRoute } from '@/lib/routes';
import { useServices } from '@/lib/services-context';
import { RADII } from '@/theme/tokens';

const TILE_STYLE = { borderRadius: RADII.card };
const CELL_CLASS_NAME = 'w-1/2 gap-1 p-1';

interface PlaceholderTileProps {
  icon: IconComponent;
  message?: string;
  actionLabel: string;
  onPress: () => void;
}

function PlaceholderTile({ icon, message, actionLabel, onPress }: PlaceholderTileProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      style={TILE_STYLE}
      className="min-h-40 items-center justify-center gap-1 rounded-card border border-dashed border-inputBorder p-2"
    >
      <Icon icon={icon} size={28} tone="muted" />
      {message !== undefined && (
        <Text variant="small" tone="muted" className="text-center">
          {message}
        </Text>
      )}
      <Text variant="label" tone="accent">
        {actionLabel}
      </Text>
    </Touchable>
  );
}

function PhotoTile({
  photo,
  job,
  isMissing,
}: {
  photo: WorkfacePhoto;
  job: Job;
  isMissing: boolean;
}): ReactNode {
  const { files } = useServices();
  const { id, jobId, methodId } = photo;
  const methodName = getMethod(ACCESS_METHODS, methodId).name;
  return (
    <View className={CELL_CLASS_NAME}>
      {isMissing ? (
        <PlaceholderTile
          icon={MissingPhotoIcon}
          message="Photo missing"
          actionLabel="Retake"
          onPress={() =>
            router.navigate(getWorkfaceRoute({ jobId, methodId, replacedPhotoId: id }))
          }
        />
      ) : (
        <Touchable
          aria-label={`Photo of ${methodName}`}
          onPress={() => router.navigate(getPhotoRoute({ jobId, photoId: id }))}
          style={TILE_STYLE}
          className="overflow-hidden rounded-card border border-border"
        >
          <Image
            source={{ uri: files.getUri(photo.thumbnailFileName) }}
            resizeMode="contain"
            className="h-[158px]"
          />
        </Touchable>
      )}
      <Text variant="small" tone="muted">
        {joinParts([methodName, formatPhotoCaveats(photo, job)])}
      </Text>
    </View>
  );
}

export function PhotoGallery({
  record,
  missingPhotoIds,
}: {
  record: JobRecord;
  missingPhotoIds: string[];
}): ReactNode {
  const { job, photos } = record;
  const newPhotoMethodId = job.status === 'Tagged' ? null : job.chosenMethodId;
  if (photos.length === 0 && newPhotoMethodId === null) return null;
  return (
    <Section title="Photos">
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            job={job}
            isMissing={missingPhotoIds.includes(photo.id)}
          />
        ))}
        {newPhotoMethodId && (
          <View className={CELL_CLASS_NAME}>
            <PlaceholderTile
              icon={CameraIcon}
              actionLabel="Fit Photo"
              onPress={() =>
                router.navigate(getWorkfaceRoute({ jobId: job.id, methodId: newPhotoMethodId }))
              }
            />
          </View>
        )}
      </View>
    </Section>
  );
}
