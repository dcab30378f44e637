import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import type { EquipmentDrawing } from '@/components/equipment/drawing/drawing-types';

import { OUTLINE_STROKE_WIDTH, OutlineFigure } from './OutlineFigure';
import { clampPose, type OutlinePose, type OverlayScene } from './overlay-geometry';

/** In dp. Android draws an SVG to a bitmap, so a larger outline is drawn at this size and enlarged. */
const MAX_CANVAS_SIDE = 900;
const CANVAS_PADDING = 4;

interface OutlineEditorProps {
  drawing: EquipmentDrawing;
  scene: OverlayScene;
  pose: OutlinePose;
  displayScale: number;
  /** Called when a gesture ends. Until then the outline moves on the UI thread alone. */
  onChange: (pose: OutlinePose) => void;
}

export function OutlineEditor({
  drawing,
  scene,
  pose,
  displayScale,
  onChange,
}: OutlineEditorProps): ReactNode {
  const livePose = useSharedValue(pose);
  useEffect(() => livePose.set(pose), [livePose, pose]);

  function commitPose(): void {
    'worklet';
    scheduleOnRN(onChange, livePose.get());
  }

  const panGesture = Gesture.Pan()
    .withTestId('outline-pan')
    .averageTouches(true)
    .minDistance(1)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = livePose.get();
      livePose.set(
        clampPose({ x: x + changeX / displayScale, y: y + changeY / displayScale, scale }, scene),
      );
    })
    .onEnd(commitPose);

  const pinchGesture = Gesture.Pinch()
    .withTestId('outline-pinch')
    .onChange(({ scaleChange }) => {
      const { x, y, scale } = livePose.get();
      livePose.set(clampPose({ x, y, scale: scale * scaleChange }, scene));
    })
    .onEnd(commitPose);

  const { left_m, right_m, top_m } = drawing.bounds;
  const width_m = 2 * Math.max(-left_m, right_m);
  const dpPerMetre = scene.pxPerMetre * displayScale;
  const canvasDpPerMetre = Math.min(dpPerMetre, MAX_CANVAS_SIDE / Math.max(width_m, top_m));
  const enlargement = dpPerMetre / canvasDpPerMetre;
  const width = width_m * canvasDpPerMetre + 2 * CANVAS_PADDING;
  const height = top_m * canvasDpPerMetre + 2 * CANVAS_PADDING;

  const canvasStyle = useAnimatedStyle(() => {
    const { x, y, scale } = livePose.get();
    // A transform scales about the canvas's centre, which is half the outline's height above its base.
    const centerY = y * displayScale - (top_m * dpPerMetre * scale) / 2;
    return {
      transform: [
        { translateX: x * displayScale - width / 2 },
        { translateY: centerY - height / 2 },
        { scale: scale * enlargement },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(panGesture, pinchGesture)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View
          testID="outline"
          style={[{ position: 'absolute', width, height }, canvasStyle]}
        >
          <Svg aria-hidden width={width} height={height}>
            <OutlineFigure
              drawing={drawing}
              pxPerMetre={canvasDpPerMetre}
              originX={width / 2}
              originY={height - CANVAS_PADDING}
              strokeWidth={OUTLINE_STROKE_WIDTH / Math.min(enlargement, 2)}
            />
          </Svg>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
