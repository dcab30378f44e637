import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { PhotoSize, PhotoPoint, ReferenceLine } from '@/domain/photo-scale';

import { moveLineEnd, startLineDrag, type LineDrag } from './line-drag';
import { ReferenceMark } from './ReferenceMark';

/** In dp. A touch this close to an end moves it; any other touch draws a new line. */
const HANDLE_RADIUS = 32;
const ACTIVATION_DISTANCE = 4;

interface ReferenceEditorProps {
  photo: PhotoSize;
  line: ReferenceLine;
  activeEnd: keyof ReferenceLine;
  displayScale: number;
  onChange: (line: ReferenceLine, activeEnd: keyof ReferenceLine) => void;
}

export function ReferenceEditor({
  photo,
  line,
  activeEnd,
  displayScale,
  onChange,
}: ReferenceEditorProps): ReactNode {
  const activeDrag = useSharedValue<LineDrag | null>(null);

  function convertToPhotoPoint({ x, y }: PanGestureHandlerEventPayload): PhotoPoint {
    return { x: x / displayScale, y: y / displayScale };
  }

  function handleBegin(touch: PanGestureHandlerEventPayload): void {
    activeDrag.set(startLineDrag(line, convertToPhotoPoint(touch), HANDLE_RADIUS / displayScale));
  }

  function handleUpdate(touch: PanGestureHandlerEventPayload): void {
    const drag = activeDrag.get();
    if (drag) onChange(moveLineEnd(drag, convertToPhotoPoint(touch), photo), drag.movedEnd);
  }

  const panGesture = Gesture.Pan()
    .withTestId('reference-line-pan')
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE)
    .maxPointers(1)
    .onBegin(handleBegin)
    .onUpdate(handleUpdate);

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <ReferenceMark
          photo={photo}
          line={line}
          displayScale={displayScale}
          highlightedEnd={activeEnd}
        />
      </View>
    </GestureDetector>
  );
}
