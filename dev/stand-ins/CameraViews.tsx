import type { CameraViewProps } from '@/lib/services';
import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { drawWorkface } from '../samples/draw-workface';

export function SampleCameraView({ ref, onReady }: CameraViewProps): ReactNode {
  const [uri] = useState(drawWorkface);
  useImperativeHandle(ref, () => ({ takePhoto: async (): Promise<string> => uri }));
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} onLoad={onReady} />;
}

export function CrashingCameraView(): ReactNode {
  throw new Error('Simulated render error in CameraView');
}
