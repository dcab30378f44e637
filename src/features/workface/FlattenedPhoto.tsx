import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg from 'react-native-svg';

import { CaptureImage } from '@/components/capture/CaptureImage';
import type { EquipmentDrawing } from '@/components/equipment/drawing/drawing-types';
import { formatExactMetres, formatMetres, joinParts } from '@/domain/format';
import { useServices } from '@/lib/services-context';
import { FONT_FAMILIES, PALETTES } from '@/theme/tokens';

import { OUTLINE_STROKE_WIDTH, OutlineFigure } from './OutlineFigure';
import { formatPoseScale, type OutlinePose } from './overlay-geometry';
import type { Reference } from './reference-input';
import { ReferenceMark } from './ReferenceMark';

/** Marks are sized as if the photo's longer side were this many dp on screen. */
const NOMINAL_SIDE = 480;

interface FlattenedPhotoProps {
  width: number;
  methodName: string;
  drawing: EquipmentDrawing;
  reference: Reference;
  pose: OutlinePose;
}

/** The image that is saved: the photo, its reference line, the outline and a caption. */
export function FlattenedPhoto({
  width,
  methodName,
  drawing,
  reference,
  pose,
}: FlattenedPhotoProps): ReactNode {
  const { files } = useServices();
  const { photo, line } = reference;
  const nominalScale = NOMINAL_SIDE / Math.max(photo.width_px, photo.height_px);
  const unit = width / (photo.width_px * nominalScale);
  const referenceLength = formatExactMetres(reference.refLength_m);

  return (
    <>
      <View style={{ width, height: (width * photo.height_px) / photo.width_px }}>
        <CaptureImage uri={files.getUri(photo.fileName)} style={StyleSheet.absoluteFill} />
        <ReferenceMark
          photo={photo}
          line={line}
          displayScale={nominalScale}
          label={referenceLength}
        />
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${photo.width_px} ${photo.height_px}`}
          style={StyleSheet.absoluteFill}
        >
          <OutlineFigure
            drawing={drawing}
            pxPerMetre={reference.pxPerMetre * pose.scale}
            originX={pose.x}
            originY={pose.y}
            strokeWidth={OUTLINE_STROKE_WIDTH / nominalScale}
          />
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        style={[
          styles.caption,
          { fontSize: 12 * unit, paddingHorizontal: 8 * unit, paddingVertical: 5 * unit },
        ]}
      >
        {joinParts([
          `${methodName} at ${formatMetres(drawing.workingHeight_m)}`,
          `reference ${referenceLength}`,
          pose.scale !== 1 && `outline at ${formatPoseScale(pose)}`,
        ])}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    backgroundColor: PALETTES.dark.page,
    color: PALETTES.dark.primary,
    fontFamily: FONT_FAMILIES.medium,
  },
});
