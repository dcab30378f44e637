import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CaptureImage } from '@/components/capture/CaptureImage';
import { formatCount, joinParts } from '@/domain/format';
import { formatPhotoCaveats } from '@/domain/photo';
import type { Job, WorkfacePhoto } from '@/domain/record-types';
import { useServices } from '@/lib/services-context';
import { PALETTES } from '@/theme/tokens';

import type { CardModel } from './card-model';
import { CARD_PADDING, createCardTheme, PHOTO_GAP } from './card-theme';
import { CardText } from './CardText';
import { TagCard } from './TagCard';

/** The width in dp that the card is designed at. */
const DESIGN_WIDTH = 360;
/** With more open points than this, photos take one row: a capture over about 4,000 px is blank. */
const MAX_POINTS_WITH_GRID = 3;

interface CardPhotos {
  shown: WorkfacePhoto[];
  omittedCount: number;
  missingCount: number;
}

interface ExportedCardProps {
  model: CardModel;
  job: Job;
  photos: CardPhotos;
  width: number;
}

function calculatePhotoSize(
  photos: WorkfacePhoto[],
  isSingleRow: boolean,
): { width: number; height: number } {
  const columnCount = isSingleRow ? Math.max(2, photos.length) : Math.min(2, photos.length);
  const width = (DESIGN_WIDTH - 2 * CARD_PADDING - PHOTO_GAP * (columnCount - 1)) / columnCount;
  const tallestRatio = Math.max(...photos.map((photo) => photo.height_px / photo.width_px));
  return { width, height: width * Math.min(1, tallestRatio) };
}

/** The card as it is exported: always light, for printing. */
export function ExportedCard({ model, job, photos, width }: ExportedCardProps): ReactNode {
  const { files } = useServices();
  const scale = width / DESIGN_WIDTH;
  const theme = createCardTheme({ palette: PALETTES.daylight, scale, isExport: true });
  const photoSize = calculatePhotoSize(
    photos.shown,
    model.openPoints.length > MAX_POINTS_WITH_GRID,
  );
  const photoNote = joinParts([
    photos.omittedCount > 0 && `${formatCount(photos.omittedCount, 'more photo')} in the report`,
    photos.missingCount > 0 && `${formatCount(photos.missingCount, 'photo')} missing`,
  ]);

  return (
    <TagCard model={model} theme={theme}>
      {photos.shown.length > 0 && (
        <View style={theme.styles.photoGrid}>
          {photos.shown.map((photo) => {
            const caveats = formatPhotoCaveats(photo, job);
            return (
              <View key={photo.id} style={{ width: photoSize.width * scale }}>
                <CaptureImage
                  uri={files.getUri(photo.fileName)}
                  style={[theme.styles.photo, { height: photoSize.height * scale }]}
                />
                {caveats !== '' && (
                  <CardText theme={theme} variant="note">
                    {caveats}
                  </CardText>
                )}
              </View>
            );
          })}
        </View>
      )}
      {photoNote !== '' && (
        <CardText theme={theme} variant="secondary">
          {photoNote}
        </CardText>
      )}
    </TagCard>
  );
}
